import { amountFlag, chargedFor } from './sales.js';
import { localClock } from './time.js';

const noSales = () => ({ listed: 0, sales: 0, volume: 0, amount: 0n, gatewayAmount: 0n });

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

/** Gathers what some sales, voids and refusals change in one site's totals, by local day, hour and grade. */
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
    this.#day(localClock(this.site.timeZone, receivedAt).date).refused += count;
  }

  #day(date) {
    if (!this.days.has(date)) {
      this.days.set(date, { mismatches: 0, refused: 0, hours: Array(24).fill(0), grades: new Map() });
    }
    return this.days.get(date);
  }

  #count(sale, listed, sales) {
    const { date, hour } = localClock(this.site.timeZone, sale.endedAt);
    const day = this.#day(date);
    const volume = sales * sale.volume;
    day.hours[hour] += volume;
    if (amountFlag(sale) === 'amount_mismatch') day.mismatches += sales;
    if (!day.grades.has(sale.grade)) day.grades.set(sale.grade, noSales());
    const change = { listed, sales, volume, amount: sales * sale.amount, gatewayAmount: sales * chargedFor(sale) };
    addTotals(day.grades.get(sale.grade), change);
  }
}
