import { setTimeout as sleep } from 'node:timers/promises';
import { inSnapshot, inTransaction } from '../database/transactions.js';
import { found, invalid } from '../errors.js';
import { checkRecord } from '../models/scope.js';
import { lockSite } from '../models/sites.js';
import { loggable } from '../services/logging.js';

// The app gives up on a request after 15 s.
const LONGEST_WAIT_MS = 10_000;

/** Gives a controller one consistent view of the database as its `db`. */
export const withSnapshot = (controller) => (call) => inSnapshot(call.db, (db) => controller({ ...call, db }));

/** Gives a controller a transaction as its `db`. The reply is sent after the commit, and a refusal undoes it all. */
export const withTransaction = (controller) => (call) => inTransaction(call.db, (db) => controller({ ...call, db }));

/**
 * Waits for the long work that follows a saved edit, but not until the caller gives up and takes the edit for failed.
 * The work goes on after the reply, and the job `unfinishedEdits` takes it up if it fails.
 */
export function waitAWhileFor(work, { logger, stopping }, ms = LONGEST_WAIT_MS) {
  const log = (error) => stopping.aborted || logger.error(loggable(error), "An edit's work was not finished");
  return Promise.race([work.catch(log), sleep(ms, null, { ref: false })]);
}

/** The fields of `input` that differ from `current`, each as `{ from, to }`, or null if none does. */
export function changesTo(current, input) {
  const changed = Object.entries(input).filter(([name, to]) => JSON.stringify(current[name]) !== JSON.stringify(to));
  return changed.length > 0
    ? Object.fromEntries(changed.map(([name, to]) => [name, { from: current[name], to }]))
    : null;
}

/** Finds a record that the user may see, locks its site, and reads it again as it stands under the lock. */
export async function lockRecord({ db, user }, find, options) {
  const { siteId } = await checkRecord(db, user, await find(), options);
  const site = await lockSite(db, siteId);
  return { site, record: found(await find(), options.thing) };
}

/** An edit that clears only one coordinate would leave half a position. */
export function checkPosition({ lat, lng }) {
  if ((lat === null) !== (lng === null))
    throw invalid(lat === null ? 'lng' : 'lat', 'Clear both latitude and longitude');
}
