// The one place that decides a dispenser's status. Lists, filters, counts and commands all ask it.
import { LIVE_SALE_LIMIT, SILENCE_LIMIT } from '../rules/liveness.js';

export const STATUSES = ['fueling', 'idle', 'offline', 'locked', 'alert'];

// The last moments at which a dispenser's heartbeat, and the news of its live sale, are still good.
const ONLINE_UNTIL = `coalesce(dispensers."lastSeenAt", 0) + ${SILENCE_LIMIT}`;
const FUELING_UNTIL = `dispensers."saleSeenAt" + ${LIVE_SALE_LIMIT - 1}`;

/** The status's name, or the SQL that `valueOf` gives for it. */
export const statusAt = (db, now, valueOf = (status) => `'${status}'`) =>
  db.raw(
    `case
      when ${ONLINE_UNTIL} < ? then ${valueOf('offline')}
      when dispensers."lockedFlag" then ${valueOf('locked')}
      when dispensers."openCritical" > 0 then ${valueOf('alert')}
      when ${FUELING_UNTIL} >= ? then ${valueOf('fueling')}
      else ${valueOf('idle')} end`,
    [now, now],
  );

/** Until when time alone cannot change the status that a dispenser has now. Null if it never will. */
export const statusHoldsUntil = (db, now) =>
  db.raw(
    `case
      when ${FUELING_UNTIL} between ? and ${ONLINE_UNTIL} then ${FUELING_UNTIL}
      when ${ONLINE_UNTIL} >= ? then ${ONLINE_UNTIL} end`,
    [now, now],
  );
