import { prepared, UNBOUND } from '../database/prepared.js';
import { inList } from '../database/sql.js';
import { addDays, localClock } from '../rules/time.js';
import { countOpenAlerts, newestAlerts } from './alerts.js';
import { within } from './scope.js';
import { statusAt } from './status.js';
import { siteCountsAt } from './statusCounts.js';
import { gradeTotals } from './totals.js';

const NEWEST_ALERTS = 5;

const timeZonesWithin = prepared((db, scope) => db('sites').modify(within, scope).distinct().pluck('timeZone'));

/** The sites in these zones, each with its status counts and its totals for `date` and for `weekBefore`. */
const sitesIn = prepared((db, scope, { timeZones, date, weekBefore }, now) => {
  const dayOf = (alias, day) => (join) => join.on(`${alias}.siteId`, 'sites.id').onVal(`${alias}.date`, day);
  return db('sites')
    .leftJoin('site_days as today', dayOf('today', date))
    .leftJoin('site_days as earlier', dayOf('earlier', weekBefore))
    .select('id', 'name', 'currency', 'timeZone', 'lastGatewayAt', { counts: siteCountsAt(db, now) })
    .select('today.sales', 'today.amount', 'today.gatewayAmount', 'today.mismatches', 'today.refused', 'today.hours')
    .select(db.raw('case when earlier.sales > 0 then earlier.hours end as "lastWeekHours"'))
    .modify(within, scope)
    .where(inList(db, 'timeZone', timeZones));
});

const criticalBySite = prepared((db, scope, now) =>
  db('dispensers')
    .select('siteId')
    .sum({ open: 'openCritical', unresolved: 'unresolvedCritical' })
    .select(db.raw(`count(*) filter (where ? in ('fueling', 'idle')) as "inService"`, [statusAt(db, now)]))
    .crossJoin('sites')
    .whereRaw('"unresolvedCritical" > 0 and sites.id = "siteId"')
    .modify(within, scope)
    .groupBy('sites.id', 'siteId'),
);

const newestCritical = prepared((db, scope, state) => newestAlerts(db, scope, { state, severity: 'critical' }).first());

const newestOpen = prepared((db, scope) => newestAlerts(db, scope, { state: 'open' }).limit(NEWEST_ALERTS, UNBOUND));

/** All that the Dashboard is made from. None of it reads a sale or a resolved alert. */
export async function readDashboard(db, scope, now) {
  const clocks = new Map((await timeZonesWithin(db, scope)).map((timeZone) => [timeZone, localClock(timeZone, now)]));
  const dates = new Set([...clocks.values()].map(({ date }) => date));
  const sites = [];
  for (const date of dates) {
    const timeZones = [...clocks.keys()].filter((timeZone) => clocks.get(timeZone).date === date);
    sites.push(...(await sitesIn(db, scope, { timeZones, date, weekBefore: addDays(date, -7) }, now)));
  }

  const critical = await criticalBySite(db, scope, now);
  const state = critical.some(({ open }) => open > 0) ? 'open' : 'acknowledged';
  const [date] = dates;
  return {
    clocks,
    sites,
    critical,
    worstAlert: critical.length > 0 ? await newestCritical(db, scope, state) : null,
    alerts: await newestOpen(db, scope),
    openAlerts: await countOpenAlerts(db, scope),
    grades: sites.length === 1 ? await gradeTotals(db, sites[0].id, date, date) : null,
  };
}
