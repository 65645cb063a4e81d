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

export const saveTotalizers = (db, nozzles) =>
  saveRows(db, 'nozzles', nozzles, { key, replace: ['totalizer', 'totalizerAt'] });

// A nozzle may have sold before anyone entered it.
const lastMeterReading = (db, dispenserId, nozzleNumber) =>
  db('sales')
    .where({ dispenserId, nozzleNumber })
    .whereNotNull('totalizerEnd')
    .orderBy('endedAt', 'desc')
    .first({ totalizer: 'totalizerEnd', totalizerAt: 'endedAt' });

/** Makes these the dispenser's nozzles. One whose number stays keeps its id and totalizer. */
export async function replaceNozzles(db, dispenserId, nozzles) {
  const numbers = nozzles.map(({ number }) => number);
  await db('nozzles').where({ dispenserId }).whereNotIn('number', numbers).delete();
  for (const { number, ...fields } of nozzles) {
    if (await db('nozzles').where({ dispenserId, number }).update(fields)) continue;
    const reading = await lastMeterReading(db, dispenserId, number);
    await db('nozzles').insert({ id: uuid(), dispenserId, number, ...fields, ...reading });
  }
}
