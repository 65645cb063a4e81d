// Raising and resolving alerts, for any ingest handler or job that holds the site's lock:
//
//     const alerts = await loadAlertBatch(trx, siteId, codes);
//     raiseAlert(alerts, { dispenserId, code, severity, message, at });
//     await saveAlertBatch(trx, alerts);
import { v7 as uuid } from 'uuid';

/** Mildest first. */
export const SEVERITIES = ['info', 'warning', 'critical'];

/** At most one unresolved alert has a given key. */
export const alertKey = ({ dispenserId, code }) => `${dispenserId} ${code}`;

/** Opens an alert. One that is already unresolved changes only if its severity has risen. */
export function raiseAlert(batch, { dispenserId, code, severity, message, at }) {
  const key = alertKey({ dispenserId, code });
  const known = batch.unresolved.get(key);
  if (known && SEVERITIES.indexOf(severity) <= SEVERITIES.indexOf(known.severity)) return;
  const alert = known ?? { id: uuid(), siteId: batch.siteId, dispenserId, code, raisedAt: at, resolvedAt: null };
  const opened = { seq: null, severity, state: 'open', ackBy: null, ackNote: null };
  batch.changed.add(Object.assign(alert, opened, { message: message ?? known?.message ?? code }));
  batch.unresolved.set(key, alert);
}

export function resolveAlert(batch, { dispenserId, code, at }) {
  const key = alertKey({ dispenserId, code });
  const alert = batch.unresolved.get(key);
  if (!alert) return;
  batch.changed.add(Object.assign(alert, { state: 'resolved', resolvedAt: Math.max(at, alert.raisedAt) }));
  batch.unresolved.delete(key);
}
