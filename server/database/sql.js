// What the models need beyond Knex's builder. Where the databases differ, sqlite.js and postgres.js supply their sides.
import { PAGE_SIZE } from '../../validation/paging.js';
import { dialectOf, onDriver, withConnection } from './driver.js';

const quoted = (name) => `"${name}"`;

/** Runs `read` on one unchanging view of the database. */
export const inSnapshot = (db, read) => db.transaction(read, { ...dialectOf(db).SNAPSHOT });

/** Runs `work` as one commit, which is synced to disk unless it need not be `durable`. */
export const inTransaction = (db, work, { durable = true } = {}) =>
  withConnection(db, (connection) => dialectOf(db).write(db, connection, work, { durable }));

/** Makes other transactions that ask for the same name wait until this one ends. */
export const holdLock = (trx, name) => dialectOf(trx).holdLock(trx, name);

/** A `column in (…)` condition whose SQL is the same for any number of values. */
export const inList = (db, column, values) => dialectOf(db).inList(db, column, values);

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
