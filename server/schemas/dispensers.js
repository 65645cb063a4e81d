import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { STATUSES } from '../rules/liveness.js';
import { limit, siteId, yesOrNo } from './query.js';

export const dispensersQuery = z.object({
  siteId,
  status: field.optional(field.oneOf(STATUSES)),
  search: field.optional(field.text(200)),
  located: yesOrNo,
  limit: field.optional(limit),
});
