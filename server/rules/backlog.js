import { gatewayState } from './liveness.js';
import { isPlausible, MINUTE } from './time.js';

export const isFresh = (endedAt, receivedAt) => receivedAt - endedAt <= 10 * MINUTE;

/**
 * How far a gateway has got with its backlog: the end of the batch's newest sale, if that is over 10 minutes old.
 * For any other batch it is null, and the site is not catching up.
 */
export function backlogReachedBy(events, now) {
  const ends = events
    .filter(({ type }) => type === 'transaction')
    .map(({ endedAt }) => (isPlausible(endedAt, now) ? endedAt : now));
  const newest = Math.max(...ends);
  return ends.length > 0 && !isFresh(newest, now) ? newest : null;
}

/** While a gateway is catching up or silent, the time from which its site's sales are not known. Otherwise null. */
export const unheardSince = ({ backlogReachedAt, lastGatewayAt }, now) =>
  backlogReachedAt ?? (gatewayState(lastGatewayAt, now) === 'silent' ? lastGatewayAt : null);
