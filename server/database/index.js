import createKnex from 'knex';
import { migrationSource } from '../migrations/index.js';
import { postgresSettings } from './postgres.js';
import { holdLock } from './sql.js';
import { sqliteSettings } from './sqlite.js';

/** A Knex on PostgreSQL (`databaseUrl`), on a SQLite file (`dataDir`) or, with neither, in memory. */
export function openDatabase(location, logger) {
  const warn = (message) => logger?.warn(message);
  return createKnex({
    ...(location.databaseUrl ? postgresSettings(location) : sqliteSettings(location)),
    acquireConnectionTimeout: 10_000,
    // Keeps bound values, hashes among them, out of error messages and so out of the log.
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn },
  });
}

export const migrate = (db) =>
  db.transaction(async (trx) => {
    await holdLock(trx, 'migrations');
    await trx.migrate.latest({ migrationSource, disableTransactions: true });
  });

/** Where another thread can read this database. One in memory cannot be shared, so it is copied. */
export async function locationForWorker(db, { databaseUrl, dataDir }) {
  if (databaseUrl || dataDir) return { databaseUrl, dataDir, readonly: true };
  const connection = await db.client.acquireConnection();
  try {
    return { image: connection.serialize() };
  } finally {
    await db.client.releaseConnection(connection);
  }
}

/** Whether the database was unreachable, full or busy, so that the same request may work later. */
export const isOutage = (error) => error.outage === true || error.name === 'KnexTimeoutError';
