import { randomBytes } from 'node:crypto';
import { v7 as uuid } from 'uuid';
import { param, prepared } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';
import { takeNumbers } from './counters.js';

export const newestFirst = (query) => query.orderBy('sales.endedAt', 'desc').orderBy('sales.seq', 'desc');

const described = (db) =>
  db('sales')
    .join('sites', 'sites.id', 'sales.siteId')
    .join('dispensers', 'dispensers.id', 'sales.dispenserId')
    .select('sales.*', 'currency', 'timeZone', { siteName: 'sites.name', dispenserName: 'dispensers.name' });

export const findSale = (db, id) => described(db).where('sales.id', id).first();

export const salesNumbered = (db, numbers) =>
  described(db)
    .where(inList(db, 'sales.seq', numbers))
    .modify(newestFirst);

export const latestSalesOf = (db, dispenserId, count) =>
  described(db).where({ dispenserId }).modify(newestFirst).limit(count);

export const findSalesByExternalId = prepared((db) =>
  db('sales')
    .where({ siteId: param('siteId') })
    .where(inList(db, 'externalId', param('externalIds'))),
);

/** Stores rows from `saleFrom`, giving each its `seq` and `id`. The caller brings the totals up to date. */
export async function insertSales(trx, sales) {
  if (sales.length === 0) return;
  const first = await takeNumbers(trx, 'sales', sales.length);
  const random = randomBytes(16 * sales.length);
  sales.forEach((sale, index) => {
    sale.seq = first + index;
    sale.id = uuid({ random: random.subarray(16 * index) });
  });
  await saveRows(trx, 'sales', sales);
}

export async function markVoided(db, numbers) {
  if (numbers.length > 0)
    await db('sales')
      .where(inList(db, 'seq', numbers))
      .update({ status: 'voided' });
}
