import * as fc from 'fast-check';
import { formatAxis, formatMoney, formatNumber, formatPrice, formatVolume } from '../../../app/utils/figures';
import { formatAge, formatRecent } from '../../../app/utils/times';

test.each([
  [formatVolume('11174.660'), '11,174.66\u00a0L'],
  [formatVolume('0.005'), '0.005\u00a0L'],
  [formatMoney('247720460.000', 'VND'), '247,720,460 VND'],
  [formatMoney('247497092.60', 'VND'), '247,497,092.60 VND'],
  [formatMoney('37.00', 'EUR'), '37.00 EUR'],
  [formatMoney('2.10', 'KWD'), '2.10 KWD'],
  [formatMoney('10.450', 'KWD'), '10.450 KWD'],
  [formatPrice('23540.000', 'VND'), '23,540 VND/L'],
  [formatAxis(2500), '2.5k'],
])('%s', (formatted, expected) => expect(formatted).toBe(expected));

test('a formatted figure loses no digit, however large', () => {
  const thousandths = fc.bigInt({ min: 0n, max: 10n ** 24n });
  fc.assert(
    fc.property(thousandths, (value) => {
      const decimal = `${value / 1000n}.${String(value % 1000n).padStart(3, '0')}`;
      const [whole, fraction = ''] = formatNumber(decimal).split('.');
      expect(whole).toMatch(/^\d{1,3}(,\d{3})*$/);
      expect(`${whole.replaceAll(',', '')}.${fraction.padEnd(3, '0')}`).toBe(decimal);
    }),
    { seed: 1 },
  );
});

test("a time carries its day once it is no longer the site's today", () => {
  const time = '2026-06-10T18:20:00Z';
  expect(formatRecent(time, Date.parse('2026-06-10T18:25:00Z'), 330)).toBe('23:50');
  expect(formatRecent(time, Date.parse('2026-06-10T18:40:00Z'), 330)).toBe('23:50, 10 Jun');
});

test.each([
  [-1, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [2880, '2 days ago'],
])('%d minutes on it is %s', (minutes, age) => {
  expect(formatAge('1970-01-01T00:00:00Z', minutes * 60_000)).toBe(age);
});
