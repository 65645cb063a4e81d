// The Dashboard's present: each site's dispensers by status, and the unresolved alerts. It reads no sales.
import { param, UNBOUND } from '../database/prepared.js';
import { liveCutoffs } from '../rules/liveness.js';
import { countOpenAlerts, newestAlerts } from './alerts.js';
import { preparedWithin, within } from './scope.js';
import { noStatusCounts, statusSql } from './status.js';

const NEWEST_ALERTS = 5;
const CUTOFFS = { heartbeatCutoff: param('heartbeatCutoff'), liveSaleCutoff: param('liveSaleCutoff') };

const sitesWithin = preparedWithin((db, scope) =>
  db('sites').select('id', 'name', 'currency', 'timeZone', 'lastGatewayAt').modify(within, scope).orderBy('id'),
);

const statusGroups = preparedWithin((db, scope) =>
  db('dispensers')
    .join('sites', 'sites.id', 'dispensers.siteId')
    .select('siteId', { status: statusSql(db, CUTOFFS) })
    .count({ dispensers: '*', faulty: db.raw('nullif("unresolvedCritical", 0)') })
    .sum({ openCritical: 'openCritical', unresolvedCritical: 'unresolvedCritical' })
    .modify(within, scope)
    .groupBy('siteId', 'status'),
);

const newestCritical = preparedWithin((db, scope) =>
  newestAlerts(db, scope, { state: param('state'), severity: 'critical' }).first(),
);

const newestOpen = preparedWithin((db, scope) =>
  newestAlerts(db, scope, { state: 'open' }).limit(NEWEST_ALERTS, UNBOUND),
);

/** In each of `sites`, `counts` has the dispensers by status, and `faulty` those with an unresolved critical alert. */
export async function readLiveStatus(db, scope, now) {
  const sites = new Map();
  for (const site of await sitesWithin(db, scope)) {
    const counts = { counts: noStatusCounts(), faulty: noStatusCounts(), openCritical: 0, unresolvedCritical: 0 };
    sites.set(site.id, Object.assign(site, counts));
  }
  for (const group of await statusGroups(db, scope, liveCutoffs(now))) {
    const site = sites.get(group.siteId);
    site.counts[group.status] = group.dispensers;
    site.faulty[group.status] = group.faulty;
    site.openCritical += group.openCritical;
    site.unresolvedCritical += group.unresolvedCritical;
  }
  return {
    sites: [...sites.values()],
    newestOpenCritical: await newestCritical(db, scope, { state: 'open' }),
    newestFault: await newestCritical(db, scope, { state: 'acknowledged' }),
    alerts: await newestOpen(db, scope),
    openAlerts: await countOpenAlerts(db, scope),
  };
}
