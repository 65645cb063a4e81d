import { countOpenAlerts } from '../models/alerts.js';
import { readDashboard } from '../models/dashboard.js';
import { scopeOf } from '../models/scope.js';
import { dashboardView } from '../views/dashboard.js';
import { reading } from './helpers.js';

export const show = reading(async ({ db, user, input: { siteId }, now }) => {
  const figures = await readDashboard(db, await scopeOf(db, user, siteId), now);
  const openAnywhere = siteId ? await countOpenAlerts(db, await scopeOf(db, user)) : figures.openAlerts;
  return dashboardView(figures, openAnywhere, now);
});
