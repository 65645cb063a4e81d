import { importFolder } from '../importFolder.js';

// In every table, times are epoch milliseconds, volumes millilitres, `amount` hundredths, and `unitPrice` and
// `gatewayAmount` thousandths.
const migrations = await importFolder(new URL('./', import.meta.url), /^\d+-.*\.js$/);

export const migrationSource = {
  getMigrations: async () => [...migrations.keys()],
  getMigrationName: (name) => name,
  getMigration: async (name) => migrations.get(name),
};
