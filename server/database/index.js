import createKnex from 'knex';
import { MIGRATIONS, migrationSource } from '../migrations/index.js';
import { dialectAt, markOutage, withConnection } from './driver.js';
import { holdLock, withLongQueries } from './sql.js';
import { inMigration } from './transactions.js';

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

/** The names of the migrations that a database has had. One that this release does not know is refused. */
export async function appliedMigrations(db) {
  const names = (await db.schema.hasTable('knex_migrations'))
    ? await db('knex_migrations').orderBy('id').pluck('name')
    : [];
  if (names.some((name) => !MIGRATIONS.includes(name))) {
    throw new Error('This database was made by a newer release. Run that release, or restore a backup from before it.');
  }
  return names;
}

/** Applies the migrations called `names` in a transaction, and tells `report` how it is going. */
export async function applyMigrations(trx, { names = MIGRATIONS, now = Date.now(), report = () => {} } = {}) {
  await withLongQueries(trx, async () => {
    await holdLock(trx, 'migrations');
    const isUpgrade = (await appliedMigrations(trx)).length > 0;
    const context = { now, report: (text) => isUpgrade && report(text) };
    await trx.migrate.latest({ migrationSource: migrationSource(names, context), disableTransactions: true });
  });
}

/** One commit, so that an interrupted upgrade leaves the database as it was. */
export const migrate = (db, options) => inMigration(db, (trx) => applyMigrations(trx, options));

/** Where another thread can read this database. One in memory cannot be shared, so it is copied. */
export async function locationForWorker(db, { databaseUrl, dataDir }) {
  if (databaseUrl || dataDir) return { databaseUrl, dataDir, readonly: true };
  return { image: await withConnection(db, (connection) => connection.serialize()) };
}

/** Whether the database was unreachable, full or busy, so that the same request may work later. */
export const isOutage = (error) => error.outage === true || error.name === 'KnexTimeoutError';
