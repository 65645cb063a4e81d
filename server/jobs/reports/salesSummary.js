import { gradeTotals } from '../../models/grades.js';
import { warningCounts } from '../../models/totals.js';
import { unheardSince } from '../../rules/backlog.js';
import { fromHundredths, fromThousandths } from '../../rules/decimals.js';
import { compareNames } from '../../rules/names.js';
import { addTotals, sumOfTotals } from '../../rules/tally.js';
import { datesBetween, endOfDay, isoTime } from '../../rules/time.js';

const byDateAndGrade = (a, b) => (a.date === b.date ? compareNames(a.grade, b.grade) : a.date < b.date ? -1 : 1);

const moneyOf = ({ amount, gatewayAmount }) => ({
  amount: fromHundredths(amount),
  gatewayAmount: fromThousandths(gatewayAmount),
});

export async function* salesSummary({ db, sites, from, to, now }) {
  const volumes = new Map(datesBetween(from, to).map((date) => [date, 0]));
  const currencies = sites.map(({ currency }) => currency).sort();
  const byCurrency = new Map(currencies.map((currency) => [currency, sumOfTotals([])]));
  const siteRows = [];

  yield [['Site', 'Date', 'Grade', 'Sales', 'Volume (L)', 'Amount', 'Charged by pumps', 'Currency']];
  for (const site of sites) {
    const { id, name, currency } = site;
    const days = await gradeTotals(db, id, from, to);
    for (const day of days) volumes.set(day.date, volumes.get(day.date) + day.volume);

    const totals = sumOfTotals(days);
    addTotals(byCurrency.get(currency), totals);
    const since = unheardSince(site, now);
    siteRows.push({
      id,
      name,
      currency,
      sales: totals.sales,
      volume: fromThousandths(totals.volume),
      ...moneyOf(totals),
      ...(await warningCounts(db, id, from, to)),
      neverHeard: site.lastGatewayAt === null,
      unheardSince: isoTime(since < endOfDay(site.timeZone, to) ? since : null),
    });

    yield days.sort(byDateAndGrade).map((day) => {
      const { amount, gatewayAmount } = moneyOf(day);
      return [name, day.date, day.grade, day.sales, fromThousandths(day.volume), amount, gatewayAmount, currency];
    });
  }

  const { sales, volume } = sumOfTotals([...byCurrency.values()]);
  return {
    sales,
    volume: fromThousandths(volume),
    amounts: [...byCurrency].map(([currency, totals]) => ({ currency, ...moneyOf(totals) })),
    days: [...volumes].map(([date, millilitres]) => ({ date, volume: fromThousandths(millilitres) })),
    sites: siteRows,
  };
}
