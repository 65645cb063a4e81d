import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { REASON_KINDS } from '../rules/attention.js';
import { SITE_ORDERS } from '../rules/dashboard.js';
import { siteId } from './query.js';

export const dashboardQuery = z.object({
  siteId,
  date: field.optional(field.date.refine((date) => date >= '2000' && date < '3000', 'Choose a date from 2000 to 2999')),
  sort: field.optional(field.oneOf(SITE_ORDERS)),
  limit: field.optional(field.wholeNumber(1, 100_000)),
  only: field.optional(field.oneOf(REASON_KINDS)),
});
