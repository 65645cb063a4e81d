import { isOutage, openDatabase } from '../database/index.js';
import { readDashboard } from './dashboardReading.js';

let db;

/** Gives null if the database is unavailable. */
export default async function read({ dataDir, ...request }) {
  db ??= openDatabase({ dataDir, readonly: true });
  try {
    return await readDashboard(db, request);
  } catch (error) {
    if (isOutage(error)) return null;
    throw error;
  }
}
