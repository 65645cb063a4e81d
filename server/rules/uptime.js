import { fromHundredths, scaled } from './decimals.js';
import { offlineFrom } from './liveness.js';

/** A dispenser's period and offline time within `start` to `end`, leaving out the future and before it existed. */
export function downtimeOf(dispenser, endedSpells, { start, end }, now) {
  const from = Math.max(start, dispenser.createdAt);
  const until = Math.min(end, now);
  const overlap = ({ startedAt, endedAt }) => Math.max(0, Math.min(endedAt, until) - Math.max(startedAt, from));
  const spells = [...endedSpells, { startedAt: offlineFrom(dispenser), endedAt: now }];
  return { period: Math.max(0, until - from), offline: spells.reduce((sum, spell) => sum + overlap(spell), 0) };
}

export const uptimePercent = ({ period, offline }) =>
  period === 0 ? null : fromHundredths(scaled(period - offline, 10_000, period));
