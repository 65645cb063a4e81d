import { workerData as location } from 'piscina';
import { isOutage, openDatabase } from '../database/index.js';
import { readDashboard } from './dashboardReading.js';

const db = openDatabase({ ...location, readonly: true, mapped: true });

/** Gives null if the database is unavailable. */
export default async function read(request) {
  try {
    return await readDashboard(db, request);
  } catch (error) {
    if (isOutage(error)) return null;
    throw error;
  }
}
