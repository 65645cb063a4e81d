// Knex builds a query's SQL, and the database plans it, on every call. That costs several times as much as a look-up
// by key, so the queries behind every request, every gateway batch and the Dashboard are built once and kept
// prepared on the driver. Use ordinary Knex for everything else.
import { onDriver } from './driver.js';

/** The option for a `limit` in a prepared query. SQLite plans a statement afresh on every run if its limit is bound. */
export const UNBOUND = { skipBinding: true };

const RESULTS = { first: ([row]) => row, pluck: (rows) => rows.map((row) => Object.values(row)[0]) };

class Parameter {
  constructor(name) {
    this.name = name;
  }

  [Symbol.toPrimitive]() {
    throw new TypeError(`The parameter ${this.name} has no value yet. Bind it, and calculate before the call.`);
  }
}

/** A named placeholder to bind in a prepared query. */
export const param = (name) => new Parameter(name);

function compile(query) {
  const { method } = query.toSQL();
  if (method === 'first') query.limit(1, UNBOUND);
  const { sql, bindings } = query.toSQL().toNative();
  const names = new Set(bindings.filter((binding) => binding instanceof Parameter).map(({ name }) => name));
  return { sql, bindings, names, resultOf: RESULTS[method] ?? ((rows) => rows) };
}

function bind({ bindings, names }, values) {
  for (const name of names) if (values[name] === undefined) throw new TypeError(`The query needs a value for ${name}`);
  for (const name in values) if (!names.has(name)) throw new TypeError(`The query has no parameter called ${name}`);
  return bindings.map((binding) => (binding instanceof Parameter ? values[binding.name] : binding));
}

/**
 * Builds a query once, and gives a function that runs it with a value for each `param`.
 *
 *     const findSite = prepared((db) => db('sites').where({ id: param('id') }).first());
 *     await findSite(db, { id });
 */
export function prepared(build) {
  const byDialect = {};
  return async (db, values = {}) => {
    const query = (byDialect[db.client.dialect] ??= compile(build(db)));
    const bound = bind(query, values);
    return query.resultOf(
      await onDriver(db, (dialect, connection) => dialect.runPrepared(connection, query.sql, bound)),
    );
  };
}
