// The running totals that spare every reader a scan of the sales. Writers hold the site's lock.
import { param, prepared } from '../database/prepared.js';
import { inList, saveRows, together } from '../database/sql.js';
import { entryOf } from '../entryOf.js';
import { addHours, noHours, sumOfTotals } from '../rules/tally.js';
import { nameGrades } from './grades.js';

const TOTALS = ['listed', 'sales', 'volume', 'amount', 'gatewayAmount', 'hours'];

// How a row joins the one that is stored. Money and hours are added up here, and plain counts by the database.
const DAY_TABLES = {
  site_days: {
    key: ['date', 'siteId'],
    replace: TOTALS,
    add: ['mismatches', 'implausible', 'refused', 'squaredDecilitres'],
  },
  grade_days: { key: ['siteId', 'date', 'grade'], replace: TOTALS },
  day_breakdowns: { key: ['siteId', 'date'], replace: ['pumps', 'payments'] },
  flag_days: { key: ['siteId', 'flag', 'date'], add: ['listed'] },
};
const TABLES = {
  ...DAY_TABLES,
  site_grades: { key: ['siteId', 'grade'], add: ['listed'] },
  site_flags: { key: ['siteId', 'flag'], add: ['listed'] },
};

function totalsRow(changes, stored) {
  const sum = sumOfTotals(stored ? [...changes, stored] : changes);
  const hours = changes.reduce(
    (all, change) => addHours(all, change.hours),
    JSON.parse(stored?.hours ?? null) ?? noHours(),
  );
  return { ...sum, amount: String(sum.amount), gatewayAmount: String(sum.gatewayAmount), hours: JSON.stringify(hours) };
}

function breakdownRow(day, stored) {
  const pumps = new Map(JSON.parse(stored?.pumps ?? '[]'));
  for (const [dispenserId, { sales, hours }] of day.pumps) {
    const before = pumps.get(dispenserId);
    pumps.set(dispenserId, { sales: sales + (before?.sales ?? 0), hours: addHours(hours, before?.hours) });
  }

  const payments = new Map(JSON.parse(stored?.payments ?? '[]'));
  for (const [key, change] of day.payments) {
    const { method, sales, gatewayAmount } = payments.get(key) ?? { ...change, sales: 0, gatewayAmount: 0 };
    payments.set(key, {
      method,
      sales: sales + change.sales,
      gatewayAmount: String(BigInt(gatewayAmount) + change.gatewayAmount),
    });
  }
  return { pumps: JSON.stringify([...pumps]), payments: JSON.stringify([...payments]) };
}

/** The rows of each of `DAY_TABLES` that a tally gives when added to the stored ones. */
function dayRows({ site: { id: siteId }, days }, [siteDays, gradeDays, breakdowns] = []) {
  const rows = { site_days: [], grade_days: [], day_breakdowns: [], flag_days: [] };
  for (const [date, day] of days) {
    rows.site_days.push({ siteId, date, ...totalsRow([...day.grades.values()], siteDays?.get(date)), ...day.counts });
    rows.day_breakdowns.push({ siteId, date, ...breakdownRow(day, breakdowns?.get(date)) });
    for (const [grade, change] of day.grades) {
      rows.grade_days.push({ siteId, date, grade, ...totalsRow([change], gradeDays?.get(date + grade)) });
    }
    for (const [flag, listed] of day.flags) rows.flag_days.push({ siteId, flag, date, listed });
  }
  return rows;
}

/** How many more sales a tally lists of each grade and flag, over all of its days. */
function allTimeRows({ site: { id: siteId }, days }) {
  const [byGrade, byFlag] = [new Map(), new Map()];
  for (const { grades, flags } of days.values()) {
    for (const [grade, { listed }] of grades)
      entryOf(byGrade, grade, () => ({ siteId, grade, listed: 0 })).listed += listed;
    for (const [flag, listed] of flags) entryOf(byFlag, flag, () => ({ siteId, flag, listed: 0 })).listed += listed;
  }
  return { site_grades: [...byGrade.values()], site_flags: [...byFlag.values()] };
}

const saveTables = (trx, rowsByTable) =>
  together(
    trx,
    Object.entries(rowsByTable).map(
      ([table, rows]) =>
        () =>
          saveRows(trx, table, rows, TABLES[table]),
    ),
  );

const storedOnDates = ['site_days', 'grade_days', 'day_breakdowns'].map((table) =>
  prepared((db) =>
    db(table)
      .where({ siteId: param('siteId') })
      .where(inList(db, 'date', param('dates'))),
  ),
);

const byDateAndGrade = (rows) => new Map(rows.map((row) => [row.date + (row.grade ?? ''), row]));

export async function applyTally(trx, tally) {
  if (tally.days.size === 0) return;
  const wanted = { siteId: tally.site.id, dates: [...tally.days.keys()] };
  const stored = (
    await together(
      trx,
      storedOnDates.map((read) => () => read(trx, wanted)),
    )
  ).map(byDateAndGrade);
  const rows = dayRows(tally, stored);
  await saveTables(trx, { ...rows, ...allTimeRows(tally) });

  const [, storedGrades] = stored;
  const mayHaveNewGrade = rows.grade_days.some(({ date, grade }) => !storedGrades.has(date + grade));
  if (mayHaveNewGrade) await nameGrades(trx, tally.site.id);
}

/** Makes a fresh tally the site's totals for the dates `from` to `to`. */
export async function replaceDays(trx, tally, { from, to }) {
  for (const table of Object.keys(DAY_TABLES)) {
    await trx(table).where({ siteId: tally.site.id }).whereBetween('date', [from, to]).delete();
  }
  await saveTables(trx, dayRows(tally));
}

/** A site's newest days up to `to`, with how many sales each lists. */
export const newestDays = (db, siteId, to, count) =>
  db('site_days')
    .select('date', 'listed')
    .where({ siteId })
    .where('date', '<=', to)
    .orderBy('date', 'desc')
    .limit(count);

/** How many of a site's sales from one date to another were `refused`, `mismatches` or `implausible`. */
export const warningCounts = (db, siteId, from, to) =>
  db('site_days')
    .where({ siteId })
    .whereBetween('date', [from, to])
    .first(['refused', 'mismatches', 'implausible'].map((name) => db.raw('coalesce(sum(??), 0) as ??', [name, name])));

export const siteHasSales = async (db, siteId) => Boolean(await db('site_grades').where({ siteId }).first());
