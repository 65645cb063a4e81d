// A batch loads what its events mention, applies them in order in memory, and saves the outcome in a few statements.
import { dispensersAt, saveReported } from '../models/dispensers.js';
import { takeAwaitingPump } from '../models/refusedSales.js';
import { applyTally } from '../models/totals.js';
import { Tally } from '../rules/tally.js';
import { createAlertHandlers } from './alerts.js';
import { createHeartbeatHandlers } from './heartbeats.js';
import { applyCommandResult } from './locks.js';
import { refused } from './results.js';
import { createSaleHandlers } from './sales.js';

// Saved in this order by every batch, so that two sites never wait for each other's counters.
const HANDLER_GROUPS = [
  { create: createHeartbeatHandlers, types: ['heartbeat', 'sale-start'] },
  { create: createAlertHandlers, types: ['alert', 'alert-resolved'] },
  { create: createSaleHandlers, types: ['transaction', 'void', 'unreadable-sale'] },
];
const REPLAY_CHUNK = 1000;

/** Applies events from `readEvent`, in a transaction `db` that holds the site's lock. */
export async function applyEvents({ db, site, now }, events) {
  const dispensers = await dispensersAt(db, site.id);
  const changed = new Set();
  const batch = {
    db,
    site,
    now,
    dispensers,
    pumps: new Map(dispensers.map((dispenser) => [dispenser.pumpNumber, dispenser])),
    change: (dispenser, changes) => changed.add(Object.assign(dispenser, changes)),
    raisedAlert: false,
  };

  const handlers = {
    unreadable: ({ reason }) => refused(reason),
    'command-result': (event) => applyCommandResult(batch, event),
  };
  const saves = [];
  for (const { create, types } of HANDLER_GROUPS) {
    const own = events.filter(({ type }) => types.includes(type));
    if (own.length === 0) continue;
    const group = await create(batch, own);
    Object.assign(handlers, group.handlers);
    saves.push(group.save);
  }

  const results = [];
  for (const event of events) results.push(await handlers[event.type](event));

  await saveReported(db, [...changed]);
  for (const save of saves) await save();
  return { results, raisedAlert: batch.raisedAlert };
}

/** Applies the sales that were refused while the site had no dispenser with this pump number. */
export async function applyAwaitingSales({ db, site, now }, pump) {
  for (;;) {
    const refusals = await takeAwaitingPump(db, site.id, pump, REPLAY_CHUNK);
    if (refusals.length === 0) return;
    const tally = new Tally(site);
    for (const { receivedAt } of refusals) tally.addRefusals(receivedAt, -1);
    await applyTally(db, tally);
    await applyEvents(
      { db, site, now },
      refusals.map(({ event, receivedAt }) => ({ ...JSON.parse(event), receivedAt })),
    );
  }
}
