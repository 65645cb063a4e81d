import { prepared, UNBOUND } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';
import { takeNumbers } from './counters.js';
import { within } from './scope.js';

export const SEVERITIES = ['info', 'warning', 'critical'];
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

const counted = prepared((db, scope, filters) => withSites(db).modify(matching, scope, filters).count({ count: '*' }));

export const countAlerts = async (db, scope, filters) => (await counted(db, scope, filters))[0].count;

export const countOpenAlerts = (db, scope) => countAlerts(db, scope, { state: 'open' });

export const unresolvedAlertsOf = (db, dispenserId) =>
  newestFirst(db).where({ dispenserId }).whereIn('state', UNRESOLVED);

export const unresolvedAlertsAt = (db, siteId, codes) =>
  db('alerts')
    .where({ siteId })
    .whereIn('state', UNRESOLVED)
    .where(inList(db, 'code', codes));

export const alertsOpenedAfter = prepared((db, scope, after) =>
  described(db)
    .modify(within, scope)
    .where({ state: 'open' })
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(FEED_LIMIT, UNBOUND),
);

export const alertCountsDuring = (db, siteId, { start, end }) =>
  db('alerts')
    .select('code', 'severity')
    .count({ count: '*', resolved: 'resolvedAt' })
    .where({ siteId })
    .whereIn('state', ALERT_STATES) // lets the index reach the range of times
    .whereBetween('raisedAt', [start, end - 1])
    .groupBy('code', 'severity');

// A dispenser carries its counts of critical alerts, so that its status is a matter of its own row.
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

export async function acknowledgeAlert(trx, { id, dispenserId }, ackBy, ackNote) {
  await trx('alerts').where({ id }).update({ state: 'acknowledged', ackBy, ackNote });
  await recountCritical(trx, [dispenserId]);
}
