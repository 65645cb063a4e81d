import { recentEventIds, recentUnmatchedResolves, saveEventIds, saveUnmatchedResolves } from '../models/alertEvents.js';
import { loadAlertBatch, saveAlertBatch } from '../models/alerts.js';
import { applyRaise, applyResolve, happenedAt } from '../rules/alertOrder.js';
import { ACCEPTED, DUPLICATE } from './results.js';

export async function createAlertHandlers(batch, events) {
  const { db, site, now } = batch;
  const mentioned = {
    siteId: site.id,
    codes: events.map(({ code }) => code),
    since: Math.min(...events.map(({ at = null }) => happenedAt(at, now))),
    now,
  };
  const alerts = await loadAlertBatch(db, mentioned);
  const seenIds = new Set(await recentEventIds(db, mentioned, events.map(({ eventId }) => eventId).filter(Boolean)));
  const unmatchedResolves = await recentUnmatchedResolves(db, mentioned);
  const stored = { ids: seenIds.size, resolves: unmatchedResolves.length };

  function handle(apply, { eventId, pump = null, at = null, code, severity, message }) {
    if (seenIds.has(eventId)) return DUPLICATE;
    if (eventId) seenIds.add(eventId);
    const dispenserId = batch.pumps.get(pump)?.id;
    apply(alerts, { dispenserId, pump, code, severity, message, sentAt: at }, unmatchedResolves);
    return ACCEPTED;
  }

  return {
    handlers: { alert: (event) => handle(applyRaise, event), 'alert-resolved': (event) => handle(applyResolve, event) },
    async save() {
      await saveEventIds(db, mentioned, [...seenIds].slice(stored.ids));
      await saveUnmatchedResolves(db, mentioned, unmatchedResolves.slice(stored.resolves));
      batch.raisedAlert = await saveAlertBatch(db, alerts);
    },
  };
}
