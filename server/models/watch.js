import { param, prepared } from '../database/prepared.js';
import { saveRows } from '../database/sql.js';
import { alertKey, raiseAlert, resolveAlert, UNRESOLVED } from '../rules/alerts.js';
import { LONG_SILENCE_MS, SILENCE_LIMIT_MS } from '../rules/liveness.js';
import { loadAlertBatch, saveAlertBatch } from './alerts.js';

/** The sites whose sales are due to be judged. One that is sending its backlog waits until that is in. */
export const sitesDueAWatch = (db, now) =>
  db('sites')
    .where((due) => due.where('salesUntilWatch', '<=', 0).orWhere('watchAgainAt', '<=', now))
    .whereRaw('(archived or "backlogReachedAt" is null or "lastGatewayAt" < ?)', [now - SILENCE_LIMIT_MS]);

const watchRow = prepared((db) =>
  db('site_watch')
    .where({ siteId: param('siteId') })
    .first(),
);

export const findCheckpoint = async (db, siteId) => JSON.parse((await watchRow(db, { siteId }))?.checkpoint ?? null);

export const dropCheckpoint = (db, siteId) => db('site_watch').where({ siteId }).update({ checkpoint: null });

/** Each nozzle's recent and usual flow, by `nozzleKey`. */
export const findFlows = async (db, siteId) => JSON.parse((await watchRow(db, { siteId }))?.flows ?? '{}');

/** `checkpoint` is already JSON. */
export const saveWatch = (db, siteId, { checkpoint, flows }) =>
  saveRows(db, 'site_watch', [{ siteId, checkpoint, flows: JSON.stringify(flows) }], {
    key: ['siteId'],
    replace: ['checkpoint', 'flows'],
  });

export const insertLockSpell = (db, spell) => db('lock_spells').insert(spell);

const spellsIn = (table) =>
  prepared((db) =>
    db(table)
      .select('dispenserId', 'startedAt', 'endedAt')
      .whereIn(
        'dispenserId',
        db('dispensers')
          .select('id')
          .where({ siteId: param('siteId') }),
      )
      .where('endedAt', '>', param('since')),
  );

export const lockSpellsSince = spellsIn('lock_spells');
export const offlineSpellsSince = spellsIn('offline_spells');

/** The dispensers that were last heard at least 5 minutes ago. */
export const quietDispensers = (db, now) =>
  db('dispensers')
    .select('id', 'siteId', 'lastSeenAt')
    .where('lastSeenAt', '<=', now - LONG_SILENCE_MS);

/** The sites in use that may have a silence or a wrong clock to report, each with its `lastHeartbeatAt`. */
export const sitesWithSilence = (db, now) =>
  db('sites')
    .select('*', {
      lastHeartbeatAt: db('dispensers')
        .max('lastSeenAt')
        .where({ siteId: db.ref('sites.id') }),
    })
    .where({ archived: false })
    .where((any) =>
      any
        .where('lastGatewayAt', '<=', now - LONG_SILENCE_MS)
        .orWhereNotNull('clockOffsetMs')
        .orWhereIn('id', quietDispensers(db, now).clearSelect().select('siteId')),
    );

export const unresolvedServerAlerts = (db, codes) =>
  db('alerts').whereIn('state', UNRESOLVED).where({ source: 'server' }).whereIn('code', codes);

/**
 * Brings a locked site's server alerts with these codes in line with `findings`. A finding that is `due` is raised, any
 * other only keeps its alert open, and an alert with no finding is resolved. Gives what `saveAlertBatch` does.
 */
export async function applyFindings(trx, { siteId, codes, now }, findings) {
  const alerts = await loadAlertBatch(trx, { siteId, codes, now });
  const found = new Set(findings.map(alertKey));
  for (const [key, alert] of [...alerts.unresolved]) {
    if (alert.source === 'server' && !found.has(key)) resolveAlert(alerts, alert);
  }
  for (const { due, recurredAt, ...finding } of findings) {
    const open = alerts.unresolved.get(alertKey(finding));
    if (due || open) raiseAlert(alerts, { ...finding, again: recurredAt > open?.lastRaisedAt });
  }
  return saveAlertBatch(trx, alerts);
}
