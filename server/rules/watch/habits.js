// A site's habits are what its sales, taken in order, say of its pumps' rests, flows and meters. They are plain JSON.
import { isFresh } from '../backlog.js';
import { DAY } from '../time.js';
import { WEEK } from './findings.js';
import { addToFlows, flowFindings, noFlows, salesUntilAnySlows } from './flows.js';
import { addToMeters, GAP_WAIT_MS, meterFindings, nextGapChangeAt, noMeters } from './meters.js';
import { addToRests, noRests, restFindings, restsWithLimits, salesUntilAnyStops } from './rests.js';

export const HISTORY_MS = 4 * WEEK;

// Flow can fall over months, so it is also sampled on one day in each of this many earlier weeks.
const FLOW_SAMPLE_WEEKS = 9;

// A backlog may come one pump after another, so nothing is raised until it has paused for this long.
const BACKLOG_PAUSE_MS = 15_000;

export const noHabits = () => ({ rests: noRests(), flows: noFlows(), meters: noMeters(), backlogAt: 0 });

/** The days before `start` on which flow is sampled, oldest first. */
export const flowSampleSpans = (start) =>
  Array.from({ length: FLOW_SAMPLE_WEEKS }, (_, week) => start - (FLOW_SAMPLE_WEEKS - week) * WEEK).map((time) => ({
    start: time,
    end: time + DAY,
  }));

export function addToHabits(habits, sale, isExcused) {
  // A nozzle lifted and hung up again is what a dry tank or a dead pump gives.
  if (sale.volume > 0) addToRests(habits.rests, sale, isExcused);
  addToFlows(habits.flows, sale);
  addToMeters(habits.meters, sale);
  if (!isFresh(sale.endedAt, sale.receivedAt)) habits.backlogAt = Math.max(habits.backlogAt, sale.receivedAt);
}

/** Gives the `findings`, and after how many more sales, or at what time, they could next change. */
export function judgeHabits({ rests, flows, meters, backlogAt }, forecourt) {
  const { now } = forecourt;
  const settledAt = backlogAt + BACKLOG_PAUSE_MS;
  const settling = backlogAt <= now && now < settledAt;
  const limited = restsWithLimits(rests, now);
  const ofTrade = [...restFindings(limited, forecourt), ...flowFindings(flows, forecourt)];
  return {
    findings: [
      ...ofTrade.map((found) => ({ ...found, due: found.due && !settling })),
      ...meterFindings(meters, forecourt),
    ],
    salesUntilChange: Math.min(salesUntilAnyStops(limited), salesUntilAnySlows(flows)),
    changesAt: settling ? settledAt : nextGapChangeAt(meters, now),
  };
}

/** When a site's sales are next to be judged, after these new ones. */
export function watchScheduleAfter({ salesUntilWatch, watchAgainAt, oldestNewSaleAt }, sales, now) {
  if (sales.length === 0) return { salesUntilWatch, watchAgainAt, oldestNewSaleAt };
  const oldest = Math.min(...sales.map(({ endedAt }) => endedAt));
  return {
    salesUntilWatch: salesUntilWatch - sales.length,
    watchAgainAt: Math.min(watchAgainAt ?? Infinity, now + GAP_WAIT_MS),
    oldestNewSaleAt: Math.min(oldestNewSaleAt ?? Infinity, oldest),
  };
}

/** The change to a site that has its sales judged again at once, as after an edit. */
export const WATCH_NOW = { watchAgainAt: 0 };
