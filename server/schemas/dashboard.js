import { z } from 'zod';
import { siteId } from './query.js';

export const dashboardQuery = z.object({ siteId });
