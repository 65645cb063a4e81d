import { entryOf } from '../entryOf.js';
import { availableAt, problemOf } from '../rules/attention.js';
import { fromHundredths, fromThousandths } from '../rules/decimals.js';
import { STATUSES } from '../rules/liveness.js';
import { sumOf } from '../rules/sums.js';
import { endOfDay, isoTime } from '../rules/time.js';
import { NOTICED_CODES } from '../rules/watch/findings.js';
import { alertView } from './alerts.js';
import { breakdownView, siteRowView } from './dashboardSites.js';

const problemView = (problem) => (problem ? { ...problem, since: isoTime(problem.since) } : null);

function totalsView(days) {
  const sums = new Map();
  for (const { site, totals } of days) {
    const sum = entryOf(sums, site.currency, () => ({ amount: 0n, gatewayAmount: 0n }));
    sum.amount += BigInt(totals.amount);
    sum.gatewayAmount += BigInt(totals.gatewayAmount);
  }
  return {
    volume: fromThousandths(sumOf(days, ({ volumeMl }) => volumeMl)),
    sales: sumOf(days, ({ totals }) => totals.sales),
    amounts: [...sums.keys()].sort().map((currency) => ({
      currency,
      amount: fromHundredths(sums.get(currency).amount),
      gatewayAmount: fromThousandths(sums.get(currency).gatewayAmount),
    })),
  };
}

/** The `dates` shown, which differ only across time zones, the latest site's `today`, and the next midnight. */
function calendarView(days) {
  const todays = new Map(days.map(({ site, clock }) => [site.timeZone, clock.date]));
  const midnights = [...todays].map(([timeZone, date]) => endOfDay(timeZone, date));
  return {
    dates: [...new Set(days.map(({ date }) => date))].sort(),
    today: [...todays.values()].sort().at(-1) ?? null,
    dayEndsAt: midnights.length > 0 ? isoTime(Math.min(...midnights)) : null,
  };
}

const chartView = ({ hours, completeHours, peakHour }) => ({
  hourly: hours.map(({ hour, volume, lastWeekVolume }) => ({
    hour,
    volume: fromThousandths(volume),
    lastWeekVolume: fromThousandths(lastWeekVolume),
  })),
  partialHours: hours.filter(({ partial }) => partial).map(({ hour }) => hour),
  completeHours,
  likeForLike: hours.slice(0, completeHours).map(({ likeForLike }) => fromThousandths(likeForLike)),
  peakHour,
});

function alertsView({ sites, alerts }, everywhere) {
  const countOf = (kind) => sumOf(sites, (site) => site.alerts[kind]);
  const elsewhere = everywhere?.critical;
  return {
    alerts: alerts.map(alertView),
    openAlerts: { total: countOf('open'), critical: countOf('critical') },
    clearedUnseen: countOf('cleared'),
    openAlertsAnywhere: everywhere?.open ?? countOf('open'),
    clearedUnseenAnywhere: everywhere?.clearedUnseen ?? countOf('cleared'),
    problemElsewhere: problemView(elsewhere && problemOf('critical', elsewhere.count, elsewhere)),
    noticedCodes: NOTICED_CODES,
  };
}

export function dashboardView({ now, live, days, assessment, breakdown, everywhere, withCurves }) {
  const { problems, notes, allClear, change, trend, rows, chart } = assessment;
  return {
    generatedAt: isoTime(now),
    ...calendarView(days),
    counts: Object.fromEntries(STATUSES.map((status) => [status, sumOf(live.sites, ({ counts }) => counts[status])])),
    available: sumOf(live.sites, availableAt),
    problem: problemView(problems[0]),
    otherProblems: problems.slice(1).map(problemView),
    notes,
    allClear,
    totals: totalsView(days),
    change,
    trend,
    siteCount: days.length,
    sites: rows.map((day) => siteRowView(day, withCurves)),
    ...(breakdown ? breakdownView(days[0], breakdown) : { pumps: null, grades: null, payments: null }),
    ...alertsView(live, everywhere),
    ...chartView(chart),
  };
}
