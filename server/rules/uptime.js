import { fromHundredths, scaled } from './decimals.js';
import { SILENCE_LIMIT_MS } from './liveness.js';

/** How much of `start` to `end` the spells cover. Where they overlap, as after a step of the clock, it counts once. */
export function coveredMs(spells, { start, end }) {
  let covered = 0;
  let reached = start;
  for (const { startedAt, endedAt } of spells.toSorted((a, b) => a.startedAt - b.startedAt)) {
    const [from, until] = [Math.max(startedAt, reached), Math.min(endedAt, end)];
    if (until <= from) continue;
    covered += until - from;
    reached = until;
  }
  return covered;
}

/** A pump that was online when the server stopped has the usual 90 s to be heard once it is back. */
function excused(spell, unwatchedSpells) {
  const pause = unwatchedSpells.findLast(({ startedAt }) => startedAt <= spell.startedAt);
  return pause ? { ...spell, startedAt: Math.max(spell.startedAt, pause.endedAt + SILENCE_LIMIT_MS) } : spell;
}

/** A dispenser's times within a span. The future, when it did not exist and when no server ran are not its period. */
export function downtimeOf({ createdAt, deletedAt, offlineSpells }, unwatchedSpells, { start, end }, now) {
  const life = { start: Math.max(start, createdAt), end: Math.min(end, now, deletedAt ?? now) };
  const pauses = unwatchedSpells.filter(({ startedAt }) => startedAt >= createdAt);
  const offline = offlineSpells.map((spell) => (spell.startedAt > createdAt ? excused(spell, pauses) : spell));
  const unwatchedMs = coveredMs(pauses, life);
  return {
    periodMs: Math.max(0, life.end - life.start) - unwatchedMs,
    offlineMs: coveredMs([...offline, ...pauses], life) - unwatchedMs,
    unwatchedMs,
  };
}

export const uptimePercent = ({ periodMs, offlineMs }) =>
  periodMs === 0 ? null : fromHundredths(scaled(periodMs - offlineMs, 10_000, periodMs));
