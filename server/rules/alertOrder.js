// A gateway's raises and resolves can arrive out of order, from a queue or a clock that was set back. Where both carry
// a time they follow it, and where that leaves doubt the alert stays open.
//
// `sentAt` is an event's time by the gateway's clock, or null. `at` is when it is taken to have happened.
import { alertKey, changeAlert, clearing, newAlert, raiseAlert, recentlyCleared, resolveAlert } from './alerts.js';
import { DAY, HOUR, isPlausible, MINUTE } from './time.js';

const ORDER_TOLERANCE_MS = 10 * MINUTE;
const BACKDATED_RESOLVE_DELAY_MS = DAY;

/** How long a resolve that closed nothing waits for its raise. */
export const UNMATCHED_RESOLVE_MS = HOUR;

/** Counters wrap, so an `eventId` is a duplicate only for this long. */
export const EVENT_ID_MS = 30 * DAY;

const isDated = (sentAt, now) => sentAt !== null && isPlausible(sentAt, now);

export const happenedAt = (sentAt, now) => (isDated(sentAt, now) ? Math.min(sentAt, now) : now);

function isBackdated(sentAt, { sentRaisedAt, lastRaisedAt }, now) {
  if (sentAt === null || sentRaisedAt === null) return false;
  // A raise dated in the future happened no later than it arrived, which a clock since put right can be held to.
  const latestRaise = sentAt > now + ORDER_TOLERANCE_MS ? sentRaisedAt : Math.min(sentRaisedAt, lastRaisedAt);
  return sentAt < latestRaise - ORDER_TOLERANCE_MS;
}

/** The time of the first unmatched resolve that is dated after this raise, or null. */
function overtakingResolveAt(unmatchedResolves, { pump, code, sentAt }) {
  const later = unmatchedResolves.filter(
    (other) => other.pump === pump && other.code === code && other.sentAt > sentAt,
  );
  return later.length > 0 ? later.reduce((first, other) => Math.min(first, other.sentAt), Infinity) : null;
}

function storeAsCleared(batch, raise, resolvedAt) {
  if (recentlyCleared(batch, raise)) return;
  const alert = newAlert(batch.siteId, raise);
  changeAlert(batch, alert, clearing(alert, resolvedAt));
}

export function applyRaise(batch, { sentAt, ...event }, unmatchedResolves) {
  const raise = { ...event, at: happenedAt(sentAt, batch.now) };
  const live = batch.unresolved.get(alertKey(raise));
  if (live?.clearsAt) changeAlert(batch, live, { clearsAt: null });

  // A clock that restarted at 1970 dates a new fault before every resolve.
  const resolvedAt = isDated(sentAt, batch.now) && overtakingResolveAt(unmatchedResolves, { ...event, sentAt });
  if (resolvedAt) return storeAsCleared(batch, raise, happenedAt(resolvedAt, batch.now));

  const alert = raiseAlert(batch, raise);
  if (sentAt !== null) changeAlert(batch, alert, { sentRaisedAt: Math.max(sentAt, alert.sentRaisedAt ?? sentAt) });
}

/** Adds the resolve to `unmatchedResolves` if it closed nothing and its raise may yet come. */
export function applyResolve(batch, { sentAt, ...event }, unmatchedResolves) {
  const { now } = batch;
  const alert = batch.unresolved.get(alertKey(event));
  if (alert && !isBackdated(sentAt, alert, now)) return resolveAlert(batch, { ...event, at: happenedAt(sentAt, now) });

  if (alert && !alert.clearsAt) changeAlert(batch, alert, { clearsAt: now + BACKDATED_RESOLVE_DELAY_MS });
  if (isDated(sentAt, now)) unmatchedResolves.push({ pump: event.pump, code: event.code, sentAt });
}

/** Clears the alerts whose backdated resolve has stood for a day with no further raise. */
export function applyDueResolves(batch) {
  const due = [...batch.unresolved.values()].filter(({ clearsAt }) => clearsAt !== null && clearsAt <= batch.now);
  for (const alert of due) resolveAlert(batch, { ...alert, at: alert.clearsAt });
}
