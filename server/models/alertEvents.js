// What is remembered of a gateway's alert events for a while: their ids, and the resolves that closed nothing.
import { v7 as uuid } from 'uuid';
import { inList, saveRows } from '../database/sql.js';
import { EVENT_ID_MS, UNMATCHED_RESOLVE_MS } from '../rules/alertOrder.js';

const PRUNE_STEP = 500;

export const recentEventIds = async (db, { siteId, now }, eventIds) =>
  eventIds.length === 0
    ? []
    : db('alert_events')
        .where({ siteId })
        .where(inList(db, 'eventId', eventIds))
        .where('seenAt', '>', now - EVENT_ID_MS)
        .pluck('eventId');

export function saveEventIds(db, { siteId, now }, eventIds) {
  const rows = eventIds.map((eventId) => ({ siteId, eventId, seenAt: now }));
  return saveRows(db, 'alert_events', rows, { key: ['siteId', 'eventId'], replace: ['seenAt'] });
}

/** The last hour's resolves that closed nothing and are dated after `since`. */
export const recentUnmatchedResolves = (db, { siteId, codes, since, now }) =>
  db('unmatched_resolves')
    .where({ siteId })
    .where(inList(db, 'code', codes))
    .where('sentAt', '>', since)
    .whereBetween('receivedAt', [now - UNMATCHED_RESOLVE_MS, now + UNMATCHED_RESOLVE_MS])
    .select('pump', 'code', 'sentAt');

export function saveUnmatchedResolves(db, { siteId, now }, resolves) {
  const rows = resolves.map((resolve) => ({ id: uuid(), siteId, ...resolve, receivedAt: now }));
  return saveRows(db, 'unmatched_resolves', rows);
}

/** Deletes a few of the rows that no longer count, and gives how many. */
export async function pruneAlertEvents(db, now) {
  const prune = (table, key, column, before) =>
    db(table)
      .whereIn(key, db(table).select(key).where(column, '<', before).limit(PRUNE_STEP))
      .where(column, '<', before)
      .delete();
  return (
    (await prune('alert_events', ['siteId', 'eventId'], 'seenAt', now - EVENT_ID_MS)) +
    (await prune('unmatched_resolves', 'id', 'receivedAt', now - UNMATCHED_RESOLVE_MS))
  );
}
