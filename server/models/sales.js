import { randomBytes } from 'node:crypto';
import { v7 as uuid } from 'uuid';
import { param, prepared } from '../database/prepared.js';
import { indexedBy, inList, saveRows } from '../database/sql.js';
import { SIMULATED_ID_PREFIX } from '../rules/sales.js';

export const newestFirst = (query) => query.orderBy('sales.endedAt', 'desc').orderBy('sales.seq', 'desc');

const described = (db) =>
  db('sales')
    .join('sites', 'sites.id', 'sales.siteId')
    .join('dispensers', 'dispensers.id', 'sales.dispenserId')
    .join('site_grades', { 'site_grades.siteId': 'sales.siteId', 'site_grades.grade': 'sales.grade' })
    .select('sales.*', 'currency', 'timeZone')
    .select({ siteName: 'sites.name', dispenserName: 'dispensers.name', gradeName: 'site_grades.name' });

// These conditions are written as their partial indexes declare them, with no bound value, so that those are used.
export const IS_VOIDED = `sales.status = 'voided'`;

export const IS_FLAGGED_OR_VOIDED = `(sales.flags is not null or sales.status = 'voided')`;

/** `flag` is one of `SALE_FLAGS`. */
export const hasFlag = (flag) => `sales.flags like '%${flag}%'`;

/** The sales, through the (siteId, grade, endedAt, seq) index. */
export const salesBySiteAndGrade = (db) => indexedBy(db, 'sales', 'sales_siteid_grade_endedat_seq_index');

/** The sales, through the partial (siteId, endedAt, seq, …) index of those that are flagged or voided. */
export const markedSalesBySite = (db) => indexedBy(db, 'sales', 'sales_marked');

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

/** Stores rows from `saleFrom`, giving each its `id`. The caller brings the totals up to date. */
export async function insertSales(trx, sales) {
  const random = randomBytes(16 * sales.length);
  sales.forEach((sale, index) => (sale.id = uuid({ random: random.subarray(16 * index) })));
  await saveRows(trx, 'sales', sales);
}

export async function markVoided(db, numbers) {
  if (numbers.length > 0)
    await db('sales')
      .where(inList(db, 'seq', numbers))
      .update({ status: 'voided' });
}

const outermostIds = prepared((db) => {
  const ids = () => db('sales').where({ siteId: param('siteId') });
  return db.first({ first: ids().min('externalId'), last: ids().max('externalId') });
});

/** Whether a site has a sale that is not the simulator's. Its ids sort together, so the two ends of the index tell. */
export const hasRealSales = async (db, siteId) =>
  Object.values(await outermostIds(db, { siteId })).some((id) => id !== null && !id.startsWith(SIMULATED_ID_PREFIX));
