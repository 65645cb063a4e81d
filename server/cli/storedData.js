import { existsSync } from 'node:fs';
import { databaseFile } from '../database/dataFolder.js';
import { openDatabase } from '../database/index.js';

/** Lends `work` the server's database. Run from the wrong folder, it says so and creates nothing. */
export async function withDatabase(storage, work) {
  if (storage.dataDir && !existsSync(databaseFile(storage.dataDir))) {
    throw new Error(`There is no database in ${storage.dataDir}. Set DATA_DIR as it is set for the server.`);
  }
  const db = openDatabase(storage);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
