// Sales and alerts are numbered from a row that stays locked until the commit. Unlike a database sequence, numbers
// therefore become visible in order, and a cursor never passes one that has yet to land.
import { prepared } from '../database/prepared.js';

const advance = prepared((trx, name, count) =>
  trx('counters')
    .where({ name })
    .update({ value: trx.raw('value + ?', [count]) }, 'value'),
);

/** Reserves `count` numbers and gives the first. */
export async function takeNumbers(trx, name, count) {
  const [{ value }] = await advance(trx, name, count);
  return value - count + 1;
}

const findCounter = prepared((db, name) => db('counters').where({ name }).first('value'));

export const lastNumber = async (db, name) => (await findCounter(db, name)).value;
