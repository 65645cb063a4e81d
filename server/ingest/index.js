// A batch loads what its events mention, applies them in order in memory, and saves the outcome in a few statements.
import { together } from '../database/sql.js';
import { dispensersAt, saveReported } from '../models/dispensers.js';
import { applyTally } from '../models/totals.js';
import { Tally } from '../rules/tally.js';
import { createAlertHandlers } from './alerts.js';
import { createHeartbeatHandlers } from './heartbeats.js';
import { applyCommandResult } from './locks.js';
import { settleRefusals } from './refusals.js';
import { refused } from './results.js';
import { createSaleHandlers } from './sales.js';

const HANDLER_GROUPS = [
  { create: createHeartbeatHandlers, types: ['heartbeat', 'sale-start'] },
  { create: createAlertHandlers, types: ['alert', 'alert-resolved'] },
  { create: createSaleHandlers, types: ['transaction', 'void'] },
];

/**
 * Applies events from `readEvent`, in a transaction `db` that holds the site's lock. `retried` are the stored refusals
 * that the events were read from, if they were.
 */
export async function applyEvents({ db, site, now, retried = [] }, events) {
  const dispensers = await dispensersAt(db, site.id);
  const changed = new Set();
  const batch = {
    db,
    site,
    now,
    retried,
    dispensers,
    pumps: new Map(dispensers.map((dispenser) => [dispenser.pumpNumber, dispenser])),
    change: (dispenser, changes) => changed.add(Object.assign(dispenser, changes)),
    tally: new Tally(site),
    addedSales: [],
    voidedSales: [],
    raisedAlert: false,
  };

  const handlers = {
    unreadable: ({ reason }) => refused(reason),
    'command-result': (event) => applyCommandResult(batch, event),
  };
  const saves = [() => saveReported(db, [...changed])];
  for (const { create, types } of HANDLER_GROUPS) {
    const own = events.filter(({ type }) => types.includes(type));
    if (own.length === 0) continue;
    const group = await create(batch, own);
    Object.assign(handlers, group.handlers);
    saves.push(group.save);
  }

  const results = [];
  for (const event of events) results.push(await handlers[event.type](event));
  await together(db, [...saves, () => settleRefusals(batch, events, results)]);
  await applyTally(db, batch.tally);
  return { results, addedSales: batch.addedSales, raisedAlert: batch.raisedAlert };
}
