// On the busiest paths, building and planning a query takes longer than running it.
import { onDriver } from './driver.js';

const SLOT = 'slot ';

/** The option for a `limit` in a prepared query. SQLite plans a statement afresh on every run if its limit is bound. */
export const UNBOUND = { skipBinding: true };

const RESULTS = { first: ([row]) => row, pluck: (rows) => rows.map((row) => Object.values(row)[0]) };

const isValue = (part) => Boolean(part) && (typeof part !== 'object' || Array.isArray(part));

function compile(query) {
  const { method } = query.toSQL();
  if (method === 'first') query.limit(1, UNBOUND);
  return { ...query.toSQL().toNative(), resultOf: RESULTS[method] ?? ((rows) => rows) };
}

/**
 * Takes `(db, ...args) => query` and gives a function that runs that query, building it only once for each shape of
 * the arguments. `build` is handed stand-ins for their values: it may bind one or ask whether it is set, and nothing else.
 */
export function prepared(build) {
  const queries = new Map();
  return async (db, ...args) => {
    const values = new Map();
    const shape = JSON.stringify(args, (key, part) => {
      if (key === '' || !isValue(part)) return part;
      const slot = SLOT + values.size;
      values.set(slot, part);
      return slot;
    });

    const key = db.client.dialect + shape;
    if (!queries.has(key)) queries.set(key, compile(build(db, ...JSON.parse(shape))));
    const { sql, bindings, resultOf } = queries.get(key);
    const bound = bindings.map((binding) => values.get(binding) ?? binding);
    return resultOf(await onDriver(db, (dialect, connection) => dialect.runPrepared(connection, sql, bound)));
  };
}
