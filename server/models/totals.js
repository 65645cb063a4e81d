// The running totals that spare every reader a scan of the sales. Writers hold the site's lock.
import { param, prepared } from '../database/prepared.js';
import { inList, saveRows } from '../database/sql.js';
import { sumOfTotals, Tally } from '../rules/tally.js';
import { refusalsByArrival } from './refusedSales.js';
import { siteIdsWithin } from './scope.js';
import { lockSite } from './sites.js';

const TOTALS = ['listed', 'sales', 'volume', 'amount', 'gatewayAmount'];
const REBUILD_CHUNK = 10_000;

function totalsRow(changes, stored) {
  const sum = sumOfTotals(stored ? [...changes, stored] : changes);
  return { ...sum, amount: String(sum.amount), gatewayAmount: String(sum.gatewayAmount) };
}

function siteDayRow(day, stored) {
  const hours = stored ? JSON.parse(stored.hours).map((volume, hour) => volume + day.hours[hour]) : day.hours;
  return {
    ...totalsRow([...day.grades.values()], stored),
    mismatches: day.mismatches + (stored?.mismatches ?? 0),
    refused: day.refused + (stored?.refused ?? 0),
    hours: JSON.stringify(hours),
  };
}

const storedOn = (table) =>
  prepared((db) =>
    db(table)
      .where({ siteId: param('siteId') })
      .where(inList(db, 'date', param('dates'))),
  );
const siteDaysOn = storedOn('site_days');
const gradeDaysOn = storedOn('grade_days');

const byDateAndGrade = (rows) => new Map(rows.map((row) => [row.date + (row.grade ?? ''), row]));

export async function applyTally(trx, { site: { id: siteId }, days }) {
  if (days.size === 0) return;
  const dates = [...days.keys()];
  const storedDays = byDateAndGrade(await siteDaysOn(trx, { siteId, dates }));
  const storedGrades = byDateAndGrade(await gradeDaysOn(trx, { siteId, dates }));

  const siteDays = [];
  const gradeDays = [];
  const siteGrades = new Map();
  for (const [date, day] of days) {
    siteDays.push({ siteId, date, ...siteDayRow(day, storedDays.get(date)) });
    for (const [grade, change] of day.grades) {
      gradeDays.push({ siteId, date, grade, ...totalsRow([change], storedGrades.get(date + grade)) });
      siteGrades.set(grade, { siteId, grade, listed: change.listed + (siteGrades.get(grade)?.listed ?? 0) });
    }
  }

  const replace = [...TOTALS, 'mismatches', 'refused', 'hours'];
  await saveRows(trx, 'site_days', siteDays, { key: ['date', 'siteId'], replace });
  await saveRows(trx, 'grade_days', gradeDays, { key: ['siteId', 'date', 'grade'], replace: TOTALS });
  await saveRows(trx, 'site_grades', [...siteGrades.values()], { key: ['siteId', 'grade'], add: ['listed'] });
}

/** Counts a site's totals afresh from its sales, in its present time zone. Run it in a transaction. */
export async function rebuildTotals(trx, siteId) {
  const tally = new Tally(await lockSite(trx, siteId));
  for (let after = ''; after !== undefined;) {
    const sales = await trx('sales')
      .select('externalId', 'endedAt', 'grade', 'status', 'volume', 'unitPrice', 'amount', 'gatewayAmount')
      .where({ siteId })
      .where('externalId', '>', after)
      .orderBy('externalId')
      .limit(REBUILD_CHUNK);
    for (const sale of sales) tally.addSale(sale);
    after = sales[REBUILD_CHUNK - 1]?.externalId;
  }
  for (const { receivedAt, count } of await refusalsByArrival(trx, siteId)) tally.addRefusals(receivedAt, count);
  for (const table of ['site_days', 'grade_days', 'site_grades']) await trx(table).where({ siteId }).delete();
  await applyTally(trx, tally);
}

export const gradeTotals = (db, siteId, from, to) =>
  db('grade_days').where({ siteId }).whereBetween('date', [from, to]).where('sales', '>', 0);

export const gradesSold = (db, scope) =>
  db('site_grades').whereIn('siteId', siteIdsWithin(db, scope)).distinct().pluck('grade');

export const siteHasSales = async (db, siteId) => Boolean(await db('site_grades').where({ siteId }).first());
