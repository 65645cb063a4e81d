import { conflict } from '../errors.js';
import { acknowledgeAlert, alertsOpenedAfter, countAlerts, findAlert, newestAlerts } from '../models/alerts.js';
import { lastNumber } from '../models/counters.js';
import { scopeOf } from '../models/scope.js';
import { ALERTS } from '../services/wakeups.js';
import { alertView } from '../views/alerts.js';
import { listView } from '../views/lists.js';
import { lockRecord, withSnapshot, withTransaction } from './helpers.js';

export const list = withSnapshot(async ({ db, user, input }) => {
  const scope = await scopeOf(db, user, input.siteId);
  const items = await newestAlerts(db, scope, input).limit(input.limit);
  return listView({ items, total: await countAlerts(db, scope, input) }, alertView);
});

export const acknowledge = withTransaction(async (call) => {
  const { db, user, id, input } = call;
  const { record: alert } = await lockRecord(call, () => findAlert(db, id), { thing: 'alert' });
  if (alert.state === 'resolved') throw conflict('already_resolved', 'This alert has already cleared');
  if (alert.state === 'acknowledged') {
    const note = alert.ackNote ? `: “${alert.ackNote}”` : '';
    throw conflict('already_acknowledged', `Already acknowledged by ${alert.ackByEmail}${note}`);
  }
  await acknowledgeAlert(db, alert, user.id, input.note ?? null);
  return alertView(await findAlert(db, id));
});

export function feed(call) {
  const { db, input, response, wakeups, identify } = call;
  let position = input.after ?? Infinity;
  return wakeups.hold({ topic: ALERTS, seconds: input.wait, response }, async (woken) => {
    if (!woken) {
      const latest = await lastNumber(db, 'alerts');
      // With no cursor, or one from beyond the end as after restoring a backup, the feed starts from now.
      position = Math.min(position, latest);
      if (position === latest) return { items: [], cursor: String(position) };
    }
    const { user } = woken ? await identify() : call;
    const alerts = await alertsOpenedAfter(db, await scopeOf(db, user), { after: position });
    return { items: alerts.map(alertView), cursor: String(alerts.at(-1)?.seq ?? position) };
  });
}
