// The one place that decides a dispenser's status. Lists, filters, counts and commands all ask it.
import { LIVE_SALE_LIMIT, SILENCE_LIMIT } from '../rules/liveness.js';

export const STATUSES = ['fueling', 'idle', 'offline', 'locked', 'alert'];

const statusCase = (valueOf) => `case
  when coalesce(dispensers."lastSeenAt", 0) < ? then ${valueOf('offline')}
  when dispensers."lockedFlag" then ${valueOf('locked')}
  when dispensers."openCritical" > 0 then ${valueOf('alert')}
  when dispensers."saleSeenAt" > ? then ${valueOf('fueling')}
  else ${valueOf('idle')} end`;
const limitsAt = (now) => [now - SILENCE_LIMIT, now - LIVE_SALE_LIMIT];

// A site has at most 99 pumps, so one sum holds all five of its counts, two digits each, at a fifth of the work.
const WEIGHTS = Object.fromEntries(STATUSES.map((status, index) => [status, 100 ** index]));
const NAME = statusCase((status) => `'${status}'`);
const PACKED_COUNTS = `sum(${statusCase((status) => WEIGHTS[status])})`;

export const statusAt = (db, now) => db.raw(NAME, limitsAt(now));

/** An aggregate over one site's dispensers, to be read with `unpackCounts`. */
export const packedCountsAt = (db, now) => db.raw(PACKED_COUNTS, limitsAt(now));

export function unpackCounts(packed) {
  const counts = {};
  for (const status of STATUSES) counts[status] = Math.floor(packed / WEIGHTS[status]) % 100;
  return counts;
}
