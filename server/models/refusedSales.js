import { v7 as uuid } from 'uuid';
import { inList, pageOf, saveRows } from '../database/sql.js';

const refusedAt = (db, siteId) => db('refused_sales').where({ siteId });

export const pageOfRefusedSales = (db, siteId, page) =>
  pageOf(refusedAt(db, siteId).orderBy('receivedAt', 'desc').orderBy('id', 'desc'), page);

/** Takes a Map of refusals by fingerprint, stores those not seen before, and gives their number. */
export async function keepRefusals(db, siteId, refusals, receivedAt) {
  if (refusals.size === 0) return 0;
  const mentioned = inList(db, 'fingerprint', [...refusals.keys()]);
  const known = new Set(await refusedAt(db, siteId).where(mentioned).pluck('fingerprint'));
  const rows = [...refusals]
    .filter(([fingerprint]) => !known.has(fingerprint))
    .map(([fingerprint, refusal]) => ({ id: uuid(), siteId, fingerprint, receivedAt, ...refusal }));
  await saveRows(db, 'refused_sales', rows);
  return rows.length;
}

/** Removes and gives the oldest sales that were refused only because this pump did not exist. */
export async function takeAwaitingPump(db, siteId, pump, limit) {
  const rows = await refusedAt(db, siteId).where({ pump, awaitsPump: true }).orderBy(['receivedAt', 'id']).limit(limit);
  const ids = rows.map(({ id }) => id);
  await db('refused_sales')
    .where(inList(db, 'id', ids))
    .delete();
  return rows;
}

export const refusalsByArrival = (db, siteId) =>
  refusedAt(db, siteId).select('receivedAt').count({ count: '*' }).groupBy('receivedAt');
