// Fuel that passed a nozzle's meter with no sale.
import { sumOf } from '../sums.js';
import { MINUTE } from '../time.js';
import { finding, nozzleKey, timeInWords, WEEK } from './findings.js';
import { unsoldMl, withRange } from './soldRanges.js';

const TOLERANCE_ML = 5000;
const READINGS_KEPT = 3;

/** How long a gap may wait for its sale. */
export const GAP_WAIT_MS = 5 * MINUTE;

/** A jump beyond what could have been pumped in the time is a new meter or a stray reading. */
const mostPumpedMl = (ms) => Math.min(40_000_000, Math.max(2_000_000, (200_000 * ms) / MINUTE));

/** `readings` has each dispenser's last few for each nozzle. Each says where the meter should now stand. */
export const noMeters = () => ({ readings: {}, sold: {}, gaps: [] });

/** Where the meter stood before a sale, or null if its readings are missing, zero, stuck or at odds with its volume. */
function startOf({ totalizerStart, totalizerEnd, volume }, previous) {
  const fromEnd = totalizerEnd === null ? totalizerStart : totalizerEnd - volume;
  const agree = Math.abs((totalizerStart ?? fromEnd) - fromEnd) <= TOLERANCE_ML;
  return (totalizerEnd ?? totalizerStart) && agree && fromEnd + volume !== previous?.endMl ? fromEnd : null;
}

/** A sale that is dated out of turn fills the gap that its readings lie in. */
function fillGap(gaps, sale, startMl) {
  const middleMl = startMl + sale.volume / 2;
  const gap = gaps.find(
    (open) => open.dispenserId === sale.dispenserId && open.fromMl < middleMl && middleMl < open.toMl,
  );
  if (gap) gap.missingMl -= sale.volume;
  return Boolean(gap);
}

/** The jump from whichever earlier reading fits best, so that one stray reading among them makes no gap. */
const smallestJump = (startMl, expected) =>
  expected.map((ml) => startMl - ml).reduce((best, jump) => (Math.abs(jump) < Math.abs(best) ? jump : best), Infinity);

function noteJump(meters, sale, startMl, { own, siblings }) {
  // Some nozzles share a meter.
  const jumpMl = smallestJump(startMl, [
    ...own.map(({ expectedMl }) => expectedMl),
    ...siblings.map(({ endMl }) => endMl),
  ]);
  if (Math.abs(jumpMl) <= TOLERANCE_ML) return 0;

  const previous = own.at(-1);
  if (jumpMl < 0) {
    const stray = meters.gaps.find((gap) => gap.at === previous.at && nozzleKey(gap) === nozzleKey(sale));
    const isBack = stray && Math.abs(stray.missingMl + jumpMl) <= TOLERANCE_ML;
    if (isBack) stray.missingMl = 0;
    else if (fillGap(meters.gaps, sale, startMl)) return -sale.volume;
    return isBack ? jumpMl : 0;
  }

  if (jumpMl > mostPumpedMl(sale.endedAt - previous.at)) return 0;
  const { dispenserId, nozzleNumber, endedAt: at, receivedAt } = sale;
  const dueAt = (receivedAt ?? at) + GAP_WAIT_MS;
  meters.gaps.push({
    dispenserId,
    nozzleNumber,
    at,
    dueAt,
    since: previous.at,
    fromMl: startMl - jumpMl,
    toMl: startMl,
    missingMl: jumpMl,
  });
  return jumpMl;
}

/** Adds the next sale, voided or not: either way it accounts for its fuel. */
export function addToMeters(meters, sale) {
  const byNozzle = (meters.readings[sale.dispenserId] ??= {});
  const own = (byNozzle[sale.nozzleNumber] ??= []);
  const startMl = startOf(sale, own.at(-1));
  const siblings = Object.values(byNozzle).flatMap((readings) => (readings === own ? [] : readings.slice(-1)));
  const accountedMl = startMl !== null && own.length > 0 ? noteJump(meters, sale, startMl, { own, siblings }) : 0;

  for (const reading of own) reading.expectedMl += sale.volume + accountedMl;
  if (startMl === null) return;
  const endMl = startMl + sale.volume;
  const key = nozzleKey(sale);
  meters.sold[key] = withRange(meters.sold[key], startMl, endMl);
  if (own.push({ at: sale.endedAt, endMl, expectedMl: endMl }) > READINGS_KEPT) own.shift();
}

// After a gateway's clock is put back, two runs of sales alternate, and each leaves gaps that the other fills.
const unfilled = ({ gaps, sold }) =>
  gaps
    .map((gap) => ({ ...gap, missingMl: Math.min(gap.missingMl, unsoldMl(sold[nozzleKey(gap)], gap)) }))
    .filter(({ missingMl }) => missingMl > TOLERANCE_ML);

/** The gaps that no sale has filled in time. */
export const dueGaps = (meters, now) => unfilled(meters).filter(({ dueAt }) => dueAt <= now);

/** When a gap next becomes due, or a week old. */
export const nextGapChangeAt = (meters, now) =>
  unfilled(meters)
    .flatMap(({ at, dueAt }) => [dueAt, at + WEEK])
    .reduce((next, time) => (time > now ? Math.min(next, time) : next), Infinity);

const litres = (ml) => `${Number((ml / 1000).toFixed(1))} L`;

export function meterFindings(meters, { site, nozzles, now }) {
  const recent = dueGaps(meters, now).filter(({ at }) => now - at < WEEK);
  return nozzles.flatMap((nozzle) => {
    const gaps = recent.filter((gap) => nozzleKey(gap) === nozzleKey(nozzle));
    if (gaps.length === 0) return [];
    const { missingMl, since, at, dueAt } = gaps.at(-1);
    const [from, to] = [since, at].map((time) => timeInWords(time, site, now));
    const inAll = gaps.length > 1 ? ` That makes ${litres(sumOf(gaps, (gap) => gap.missingMl))} in 7 days.` : '';
    const message = `The meter of nozzle ${nozzle.nozzleNumber} moved ${litres(missingMl)} with no sale, between ${from} and ${to}.${inAll}`;
    return finding('UNRECORDED_FUEL', { ...nozzle, message, due: true, recurredAt: dueAt });
  });
}
