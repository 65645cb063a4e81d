import { entryOf } from '../entryOf.js';
import { labelKey } from './names.js';
import { chargedThousandths, flagsOf } from './sales.js';
import { localClock } from './time.js';

const noSales = () => ({ listed: 0, sales: 0, volume: 0, amount: 0n, gatewayAmount: 0n });

/** Millilitres for each local hour of a day. */
export const noHours = () => Array(24).fill(0);

export const addHours = (hours, more) => (more ? hours.map((volumeMl, hour) => volumeMl + more[hour]) : hours);

/** Adds one set of totals, fresh or as stored, to another. */
export function addTotals(sum, more) {
  sum.listed += more.listed;
  sum.sales += more.sales;
  sum.volume += more.volume;
  sum.amount += BigInt(more.amount);
  sum.gatewayAmount += BigInt(more.gatewayAmount);
  return sum;
}

export const sumOfTotals = (totals) => totals.reduce(addTotals, noSales());

const newDay = () => ({
  counts: { mismatches: 0, implausible: 0, refused: 0, squaredDecilitres: 0 },
  grades: new Map(),
  pumps: new Map(),
  payments: new Map(),
  flags: new Map(),
});
const newGrade = () => ({ ...noSales(), hours: noHours() });
const newPump = () => ({ sales: 0, hours: noHours() });

/** Gathers what some sales, voids and refusals change in one site's totals, by local day. */
export class Tally {
  days = new Map();

  constructor(site) {
    this.site = site;
  }

  addSale(sale) {
    this.#count(sale, 1, sale.status === 'voided' ? 0 : 1);
  }

  /** Takes out a sale that was counted before. It stays listed. */
  voidSale(sale) {
    this.#count(sale, 0, -1);
  }

  addRefusals(receivedAt, count) {
    entryOf(this.days, localClock(this.site.timeZone, receivedAt).date, newDay).counts.refused += count;
  }

  #count(sale, listed, sales) {
    const { date, hour } = localClock(this.site.timeZone, sale.endedAt);
    const { counts, grades, pumps, payments, flags } = entryOf(this.days, date, newDay);
    const volume = sales * sale.volume;
    const gatewayAmount = BigInt(sales * chargedThousandths(sale));
    counts.squaredDecilitres += sales * Math.round(sale.volume / 100) ** 2;

    const grade = entryOf(grades, sale.grade, newGrade);
    addTotals(grade, { listed, sales, volume, amount: sales * sale.amount, gatewayAmount });
    grade.hours[hour] += volume;

    const pump = entryOf(pumps, sale.dispenserId, newPump);
    pump.sales += sales;
    pump.hours[hour] += volume;

    const method = sale.paymentMethod;
    const payment = entryOf(payments, labelKey(method ?? ''), () => ({ method, sales: 0, gatewayAmount: 0n }));
    payment.sales += sales;
    payment.gatewayAmount += gatewayAmount;

    for (const flag of flagsOf(sale)) {
      flags.set(flag, (flags.get(flag) ?? 0) + listed);
      if (flag === 'amount_mismatch') counts.mismatches += sales;
      if (flag === 'implausible') counts.implausible += sales;
    }
  }
}
