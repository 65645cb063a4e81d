import { param, UNBOUND } from '../database/prepared.js';
import { countOf, inList, saveRows } from '../database/sql.js';
import { alertKey } from '../rules/alerts.js';
import { takeNumbers } from './counters.js';
import { preparedWithin, within } from './scope.js';

const UNRESOLVED = ['open', 'acknowledged'];
export const ALERT_STATES = [...UNRESOLVED, 'resolved'];
const FEED_LIMIT = 1000;

const withSites = (db) => db('alerts').join('sites', 'sites.id', 'alerts.siteId');

const described = (db) =>
  withSites(db)
    .join('dispensers', 'dispensers.id', 'alerts.dispenserId')
    .leftJoin('users', 'users.id', 'alerts.ackBy')
    .select('alerts.*', { siteName: 'sites.name', dispenserName: 'dispensers.name', ackByEmail: 'users.email' });

const newestFirst = (db) => described(db).orderBy('raisedAt', 'desc').orderBy('seq', 'desc');

export const findAlert = (db, id) => described(db).where('alerts.id', id).first();

function matching(query, scope, { state, severity }) {
  query.modify(within, scope).whereIn('state', state ? [state] : UNRESOLVED);
  if (severity) query.where({ severity });
}

export const newestAlerts = (db, scope, filters) => newestFirst(db).modify(matching, scope, filters);

export const countAlerts = (db, scope, filters) => countOf(withSites(db).modify(matching, scope, filters));

const openAlertCount = preparedWithin((db, scope) =>
  withSites(db).modify(matching, scope, { state: 'open' }).count({ count: '*' }).first(),
);

export const countOpenAlerts = async (db, scope) => (await openAlertCount(db, scope)).count;

export const unresolvedAlertsOf = (db, dispenserId) =>
  newestFirst(db).where({ dispenserId }).whereIn('state', UNRESOLVED);

/** A site's unresolved alerts with these codes, for `raiseAlert` and `resolveAlert` to change. */
export async function loadAlertBatch(trx, siteId, codes) {
  const stored = await trx('alerts')
    .where({ siteId })
    .whereIn('state', UNRESOLVED)
    .where(inList(trx, 'code', codes));
  return { siteId, unresolved: new Map(stored.map((alert) => [alertKey(alert), alert])), changed: new Set() };
}

export const alertsOpenedAfter = preparedWithin((db, scope) =>
  described(db)
    .modify(within, scope)
    .where({ state: 'open' })
    .where('seq', '>', param('after'))
    .orderBy('seq')
    .limit(FEED_LIMIT, UNBOUND),
);

export const alertCountsDuring = (db, siteId, { start, end }) =>
  db('alerts')
    .select('code', 'severity')
    .count({ count: '*', resolved: 'resolvedAt' })
    .where({ siteId })
    .whereIn('state', ALERT_STATES) // so that the (siteId, state, raisedAt) index is used
    .whereBetween('raisedAt', [start, end - 1])
    .groupBy('code', 'severity');

// Each dispenser stores its counts of critical alerts, so that its status needs no join.
function recountCritical(trx, dispenserIds) {
  const critical = (states) =>
    trx('alerts')
      .count('*')
      .where({ dispenserId: trx.ref('dispensers.id'), severity: 'critical' })
      .whereIn('state', states);
  return trx('dispensers')
    .where(inList(trx, 'id', dispenserIds))
    .update({ openCritical: critical(['open']), unresolvedCritical: critical(UNRESOLVED) });
}

/** Stores new and changed alerts in order. Those with no `seq` go to the end of the feed. */
export async function saveAlerts(trx, alerts) {
  if (alerts.length === 0) return;
  const raised = alerts.filter(({ seq }) => seq === null);
  const first = await takeNumbers(trx, 'alerts', raised.length);
  raised.forEach((alert, index) => (alert.seq = first + index));
  const replace = ['seq', 'severity', 'state', 'message', 'ackBy', 'ackNote', 'resolvedAt'];
  await saveRows(trx, 'alerts', alerts, { key: ['id'], replace });
  await recountCritical(
    trx,
    alerts.map(({ dispenserId }) => dispenserId),
  );
}

/** Stores a batch's changes. Gives true if it added to the feed, which the caller announces after the commit. */
export async function saveAlertBatch(trx, { changed }) {
  const alerts = [...changed];
  const raised = alerts.some(({ seq }) => seq === null);
  await saveAlerts(trx, alerts);
  return raised;
}

export async function acknowledgeAlert(trx, { id, dispenserId }, ackBy, ackNote) {
  await trx('alerts').where({ id }).update({ state: 'acknowledged', ackBy, ackNote });
  await recountCritical(trx, [dispenserId]);
}
