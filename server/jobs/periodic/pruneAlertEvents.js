import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { pruneAlertEvents } from '../../models/alertEvents.js';
import { MINUTE } from '../../rules/time.js';

// Keeps a run short when every id stored before an upgrade expires at once.
const MAX_STEPS = 100;

export const everyMs = MINUTE;

export async function run({ db, clock }) {
  for (let step = 0; step < MAX_STEPS && (await pruneAlertEvents(db, clock())) > 0; step += 1) await letRequestsRun();
}
