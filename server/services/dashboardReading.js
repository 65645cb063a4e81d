import { inSnapshot } from '../database/transactions.js';
import { alertCounts } from '../models/alerts.js';
import { readBreakdown, readDays } from '../models/dayFigures.js';
import { readCriticalElsewhere, readLiveStatus } from '../models/liveStatus.js';
import { assessDays } from '../rules/dashboard.js';
import { dashboardView } from '../views/dashboard.js';

/** What must still be seen of a user's other sites while one is chosen. */
async function readEverywhere(db, scope, siteId, now) {
  return { ...(await alertCounts(db, scope, now)), critical: await readCriticalElsewhere(db, scope, siteId) };
}

/** The Dashboard's reply. `scope` is the chosen sites, and `allSites` all that the user may see. */
export const readDashboard = (database, { input, scope, allSites, now }) =>
  inSnapshot(database, async (db) => {
    const { siteId, date } = input;
    const live = await readLiveStatus(db, scope, now);
    const days = await readDays(db, { scope, sites: live.sites, date, now });
    return dashboardView({
      now,
      live,
      days,
      assessment: assessDays(days, live, input, now),
      breakdown: days.length === 1 ? await readBreakdown(db, days[0], now) : null,
      everywhere: siteId ? await readEverywhere(db, allSites, siteId, now) : null,
      withCurves: Boolean(input.limit),
    });
  });
