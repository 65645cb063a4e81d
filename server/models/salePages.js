// Pages of Transactions. Each filter is steered to an index that is already in the list's order, so that a page
// costs about the same wherever it is and however many sales there are.
import { countOf, inCorrelated, inList } from '../database/sql.js';
import { stretchesOf } from '../rules/stretches.js';
import { newestFirst, salesNumbered } from './sales.js';
import { siteIdsWithin, within } from './scope.js';

// A run is one site's sales of one grade. A few runs are merged. Many are dense enough to pick out of all the sales.
const MAX_MERGED_RUNS = 32;

/** Hides a condition from the planner, which would otherwise use its index and then have to sort. */
const unindexed = (db, condition, bindings) => db.raw(`coalesce(${condition}, false)`, bindings);

function runsOf(db, { scope, grade }) {
  const runs = db('site_grades').join('sites', 'sites.id', 'site_grades.siteId').modify(within, scope);
  return grade ? runs.where('site_grades.grade', grade) : runs;
}

async function stretchesFor(db, filters) {
  const zones = await runsOf(db, filters).select('timeZone').count({ runs: '*' }).groupBy('timeZone');
  const runsIn = new Map(zones.map(({ timeZone, runs }) => [timeZone, runs]));
  return stretchesOf([...runsIn.keys()], filters).map((stretch) => ({
    ...stretch,
    runs: stretch.timeZones.reduce((sum, timeZone) => sum + runsIn.get(timeZone), 0),
  }));
}

/** Selects the `seq` of a stretch's matching sales, of which only the newest `depth` are needed. */
function matching(db, filters, stretch, { watermark, after, depth }) {
  const { scope, dispenserId, grade } = filters;
  const inZones = inList(db, 'sites.timeZone', stretch.timeZones);
  const sales = db('sales')
    .select('sales.seq')
    .where('sales.endedAt', '>=', stretch.start)
    .whereRaw('(sales."endedAt", sales.seq) < (?, ?)', after && after[0] < stretch.end ? after : [stretch.end, 0])
    .where(unindexed(db, 'sales.seq <= ?', [watermark]))
    .modify(newestFirst);

  if (dispenserId) {
    if (grade) sales.where(unindexed(db, 'sales.grade = ?', [grade]));
    return sales.where({ dispenserId });
  }
  if (stretch.runs > MAX_MERGED_RUNS) {
    if (grade) sales.where({ grade });
    return sales.where(unindexed(db, 'sales."siteId" in ?', [siteIdsWithin(db, scope).where(inZones)]));
  }
  sales.whereRaw('sales."siteId" = runs."siteId" and sales.grade = runs.grade').limit(depth);
  return db
    .select('sales.seq')
    .from(runsOf(db, filters).where(inZones).select('siteId', 'grade').as('runs'))
    .crossJoin('sales')
    .where(inCorrelated(db, 'sales.seq', sales))
    .orderByRaw('sales."endedAt" + 0 desc, sales.seq desc');
}

export const newestSaleNumber = async (db) => (await db('sales').max({ seq: 'seq' }).first()).seq ?? 0;

/** How many sales match, voided ones too. Only one dispenser's are counted; the rest come from the totals. */
export async function countSales(db, filters, watermark) {
  const { scope, dispenserId, grade, from, to } = filters;
  if (dispenserId) {
    const [stretch] = await stretchesFor(db, filters);
    return stretch ? countOf(matching(db, filters, stretch, { watermark })) : 0;
  }
  const byDay = grade ? 'grade_days' : 'site_days';
  const totals = db(from || to ? byDay : 'site_grades').whereIn('siteId', siteIdsWithin(db, scope));
  if (grade) totals.where({ grade });
  if (from) totals.where('date', '>=', from);
  if (to) totals.where('date', '<=', to);
  const [{ listed }] = await totals.sum({ listed: 'listed' });
  return listed ?? 0;
}

/** Up to `size` sales numbered at most `watermark`, from below the `[endedAt, seq]` in `after`, or past `skip` rows. */
export async function pageOfSales(db, filters, { watermark, after, skip, size }) {
  const numbers = [];
  let toSkip = skip;
  for (const stretch of await stretchesFor(db, filters)) {
    const wanted = size - numbers.length;
    if (wanted <= 0) break;
    if (after && after[0] < stretch.start) continue;
    const query = () => matching(db, filters, stretch, { watermark, after, depth: toSkip + wanted });
    const rows = await query().limit(wanted).offset(toSkip);
    numbers.push(...rows.map(({ seq }) => seq));
    if (toSkip > 0) toSkip = rows.length > 0 ? 0 : toSkip - (await countOf(query()));
  }
  return salesNumbered(db, numbers);
}
