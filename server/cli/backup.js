import { rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { readSettings } from './settings.js';
import { withDatabase } from './storedData.js';

export default async function backUp(file) {
  const { storage } = readSettings();
  if (storage.databaseUrl) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  const path = resolve(file);

  await withDatabase(storage, async (db) => {
    // It holds the signing secret, so it is private from its first byte, and it replaces no earlier backup.
    writeFileSync(path, '', { flag: 'wx', mode: 0o600 });
    try {
      await db.raw('vacuum into ?', [path]);
    } catch (error) {
      rmSync(path);
      throw error;
    }
  });
  console.log(`Backed up to ${path}`);
}
