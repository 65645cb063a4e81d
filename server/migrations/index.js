import { importFolder } from '../importFolder.js';

// In every table, times are epoch milliseconds, volumes millilitres, `amount` hundredths, and `unitPrice` and
// `gatewayAmount` thousandths.
const migrations = await importFolder(new URL('./', import.meta.url), /^\d+-.*\.js$/);

export const MIGRATIONS = [...migrations.keys()];

function refuseRollback() {
  throw new Error('An upgrade cannot be rolled back. Restore a backup instead.');
}

/** Knex's source of migrations. Each `up` is also given `context`: the time `now`, and `report(text)` for progress. */
export const migrationSource = (names, context) => ({
  getMigrations: async () => names,
  getMigrationName: (name) => name,
  getMigration: async (name) => ({ up: (db) => migrations.get(name).up(db, context), down: refuseRollback }),
});
