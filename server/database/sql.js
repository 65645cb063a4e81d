// What the models need beyond Knex's builder. Where the databases differ, sqlite.js and postgres.js supply their sides.
import { PAGE_SIZE } from '../../validation/paging.js';
import { dialectOf, onDriver, withConnection } from './driver.js';

const quoted = (name) => `"${name}"`;

/** Runs steps that do not depend on each other, and gives their results. PostgreSQL is sent their queries together. */
export const together = (db, steps) => dialectOf(db).together(steps);

/** Makes other transactions that ask for the same name wait until this one ends. */
export const holdLock = (trx, name) => dialectOf(trx).holdLock(trx, name);

/** Runs `work`, whose queries in this transaction may take minutes without counting as a lost connection. */
export const withLongQueries = (trx, work) =>
  withConnection(trx, (connection) => dialectOf(trx).withLongQueries(connection, work));

/** A `column in (…)` condition whose SQL is the same for any number of values. */
export const inList = (db, column, values) => dialectOf(db).inList(db, column, values);

/** A table to be read through one index, where SQLite would take another as just as good. */
export const indexedBy = (db, table, index) => dialectOf(db).indexedBy(db, table, index);

/** A join condition that runs `subquery` for each outer row and looks its results up in `column`. */
export const inCorrelated = (db, column, subquery) => dialectOf(db).inCorrelated(db, column, subquery);

/**
 * Inserts any number of rows of one shape. Where a row's `key` exists, the columns in `replace` are overwritten and
 * those in `add` are added to.
 */
export async function saveRows(db, table, rows, { key, replace = [], add = [] } = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const changes = [
    ...replace.map(quoted).map((column) => `${column} = excluded.${column}`),
    ...add.map(quoted).map((column) => `${column} = ${table}.${column} + excluded.${column}`),
  ];
  const onConflict = key ? `on conflict (${key.map(quoted)}) do update set ${changes}` : '';
  const target = { table, columns, columnList: columns.map(quoted).join(), onConflict };
  await onDriver(db, (dialect, connection) => dialect.insertMany(connection, target, rows));
}

export async function countOf(query) {
  const [{ count }] = await query.clone().clearSelect().clearOrder().count({ count: '*' });
  return count;
}

export async function pageOf(query, page) {
  const total = await countOf(query);
  return { items: await query.limit(PAGE_SIZE).offset((page - 1) * PAGE_SIZE), total };
}

/** Hides a condition from the planner, which would otherwise choose an index by it that reads or sorts far more. */
export const unindexed = (db, condition, bindings = []) => db.raw(`coalesce(${condition}, false)`, bindings);
