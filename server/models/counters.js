// Sales and alerts are numbered from a row that stays locked until the commit. Unlike a database sequence, numbers
// therefore become visible in order, and a cursor never passes one that has yet to land.
import { param, prepared } from '../database/prepared.js';

const advance = prepared((trx) =>
  trx('counters')
    .where({ name: param('name') })
    .update({ value: trx.raw('value + ?', [param('count')]) }, 'value'),
);

/** Reserves `count` numbers and gives the first. */
export async function takeNumbers(trx, name, count) {
  const [{ value }] = await advance(trx, { name, count });
  return value - count + 1;
}

const findCounter = prepared((db) =>
  db('counters')
    .where({ name: param('name') })
    .first('value'),
);

export const lastNumber = async (db, name) => (await findCounter(db, { name })).value;
