import { param, prepared } from '../database/prepared.js';
import { saveRows } from '../database/sql.js';
import { DAY, localClock } from '../rules/time.js';

const gapsBetween = prepared((db) =>
  db('meter_gaps')
    .join('sites', 'sites.id', 'meter_gaps.siteId')
    .select('siteId', 'timeZone', 'at', 'missingMl')
    .whereBetween('at', [param('start'), param('end')]),
);

/** The millilitres that no sale explains on a date at each site, by site id. A site with none is left out. */
export async function unrecordedMlBySite(db, date) {
  // Gaps are rare, so they are dated here, and follow a site whose time zone is corrected.
  const gaps = await gapsBetween(db, { start: Date.parse(date) - DAY, end: Date.parse(date) + 2 * DAY });
  const bySite = new Map();
  for (const { siteId, timeZone, at, missingMl } of gaps) {
    if (localClock(timeZone, at).date === date) bySite.set(siteId, (bySite.get(siteId) ?? 0) + missingMl);
  }
  return bySite;
}

/** Makes those of `gaps` that are dated from `since` on the site's gaps of that time. */
export async function replaceMeterGaps(trx, siteId, gaps, since) {
  const rows = gaps.map(({ dispenserId, nozzleNumber, at, missingMl }) => ({
    siteId,
    dispenserId,
    nozzleNumber,
    at,
    missingMl,
  }));
  await trx('meter_gaps').where({ siteId }).where('at', '>=', since).delete();
  await saveRows(
    trx,
    'meter_gaps',
    rows.filter(({ at }) => at >= since),
  );
}
