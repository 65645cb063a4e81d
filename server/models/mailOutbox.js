import { holdLock, inList, saveRows } from '../database/sql.js';
import { inTransaction } from '../database/transactions.js';
import { isUrgent } from '../rules/alerts.js';
import { DAY, HOUR } from '../rules/time.js';
import { endOfFeed } from './alertFeed.js';
import { describedAlerts } from './alerts.js';

const FEED_STEP = 200;
const GIVE_UP_MS = 7 * DAY;

// How far along the alert feed mail has been queued.
const cursor = (db) => db('counters').where({ name: 'mailed' });

const outboxOf = (db, userId) => db('mail_outbox').where({ userId });

/** Joins a query on `alerts` and `sites` to the `recipients`: the active users of the site who take mail. */
const toRecipients = (db, query) =>
  query
    .crossJoin('users as recipients')
    .where({ 'recipients.disabled': false, 'recipients.mailAlerts': true, 'sites.archived': false })
    .whereNotNull('recipients.passwordHash')
    .where((allowed) =>
      allowed
        .where('recipients.role', 'admin')
        .orWhereExists(db('user_sites').where({ userId: db.ref('recipients.id'), siteId: db.ref('sites.id') })),
    );

/** The first time that mail is turned on, it starts from the end of the feed. */
export const openOutbox = async (db) =>
  db('counters')
    .insert({ name: 'mailed', value: await endOfFeed(db) })
    .onConflict('name')
    .ignore();

/** Queues the feed's new urgent alerts for their recipients. Those from while mail was turned off are let go. */
export async function queueNewAlerts(db, now) {
  async function step(trx) {
    await holdLock(trx, 'mail');
    const { value: after } = await cursor(trx).first();
    const upTo = Math.min(after + FEED_STEP, await endOfFeed(trx));
    const alerts = await trx('alerts')
      .where((any) => any.where({ state: 'open' }).orWhereNotNull('clearedUnseenAt'))
      .whereBetween('seq', [after + 1, upTo])
      .where('notifiedAt', '>', now - DAY);
    const urgent = trx('alerts')
      .join('sites', 'sites.id', 'alerts.siteId')
      .where(
        inList(
          trx,
          'alerts.id',
          alerts.filter(isUrgent).map(({ id }) => id),
        ),
      );
    const pairs = await toRecipients(trx, urgent).select({ userId: 'recipients.id', alertId: 'alerts.id' });
    await saveRows(
      trx,
      'mail_outbox',
      pairs.map((pair) => ({ ...pair, queuedAt: now })),
      { key: ['userId', 'alertId'], replace: ['queuedAt'] },
    );
    await cursor(trx).update({ value: upTo });
  }
  while ((await cursor(db).first()).value < (await endOfFeed(db))) await inTransaction(db, step);
}

// A time far ahead was set before the clock was put back.
const notHeld = (query, now) => query.whereNotBetween('notBefore', [now + 1, now + HOUR]);

/** The users with mail that nobody is sending, each with when its `first` and `last` alerts were queued. */
export const waitingMail = (db, now) =>
  db('mail_outbox')
    .modify(notHeld, now)
    .select('userId')
    .min({ first: 'queuedAt' })
    .max({ last: 'queuedAt' })
    .groupBy('userId');

/** Takes a user's waiting alerts until `notBefore`, and gives their ids. Of two servers, only one gets them. */
export async function claimMail(db, userId, { now, notBefore }) {
  await outboxOf(db, userId)
    .where('queuedAt', '<', now - GIVE_UP_MS)
    .where('notBefore', '>', 0)
    .delete();
  const rows = await outboxOf(db, userId).modify(notHeld, now).update({ notBefore }, 'alertId');
  return rows.map(({ alertId }) => alertId);
}

/** Those of the alerts that the user should still get, oldest first, each with the user's `email`. */
export const alertsToMail = (db, userId, alertIds) =>
  toRecipients(db, describedAlerts(db))
    .select('recipients.email')
    .where('recipients.id', userId)
    .where(inList(db, 'alerts.id', alertIds))
    .orderBy('alerts.seq');

export const holdMail = (db, userId, alertIds, notBefore) =>
  outboxOf(db, userId)
    .where(inList(db, 'alertId', alertIds))
    .update({ notBefore });

export const forgetMail = (db, userId, alertIds) =>
  outboxOf(db, userId)
    .where(inList(db, 'alertId', alertIds))
    .delete();
