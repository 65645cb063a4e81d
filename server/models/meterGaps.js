import { inList } from '../database/sql.js';
import { DAY, localClock } from '../rules/time.js';

/** The millilitres that no sale explains on a date at each site, by site id. A site with none is left out. */
export async function unrecordedMlBySite(db, { siteIds, date }) {
  // Gaps are rare, so they are dated here, and follow a site whose time zone is corrected.
  const gaps = await db('meter_gaps')
    .join('sites', 'sites.id', 'meter_gaps.siteId')
    .select('siteId', 'timeZone', 'at', 'fromMl', 'toMl')
    .whereBetween('at', [Date.parse(date) - DAY, Date.parse(date) + 2 * DAY])
    .where(inList(db, 'siteId', siteIds));
  const bySite = new Map();
  for (const { siteId, timeZone, at, fromMl, toMl } of gaps) {
    if (localClock(timeZone, at).date === date) bySite.set(siteId, (bySite.get(siteId) ?? 0) + toMl - fromMl);
  }
  return bySite;
}
