// Nozzles that have slowed down, as with a clogged filter. A customer can only make a fill slower, so a nozzle is judged
// by its quickest fills.
import { MINUTE } from '../time.js';
import { finding, nozzleKey, WEEK } from './findings.js';

const SMALLEST_FILL_ML = 10_000;
const FASTEST_ML_PER_MINUTE = 300_000;

// Its flow now is the third quickest of its last 20 fills. Its usual flow is the 12th quickest of 60 in a row, at its best.
const RECENT = { fills: 20, rank: 3 };
const BLOCK = { fills: 60, rank: 12 };
const SLOW_SHARE = 0.75;
const RECOVERED_SHARE = 0.85;

const ranked = (rates, { fills, rank }) => (rates.length < fills ? null : rates.toSorted((a, b) => b - a)[rank - 1]);

export const noFlows = () => ({});

/** Adds the next sale. Rates are millilitres a minute. */
export function addToFlows(flows, sale) {
  const { volume, startedAt, endedAt, sentEndedAt } = sale;
  if (startedAt === null || volume < SMALLEST_FILL_ML) return;
  const rate = Math.round((volume * MINUTE) / ((sentEndedAt ?? endedAt) - startedAt));
  if (!(rate > 0 && rate <= FASTEST_ML_PER_MINUTE)) return;

  const flow = (flows[nozzleKey(sale)] ??= { firstAt: endedAt, recent: [], block: [], usual: null });
  flow.lastAt = endedAt;
  if (flow.recent.push(rate) > RECENT.fills) flow.recent.shift();
  if (flow.block.push(rate) === BLOCK.fills) flow.usual = Math.max(flow.usual, ranked(flow.block.splice(0), BLOCK));
}

/** Each nozzle's `recent` and `usual` millilitres a minute, null until it has had enough fills. */
export const flowRates = (flows) =>
  Object.fromEntries(
    Object.entries(flows).map(([key, { recent, usual }]) => [key, { recent: ranked(recent, RECENT), usual }]),
  );

export const flowFindings = (flows, { nozzles, now }) =>
  nozzles.flatMap((nozzle) => {
    const { usual, recent, firstAt, lastAt } = flows[nozzleKey(nozzle)] ?? {};
    if (!usual) return [finding('SLOW_FLOW', nozzle)];
    const rate = ranked(recent, RECENT);
    if (rate >= RECOVERED_SHARE * usual) return [];
    const [litres, usualLitres] = [rate, usual].map((ml) => Math.round(ml / 1000));
    return finding('SLOW_FLOW', {
      ...nozzle,
      message: `Nozzle ${nozzle.nozzleNumber} is filling at ${litres} L a minute at best. It usually reaches ${usualLitres}.`,
      due: rate <= SLOW_SHARE * usual && now - firstAt >= WEEK && now - lastAt <= WEEK,
    });
  });

/** The fewest further sales after which a nozzle could be found slow: its quick fills must first leave the last 20. */
export function salesUntilAnySlows(flows) {
  function untilSlow({ recent, usual }) {
    const quickPlaces = recent.flatMap((rate, place) => (rate > SLOW_SHARE * usual ? place : []));
    return (quickPlaces.at(-RECENT.rank) ?? Infinity) + 1;
  }
  return Math.min(
    RECENT.fills,
    ...Object.values(flows)
      .filter(({ usual }) => usual)
      .map(untilSlow),
  );
}
