import { v7 as uuid } from 'uuid';
import { saveAlerts, SEVERITIES, unresolvedAlertsAt } from '../models/alerts.js';
import { loadAlertEventIds } from '../models/remembered.js';
import { isPlausible } from '../rules/time.js';
import { ACCEPTED, DUPLICATE, onPump } from './results.js';

export async function openAlerts(batch, events) {
  const { db, site, now } = batch;
  const seen = await loadAlertEventIds(db, site.id, events.map(({ eventId }) => eventId).filter(Boolean));
  const stored = await unresolvedAlertsAt(
    db,
    site.id,
    events.map(({ code }) => code),
  );
  const unresolved = new Map(stored.map((alert) => [alert.dispenserId + alert.code, alert]));
  const changed = new Set();

  const timeOf = ({ at }) => (at && isPlausible(at, now) ? Math.min(at, now) : now);

  function raise(dispenserId, event) {
    const { code, severity } = event;
    const known = unresolved.get(dispenserId + code);
    if (known && SEVERITIES.indexOf(severity) <= SEVERITIES.indexOf(known.severity)) return;
    const alert = known ?? {
      id: uuid(),
      siteId: site.id,
      dispenserId,
      code,
      raisedAt: timeOf(event),
      resolvedAt: null,
    };
    const message = event.message ?? known?.message ?? code;
    changed.add(Object.assign(alert, { seq: null, severity, message, state: 'open', ackBy: null, ackNote: null }));
    unresolved.set(dispenserId + code, alert);
    batch.raisedAlert = true;
  }

  function resolve(dispenserId, event) {
    const alert = unresolved.get(dispenserId + event.code);
    if (!alert) return;
    changed.add(Object.assign(alert, { state: 'resolved', resolvedAt: Math.max(timeOf(event), alert.raisedAt) }));
    unresolved.delete(dispenserId + event.code);
  }

  const once = (apply) =>
    onPump(batch, (dispenser, event) => {
      if (event.eventId && !seen.add(event.eventId)) return DUPLICATE;
      apply(dispenser.id, event);
      return ACCEPTED;
    });

  return {
    handlers: { alert: once(raise), 'alert-resolved': once(resolve) },
    async save() {
      await seen.save();
      await saveAlerts(db, [...changed]);
    },
  };
}
