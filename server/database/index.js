import createKnex from 'knex';
import { migrationSource } from '../migrations/index.js';
import { dialectAt, markOutage, withConnection } from './driver.js';
import { holdLock, inTransaction } from './sql.js';

/** A Knex on PostgreSQL (`databaseUrl`), on a SQLite file (`dataDir`) or, with neither, in memory. */
export function openDatabase(location, logger) {
  const warn = (message) => logger?.warn(message);
  const db = createKnex({
    ...dialectAt(location).knexSettings(location),
    acquireConnectionTimeout: 10_000,
    // Keeps bound values, hashes among them, out of error messages and so out of the log.
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn },
  });
  db.on('query-error', (error) => markOutage(db, error));
  db.client.pool.on('createFail', (_attempt, error) => (error.outage = true));
  return db;
}

export const migrate = (db, { now = Date.now(), report = () => {} } = {}) =>
  inTransaction(db, async (trx) => {
    await holdLock(trx, 'migrations');
    await trx.migrate.latest({ migrationSource: migrationSource({ now, report }), disableTransactions: true });
  });

/** Where another thread can read this database. One in memory cannot be shared, so it is copied. */
export async function locationForWorker(db, { databaseUrl, dataDir }) {
  if (databaseUrl || dataDir) return { databaseUrl, dataDir, readonly: true };
  return { image: await withConnection(db, (connection) => connection.serialize()) };
}

/** Whether the database was unreachable, full or busy, so that the same request may work later. */
export const isOutage = (error) => error.outage === true || error.name === 'KnexTimeoutError';
