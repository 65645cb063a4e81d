// Counts a site's daily totals afresh from its sales, after its time zone has changed or an upgrade has added to them.
//
// A site's `recountTo` is the newest date still to do. Each step replaces a few whole days, newest first. It reads
// their sales without the site's lock, and takes the lock only to add what has changed meanwhile and store the result.
import { inTransaction } from '../database/transactions.js';
import { createTurns } from '../inTurns.js';
import { refusalsByArrival } from '../models/refusedSales.js';
import { newestSaleNumber, saleScanner, salesStoredAfter, voidedSalesDuring } from '../models/saleScans.js';
import { lockSite, siteIdsToRecount, updateSite } from '../models/sites.js';
import { newestDays, replaceDays } from '../models/totals.js';
import { Tally } from '../rules/tally.js';
import { addDays, spanOfDays } from '../rules/time.js';

const DAYS_A_STEP = 20;
const FIRST_DATE = '1970-01-05';

/** The change to a site that asks for all of its days to be counted again. */
export const RECOUNT_ALL = { recountTo: '9999-01-01' };

// Without `status`, which is the one thing about a sale that can change.
const scanSales = saleScanner(['dispenserId', 'grade', 'volume', 'amount', 'gatewayAmount', 'paymentMethod', 'flags']);

// A step that is lost with the power is done again.
const underLock = (db, siteId, work) =>
  inTransaction(db, async (trx) => work(trx, await lockSite(trx, siteId)), { durable: false });

async function planStep(trx, site) {
  if (!site.recountTo) return null;
  const days = await newestDays(trx, site.id, site.recountTo, DAYS_A_STEP);
  const dates = { from: days[DAYS_A_STEP - 1]?.date ?? FIRST_DATE, to: site.recountTo };
  return { site, dates, newestSeq: await newestSaleNumber(trx) };
}

async function recountDays(db, { site, dates, newestSeq }) {
  const span = spanOfDays(site.timeZone, dates.from, dates.to);

  const tally = new Tally(site);
  for await (const sales of scanSales(db, site.id, span)) {
    for (const sale of sales) if (sale.seq <= newestSeq) tally.addSale(sale);
  }

  await underLock(db, site.id, async (trx, { timeZone, recountTo }) => {
    if (timeZone !== site.timeZone || recountTo !== site.recountTo) return;
    for (const sale of await salesStoredAfter(trx, site.id, span, newestSeq))
      tally.addSale({ ...sale, status: 'completed' });
    for (const sale of await voidedSalesDuring(trx, site.id, span)) tally.voidSale(sale);
    for (const { receivedAt, count } of await refusalsByArrival(trx, site.id, span))
      tally.addRefusals(receivedAt, count);
    await replaceDays(trx, tally, dates);
    await updateSite(trx, site.id, { recountTo: dates.from === FIRST_DATE ? null : addDays(dates.from, -1) });
  });
}

// The periodic job also finds a recount that an edit is still doing, and must not count the same days beside it.
const { inTurn } = createTurns();

/** Finishes a site's recount, if it has one to do, unless the `stopping` signal comes first. */
export const recountSite = ({ db, stopping }, siteId) =>
  inTurn(siteId, async () => {
    while (!stopping?.aborted) {
      const step = await underLock(db, siteId, planStep);
      if (!step) return;
      await recountDays(db, step);
    }
  });

/** Finishes every site's recount, and calls `onProgress(done, all)` before the first and after each. */
export async function finishRecounts(services, onProgress) {
  const siteIds = await siteIdsToRecount(services.db);
  if (siteIds.length > 0) onProgress?.(0, siteIds.length);
  for (const [index, siteId] of siteIds.entries()) {
    await recountSite(services, siteId);
    onProgress?.(index + 1, siteIds.length);
  }
}
