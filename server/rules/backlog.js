import { isPlausible, MINUTE } from './time.js';

const FRESH_SALE_MS = 10 * MINUTE;

/**
 * How far a gateway has got with its backlog: the end of the batch's newest sale, if that is over 10 minutes old.
 * For any other batch it is null, and the site is not catching up.
 */
export function backlogReachedBy(events, now) {
  const ends = events
    .filter(({ type }) => type === 'transaction')
    .map(({ endedAt }) => (isPlausible(endedAt, now) ? endedAt : now));
  const newest = Math.max(...ends);
  return ends.length > 0 && now - newest > FRESH_SALE_MS ? newest : null;
}

/** The time up to which a site's sales are known, or null if its gateway has never called. */
export const heardUntil = (site) => site.backlogReachedAt ?? site.lastGatewayAt;
