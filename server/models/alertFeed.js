// The feed is the alerts in order of `seq`, and a phone's cursor is the last `seq` that it read.
//
// Alerts are numbered after their own commit, from a counter row that stays locked until the numbers are visible. So
// numbers appear in order and a cursor never passes one that has yet to land, yet no site's batch holds that row.
import { param, prepared, UNBOUND } from '../database/prepared.js';
import { inTransaction } from '../database/transactions.js';
import { describedAlerts, whereClearedUnseen } from './alerts.js';

import { preparedWithin, within } from './scope.js';

const FEED_LIMIT = 1000;

// One statement outside any transaction, so that PostgreSQL frees the counter without waiting to hear from this
// server again. A row that a site's batch has locked is left for the next time.
async function numberOnPostgres(db, now) {
  const { rowCount } = await db.raw(
    `with due as (select id from alerts where "notifyAt" <= :now for no key update skip locked),
    counter as (
      update counters set value = value + (select count(*) from due)
      where name = 'alerts' and exists (select from due) returning value
    )
    update alerts set seq = counter.value - ranked.behind, "notifyAt" = null, "notifiedAt" = :now
    from counter, (select id, row_number() over (order by id desc) - 1 as behind from due) as ranked
    where alerts.id = ranked.id`,
    { now },
  );
  return rowCount;
}

async function numberOnSqlite(db, now) {
  const dueIds = (trx) => trx('alerts').where('notifyAt', '<=', now).pluck('id');
  if ((await dueIds(db)).length === 0) return 0;
  return inTransaction(db, async (trx) => {
    const ids = (await dueIds(trx)).sort();
    const [{ value }] = await trx('counters')
      .where({ name: 'alerts' })
      .increment('value', ids.length)
      .returning('value');
    for (const [index, id] of ids.entries()) {
      await trx('alerts')
        .where({ id })
        .update({ seq: value - ids.length + index + 1, notifyAt: null, notifiedAt: now });
    }
    return ids.length;
  });
}

/** Puts the alerts that are due to notify at the end of the feed, and gives how many. `db` is not a transaction. */
export const numberDueAlerts = (db, now) =>
  db.client.dialect === 'postgresql' ? numberOnPostgres(db, now) : numberOnSqlite(db, now);

const findCounter = prepared((db) => db('counters').where({ name: 'alerts' }).first('value'));

export const endOfFeed = async (db) => (await findCounter(db)).value;

const feedOf = (narrow) =>
  preparedWithin((db, scope) =>
    describedAlerts(db)
      .modify(within, scope)
      .where(narrow)
      .where('alerts.seq', '>', param('after'))
      .orderBy('alerts.seq')
      .limit(FEED_LIMIT, UNBOUND),
  );

export const openAlertsAfter = feedOf({ state: 'open' });

/** Also those that cleared unseen after `since`. */
export const openOrUnseenAlertsAfter = feedOf((query) =>
  query.modify(whereClearedUnseen, param('since')).orWhere({ state: 'open' }),
);
