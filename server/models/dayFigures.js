// The Dashboard's day, from the running totals. It reads no sales.
import { param, prepared } from '../database/prepared.js';
import { inList } from '../database/sql.js';
import { addDays, localClock } from '../rules/time.js';
import { gradeTotals } from './grades.js';

const NO_SALES = { sales: 0, amount: '0', gatewayAmount: '0', mismatches: 0, refused: 0, hours: Array(24).fill(0) };

const siteDays = prepared((db) =>
  db('site_days')
    .select('siteId', ...Object.keys(NO_SALES))
    .where({ date: param('date') })
    .where(inList(db, 'siteId', param('siteIds'))),
);

async function totalsBySite(db, siteIds, date) {
  const rows = await siteDays(db, { siteIds, date });
  return new Map(rows.map((row) => [row.siteId, { ...row, hours: JSON.parse(row.hours) }]));
}

/** For each site in `days`: its `clock`, its `totals` for today, and its hours a week ago if it sold then. */
export async function readDayFigures(db, sites, now) {
  const days = sites.map((site) => ({ site, clock: localClock(site.timeZone, now) }));
  for (const date of new Set(days.map(({ clock }) => clock.date))) {
    const onDate = days.filter(({ clock }) => clock.date === date);
    const siteIds = onDate.map(({ site }) => site.id);
    const today = await totalsBySite(db, siteIds, date);
    const lastWeek = await totalsBySite(db, siteIds, addDays(date, -7));
    for (const day of onDate) {
      const earlier = lastWeek.get(day.site.id);
      day.totals = today.get(day.site.id) ?? NO_SALES;
      day.lastWeekHours = earlier?.sales > 0 ? earlier.hours : null;
    }
  }
  const [{ site, clock } = {}] = days;
  return { days, grades: days.length === 1 ? await gradeTotals(db, site.id, clock.date, clock.date) : null };
}
