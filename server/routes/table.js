import * as health from '../controllers/health.js';
import { anyone } from '../middleware/callers.js';
import account from './account.js';
import admin from './admin.js';
import alerts from './alerts.js';
import dashboard from './dashboard.js';
import dispensers from './dispensers.js';
import gateway from './gateway.js';
import reports from './reports.js';
import { route } from './route.js';
import sales from './sales.js';

/** Every endpoint under /api. Express tries them in order, so the busiest come first. */
export const routes = [
  ...gateway,
  ...dashboard,
  ...account,
  ...admin,
  ...dispensers,
  ...sales,
  ...alerts,
  ...reports,
  route('GET /health', anyone, health.show),
];
