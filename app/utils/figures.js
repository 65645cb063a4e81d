// Figures arrive as exact decimal strings and are only ever regrouped, never rounded, so that they match the till.
const placesByCurrency = new Map();

function placesOf(currency) {
  if (!placesByCurrency.has(currency)) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    placesByCurrency.set(currency, format.resolvedOptions().minimumFractionDigits);
  }
  return placesByCurrency.get(currency);
}

/** Groups thousands, and drops trailing zeros beyond `minPlaces`. */
export function formatNumber(value, minPlaces = 0) {
  const [whole, fraction = ''] = String(value).split('.');
  const places = fraction.replace(/0+$/, '').padEnd(minPlaces, '0');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (places && `.${places}`);
}

export const formatVolume = (litres) => `${formatNumber(litres, 2)}\u00a0L`;

/** An amount without its currency code. A currency with no coins still shows a fraction that the amount has. */
export function formatAmount(amount, currency) {
  const hasFraction = /\.\d*[1-9]/.test(amount);
  return formatNumber(amount, Math.max(placesOf(currency), hasFraction ? 2 : 0));
}

export const formatMoney = (amount, currency) => `${formatAmount(amount, currency)} ${currency}`;

export const formatPrice = (price, currency) => `${formatNumber(price, placesOf(currency) ? 3 : 0)} ${currency}/L`;

export const isSameFigure = (a, b) => formatNumber(a) === formatNumber(b);

export const pluralize = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;

/** A chart's axis is the one place where a figure is shortened. */
export function formatAxis(value) {
  const [size, suffix] = [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ].find(([least]) => value >= least) ?? [1, ''];
  return `${Number((value / size).toFixed(2))}${suffix}`;
}

/** How many dispensers there are, from their counts by status. */
export const fleetSize = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

export const formatPosition = ({ lat, lng }) => (lat === null ? 'No location' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`);

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
