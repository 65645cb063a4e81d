// Reads of many sales, in slices short enough that requests are served in between.
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { param, prepared, UNBOUND } from '../database/prepared.js';
import { unindexed } from '../database/sql.js';
import { gradeSpellingsAt } from './grades.js';
import { IS_VOIDED, salesBySiteAndGrade } from './sales.js';

const SLICE = 250;

/**
 * Gives a function that yields these columns of a site's sales that ended from `start` until `end`, a slice at a time.
 * It reads one grade after another, so they are not in order of time.
 */
export function saleScanner(columns) {
  const readSlice = prepared((db) =>
    db
      .from(salesBySiteAndGrade(db))
      .select('seq', 'endedAt', ...columns)
      .where({ siteId: param('siteId'), grade: param('grade') })
      .whereRaw('("endedAt", seq) > (?, ?)', [param('endedAt'), param('seq')])
      .where('endedAt', '<', param('end'))
      .orderBy(['endedAt', 'seq'])
      .limit(SLICE, UNBOUND),
  );

  return async function* scan(db, siteId, { start, end }) {
    for (const grade of await gradeSpellingsAt(db, siteId)) {
      for (let last = { endedAt: start, seq: 0 }; last;) {
        const sales = await readSlice(db, { siteId, grade, end, endedAt: last.endedAt, seq: last.seq });
        yield sales;
        last = sales[SLICE - 1];
        await letRequestsRun();
      }
    }
  };
}

export const newestSaleNumber = async (db) => (await db('sales').max({ seq: 'seq' }).first()).seq ?? 0;

/** The sales of a site and span that were stored after `newestSaleNumber` gave `seq`, found through the primary key. */
export const salesStoredAfter = (db, siteId, { start, end }, seq) =>
  db('sales')
    .where('seq', '>', seq)
    .where(unindexed(db, '"siteId" = ? and "endedAt" >= ? and "endedAt" < ?', [siteId, start, end]));

/** Uses the partial index of voided sales. */
export const voidedSalesDuring = (db, siteId, { start, end }) =>
  db('sales')
    .whereRaw(IS_VOIDED)
    .whereBetween('endedAt', [start, end - 1])
    .where(unindexed(db, '"siteId" = ?', [siteId]));
