import { setTimeout as sleep } from 'node:timers/promises';
import { inTransaction } from '../database/transactions.js';
import { applyEvents } from '../ingest/index.js';
import { createTurns } from '../inTurns.js';
import { salesAwaitingPump } from '../models/refusedSales.js';
import { lockSite, updateSite } from '../models/sites.js';
import { watchScheduleAfter } from '../rules/watch/habits.js';
import { readEvent } from '../schemas/events.js';

const STEPS_TO_A_CHECKPOINT = 3;

// The periodic job also finds sales that a request is still applying, and must not double the pace.
const { inTurn } = createTurns();

/**
 * Applies the sales that were refused while the site had no dispenser with this pump number. It takes a few at a time,
 * so that requests are served in between, until none is left or the `stopping` signal comes.
 */
export async function applyAwaitingSales({ db, clock, checkpoints, stopping }, { siteId, pumpNumber: pump }) {
  async function step(trx) {
    const site = await lockSite(trx, siteId);
    const retried = await salesAwaitingPump(trx, { siteId, pump });
    const events = retried.map(({ event, receivedAt }) => ({
      ...readEvent({ ...JSON.parse(event), type: 'transaction' }, { timeZone: site.timeZone, now: receivedAt }),
      receivedAt,
    }));
    if (retried.length === 0) return false;
    const { addedSales } = await applyEvents({ db: trx, site, now: clock(), retried }, events);
    await updateSite(trx, siteId, watchScheduleAfter(site, addedSales, clock()));
    return true;
  }

  await inTurn(`${siteId} ${pump}`, async () => {
    for (let steps = 1; !stopping.aborted; steps += 1) {
      const before = performance.eventLoopUtilization();
      if (!(await inTransaction(db, step, { durable: false }))) return;
      // A request takes several turns of the event loop, and must not meet a slow step at each of them.
      await sleep(2 * performance.eventLoopUtilization(before).active);
      if (steps % STEPS_TO_A_CHECKPOINT === 0) await checkpoints.run();
    }
  });
}
