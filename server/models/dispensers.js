import { v7 as uuid } from 'uuid';
import { searchKey } from '../../validation/searchKey.js';
import { param, prepared } from '../database/prepared.js';
import { countOf, saveRows } from '../database/sql.js';
import { liveCutoffs, longOfflineCutoffs, NO_LIVE_SALE } from '../rules/liveness.js';
import { within } from './scope.js';
import { bySiteName } from './sites.js';
import { longOfflineSql, statusSql } from './status.js';

const LOCK = ['lockedFlag', 'lockChangedAt', 'lockChangedAtSite'];
const LISTED = ['id', 'siteId', 'name', 'pumpNumber', 'lat', 'lng', 'firmware', 'lastSeenAt', ...LOCK];
const REPORTED = ['lastSeenAt', 'setBackFrom', 'setBackByMs', 'firmware', 'lockCommandId', 'lockReports', ...LOCK];

const rowOf = (fields) => (fields.name ? { ...fields, searchName: searchKey(fields.name) } : fields);

const withSites = (db) => db('dispensers').join('sites', 'sites.id', 'dispensers.siteId');

const statusAt = (db, now) => statusSql(db, liveCutoffs(now));

const withStatus = (db, now) =>
  withSites(db)
    .leftJoin('commands', 'commands.id', 'dispensers.lockCommandId')
    .leftJoin('users', 'users.id', 'commands.issuedBy')
    .select({ siteName: 'sites.name', status: statusAt(db, now) })
    .select({ lockReason: 'commands.reason', lockedByEmail: 'users.email' });

export const findDispenser = (db, id, now) =>
  withStatus(db, now).where('dispensers.id', id).first('dispensers.*', 'sites.currency');

/** A site's dispensers with their status and `lastSaleAt`, which is one look-up each in the (dispenserId, endedAt) index. */
export function pumpsWithLastSale(db, siteId, now) {
  const lastSaleAt = db('sales')
    .select('endedAt')
    .where({ 'sales.dispenserId': db.ref('dispensers.id'), status: 'completed' })
    .orderBy('endedAt', 'desc')
    .limit(1);
  return withStatus(db, now)
    .select('dispensers.*', { lastSaleAt })
    .where('dispensers.siteId', siteId)
    .orderBy('pumpNumber');
}

export const findPump = (db, siteId, pumpNumber) => db('dispensers').where({ siteId, pumpNumber }).first();

const siteDispensers = prepared((db) =>
  db('dispensers')
    .where({ siteId: param('siteId') })
    .orderBy('pumpNumber'),
);

export const dispensersAt = (db, siteId) => siteDispensers(db, { siteId });

function matching(db, scope, { status, pattern, located, longOffline }, now) {
  const query = withStatus(db, now)
    .select(...LISTED.map((column) => `dispensers.${column}`), 'saleSeenAt', 'saleVolume', 'saleAmount')
    .select('unresolvedCritical')
    .modify(within, scope)
    .modify(bySiteName)
    .orderBy('pumpNumber');
  if (status) query.where(statusAt(db, now), status);
  if (pattern) query.whereRaw(`"searchName" like ? escape '!'`, pattern);
  if (longOffline) query.where(longOfflineSql(db, longOfflineCutoffs(now)));
  if (located) query.whereNotNull('dispensers.lat');
  if (located === false) query.whereNull('dispensers.lat');
  return query;
}

export async function listDispensers(db, scope, { search, limit, page, ...others }, now) {
  const filters = { ...others, pattern: search && `%${searchKey(search).replace(/[!%_]/g, '!$&')}%` };
  const query = () => matching(db, scope, filters, now);
  const items = await query()
    .limit(limit)
    .offset((page - 1) * limit);
  return { items, total: items.length === limit || page > 1 ? await countOf(query()) : items.length };
}

/** The sites with a dispenser last seen, or a gateway last heard, after this time. */
export const siteIdsHeardAfter = (db, time) =>
  db('sites')
    .where('lastGatewayAt', '>', time)
    .orWhereIn('id', db('dispensers').select('siteId').where('lastSeenAt', '>', time))
    .pluck('id');

export async function insertDispenser(db, fields, now) {
  const id = uuid();
  await db('dispensers').insert({ id, ...rowOf(fields), createdAt: now });
  return id;
}

export const updateDispenser = (db, id, changes) => db('dispensers').where({ id }).update(rowOf(changes));

export const deleteDispenser = (db, id) => db('dispensers').where({ id }).delete();

/** Stores what a gateway reported of rows from `dispensersAt`. */
export const saveReported = (db, dispensers) =>
  saveRows(db, 'dispensers', dispensers, { key: ['id'], replace: [...REPORTED, ...Object.keys(NO_LIVE_SALE)] });
