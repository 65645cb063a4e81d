import { countOpenAlerts } from '../models/alerts.js';
import { readDayFigures } from '../models/dayFigures.js';
import { readLiveStatus } from '../models/liveStatus.js';
import { scopeOf } from '../models/scope.js';
import { dashboardView } from '../views/dashboard.js';
import { withSnapshot } from './helpers.js';

export const show = withSnapshot(async ({ db, user, input: { siteId }, now }) => {
  const live = await readLiveStatus(db, await scopeOf(db, user, siteId), now);
  const figures = await readDayFigures(db, live.sites, now);
  const openAnywhere = siteId ? await countOpenAlerts(db, await scopeOf(db, user)) : live.openAlerts;
  return dashboardView(live, figures, openAnywhere, now);
});
