// Fallbacks for `useLiveQuery`: what the replies on the phone say about a screen that has no newer reply of its own.
// Data that may lack something is marked `partial`, so that what is unknown never shows as an empty list.
import { searchKey } from '../../validation/searchKey';

// Each kind of record's "listings" in each endpoint's reply: some `items` of the `total` that fit some `filters`.
const wholeReply = ({ args: { limit, ...filters }, data }) => [{ filters, ...data }];
const someOf = (items) => [{ filters: {}, items }];

const DISPENSER_LISTINGS = {
  dispensers: wholeReply,
  dispenser: ({ data }) => someOf([data]),
  dashboard: ({ args: { siteId }, data }) =>
    Object.entries(data.counts).map(([status, total]) => ({ filters: { siteId, status }, items: [], total })),
};

const ALERT_LISTINGS = {
  alerts: wholeReply,
  dispenser: ({ data: { id, alerts } }) => [{ filters: { dispenserId: id }, items: alerts, total: alerts.length }],
  dashboard: ({ args: { siteId }, data }) => [
    { filters: { siteId, state: 'open' }, items: data.alerts, total: data.openAlerts.total },
    { filters: { siteId, state: 'open', severity: 'critical' }, items: data.alerts, total: data.openAlerts.critical },
  ],
};

const sitesOf = (records) => someOf(records.map(({ siteId, siteName }) => ({ id: siteId, name: siteName })));
const SITE_LISTINGS = {
  sites: ({ data }) => [{ filters: {}, ...data }],
  siteRows: ({ data }) => someOf(data.items),
  dashboard: ({ data }) => [...sitesOf(data.alerts), ...someOf(data.sites)],
  dispensers: ({ data }) => sitesOf(data.items),
  alerts: ({ data }) => sitesOf(data.items),
};

// The filters that are more than a field's value.
const FILTER_TESTS = {
  search: (dispenser, typed) => searchKey(dispenser.name).includes(searchKey(typed)),
  located: (dispenser, located) => (dispenser.lat !== null) === located,
  longOffline: (dispenser) => dispenser.status === 'offline' && dispenser.lastSeenAt !== null,
  code: (alert, codes) => codes.split(',').includes(alert.code),
  clearedUnseen: (alert) => alert.clearedUnseen,
};

const activeFilters = (filters) => Object.entries(filters).filter(([, value]) => value !== undefined);

// Cleared alerts are listed apart from all others.
const asksForCleared = (filters) => Boolean(filters.clearedUnseen) || filters.state === 'resolved';

const fits = (filters) => (record) =>
  (record.state === 'resolved') === asksForCleared(filters) &&
  activeFilters(filters).every(([name, value]) => FILTER_TESTS[name]?.(record, value) ?? record[name] === value);

const includes = (wide, narrow) =>
  asksForCleared(wide) === asksForCleared(narrow) &&
  activeFilters(wide).every(([name, value]) => narrow[name] === value);

const isComplete = ({ filters, items, total }) => items.filter(fits(filters)).length === total;

/** Oldest first. */
const listingsIn = (replies, readers) =>
  replies
    .flatMap(
      (reply) => readers[reply.endpointName]?.(reply).map((listing) => ({ ...listing, at: reply.receivedAt })) ?? [],
    )
    .sort((a, b) => a.at - b.at);

/** Each record as it was last seen, by id, less those that a later complete listing should have held and did not. */
function lastSightings(listings) {
  const sightings = new Map();
  for (const listing of listings) {
    if (isComplete(listing))
      sightings.forEach(({ record }, id) => fits(listing.filters)(record) && sightings.delete(id));
    for (const record of listing.items) sightings.set(record.id, { record, at: listing.at });
  }
  return sightings;
}

function fallbackFrom(sources, data) {
  const times = sources.filter(Boolean).map(({ at }) => at);
  return times.length > 0 ? { data, receivedAt: Math.max(...times), oldestAt: Math.min(...times) } : null;
}

function knownList(listings, { limit, ...filters }, order) {
  const sightings = [...lastSightings(listings).values()].filter(({ record }) => fits(filters)(record));
  // The newest listing that says how long this list is: one of just these filters, or a wider one that is complete.
  const counted = listings.findLast(
    (listing) =>
      listing.total !== undefined &&
      includes(listing.filters, filters) &&
      (includes(filters, listing.filters) || isComplete(listing)),
  );
  const items = sightings.map(({ record }) => record).sort(order);
  const total = Math.max(items.length, counted && !isComplete(counted) ? counted.total : 0);
  return fallbackFrom([counted, ...sightings], { items, total, partial: !counted || items.length < total });
}

const { compare } = new Intl.Collator('en', { numeric: true });
const newestFirst = (a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt);

export const knownDispensers = (replies, args) =>
  knownList(
    listingsIn(replies, DISPENSER_LISTINGS),
    args,
    (a, b) => compare(a.siteName, b.siteName) || a.pumpNumber - b.pumpNumber,
  );

export const knownAlerts = (replies, args) => knownList(listingsIn(replies, ALERT_LISTINGS), args, newestFirst);

/** Sites to choose from, each with at least its `id` and `name`. */
export function knownSites(replies, { includeArchived }) {
  const usable = replies.filter(({ args }) => includeArchived || !args.includeArchived);
  return knownList(listingsIn(usable, SITE_LISTINGS), {}, (a, b) => compare(a.name, b.name));
}

/** A dispenser's known alerts, with its own last reply if no list has shown another status since, or else its row. */
export function knownDispenser(replies, { id }) {
  const row = lastSightings(listingsIn(replies, DISPENSER_LISTINGS)).get(id);
  const sightings = [...lastSightings(listingsIn(replies, ALERT_LISTINGS)).values()].filter(({ record }) =>
    fits({ dispenserId: id })(record),
  );
  const alerts = sightings.map(({ record }) => record).sort(newestFirst);

  const own = replies.find(({ endpointName, args }) => endpointName === 'dispenser' && args.id === id);
  if (own && (!row || row.record.status === own.data.status)) {
    return fallbackFrom([{ at: own.receivedAt }, ...sightings], { ...own.data, alerts });
  }
  const [{ dispenserName: name, siteId, siteName } = {}] = alerts;
  return fallbackFrom([row, ...sightings], { id, name, siteId, siteName, ...row?.record, alerts, partial: true });
}
