// The Dashboard's row for a site, and one site's pumps, grades and payments.
import { availableAt } from '../rules/attention.js';
import { assessPart } from '../rules/dashboard.js';
import { fromHundredths, fromThousandths } from '../rules/decimals.js';
import { compareNames } from '../rules/names.js';
import { isoTime } from '../rules/time.js';
import { lockView } from './dispensers.js';

export function siteRowView(day, withCurve) {
  const { site, clock, totals } = day;
  return {
    id: site.id,
    name: site.name,
    currency: site.currency,
    date: day.date,
    utcOffset: clock.utcOffset,
    sales: totals.sales,
    volume: fromThousandths(day.volumeMl),
    amount: fromHundredths(totals.amount),
    gatewayAmount: fromThousandths(totals.gatewayAmount),
    change: day.change,
    trend: day.trend,
    dispensers: site.dispensers,
    available: availableAt(site),
    openCritical: site.alerts.critical,
    faults: site.alerts.fault,
    refused: totals.refused,
    mismatches: totals.mismatches,
    implausible: totals.implausible,
    unrecordedVolume: fromThousandths(day.unrecordedMl),
    gateway: day.gateway,
    lastGatewayAt: isoTime(site.lastGatewayAt),
    unheardSince: isoTime(day.unheardSince),
    reasons: day.reasons,
    counts: withCurve ? site.counts : undefined,
    curve: withCurve
      ? totals.hours.slice(0, day.completeHours).map((volumeMl) => Math.round(volumeMl / 1000))
      : undefined,
  };
}

function figuresOf(day, part) {
  const { volumeMl, change, trend } = assessPart(day, part);
  return { sales: part.sales, volume: fromThousandths(volumeMl), change, trend };
}

function pumpView(day, pump) {
  const { id, name, pumpNumber, status, lockedFlag, lastSaleAt } = pump.dispenser;
  const lock = lockedFlag ? lockView(pump.dispenser) : null;
  return { dispenserId: id, name, pumpNumber, status, lock, ...figuresOf(day, pump), lastSaleAt: isoTime(lastSaleAt) };
}

export const breakdownView = (day, { pumps, grades, payments }) => ({
  pumps: pumps.map((pump) => pumpView(day, pump)),
  grades: grades
    .map((part) => ({ grade: part.grade, ...figuresOf(day, part), amount: fromHundredths(part.amount) }))
    .sort((a, b) => b.volume - a.volume || compareNames(a.grade, b.grade)),
  payments: payments
    .map(({ method, sales, gatewayAmount }) => ({ method, sales, gatewayAmount: fromThousandths(gatewayAmount) }))
    .sort((a, b) => b.gatewayAmount - a.gatewayAmount),
});
