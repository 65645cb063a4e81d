// The Dashboard's present: each site's dispensers by status, and the alerts. It reads no sales.
import { param, UNBOUND } from '../database/prepared.js';
import { together } from '../database/sql.js';
import { clearedUnseenSince } from '../rules/alerts.js';
import { liveCutoffs, longOfflineCutoffs } from '../rules/liveness.js';
import { sumOf } from '../rules/sums.js';
import { NOTICED_CODES } from '../rules/watch/findings.js';
import { alertsWithin, newestAlerts } from './alerts.js';
import { atLeastWithin, preparedWithin, within } from './scope.js';
import { fuelingCountSql, longOfflineSql, statusSql, unavailableSql } from './status.js';

const NEWEST_ALERTS = 5;
const CUTOFFS = Object.fromEntries(
  ['heartbeatCutoff', 'liveSaleCutoff', 'longSilenceCutoff'].map((name) => [name, param(name)]),
);

// The kinds of problem that alerts make, as filters for the list of alerts.
const ALERT_KINDS = {
  critical: { state: 'open', severity: 'critical' },
  fault: { state: 'acknowledged', severity: 'critical' },
  cleared: { clearedUnseenSince: param('since') },
  noticed: { state: 'open', source: 'server', code: NOTICED_CODES },
};
const { cleared: CLEARED, ...UNRESOLVED_KINDS } = ALERT_KINDS;
const COUNTED_UNRESOLVED = { ...UNRESOLVED_KINDS, open: { state: 'open' }, warning: { severity: 'warning' } };

const dispensersWithin = (db, scope) =>
  db('dispensers').join('sites', 'sites.id', 'dispensers.siteId').modify(within, scope);

const sitesWithin = preparedWithin((db, scope) => {
  const counted = db('dispensers')
    .select('siteId', { dispensers: db.raw('count(*)'), fueling: fuelingCountSql(db, CUTOFFS) })
    .modify(atLeastWithin, db, scope)
    .groupBy('siteId');
  return db('sites')
    .leftJoin(counted.as('counted'), 'counted.siteId', 'sites.id')
    .select('id', 'name', 'sortName', 'currency', 'timeZone', 'lastGatewayAt', 'backlogReachedAt')
    .select({ dispensers: db.raw('coalesce(dispensers, 0)'), fueling: db.raw('coalesce(fueling, 0)') })
    .modify(within, scope)
    .orderBy('id');
});

// Most dispensers are available. Leaving those out spares the database sorting them into groups.
const unavailableByStatus = preparedWithin((db, scope) =>
  dispensersWithin(db, scope)
    .select('siteId', { status: statusSql(db, CUTOFFS) })
    .count({ dispensers: '*', longOffline: db.raw('nullif(?, false)', [longOfflineSql(db, CUTOFFS)]) })
    .where(unavailableSql(db, CUTOFFS))
    .groupBy('status', 'siteId'),
);

/** Counts the rows that have one of each filter's values in its column. */
function countWhere(db, filters) {
  const conditions = Object.entries(filters).map(([column, wanted]) => {
    const values = [wanted].flat();
    return db.raw(`?? in (${values.map(() => '?')})`, [column, ...values]);
  });
  return db.raw(`count(*) filter (where ${conditions.map(() => '?').join(' and ')})`, conditions);
}

// Grouped by an expression, or SQLite would read every alert in order of site to save itself the sort.
const alertCountsBySite = (filters, kinds) =>
  preparedWithin((db, scope) =>
    alertsWithin(db, scope, filters)
      .select({ siteId: db.raw('coalesce("siteId", null)') })
      .select(kinds(db))
      .groupByRaw('1'),
  );

const unresolvedBySite = alertCountsBySite({}, (db) =>
  Object.fromEntries(Object.entries(COUNTED_UNRESOLVED).map(([kind, filters]) => [kind, countWhere(db, filters)])),
);

const clearedBySite = alertCountsBySite(CLEARED, (db) => ({ cleared: db.raw('count(*)') }));

const newestOpen = preparedWithin((db, scope) =>
  newestAlerts(db, scope, { state: 'open' }).limit(NEWEST_ALERTS, UNBOUND),
);

const newestOfKind = Object.entries(ALERT_KINDS).map(([kind, filters]) => [
  kind,
  preparedWithin((db, scope) => newestAlerts(db, scope, filters).first()),
]);

const latestLongOffline = preparedWithin((db, scope) =>
  dispensersWithin(db, scope)
    .where(longOfflineSql(db, CUTOFFS))
    .orderBy([{ column: 'lastSeenAt', order: 'desc' }, 'dispensers.id'])
    .first('siteId', {
      siteName: 'sites.name',
      dispenserId: 'dispensers.id',
      dispenserName: 'dispensers.name',
      since: 'lastSeenAt',
    }),
);

function addCounts(sites, statusGroups, alertGroups) {
  const byId = new Map();
  for (const site of sites) {
    site.counts = { fueling: site.fueling, idle: site.dispensers - site.fueling, offline: 0, locked: 0, alert: 0 };
    site.alerts = { critical: 0, fault: 0, cleared: 0, noticed: 0, open: 0, warning: 0 };
    byId.set(site.id, Object.assign(site, { faultyInService: 0, longOffline: 0 }));
  }
  for (const { siteId, status, dispensers, longOffline } of statusGroups) {
    const site = byId.get(siteId);
    site.longOffline += longOffline;

    if (status === 'idle' || status === 'fueling') {
      site.faultyInService += dispensers;
    } else {
      site.counts[status] = dispensers;
      site.counts.idle -= dispensers;
    }
  }
  for (const { siteId, ...counts } of alertGroups) Object.assign(byId.get(siteId).alerts, counts);
}

/** The newest alert or dispenser behind each kind of problem that the sites have. */
async function readExamples(db, scope, sites, now) {
  const examples = {};
  for (const [kind, findNewest] of newestOfKind) {
    if (sumOf(sites, ({ alerts }) => alerts[kind]) === 0) continue;
    const alert = await findNewest(db, scope, kind === 'cleared' ? { since: clearedUnseenSince(now) } : {});
    examples[kind] = { ...alert, since: alert.raisedAt };
  }
  if (sites.some(({ longOffline }) => longOffline > 0))
    examples.long_offline = await latestLongOffline(db, scope, longOfflineCutoffs(now));
  return examples;
}

/** Each of `sites` has its dispensers' `counts` by status, and its `alerts` counted by kind. */
export async function readLiveStatus(db, scope, now) {
  const [sites, statusGroups, unresolved, cleared, alerts] = await together(db, [
    () => sitesWithin(db, scope, liveCutoffs(now)),
    () => unavailableByStatus(db, scope, { ...liveCutoffs(now), ...longOfflineCutoffs(now) }),
    () => unresolvedBySite(db, scope),
    () => clearedBySite(db, scope, { since: clearedUnseenSince(now) }),
    () => newestOpen(db, scope),
  ]);
  addCounts(sites, statusGroups, [...unresolved, ...cleared]);
  return { sites, alerts, examples: await readExamples(db, scope, sites, now) };
}

/** The open critical alerts at a user's other sites: their `count`, and the newest. Null if there are none. */
export async function readCriticalElsewhere(db, scope, siteId) {
  const elsewhere = (query) => query.whereNot('alerts.siteId', siteId);
  const [{ count }] = await elsewhere(alertsWithin(db, scope, ALERT_KINDS.critical)).count({ count: '*' });
  if (count === 0) return null;
  const newest = await elsewhere(newestAlerts(db, scope, ALERT_KINDS.critical)).first();
  return { ...newest, count, since: newest.raisedAt };
}
