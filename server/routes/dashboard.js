import * as dashboard from '../controllers/dashboard.js';
import { staff } from '../middleware/callers.js';
import { dashboardQuery } from '../schemas/dashboard.js';
import { route } from './route.js';

export default [route('GET /dashboard', staff, dashboard.show, dashboardQuery)];
