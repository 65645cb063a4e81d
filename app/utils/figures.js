// Figures arrive as exact decimal strings. They are regrouped and not rounded, so that they match the till.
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

/**
 * An amount without its currency code. It is never padded beyond the places that it was worked out to. A currency with
 * no coins still shows a fraction that the amount has.
 */
export function formatAmount(amount, currency) {
  const hasFraction = /\.\d*[1-9]/.test(amount);
  const knownPlaces = String(amount).split('.')[1]?.length ?? 2;
  return formatNumber(amount, Math.min(knownPlaces, Math.max(placesOf(currency), hasFraction ? 2 : 0)));
}

export const formatMoney = (amount, currency) => `${formatAmount(amount, currency)} ${currency}`;

export const formatPrice = (price, currency) => `${formatNumber(price, placesOf(currency) ? 3 : 0)} ${currency}/L`;

export const isSameFigure = (a, b) => formatNumber(a) === formatNumber(b);

/** "charged 10.455", or false if the pumps charged just the `amount`. */
export const formatCharged = ({ amount, gatewayAmount, currency }) =>
  Boolean(gatewayAmount) &&
  !isSameFigure(amount, gatewayAmount) &&
  `charged\u00a0${formatAmount(gatewayAmount, currency)}`;

/** For a list of sites, where the exact figure is one tap away. */
export const formatWholeLitres = (litres) => `${formatNumber(Math.round(litres))}\u00a0L`;

export const pluralize = (count, one, many = `${one}s`) => `${formatNumber(count)} ${count === 1 ? one : many}`;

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
