// What the phone knows of a site from the rows that it has seen, for when that site's own reading is older or missing.
import { knownAlerts } from '../../store/fallbacks';
import { isProblem } from './reasons';

/** The replies that list sites' rows for a date, newest first. */
const rowListings = (replies, date) =>
  replies
    .filter(
      ({ endpointName, args }) =>
        ['dashboard', 'siteRows'].includes(endpointName) && !args.siteId && args.date === date,
    )
    .map(({ data, receivedAt }) => ({ ...data, rows: data.sites ?? data.items, receivedAt }));

function readingFromRow(row, { today, dayEndsAt, problem: worst, otherProblems = [] }, alerts) {
  const { id: siteId, name: siteName, currency, amount, gatewayAmount } = row;
  const exampleOf = ({ kind }) =>
    [worst, ...otherProblems].find((known) => known?.kind === kind && known.siteId === siteId);
  const [problem = null, ...others] = row.reasons
    .filter(isProblem)
    .map((reason) => ({ siteId, siteName, ...exampleOf(reason), ...reason }));
  return {
    partial: true,
    today,
    dayEndsAt,
    dates: [row.date],
    problem,
    otherProblems: others,
    notes: row.reasons.filter((reason) => !isProblem(reason)),
    counts: row.counts,
    available: row.available,
    totals: { volume: row.volume, sales: row.sales, amounts: [{ currency, amount, gatewayAmount }] },
    change: row.change,
    trend: row.trend,
    siteCount: 1,
    sites: [row],
    alerts,
  };
}

export function knownDashboard(replies, { siteId, date }) {
  const rowIn = ({ rows }) => rows.find(({ id }) => id === siteId);
  const listing = rowListings(replies, date).find(rowIn);
  if (!listing) return null;
  const alerts = knownAlerts(replies, { siteId, state: 'open' })?.data.items.slice(0, 5) ?? [];
  const { openAlertsAnywhere, clearedUnseenAnywhere, receivedAt } = listing;
  return {
    data: { ...readingFromRow(rowIn(listing), listing, alerts), openAlertsAnywhere, clearedUnseenAnywhere },
    receivedAt,
  };
}

/** The Dashboard's few rows, until the whole list has been seen. */
export function knownSiteRows(replies, { date, only }) {
  const listings = rowListings(replies, date);
  if (listings.length === 0) return null;
  const rows = new Map();
  for (const row of listings.flatMap((listing) => listing.rows)) if (!rows.has(row.id)) rows.set(row.id, row);
  const items = [...rows.values()].filter(({ reasons }) => !only || reasons.some(({ kind }) => kind === only));
  const [{ today, dayEndsAt, siteCount, receivedAt }] = listings;
  return {
    data: { items, total: items.length, partial: rows.size !== siteCount, today, dayEndsAt },
    receivedAt,
    oldestAt: listings.at(-1).receivedAt,
  };
}
