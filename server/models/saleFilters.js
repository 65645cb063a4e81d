// Turns the filters of Transactions into queries. Each is steered to an index that is already in the list's order, so
// that a page costs about the same wherever it is and however many sales there are.
import { inCorrelated, inList, unindexed } from '../database/sql.js';
import { labelKey } from '../rules/names.js';
import { stretchesOf } from '../rules/stretches.js';
import { sumOf } from '../rules/sums.js';
import {
  hasFlag,
  IS_FLAGGED_OR_VOIDED,
  IS_VOIDED,
  markedSalesBySite,
  newestFirst,
  salesBySiteAndGrade,
} from './sales.js';
import { siteIdsWithin, within } from './scope.js';

// A run is one site's sales of one grade. A few runs are merged. Many are dense enough to pick out of all the sales.
const MAX_MERGED_RUNS = 32;

/** The rows of `site_grades` that the filters choose. */
export function runsOf(db, { scope, grade }) {
  const runs = db('site_grades').join('sites', 'sites.id', 'site_grades.siteId').modify(within, scope);
  return grade ? runs.where('site_grades.key', labelKey(grade)) : runs;
}

/** Adds to a request's filters their `runGroups`, which each count and page of them needs. */
export async function withRunGroups(db, filters) {
  const runs = runsOf(db, filters).select('timeZone', 'grade').count({ runs: '*' });
  return { ...filters, runGroups: await runs.groupBy('timeZone', 'grade') };
}

/** The filters' range as stretches of time, each with its number of `runs` and the `spellings` of their grades. */
export function stretchesFor(filters) {
  const groups = filters.runGroups;
  return stretchesOf([...new Set(groups.map(({ timeZone }) => timeZone))], filters).map((stretch) => {
    const inside = groups.filter(({ timeZone }) => stretch.timeZones.includes(timeZone));
    return {
      ...stretch,
      runs: sumOf(inside, ({ runs }) => runs),
      spellings: [...new Set(inside.map(({ grade }) => grade))],
    };
  });
}

/** Reads the newest `depth` of `sales` for each row of `runs`, which they are matched to on `columns`, and merges them. */
function merged(db, sales, runs, columns, depth) {
  for (const column of columns) sales.where(`sales.${column}`, db.ref(`runs.${column}`));
  const outer = runs.distinct(columns).as('runs');
  const table = columns.includes('siteId') ? salesBySiteAndGrade(db) : 'sales';
  if (!depth) return sales.from(outer).crossJoin(table);
  return db
    .select('sales.seq')
    .from(outer)
    .crossJoin('sales')
    .where(inCorrelated(db, 'sales.seq', sales.from(table).limit(depth)))
    .orderByRaw('sales."endedAt" + 0 desc, sales.seq desc');
}

/**
 * Selects the `seq` of a stretch's matching sales, newest first: those numbered at most `watermark` and below the
 * `[endedAt, seq]` in `after`. With a `depth`, only that many are needed.
 */
export function matchingSales(db, filters, stretch, { watermark, after, depth } = {}) {
  const { scope, dispenserId, grade, flag, status } = filters;
  const inZones = inList(db, 'sites.timeZone', stretch.timeZones);
  const atSites = unindexed(db, 'sales."siteId" in ?', [siteIdsWithin(db, scope).where(inZones)]);
  const ofGrade = grade ? unindexed(db, '?', [inList(db, 'sales.grade', stretch.spellings)]) : {};

  const sales = db('sales').select('sales.seq').where('sales.endedAt', '>=', stretch.start).modify(newestFirst);
  if (after && after[0] < stretch.end) sales.whereRaw('(sales."endedAt", sales.seq) < (?, ?)', after);
  else sales.where('sales.endedAt', '<', stretch.end);
  if (watermark !== undefined) sales.where(unindexed(db, 'sales.seq <= ?', [watermark]));
  if (status === 'completed') sales.whereNot(unindexed(db, IS_VOIDED));

  const [rare, alsoRare] = [status === 'voided' && IS_VOIDED, flag && hasFlag(flag)].filter(Boolean);
  if (rare) {
    sales.where(ofGrade);
    if (alsoRare) sales.where(unindexed(db, alsoRare));
    if (dispenserId) sales.where(unindexed(db, 'sales."dispenserId" = ?', [dispenserId]));
    // For several sites, the partial (endedAt, seq, siteId, …) index of voided sales, or else that of the flag.
    if (!scope.siteId) return sales.whereRaw(rare).where(atSites);
    sales.from(markedSalesBySite(db)).whereRaw(IS_FLAGGED_OR_VOIDED);
    return sales.where('sales.siteId', scope.siteId).where(unindexed(db, rare));
  }

  // The (dispenserId, endedAt, seq, grade) index.
  if (dispenserId) return sales.where({ dispenserId }).where(ofGrade);

  // The (siteId, grade, endedAt, seq) index, once for each run.
  const runs = runsOf(db, filters).where(inZones);
  if (stretch.runs <= MAX_MERGED_RUNS || !depth) return merged(db, sales, runs, ['siteId', 'grade'], depth);

  // The (endedAt, seq) index, or for a grade the (grade, endedAt, seq) index, once for each of its spellings.
  sales.where(atSites);
  if (!grade) return sales;
  return stretch.spellings.length === 1
    ? sales.where({ grade: stretch.spellings[0] })
    : merged(db, sales, runs, ['grade'], depth);
}
