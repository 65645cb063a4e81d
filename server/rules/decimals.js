// Decimals are held as whole numbers of their smallest unit, and become text only on the way out.
import Decimal from 'big.js';

// Up to 15 digits, a float is near enough to round to the exact count of thousandths.
const SHORT = /^\d{1,12}(\.\d{1,3})?$/;
const DECIMAL = /^-?(\d{1,30}(\.\d{0,30})?|\.\d{1,30})(e[+-]?\d{1,3})?$/i;

/** A string or number as thousandths, rounded half up. NaN if it is no decimal. */
export function toThousandths(value) {
  const text = String(value).trim();
  if (SHORT.test(text)) return Math.round(Number(text) * 1000);
  return DECIMAL.test(text) ? new Decimal(text).times(1000).round().toNumber() + 0 : NaN;
}

const withPlaces = (places) => (units) => {
  if (units === null) return null;
  const digits = String(units).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

export const fromHundredths = withPlaces(2);
export const fromThousandths = withPlaces(3);

/** `a × b ÷ divisor` for whole numbers, exact and rounded half up. */
export const scaled = (a, b, divisor) =>
  Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));
