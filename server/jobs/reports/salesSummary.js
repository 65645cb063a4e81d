import { gradeTotals } from '../../models/totals.js';
import { fromHundredths, fromThousandths } from '../../rules/decimals.js';
import { compareNames } from '../../rules/names.js';
import { addTotals, sumOfTotals } from '../../rules/tally.js';
import { datesBetween } from '../../rules/time.js';

const byDateAndGrade = (a, b) => (a.date === b.date ? compareNames(a.grade, b.grade) : a.date < b.date ? -1 : 1);

export async function* salesSummary({ db, sites, from, to }) {
  const volumes = new Map(datesBetween(from, to).map((date) => [date, 0]));
  const currencies = sites.map(({ currency }) => currency).sort();
  const byCurrency = new Map(currencies.map((currency) => [currency, sumOfTotals([])]));

  yield [['Site', 'Date', 'Grade', 'Sales', 'Volume (L)', 'Amount', 'Charged by pumps', 'Currency']];
  for (const { id, name, currency } of sites) {
    const days = await gradeTotals(db, id, from, to);
    for (const day of days) {
      volumes.set(day.date, volumes.get(day.date) + day.volume);
      addTotals(byCurrency.get(currency), day);
    }
    yield days.sort(byDateAndGrade).map(({ date, grade, sales, volume, amount, gatewayAmount }) => {
      const figures = [fromThousandths(volume), fromHundredths(amount), fromThousandths(gatewayAmount)];
      return [name, date, grade, sales, ...figures, currency];
    });
  }

  const { sales, volume } = sumOfTotals([...byCurrency.values()]);
  return {
    sales,
    volume: fromThousandths(volume),
    amounts: [...byCurrency].map(([currency, { amount, gatewayAmount }]) => ({
      currency,
      amount: fromHundredths(amount),
      gatewayAmount: fromThousandths(gatewayAmount),
    })),
    days: [...volumes].map(([date, millilitres]) => ({ date, volume: fromThousandths(millilitres) })),
  };
}
