import { param } from '../database/prepared.js';
import { countOf, inList, saveRows } from '../database/sql.js';
import {
  ALERT_STATES,
  AT_ONCE,
  changeAlert,
  clearedUnseenSince,
  compareSeverity,
  createAlertBatch,
  moveAlert,
  REOPEN_WITHIN_MS,
  UNRESOLVED,
  withdrawal,
} from '../rules/alerts.js';
import { preparedWithin, within } from './scope.js';

// A batch writes these. The others belong to acknowledging and to the feed.
const FIXED_COLUMNS = ['id', 'siteId', 'source', 'code', 'nozzleNumber', 'grade', 'severity', 'raisedAt'];
const CHANGING_COLUMNS = [
  ...['dispenserId', 'pump', 'state', 'message', 'count', 'lastRaisedAt', 'sentRaisedAt'],
  ...['resolvedAt', 'replacedBy', 'clearedUnseenAt', 'clearsAt', 'notifyAt'],
];

const withSites = (db) => db('alerts').join('sites', 'sites.id', 'alerts.siteId');

/** Alerts with all that `alertView` shows of their sites, dispensers and users. */
export const describedAlerts = (db) =>
  withSites(db)
    .leftJoin('dispensers', 'dispensers.id', 'alerts.dispenserId')
    .leftJoin('users', 'users.id', 'alerts.ackBy')
    .select('alerts.*', 'sites.timeZone', {
      siteName: 'sites.name',
      dispenserName: db.raw('coalesce(dispensers.name, alerts."deletedDispenserName")'),
      pumpNumber: db.raw('coalesce(dispensers."pumpNumber", alerts.pump)'),
      ackByEmail: 'users.email',
    });

const newestFirst = (db) => describedAlerts(db).orderBy('raisedAt', 'desc').orderBy('alerts.seq', 'desc');

export const findAlert = (db, id) => describedAlerts(db).where('alerts.id', id).first();

/** A Knex modifier for the critical alerts that cleared after `since` and await acknowledging. */
export const whereClearedUnseen = (query, since) => query.where('clearedUnseenAt', '>', since);

function matching(query, scope, { state, severity, source, code, clearedUnseenSince: since }) {
  query.modify(within, scope);
  if (since) query.modify(whereClearedUnseen, since);
  if (state) query.where({ state });
  else if (!since) query.whereIn('state', UNRESOLVED);
  if (severity) query.where({ severity });
  if (source) query.where({ source });
  if (code) query.whereIn('code', code);
}

export const newestAlerts = (db, scope, filters) => newestFirst(db).modify(matching, scope, filters);

export const alertsWithin = (db, scope, filters) => withSites(db).modify(matching, scope, filters);

export const countAlerts = (db, scope, filters) => countOf(alertsWithin(db, scope, filters));

const openAndUnseenCounts = preparedWithin((db, scope) => {
  const count = (filters) => alertsWithin(db, scope, filters).count('*');
  return db.first({ open: count({ state: 'open' }), clearedUnseen: count({ clearedUnseenSince: param('since') }) });
});

/** How many alerts are `open`, and how many `clearedUnseen`. */
export const alertCounts = (db, scope, now) => openAndUnseenCounts(db, scope, { since: clearedUnseenSince(now) });

/** The worst first, and then the newest. */
export async function unresolvedAlertsOf(db, dispenserId) {
  const alerts = await newestFirst(db).where({ dispenserId }).whereIn('state', UNRESOLVED);
  return alerts.sort((a, b) => compareSeverity(b, a));
}

export const alertCountsDuring = (db, siteId, { start, end }) =>
  db('alerts')
    .select('code', 'severity')
    .count({ count: '*', resolved: 'resolvedAt' })
    .where({ siteId })
    .whereIn('state', ALERT_STATES) // so that the (siteId, state, raisedAt) index is used
    .whereBetween('raisedAt', [start, end - 1])
    .groupBy('code', 'severity');

/** The site and code of each alert whose backdated resolve is due to take effect. */
export const dueResolves = (db, now) => db('alerts').where('clearsAt', '<=', now).select('siteId', 'code');

/** A site's alerts with these codes that are unresolved, or that a raise dated `since` or later could open again. */
export async function loadAlertBatch(trx, { siteId, codes, now, since = now }) {
  const withCodes = () =>
    trx('alerts')
      .where({ siteId })
      .where(inList(trx, 'code', codes))
      .select('id');
  const recent = withCodes().where('resolvedAt', '>=', since - REOPEN_WITHIN_MS);
  const stored = await trx('alerts')
    // Two look-ups in the (siteId, code, resolvedAt) index. With an OR, the code's whole history is read.
    .whereIn('id', withCodes().whereNull('resolvedAt').unionAll(recent))
    .whereNull('deletedDispenserName')
    .orderBy('resolvedAt')
    // The feed passes over locked rows, so it cannot change `notifyAt` under the batch.
    .forNoKeyUpdate();
  return createAlertBatch(stored, { siteId, now });
}

// Each dispenser stores its counts of critical alerts, so that its status needs no join.
async function recountCritical(trx, alerts) {
  const affected = alerts.filter(({ severity, dispenserId }) => severity === 'critical' && dispenserId);
  if (affected.length === 0) return;
  const dispenserIds = affected.map(({ dispenserId }) => dispenserId);
  const critical = (states) =>
    trx('alerts')
      .count('*')
      .where({ dispenserId: trx.ref('dispensers.id'), severity: 'critical' })
      .whereIn('state', states);
  await trx('dispensers')
    .where(inList(trx, 'id', dispenserIds))
    .update({ openCritical: critical(['open']), unresolvedCritical: critical(UNRESOLVED) });
}

/** Stores alerts from `newAlert` or a batch. */
export async function saveAlerts(trx, alerts) {
  const columns = [...FIXED_COLUMNS, ...CHANGING_COLUMNS];
  const rows = alerts.map((alert) => Object.fromEntries(columns.map((column) => [column, alert[column]])));
  // Resolved ones go first, to make room in the index that allows one unresolved alert for a fault.
  rows.sort((a, b) => (b.state === 'resolved') - (a.state === 'resolved'));
  await saveRows(trx, 'alerts', rows, { key: ['id'], replace: CHANGING_COLUMNS });
  await recountCritical(trx, alerts);
}

/** Stores a batch's changes. Gives true if the caller should `publishAlerts` after the commit. */
export async function saveAlertBatch(trx, { changed }) {
  await saveAlerts(trx, [...changed]);
  return [...changed].some(({ notifyAt }) => notifyAt === AT_ONCE);
}

export async function updateAlert(trx, alert, changes) {
  await trx('alerts').where({ id: alert.id }).update(changes);
  await recountCritical(trx, [alert]);
}

async function loadUnresolved(trx, siteId, about, now) {
  const codes = await trx('alerts')
    .where({ siteId, ...about })
    .whereIn('state', UNRESOLVED)
    .pluck('code');
  return loadAlertBatch(trx, { siteId, codes, now });
}

/** Gives a new or renumbered dispenser the alerts that came for its pump number while no dispenser had it. */
export async function attachAlerts(trx, { id, siteId, pumpNumber: pump }, now) {
  const batch = await loadUnresolved(trx, siteId, { pump }, now);
  for (const alert of [...batch.unresolved.values()]) if (alert.pump === pump) moveAlert(batch, alert, id);
  await saveAlertBatch(trx, batch);
  await trx('alerts').where({ siteId, pump }).update({ dispenserId: id, pump: null });
}

/** Ends the alerts of a dispenser that is about to be deleted, and leaves them in its site's history under its name. */
export async function detachAlerts(trx, { id: dispenserId, siteId, name }, now) {
  const batch = await loadUnresolved(trx, siteId, { dispenserId }, now);
  for (const alert of [...batch.unresolved.values()]) {
    if (alert.dispenserId === dispenserId) changeAlert(batch, alert, withdrawal(alert, now));
  }
  await saveAlertBatch(trx, batch);
  await trx('alerts').where({ dispenserId }).update({ dispenserId: null, deletedDispenserName: name });
}
