import { liveCutoffs, STATUSES } from '../rules/liveness.js';
import { within } from './scope.js';
import { bySiteName } from './sites.js';
import { statusSql } from './status.js';

/** Each site's located dispensers as one point, with their counts by status. */
export async function listClusters(db, scope, now) {
  // Averaging directions keeps a site that straddles the 180th meridian in its place.
  const meanDirection = 'degrees(atan2(avg(sin(radians(dispensers.lng))), avg(cos(radians(dispensers.lng)))))';
  const countOfStatus = (status) =>
    db.raw('count(*) filter (where ? = ?) as ??', [statusSql(db, liveCutoffs(now)), status, status]);
  const rows = await db('dispensers')
    .join('sites', 'sites.id', 'dispensers.siteId')
    .select('sites.id', 'sites.name', { lng: db.raw(meanDirection) }, ...STATUSES.map(countOfStatus))
    .avg({ lat: 'dispensers.lat' })
    .whereNotNull('dispensers.lat')
    .modify(within, scope)
    .groupBy('sites.sortName', 'sites.id')
    .modify(bySiteName);
  return rows.map(({ id, name, lat, lng, ...counts }) => ({ id, name, lat, lng, counts }));
}
