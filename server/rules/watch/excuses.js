// When a pump was known to be locked or offline, and so could not be expected to sell.
import { offlineFrom } from '../liveness.js';
import { MINUTE } from '../time.js';

const SAME_MOMENT_MS = 2 * MINUTE;

/** Gives a function that finds which of a pump's spells holds a time. It must be asked in order of time. */
function spellFinder(spells) {
  const ahead = spells.sort((a, b) => b.startedAt - a.startedAt);
  return (time) => {
    while (ahead.at(-1)?.endedAt < time) ahead.pop();
    return ahead.at(-1)?.startedAt <= time ? ahead.at(-1) : null;
  };
}

const liesWithin = (spell, other) =>
  other !== null &&
  spell.startedAt >= other.startedAt - SAME_MOMENT_MS &&
  spell.endedAt <= other.endedAt + SAME_MOMENT_MS;

/**
 * Gives `isExcused(dispenserId, sale)`, to be asked in order of the sales' end. If the pump that made the sale was
 * offline for just as long, the gateway was silent, and nothing is known against this one.
 */
export function createExcuses(dispensers, { lockSpells, offlineSpells }, now) {
  const finders = new Map();
  for (const dispenser of dispensers) {
    const finderOf = (ended, openSince) =>
      spellFinder([
        ...ended.filter(({ dispenserId }) => dispenserId === dispenser.id),
        { startedAt: openSince, endedAt: Infinity },
      ]);
    finders.set(dispenser.id, {
      lockedAt: finderOf(lockSpells, dispenser.lockedFlag ? dispenser.lockChangedAt : Infinity),
      offlineAt: finderOf(offlineSpells, offlineFrom(dispenser, now)),
    });
  }

  return (dispenserId, { dispenserId: sellerId, endedAt }) => {
    if (!finders.has(dispenserId)) return true;
    const { lockedAt, offlineAt } = finders.get(dispenserId);
    if (lockedAt(endedAt)) return true;
    const spell = offlineAt(endedAt);
    return spell !== null && !liesWithin(spell, finders.get(sellerId)?.offlineAt(endedAt) ?? null);
  };
}

/** Marks each dispenser that `isExcusedNow`: locked, or offline while another is heard. */
export function withPresentExcuses(dispensers, now) {
  const isOnline = (dispenser) => dispenser.lastSeenAt !== null && offlineFrom(dispenser, now) >= now;
  const anyOnline = dispensers.some(isOnline);
  return dispensers.map((dispenser) => ({
    id: dispenser.id,
    isExcusedNow: Boolean(dispenser.lockedFlag) || (anyOnline && !isOnline(dispenser)),
  }));
}
