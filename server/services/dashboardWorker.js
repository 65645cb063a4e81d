import { isOutage, openDatabase } from '../database/index.js';
import { readDashboard } from './dashboardReading.js';

// Each write by the server empties this connection's cache. Mapped pages are read again without a system call.
const MAP_FILE = `pragma mmap_size = ${2 ** 31}`;

let db;

/** Gives null if the database is unavailable. */
export default async function read({ dataDir, ...request }) {
  try {
    if (!db) {
      db = openDatabase({ dataDir, readonly: true });
      await db.raw(MAP_FILE);
    }
    return await readDashboard(db, request);
  } catch (error) {
    if (isOutage(error)) return null;
    throw error;
  }
}
