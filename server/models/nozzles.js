import { v7 as uuid } from 'uuid';
import { param, prepared } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';

const key = ['dispenserId', 'number'];

const nozzlesOfDispensers = prepared((db) =>
  db('nozzles')
    .where(inList(db, 'dispenserId', param('dispenserIds')))
    .orderBy(key),
);

export const nozzlesOf = (db, dispenserIds) => nozzlesOfDispensers(db, { dispenserIds });

export const nozzlesAt = (db, siteId) =>
  db('nozzles')
    .join('dispensers', 'dispensers.id', 'nozzles.dispenserId')
    .select('nozzles.*')
    .where({ siteId })
    .orderBy(['pumpNumber', 'number']);

/** Stores what sales have told of rows from `nozzlesOf`. */
export const saveLatestSales = (db, nozzles) =>
  saveRows(db, 'nozzles', nozzles, { key, replace: ['totalizer', 'totalizerAt', 'lastSoldAt', 'lastSoldPrice'] });

// A nozzle may have sold before anyone entered it.
async function latestSaleOn(db, dispenserId, nozzleNumber) {
  const sales = () => db('sales').where({ dispenserId, nozzleNumber }).orderBy('endedAt', 'desc');
  const latest = await sales().first({ lastSoldAt: 'endedAt', lastSoldPrice: 'unitPrice' });
  const metered =
    latest && (await sales().whereNotNull('totalizerEnd').first({ totalizer: 'totalizerEnd', totalizerAt: 'endedAt' }));
  return { ...latest, ...metered };
}

/** Makes these the dispenser's nozzles. One whose number stays keeps its id and totalizer. */
export async function replaceNozzles(db, dispenserId, nozzles) {
  const numbers = nozzles.map(({ number }) => number);
  await db('nozzles').where({ dispenserId }).whereNotIn('number', numbers).delete();
  for (const { number, ...fields } of nozzles) {
    if (await db('nozzles').where({ dispenserId, number }).update(fields)) continue;
    await db('nozzles').insert({
      id: uuid(),
      dispenserId,
      number,
      ...fields,
      ...(await latestSaleOn(db, dispenserId, number)),
    });
  }
}
