import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { transactionDays } from '../../validation/forms.js';
import { page, siteId } from './query.js';

const saleFilters = transactionDays.safeExtend({
  siteId,
  dispenserId: field.optional(field.id()),
  grade: field.optional(field.text(60)),
});
const count = z.int().nonnegative();
const position = z.object({
  filters: saleFilters,
  watermark: count,
  total: count,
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
