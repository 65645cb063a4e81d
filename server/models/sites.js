import { v7 as uuid } from 'uuid';
import { param, prepared } from '../database/prepared.js';
import { holdLock, inList } from '../database/sql.js';
import { LockBusy } from '../database/transactions.js';
import { labelKey, sortKey } from '../rules/names.js';
import { within } from './scope.js';

const rowOf = (fields) => (fields.name ? { ...fields, sortName: sortKey(fields.name) } : fields);

export const bySiteName = (query) => query.orderBy(['sites.sortName', 'sites.id']);

export const listAllSites = (db) => db('sites').modify(bySiteName);

export const listSites = (db, scope) => listAllSites(db).modify(within, scope);

export const findSite = (db, id) => db('sites').where({ id }).first();

export const findSiteByKey = prepared((db) =>
  db('sites')
    .where({ gatewayKeyHash: param('keyHash') })
    .first('id', 'timeZone'),
);

/** The names of those of these sites that exist, in order. */
export const siteNames = (db, ids) =>
  listAllSites(db)
    .where(inList(db, 'id', ids))
    .pluck('name');

/** A site whose name differs from this one only in letter case or spacing. */
export async function findNamesake(db, name) {
  const alike = await db('sites').where({ sortName: sortKey(name) });
  return alike.find((site) => labelKey(site.name) === labelKey(name));
}

/** Makes other transactions that name a site wait, so that two cannot take one name. */
export const lockSiteNames = (trx) => holdLock(trx, 'site names');

const selectForUpdate = prepared((trx) =>
  trx('sites')
    .where({ id: param('id') })
    .forNoKeyUpdate()
    .modify((query) => trx.client.dialect === 'postgresql' && query.skipLocked())
    .first(),
);

/** Locks a site's row and gives it. Whatever changes its dispensers, sales, alerts or commands does this first. */
export async function lockSite(trx, id) {
  const site = await selectForUpdate(trx, { id });
  if (!site && (await findSite(trx, id))) throw new LockBusy(`Site ${id} is locked by another transaction`);
  return site;
}

const SET_BY_EACH_BATCH = [
  ...['lastGatewayAt', 'backlogReachedAt', 'callingSince', 'salesUntilWatch', 'watchAgainAt', 'oldestNewSaleAt'],
  ...['clockOffsetMs', 'clockOffSince', 'clockOffUntil', 'clockOffBatches'],
];

export const noteGatewayCall = prepared((trx) =>
  trx('sites')
    .where({ id: param('id') })
    .update(Object.fromEntries(SET_BY_EACH_BATCH.map((column) => [column, param(column)]))),
);

export async function insertSite(db, fields) {
  const [site] = await db('sites').insert({ id: uuid(), ...rowOf(fields) }, '*');
  return site;
}

export async function updateSite(db, id, changes) {
  const [site] = await db('sites').where({ id }).update(rowOf(changes), '*');
  return site;
}

export const siteIdsToRecount = (db) => db('sites').whereNotNull('recountTo').pluck('id');
