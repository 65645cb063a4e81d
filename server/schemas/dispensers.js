import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { STATUSES } from '../rules/liveness.js';
import { limitOf, page, siteId, yesOrNo } from './query.js';

export const MAX_DISPENSERS = 20_000;
export const ASK_FOR_FEWER = 'Read them in parts with limit and page, or narrow the list by siteId or status';

export const dispensersQuery = z.object({
  siteId,
  status: field.optional(field.oneOf(STATUSES)),
  search: field.optional(field.text(200)),
  located: yesOrNo,
  longOffline: yesOrNo,
  limit: field.optional(limitOf(MAX_DISPENSERS, ASK_FOR_FEWER)),
  page,
});
