import * as sites from './001-sites.js';
import * as accounts from './002-accounts.js';
import * as sales from './003-sales.js';
import * as operations from './004-operations.js';

// In every table, times are epoch milliseconds, volumes millilitres, `amount` hundredths, and `unitPrice` and
// `gatewayAmount` thousandths.
const migrations = { '001-sites': sites, '002-accounts': accounts, '003-sales': sales, '004-operations': operations };

export const migrationSource = {
  getMigrations: async () => Object.keys(migrations),
  getMigrationName: (name) => name,
  getMigration: async (name) => migrations[name],
};
