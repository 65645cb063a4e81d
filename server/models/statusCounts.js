// A site's dispensers by status. Each gateway call keeps the counts on the site, with the time for which they hold.
// Outside that time, or once anything else has locked the site, they are counted afresh.
import { prepared } from '../database/prepared.js';
import { statusAt, STATUSES, statusHoldsUntil } from './status.js';

// A site has at most 99 pumps, so one sum holds all five of its counts, two digits each, at a fifth of the work.
const WEIGHTS = Object.fromEntries(STATUSES.map((status, index) => [status, 100 ** index]));

const overDispensers = (db, aggregate) => db('dispensers').select(aggregate).where('siteId', db.ref('sites.id'));

/** An aggregate over one site's dispensers, to be read with `unpackCounts`. */
export const packedCountsAt = (db, now) => db.raw('sum(?)', [statusAt(db, now, (status) => WEIGHTS[status])]);

/** The packed counts of a row of `sites`. */
export const siteCountsAt = (db, now) =>
  db.raw('case when ? between "lastGatewayAt" and "countsHoldUntil" then "statusCounts" else ? end', [
    now,
    overDispensers(db, packedCountsAt(db, now)),
  ]);

/** The last step of a gateway's batch. */
export const noteGatewayCall = prepared((trx, id, now) =>
  trx('sites')
    .where({ id })
    .update({
      lastGatewayAt: now,
      statusCounts: overDispensers(trx, packedCountsAt(trx, now)),
      countsHoldUntil: overDispensers(trx, trx.raw('min(?)', [statusHoldsUntil(trx, now)])),
    }),
);

export function unpackCounts(packed) {
  const counts = {};
  for (const status of STATUSES) counts[status] = Math.floor(packed / WEIGHTS[status]) % 100;
  return counts;
}
