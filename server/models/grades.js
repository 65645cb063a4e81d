// A sale keeps its grade as it was spelt then. `site_grades` gives each spelling the `key` that makes it one grade with
// the others, and the `name` that the grade is shown by.
import { entryOf } from '../entryOf.js';
import { compareNames, labelKey } from '../rules/names.js';
import { addHours, addTotals, noHours, sumOfTotals } from '../rules/tally.js';
import { nozzlesAt } from './nozzles.js';
import { siteIdsWithin } from './scope.js';

/** The first spelling of each grade, by its key. */
function firstSpellings(spellings) {
  const names = new Map();
  for (const spelling of spellings) entryOf(names, labelKey(spelling), () => spelling);
  return names;
}

/** The names of the grades on rows from `nozzlesAt`, by key. */
export const gradeNamesOn = (nozzles) => firstSpellings(nozzles.map(({ grade }) => grade));

export const gradeSpellingsAt = (db, siteId) => db('site_grades').where({ siteId }).pluck('grade');

/** Names each of a site's grades as its nozzles spell it, or else as most of its sales do. */
export async function nameGrades(trx, siteId) {
  const sold = await trx('site_grades').where({ siteId }).orderBy('listed', 'desc');
  const names = firstSpellings([...(await nozzlesAt(trx, siteId)), ...sold].map(({ grade }) => grade));
  for (const { grade, name } of sold) {
    const key = labelKey(grade);
    if (name !== names.get(key))
      await trx('site_grades')
        .where({ siteId, grade })
        .update({ key, name: names.get(key) });
  }
}

export async function gradesSold(db, scope) {
  const names = await db('site_grades').whereIn('siteId', siteIdsWithin(db, scope)).distinct().pluck('name');
  return [...firstSpellings(names.sort(compareNames)).values()];
}

/** A site's totals and `hours` for each date and grade with sales, from one date to another. */
export async function gradeTotals(db, siteId, from, to) {
  const rows = await db('grade_days')
    .join('site_grades', (join) => join.using(['siteId', 'grade']))
    .select('grade_days.*', 'key', 'name')
    .where({ siteId })
    .whereBetween('date', [from, to])
    .where('sales', '>', 0);

  const merged = new Map();
  for (const row of rows) {
    const { date, key, name } = row;
    const totals = entryOf(merged, date + key, () => ({
      date,
      key,
      grade: name,
      hours: noHours(),
      ...sumOfTotals([]),
    }));
    addTotals(totals, row).hours = addHours(totals.hours, JSON.parse(row.hours));
  }
  return [...merged.values()];
}
