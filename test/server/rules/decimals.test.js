import Decimal from 'big.js';
import * as fc from 'fast-check';
import { fromHundredths, fromThousandths, toThousandths } from '../../../server/rules/decimals.js';
import { amountCentsOf } from '../../../server/rules/sales.js';

const upTo = (max) => fc.integer({ min: 0, max });
const RUNS = { seed: 1, numRuns: 3000 };

test('every accepted decimal survives the round trip exactly', () => {
  const property = fc.property(upTo(1e15 - 1), (units) => {
    expect(toThousandths(fromThousandths(units))).toBe(units);
  });
  fc.assert(property, RUNS);
});

test('an amount equals exact decimal arithmetic rounded half up', () => {
  const property = fc.property(upTo(1e8), upTo(1e10), (volume, price) => {
    const exact = new Decimal(fromThousandths(volume)).times(fromThousandths(price)).toFixed(2, Decimal.roundHalfUp);
    expect(fromHundredths(amountCentsOf(volume, price))).toBe(exact);
  });
  fc.assert(property, RUNS);
});

test.each([
  [0.1 + 0.2, 300],
  [19.999999999999996, 20_000],
  ['1.0005', 1001],
  [1e-7, 0],
  [-1e-15, 0],
  ['0x10', NaN],
  ['1,5', NaN],
  ['1e99999999', NaN],
])('%p is %p thousandths', (value, thousandths) => {
  expect(toThousandths(value)).toBe(thousandths);
});
