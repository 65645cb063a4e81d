import { availableAt, faultsAt, worstProblem } from '../rules/attention.js';
import { fromHundredths, fromThousandths } from '../rules/decimals.js';
import { changeOverCompletedHours, combineHours } from '../rules/hours.js';
import { gatewayState, STATUSES } from '../rules/liveness.js';
import { compareNames } from '../rules/names.js';
import { sumOf } from '../rules/sums.js';
import { endOfDay, isoTime } from '../rules/time.js';
import { alertView } from './alerts.js';

function siteRow(day, now) {
  const { site, clock, totals } = day;
  return {
    id: site.id,
    name: site.name,
    currency: site.currency,
    date: clock.date,
    utcOffset: clock.utcOffset,
    sales: totals.sales,
    volume: fromThousandths(sumOf(totals.hours)),
    amount: fromHundredths(totals.amount),
    gatewayAmount: fromThousandths(totals.gatewayAmount),
    change: changeOverCompletedHours([day]),
    dispensers: sumOf(Object.values(site.counts)),
    available: availableAt(site),
    openCritical: site.openCritical,
    faults: faultsAt(site),
    refused: totals.refused,
    mismatches: totals.mismatches,
    gateway: gatewayState(site.lastGatewayAt, now),
    lastGatewayAt: isoTime(site.lastGatewayAt),
  };
}

function amountsByCurrency(days) {
  const sums = new Map();
  for (const { site, totals } of days) sums.set(site.currency, (sums.get(site.currency) ?? 0n) + BigInt(totals.amount));
  return [...sums.keys()].sort().map((currency) => ({ currency, amount: fromHundredths(sums.get(currency)) }));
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

export function dashboardView(live, { days, grades }, openAlertsAnywhere, now) {
  const { sites } = live;
  const problem = worstProblem(live, now);
  const hourly = combineHours(days);
  const dates = new Map(days.map(({ site, clock }) => [site.timeZone, clock.date]));
  const midnights = [...dates].map(([timeZone, date]) => endOfDay(timeZone, date));

  return {
    generatedAt: isoTime(now),
    dayEndsAt: midnights.length > 0 ? isoTime(Math.min(...midnights)) : null,
    counts: Object.fromEntries(STATUSES.map((status) => [status, sumOf(sites, ({ counts }) => counts[status])])),
    available: sumOf(sites, availableAt),
    problem: problem && { ...problem, since: isoTime(problem.since) },
    totals: {
      volume: fromThousandths(sumOf(hourly, ({ volume }) => volume ?? 0)),
      sales: sumOf(days, ({ totals }) => totals.sales),
      amounts: amountsByCurrency(days),
    },
    change: changeOverCompletedHours(days),
    sites: days.map((day) => siteRow(day, now)),
    grades: grades && gradeRows(grades),
    alerts: live.alerts.map(alertView),
    openAlerts: { total: live.openAlerts, critical: sumOf(sites, (site) => site.openCritical) },
    openAlertsAnywhere,
    hourly: hourly.map(({ hour, volume, lastWeekVolume }) => ({
      hour,
      volume: fromThousandths(volume),
      lastWeekVolume: fromThousandths(lastWeekVolume),
    })),
    partialHours: hourly.filter(({ partial }) => partial).map(({ hour }) => hour),
  };
}
