// The Dashboard's day, from the running totals, so that its cost does not grow with the sales.
import { param, prepared } from '../database/prepared.js';
import { together } from '../database/sql.js';
import { entryOf } from '../entryOf.js';
import { progressOfDay } from '../rules/hours.js';
import { noHours } from '../rules/tally.js';
import { addDays } from '../rules/time.js';
import { pumpsWithLastSale } from './dispensers.js';
import { gradeNamesOn, gradeTotals } from './grades.js';
import { unrecordedMlBySite } from './meterGaps.js';
import { nozzlesAt } from './nozzles.js';
import { atLeastWithin, preparedWithin } from './scope.js';

const NO_SALES = { sales: 0, squaredDecilitres: 0, hours: noHours() };
const NO_TOTALS = { ...NO_SALES, amount: '0', gatewayAmount: '0', mismatches: 0, implausible: 0, refused: 0 };

/** Gives a function that reads these columns of a date's totals, by site id. */
function totalsReader(columns) {
  const read = preparedWithin((db, scope) =>
    db('site_days')
      .select('siteId', ...columns)
      .where({ date: param('date') })
      .modify(atLeastWithin, db, scope),
  );
  return async (db, scope, date) => {
    const rows = await read(db, scope, { date });
    return new Map(rows.map((row) => [row.siteId, Object.assign(row, { hours: JSON.parse(row.hours) })]));
  };
}

const readTotals = totalsReader(Object.keys(NO_TOTALS));
const readVolumes = totalsReader(Object.keys(NO_SALES));

/** Each site's day, which is `date` or else its today: `progressOfDay`, its `totals`, and `lastWeek` if it sold then. */
export async function readDays(db, { scope, sites, date, now }) {
  const days = sites.map((site) => progressOfDay(site, date, now));
  const byDate = new Map();
  for (const day of days) entryOf(byDate, day.date, Array).push(day);

  for (const [shown, onDate] of byDate) {
    const [totals, weekBefore, unrecorded] = await together(db, [
      () => readTotals(db, scope, shown),
      () => readVolumes(db, scope, addDays(shown, -7)),
      () => unrecordedMlBySite(db, shown),
    ]);
    for (const day of onDate) {
      const earlier = weekBefore.get(day.site.id);
      day.totals = totals.get(day.site.id) ?? NO_TOTALS;
      day.lastWeek = earlier?.sales > 0 ? earlier : null;
      day.unrecordedMl = unrecorded.get(day.site.id) ?? 0;
    }
  }
  return days;
}

const findBreakdown = prepared((db) =>
  db('day_breakdowns')
    .where({ siteId: param('siteId'), date: param('date') })
    .first(),
);

async function partsOn(db, siteId, date) {
  const [stored, grades] = await together(db, [
    () => findBreakdown(db, { siteId, date }),
    () => gradeTotals(db, siteId, date, date),
  ]);
  return {
    pumps: new Map(JSON.parse(stored?.pumps ?? '[]')),
    payments: new Map(JSON.parse(stored?.payments ?? '[]')),
    grades: new Map(grades.map((grade) => [grade.key, grade])),
  };
}

/** One site's day by pump, grade and payment method. Pumps and grades have their `hours` and `lastWeekHours`. */
export async function readBreakdown(db, { site, date }, now) {
  const [day, weekBefore, dispensers, nozzles] = await together(db, [
    () => partsOn(db, site.id, date),
    () => partsOn(db, site.id, addDays(date, -7)),
    () => pumpsWithLastSale(db, site.id, now),
    () => nozzlesAt(db, site.id),
  ]);
  for (const [key, grade] of gradeNamesOn(nozzles)) entryOf(day.grades, key, () => ({ ...NO_TOTALS, grade }));
  return {
    pumps: dispensers.map((dispenser) => ({
      dispenser,
      ...(day.pumps.get(dispenser.id) ?? NO_SALES),
      lastWeekHours: weekBefore.pumps.get(dispenser.id)?.hours,
    })),
    grades: [...day.grades].map(([key, grade]) => ({ ...grade, lastWeekHours: weekBefore.grades.get(key)?.hours })),
    payments: [...day.payments.values()].filter(({ sales }) => sales > 0),
  };
}
