import { alertCounts } from '../models/alerts.js';
import { readBreakdown, readDays } from '../models/dayFigures.js';
import { readCriticalElsewhere, readLiveStatus } from '../models/liveStatus.js';
import { scopeOf } from '../models/scope.js';
import { assessDays } from '../rules/dashboard.js';
import { dashboardView } from '../views/dashboard.js';
import { withSnapshot } from './helpers.js';

/** What must still be seen of a user's other sites while one is chosen. */
async function readEverywhere(db, user, siteId, now) {
  const scope = await scopeOf(db, user);
  return { ...(await alertCounts(db, scope, now)), critical: await readCriticalElsewhere(db, scope, siteId) };
}

export const show = withSnapshot(async ({ db, user, input, now }) => {
  const { siteId, date } = input;
  const scope = await scopeOf(db, user, siteId);
  const live = await readLiveStatus(db, scope, now);
  const days = await readDays(db, { scope, sites: live.sites, date, now });
  return dashboardView({
    now,
    live,
    days,
    assessment: assessDays(days, live, input, now),
    breakdown: days.length === 1 ? await readBreakdown(db, days[0], now) : null,
    everywhere: siteId ? await readEverywhere(db, user, siteId, now) : null,
    withCurves: Boolean(input.limit),
  });
});
