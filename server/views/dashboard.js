import { STATUSES } from '../models/status.js';
import { unpackCounts } from '../models/statusCounts.js';
import { fromHundredths, fromThousandths } from '../rules/decimals.js';
import { changeOverCompletedHours, combineHours, runningTotals, WHOLE_DAY } from '../rules/hours.js';
import { gatewayState } from '../rules/liveness.js';
import { compareNames } from '../rules/names.js';
import { endOfDay, isoTime } from '../rules/time.js';
import { alertView } from './alerts.js';
import { pick } from './pick.js';

const NO_CRITICAL = { open: 0, unresolved: 0, inService: 0 };

const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

function siteRow(day, now) {
  const { site, clock, counts, critical, today } = day;
  const { fueling, idle, offline, locked, alert } = counts;
  return {
    id: site.id,
    name: site.name,
    currency: site.currency,
    date: clock.date,
    utcOffset: clock.utcOffset,
    sales: site.sales ?? 0,
    volume: fromThousandths(today[WHOLE_DAY]),
    amount: fromHundredths(site.amount ?? 0),
    gatewayAmount: fromThousandths(site.gatewayAmount ?? 0),
    change: changeOverCompletedHours([day]),
    dispensers: fueling + idle + offline + locked + alert,
    available: fueling + idle - critical.inService,
    openCritical: critical.open,
    faults: critical.unresolved - critical.open,
    refused: site.refused ?? 0,
    mismatches: site.mismatches ?? 0,
    gateway: gatewayState(site.lastGatewayAt, now),
    lastGatewayAt: isoTime(site.lastGatewayAt),
  };
}

function amountsByCurrency(sites) {
  const sums = new Map();
  for (const { currency, amount } of sites) sums.set(currency, (sums.get(currency) ?? 0n) + BigInt(amount ?? 0));
  return [...sums.keys()].sort().map((currency) => ({ currency, amount: fromHundredths(sums.get(currency)) }));
}

function worstProblem(rows, worstAlert) {
  const alertProblem = (kind, countOf) => ({
    kind,
    count: sumOf(rows, countOf),
    ...pick(worstAlert, ['siteId', 'siteName', 'dispenserId', 'dispenserName', 'message']),
    since: isoTime(worstAlert.raisedAt),
  });
  if (worstAlert?.state === 'open') return alertProblem('critical', (row) => row.openCritical);

  const silent = rows.filter(({ gateway }) => gateway === 'silent');
  if (silent.length === 0) return worstAlert ? alertProblem('fault', (row) => row.faults) : null;
  const newest = silent.reduce((a, b) => (b.lastGatewayAt > a.lastGatewayAt ? b : a));
  return {
    kind: 'silent',
    count: silent.length,
    siteId: newest.id,
    siteName: newest.name,
    dispenserId: null,
    dispenserName: null,
    message: null,
    since: newest.lastGatewayAt,
  };
}

const gradeRows = (grades) =>
  grades
    .toSorted((a, b) => b.volume - a.volume || compareNames(a.grade, b.grade))
    .map(({ grade, sales, volume, amount }) => ({
      grade,
      sales,
      volume: fromThousandths(volume),
      amount: fromHundredths(amount),
    }));

export function dashboardView(reading, openAlertsAnywhere, now) {
  const criticalAt = new Map(reading.critical.map((counts) => [counts.siteId, counts]));
  // A steady order lets the app see which rows are unchanged.
  const days = reading.sites
    .toSorted((a, b) => (a.id < b.id ? -1 : 1))
    .map((site) => ({
      site,
      clock: reading.clocks.get(site.timeZone),
      counts: unpackCounts(site.counts ?? 0),
      critical: criticalAt.get(site.id) ?? NO_CRITICAL,
      today: runningTotals(site.hours),
      lastWeek: site.lastWeekHours && runningTotals(site.lastWeekHours),
    }));
  const rows = days.map((day) => siteRow(day, now));
  const hourly = combineHours(days);
  const midnights = [...reading.clocks].map(([timeZone, { date }]) => endOfDay(timeZone, date));

  return {
    generatedAt: isoTime(now),
    dayEndsAt: midnights.length > 0 ? isoTime(Math.min(...midnights)) : null,
    counts: Object.fromEntries(STATUSES.map((status) => [status, sumOf(days, ({ counts }) => counts[status])])),
    available: sumOf(rows, (row) => row.available),
    problem: worstProblem(rows, reading.worstAlert),
    totals: {
      volume: fromThousandths(sumOf(hourly, ({ volume }) => volume ?? 0)),
      sales: sumOf(rows, (row) => row.sales),
      amounts: amountsByCurrency(reading.sites),
    },
    change: changeOverCompletedHours(days),
    sites: rows,
    grades: reading.grades && gradeRows(reading.grades),
    alerts: reading.alerts.map(alertView),
    openAlerts: { total: reading.openAlerts, critical: sumOf(rows, (row) => row.openCritical) },
    openAlertsAnywhere,
    hourly: hourly.map(({ hour, volume, lastWeekVolume }) => ({
      hour,
      volume: fromThousandths(volume),
      lastWeekVolume: fromThousandths(lastWeekVolume),
    })),
    partialHours: hourly.filter(({ partial }) => partial).map(({ hour }) => hour),
  };
}
