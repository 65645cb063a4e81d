// An alert's life: raising, resolving and acknowledging it. For any ingest handler or job that holds the site's lock:
//
//     const alerts = await loadAlertBatch(trx, { siteId, codes, now });
//     raiseAlert(alerts, { source, dispenserId, code, severity, message });
//     const notify = await saveAlertBatch(trx, alerts);
//
// and after the commit, `if (notify) await publishAlerts(services)`.
import { v7 as uuid } from 'uuid';
import { DAY, MINUTE } from './time.js';
import { SILENCE_CODES } from './watch/findings.js';

/** Mildest first. */
export const SEVERITIES = ['info', 'warning', 'critical'];
export const SOURCES = ['gateway', 'server'];
export const UNRESOLVED = ['open', 'acknowledged'];
export const ALERT_STATES = [...UNRESOLVED, 'resolved'];

/** An alert raised again this soon after clearing is the same alert. */
export const REOPEN_WITHIN_MS = 5 * MINUTE;
const NOTIFY_INTERVAL_MS = 15 * MINUTE;
const CLEARED_UNSEEN_MS = 7 * DAY;

/** A `notifyAt` that is due whatever the clock says. */
export const AT_ONCE = 0;

const OPEN = { state: 'open', resolvedAt: null, clearedUnseenAt: null, clearsAt: null, ackAfterClearing: false };

export const clearedUnseenSince = (now) => now - CLEARED_UNSEEN_MS;

export const isClearedUnseen = (alert) => alert.clearedUnseenAt !== null;

/** Whether it is worth reaching someone who is not looking at the app. No critical alert can arrive during a silence. */
export const isUrgent = ({ severity, source, code }) =>
  severity === 'critical' || (source === 'server' && SILENCE_CODES.includes(code));

/** Above 0 if `a` is the more severe. */
export const compareSeverity = (a, b) => SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);

function identityOf({ source = 'gateway', code, dispenserId = null, pump = null, nozzleNumber = null, grade = null }) {
  return { source, code, dispenserId, pump: dispenserId ? null : pump, nozzleNumber, grade };
}

/** At most one of a site's unresolved alerts has a given key. */
export const alertKey = (alert) => JSON.stringify(Object.values(identityOf(alert)));

/** Some of a site's alerts, to be changed in memory and then saved together. */
export function createAlertBatch(stored, { siteId, now }) {
  const unresolved = stored.filter(({ state }) => state !== 'resolved');
  return {
    siteId,
    now,
    unresolved: new Map(unresolved.map((alert) => [alertKey(alert), alert])),
    resolved: new Set(stored.filter(({ state }) => state === 'resolved')),
    changed: new Set(),
  };
}

export function changeAlert(batch, alert, changes) {
  if (batch.unresolved.get(alertKey(alert)) === alert) batch.unresolved.delete(alertKey(alert));
  batch.resolved.delete(alert);
  batch.changed.add(Object.assign(alert, changes));
  if (alert.state === 'resolved') batch.resolved.add(alert);
  else batch.unresolved.set(alertKey(alert), alert);
  return alert;
}

export const newAlert = (siteId, { severity, message, at, ...about }) => ({
  id: uuid(),
  siteId,
  ...identityOf(about),
  ...OPEN,
  severity,
  message: message ?? about.code,
  raisedAt: at,
  lastRaisedAt: at,
  sentRaisedAt: null,
  count: 1,
  replacedBy: null,
  notifyAt: AT_ONCE,
  notifiedAt: 0,
});

/** The cleared alert that this raise is part of: one that it is dated during, or within 5 minutes of. */
export function recentlyCleared(batch, raise) {
  const key = alertKey(raise);
  const matches = (alert) =>
    alert.code === raise.code &&
    alert.severity === raise.severity &&
    !alert.replacedBy &&
    raise.at >= alert.raisedAt - REOPEN_WITHIN_MS &&
    raise.at <= alert.resolvedAt + REOPEN_WITHIN_MS &&
    alertKey(alert) === key;
  return [...batch.resolved].findLast(matches);
}

// One that returns within 15 minutes of notifying waits them out, and notifies then if it is still open.
function reopening({ count, notifyAt, notifiedAt }, now) {
  const allowedAt = notifiedAt + NOTIFY_INTERVAL_MS;
  const waits = notifyAt !== AT_ONCE && notifiedAt <= now && now < allowedAt;
  return { ...OPEN, count: count + 1, notifyAt: waits ? allowedAt : AT_ONCE };
}

/** What changes when an alert's fault ends. */
export function clearing(alert, at) {
  const resolvedAt = Math.max(at, alert.lastRaisedAt);
  const unseen = alert.severity === 'critical' && alert.state === 'open';
  return {
    state: 'resolved',
    resolvedAt,
    clearedUnseenAt: unseen ? resolvedAt : null,
    clearsAt: null,
    notifyAt: unseen && alert.notifyAt === AT_ONCE ? AT_ONCE : null,
  };
}

/** What changes when an alert ends although its fault did not clear, so that it awaits nobody. */
export const withdrawal = (alert, at) => ({ ...clearing(alert, at), clearedUnseenAt: null, notifyAt: null });

/**
 * Opens an alert and gives it. A rise in severity replaces the unresolved alert with a new one. Any other repeat only
 * refreshes a server alert's message, unless `again` says that the fault has happened once more.
 */
export function raiseAlert(batch, { again = false, at = batch.now, ...raise }) {
  const known = batch.unresolved.get(alertKey(raise)) ?? recentlyCleared(batch, { ...raise, at });
  if (!known) return changeAlert(batch, newAlert(batch.siteId, { ...raise, at }));

  const message = raise.message ?? known.message;
  const lastRaisedAt = Math.max(at, known.lastRaisedAt);
  if (compareSeverity(raise, known) > 0) {
    const worse = newAlert(batch.siteId, { ...raise, message, at });
    changeAlert(batch, known, { ...withdrawal(known, at), replacedBy: worse.id });
    return changeAlert(batch, worse, { lastRaisedAt, sentRaisedAt: known.sentRaisedAt });
  }
  if (again || known.state === 'resolved') {
    return changeAlert(batch, known, { ...reopening(known, batch.now), message, lastRaisedAt, sentRaisedAt: null });
  }
  if (known.source === 'gateway') return changeAlert(batch, known, { lastRaisedAt });
  return message === known.message ? known : changeAlert(batch, known, { message });
}

export function resolveAlert(batch, { at = batch.now, ...about }) {
  const alert = batch.unresolved.get(alertKey(about));
  if (alert) changeAlert(batch, alert, clearing(alert, at));
}

/** Hands a dispenser an unresolved alert kept by its pump number. Of two for one fault, the more pressing stays. */
export function moveAlert(batch, alert, dispenserId) {
  const moved = { dispenserId, pump: null };
  const twin = batch.unresolved.get(alertKey({ ...alert, ...moved }));
  if (twin) {
    const twinStays = (compareSeverity(twin, alert) || Number(twin.state === 'open')) > 0;
    const [stays, ends] = twinStays ? [twin, alert] : [alert, twin];
    changeAlert(batch, ends, { ...withdrawal(ends, batch.now), replacedBy: stays.id });
  }
  changeAlert(batch, alert, moved);
}

/** What changes when a user acknowledges an alert. A note from before it reopened is kept. */
export function acknowledgement(alert, ackBy, ackNote) {
  const earlier = alert.ackNote ? [{ by: alert.ackByEmail, note: alert.ackNote }] : [];
  const cleared = alert.state === 'resolved';
  return {
    state: cleared ? 'resolved' : 'acknowledged',
    ackBy,
    ackNote,
    ackAfterClearing: cleared,
    earlierNotes: JSON.stringify([...JSON.parse(alert.earlierNotes), ...earlier]),
    clearedUnseenAt: null,
    notifyAt: null,
  };
}
