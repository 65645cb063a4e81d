import { loadAlertBatch, saveAlertBatch } from '../models/alerts.js';
import { loadAlertEventIds } from '../models/seenIds.js';
import { raiseAlert, resolveAlert } from '../rules/alerts.js';
import { isPlausible } from '../rules/time.js';
import { ACCEPTED, DUPLICATE, onPump } from './results.js';

export async function createAlertHandlers(batch, events) {
  const { db, site, now } = batch;
  const codes = events.map(({ code }) => code);
  const seen = await loadAlertEventIds(db, site.id, events.map(({ eventId }) => eventId).filter(Boolean));
  const alerts = await loadAlertBatch(db, site.id, codes);

  const unlessSeen = (apply) =>
    onPump(batch, (dispenser, event) => {
      if (event.eventId && !seen.add(event.eventId)) return DUPLICATE;
      const at = event.at && isPlausible(event.at, now) ? Math.min(event.at, now) : now;
      apply(alerts, { ...event, dispenserId: dispenser.id, at });
      return ACCEPTED;
    });

  return {
    handlers: { alert: unlessSeen(raiseAlert), 'alert-resolved': unlessSeen(resolveAlert) },
    async save() {
      await seen.save();
      batch.raisedAlert = await saveAlertBatch(db, alerts);
    },
  };
}
