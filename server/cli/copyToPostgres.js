import { z } from 'zod';
import { copyDatabase } from '../database/copy.js';
import { takeDataFolder } from '../database/dataFolder.js';
import { openDatabase } from '../database/index.js';
import { createProgress } from './progress.js';
import { check, databaseUrl, readSettings } from './settings.js';
import { withDatabase } from './storedData.js';

export default async function copyToPostgres(url) {
  const { dataDir, storage } = readSettings();
  const target = check(z.object({ url: databaseUrl }), { url: url ?? storage.databaseUrl ?? '' });
  const progress = createProgress();

  await withDatabase({ dataDir, readonly: true }, async (sqlite) => {
    // Sales that a running server took during the copy would be left behind.
    const releaseFolder = takeDataFolder(dataDir);
    const postgres = openDatabase({ databaseUrl: target.url });
    try {
      await copyDatabase(sqlite, postgres, ({ table, done, all }) =>
        progress(`${table}: ${done} of ${all} rows`, done === all),
      );
    } finally {
      await postgres.destroy();
      releaseFolder();
    }
  });
  console.log('Copied and checked. Set DATABASE_URL to that address and start the server.');
}
