import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { transactionDays } from '../../validation/forms.js';
import { SALE_FLAGS, SALE_STATUSES } from '../rules/sales.js';
import { page, siteId } from './query.js';

const saleFilters = transactionDays.safeExtend({
  siteId,
  dispenserId: field.optional(field.id()),
  grade: field.optional(field.text(60)),
  flag: field.optional(field.oneOf(SALE_FLAGS)),
  status: field.optional(field.oneOf(SALE_STATUSES)),
});
const count = z.int().nonnegative();
const position = z.object({
  filters: saleFilters,
  watermark: count,
  total: count,
  voided: count.default(0),
  passed: count,
  after: z.tuple([count, count]).optional(),
});

export const cursorAt = (place) => Buffer.from(JSON.stringify(place)).toString('base64url');

const NOT_A_CURSOR = 'Must be a cursor from an earlier page';
const cursor = z.string(NOT_A_CURSOR).transform((text, context) => {
  try {
    return position.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return context.addIssue(NOT_A_CURSOR);
  }
});

export const transactionsQuery = saleFilters.safeExtend({ page, cursor: field.optional(cursor) });

export const refusedSalesQuery = z.object({ page, date: field.optional(field.date) });
