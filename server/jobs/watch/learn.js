// Brings a site's habits up to date from its stored sales. A checkpoint spares reading four weeks of them each time.
import { dispensersAt } from '../../models/dispensers.js';
import { saleScanner } from '../../models/saleScans.js';
import { lockSpellsSince, offlineSpellsSince } from '../../models/watch.js';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { createExcuses } from '../../rules/watch/excuses.js';
import { addToFlows } from '../../rules/watch/flows.js';
import { addToHabits, flowSampleSpans, HISTORY_MS, noHabits } from '../../rules/watch/habits.js';

// Sales this near the newest stay out of the checkpoint, since others may yet arrive between them.
const UNSETTLED_MS = 30 * MINUTE;

const scanSales = saleScanner([
  ...['dispenserId', 'nozzleNumber', 'grade', 'volume', 'startedAt'],
  ...['sentEndedAt', 'receivedAt', 'totalizerStart', 'totalizerEnd'],
]);

async function salesInOrder(db, siteId, span) {
  const sales = [];
  for await (const slice of scanSales(db, siteId, span)) sales.push(...slice);
  return sales.sort((a, b) => a.endedAt - b.endedAt || a.totalizerEnd - b.totalizerEnd || a.seq - b.seq);
}

/** Starting afresh each day lets old weeks drop out. A late sale needs it too, to be taken in its turn. */
export const isOutdated = ({ startedAt, until }, { oldestNewSaleAt }, now) =>
  Math.abs(now - startedAt) > DAY || (oldestNewSaleAt ?? Infinity) < until;

async function freshCheckpoint(db, siteId, now) {
  const checkpoint = { startedAt: now, until: now - HISTORY_MS, habits: noHabits() };
  for (const span of flowSampleSpans(checkpoint.until)) {
    for (const sale of await salesInOrder(db, siteId, span)) addToFlows(checkpoint.habits.flows, sale);
  }
  return checkpoint;
}

/** Gives the site's `habits` now, its `dispensers`, and as JSON the next `checkpoint`. */
export async function learnHabits(db, siteId, stored, now) {
  const checkpoint = stored ?? (await freshCheckpoint(db, siteId, now));
  const { habits, until: since } = checkpoint;
  const dispensers = await dispensersAt(db, siteId);
  const spells = {
    lockSpells: await lockSpellsSince(db, { siteId, since }),
    offlineSpells: await offlineSpellsSince(db, { siteId, since }),
  };
  const isExcused = createExcuses(dispensers, spells, now);

  let unsettled = [];
  for (let start = since; start < now + HOUR; start += DAY) {
    const sales = [...unsettled, ...(await salesInOrder(db, siteId, { start, end: start + DAY }))];
    checkpoint.until = Math.max(checkpoint.until, (sales.at(-1)?.endedAt ?? start) - UNSETTLED_MS);
    for (const sale of sales) if (sale.endedAt < checkpoint.until) addToHabits(habits, sale, isExcused);
    unsettled = sales.filter(({ endedAt }) => endedAt >= checkpoint.until);
  }

  const json = JSON.stringify(checkpoint);
  for (const sale of unsettled) addToHabits(habits, sale, isExcused);
  return { habits, dispensers, checkpoint: json };
}
