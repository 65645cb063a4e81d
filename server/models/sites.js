import { v7 as uuid } from 'uuid';
import { prepared } from '../database/prepared.js';
import { countOf, inList } from '../database/sql.js';
import { sortKey } from '../rules/names.js';
import { within } from './scope.js';

const rowOf = (fields) => (fields.name ? { ...fields, sortName: sortKey(fields.name) } : fields);

export const bySiteName = (query) => query.orderBy(['sites.sortName', 'sites.id']);

export const listAllSites = (db) => db('sites').modify(bySiteName);

export const listSites = (db, scope) => listAllSites(db).modify(within, scope);

export const findSite = (db, id) => db('sites').where({ id }).first();

export const findSiteByKey = prepared((db, gatewayKeyHash) => db('sites').where({ gatewayKeyHash }).first('id'));

export const allSitesExist = async (db, ids) =>
  (await countOf(db('sites').where(inList(db, 'id', ids)))) === ids.length;

/** Whatever changes a site's dispensers, sales, alerts or commands takes this lock first. It voids the kept counts. */
export const lockSite = (trx, id) => updateSite(trx, id, { countsHoldUntil: null });

export async function insertSite(db, fields) {
  const [site] = await db('sites').insert({ id: uuid(), ...rowOf(fields) }, '*');
  return site;
}

const updateRow = prepared((db, id, row) => db('sites').where({ id }).update(row, '*'));

export async function updateSite(db, id, changes) {
  const [site] = await updateRow(db, id, rowOf(changes));
  return site;
}
