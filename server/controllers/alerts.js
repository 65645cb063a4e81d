import { conflict } from '../errors.js';
import { endOfFeed, openAlertsAfter, openOrUnseenAlertsAfter } from '../models/alertFeed.js';
import { alertCounts, countAlerts, findAlert, newestAlerts, updateAlert } from '../models/alerts.js';
import { checkRecord, scopeOf } from '../models/scope.js';
import { acknowledgement, clearedUnseenSince, isClearedUnseen } from '../rules/alerts.js';
import { ALERTS } from '../services/wakeups.js';
import { alertView } from '../views/alerts.js';
import { listView } from '../views/lists.js';
import { lockRecord, withSnapshot, withTransaction } from './helpers.js';

export const list = withSnapshot(async ({ db, user, input, now }) => {
  const { siteId, limit, page, clearedUnseen, ...others } = input;
  const scope = await scopeOf(db, user, siteId);
  const filters = { ...others, clearedUnseenSince: clearedUnseen && clearedUnseenSince(now) };
  const items = await newestAlerts(db, scope, filters)
    .limit(limit)
    .offset((page - 1) * limit);
  return listView({ items, total: await countAlerts(db, scope, filters) }, alertView);
});

export const counts = async ({ db, user, now }) => alertCounts(db, await scopeOf(db, user), now);

/** An alert, with the one that now stands for its fault as `replacement`, or null. */
export const show = withSnapshot(async ({ db, user, id }) => {
  const alert = await checkRecord(db, user, await findAlert(db, id), { thing: 'alert' });
  return { ...alertView(alert), replacement: alert.replacedBy && alertView(await replacementOf(db, alert)) };
});

const replacementOf = async (db, alert) =>
  alert.replacedBy ? replacementOf(db, await findAlert(db, alert.replacedBy)) : alert;

async function refusalToAcknowledge(db, alert) {
  if (alert.replacedBy) {
    const { severity, message } = await replacementOf(db, alert);
    return conflict('already_resolved', `This alert has been replaced by a new one (${severity}): ${message}`);
  }
  if (alert.state === 'resolved' && !alert.ackAfterClearing) {
    return conflict('already_resolved', 'This alert has already cleared');
  }
  const note = alert.ackNote ? `: “${alert.ackNote}”` : '';
  return conflict('already_acknowledged', `Already acknowledged by ${alert.ackByEmail}${note}`);
}

export const acknowledge = withTransaction(async (call) => {
  const { db, user, id, input } = call;
  const { record: alert } = await lockRecord(call, () => findAlert(db, id), { thing: 'alert' });
  if (alert.state !== 'open' && !isClearedUnseen(alert)) throw await refusalToAcknowledge(db, alert);
  await updateAlert(db, alert, acknowledgement(alert, user.id, input.note ?? null));
  return alertView(await findAlert(db, id));
});

export function feed(call) {
  const { db, input, clock, response, wakeups, identify } = call;
  let after = input.after ?? Infinity;
  return wakeups.hold(
    { topic: ALERTS, callerId: call.user.sessionId, seconds: input.wait, response },
    async (woken) => {
      if (!woken) {
        const end = await endOfFeed(db);
        // With no cursor, or one from beyond the end as after restoring a backup, the feed starts from now.
        after = Math.min(after, end);
        if (after === end) return { items: [], cursor: String(after) };
      }
      const { user } = woken ? await identify() : call;
      const scope = await scopeOf(db, user);
      const alerts = input.includeCleared
        ? await openOrUnseenAlertsAfter(db, scope, { after, since: clearedUnseenSince(clock()) })
        : await openAlertsAfter(db, scope, { after });
      return { items: alerts.map(alertView), cursor: String(alerts.at(-1)?.seq ?? after) };
    },
  );
}
