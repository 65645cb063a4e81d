// How many sales match the filters of Transactions. Whole days come from the running totals where those can say.
import { countOf } from '../database/sql.js';
import { addDays } from '../rules/time.js';
import { matchingSales, runsOf, stretchesFor } from './saleFilters.js';
import { siteIdsWithin } from './scope.js';

async function countInIndex(db, filters) {
  let count = 0;
  for (const stretch of stretchesFor(filters)) count += await countOf(matchingSales(db, filters, stretch));
  return count;
}

async function countFromTotals(db, filters) {
  const { scope, grade, flag, from, to } = filters;
  const [byDay, allTime] = flag ? ['flag_days', 'site_flags'] : [grade ? 'grade_days' : 'site_days', 'site_grades'];
  const totals = db(from || to ? byDay : allTime);
  if (grade) totals.whereIn(['siteId', 'grade'], runsOf(db, filters).select('siteId', 'grade'));
  else totals.whereIn('siteId', siteIdsWithin(db, scope));
  if (flag) totals.where({ flag });
  if (from) totals.where('date', '>=', from);
  if (to) totals.where('date', '<=', to);
  const [{ listed }] = await totals.sum({ listed: 'listed' });
  return listed ?? 0;
}

/** Counts sales of either status. */
async function countListed(db, filters) {
  const { dispenserId, grade, flag, from, to, dayAt, fromTime, toTime } = filters;
  if (dispenserId || dayAt || (flag && grade) || ((fromTime || toTime) && from === to))
    return countInIndex(db, filters);

  const wholeDays = { ...filters, from: fromTime ? addDays(from, 1) : from, to: toTime ? addDays(to, -1) : to };
  const onFirstDay = fromTime ? await countInIndex(db, { ...filters, to: from, toTime: null }) : 0;
  const onLastDay = toTime ? await countInIndex(db, { ...filters, from: to, fromTime: null }) : 0;
  return onFirstDay + (await countFromTotals(db, wholeDays)) + onLastDay;
}

/** The `total` of sales that match, and how many of those are `voided`. */
export async function countSales(db, filters) {
  const voided = await countInIndex(db, { ...filters, status: 'voided' });
  if (filters.status === 'voided') return { total: voided, voided };
  const listed = await countListed(db, { ...filters, status: null });
  return filters.status === 'completed' ? { total: listed - voided, voided: 0 } : { total: listed, voided };
}
