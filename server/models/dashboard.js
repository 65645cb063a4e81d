import { asArrays, inList } from '../database/sql.js';
import { addDays, localClock } from '../rules/time.js';
import { countOpenAlerts, newestAlerts } from './alerts.js';
import { within } from './scope.js';
import { packedCountsAt, statusAt } from './status.js';
import { gradeTotals } from './totals.js';

const NEWEST_ALERTS = 5;

async function clocksWithin(db, scope, now) {
  const timeZones = await db('sites').modify(within, scope).distinct().pluck('timeZone');
  return new Map(timeZones.map((timeZone) => [timeZone, localClock(timeZone, now)]));
}

/** The sites where it is now `date`, each with its status counts, that day's totals and those of a week before. */
async function sitesOn(db, scope, date, timeZones, now) {
  const dayOf = (alias, day) => (join) => join.on(`${alias}.siteId`, 'sites.id').onVal(`${alias}.date`, day);
  const packed = db('dispensers').select(packedCountsAt(db, now)).where('dispensers.siteId', db.ref('sites.id'));
  const query = db('sites')
    .leftJoin('site_days as today', dayOf('today', date))
    .leftJoin('site_days as earlier', dayOf('earlier', addDays(date, -7)))
    .select('id', 'name', 'currency', 'timeZone', 'lastGatewayAt', packed.as('counts'))
    .select('today.sales', 'today.amount', 'today.gatewayAmount', 'today.mismatches', 'today.refused', 'today.hours')
    .select(db.raw('case when earlier.sales > 0 then earlier.hours end as "lastWeekHours"'))
    .modify(within, scope)
    .where(inList(db, 'timeZone', timeZones));
  return (await asArrays(query)).map(([id, name, currency, timeZone, lastGatewayAt, counts, ...totals]) => {
    const [sales, amount, gatewayAmount, mismatches, refused, hours, lastWeekHours] = totals;
    return {
      id,
      name,
      currency,
      timeZone,
      lastGatewayAt,
      counts,
      sales,
      amount,
      gatewayAmount,
      mismatches,
      refused,
      hours,
      lastWeekHours,
    };
  });
}

const criticalBySite = (db, scope, now) =>
  db('dispensers')
    .select('siteId')
    .sum({ open: 'openCritical', unresolved: 'unresolvedCritical' })
    .select(db.raw(`count(*) filter (where ? in ('fueling', 'idle')) as "inService"`, [statusAt(db, now)]))
    .crossJoin('sites')
    .whereRaw('"unresolvedCritical" > 0 and sites.id = "siteId"')
    .modify(within, scope)
    .groupBy('sites.id', 'siteId');

/** All that the Dashboard is made from. None of it reads a sale or a resolved alert. */
export async function readDashboard(db, scope, now) {
  const clocks = await clocksWithin(db, scope, now);
  const dates = new Set([...clocks.values()].map(({ date }) => date));
  const sites = [];
  for (const date of dates) {
    const timeZones = [...clocks.keys()].filter((timeZone) => clocks.get(timeZone).date === date);
    sites.push(...(await sitesOn(db, scope, date, timeZones, now)));
  }

  const critical = await criticalBySite(db, scope, now);
  const state = critical.some(({ open }) => open > 0) ? 'open' : 'acknowledged';
  const [date] = dates;
  return {
    clocks,
    sites,
    critical,
    worstAlert: critical.length > 0 ? await newestAlerts(db, scope, { state, severity: 'critical' }).first() : null,
    alerts: await newestAlerts(db, scope, { state: 'open' }).limit(NEWEST_ALERTS),
    openAlerts: await countOpenAlerts(db, scope),
    grades: sites.length === 1 ? await gradeTotals(db, sites[0].id, date, date) : null,
  };
}
