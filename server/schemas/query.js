// Query-string fields that several endpoints take.
import { z } from 'zod';
import * as field from '../../validation/fields.js';

const MAX_WAIT_SECONDS = 30;

export const withDefault = (schema, fallback) =>
  field
    .optional(schema)
    .transform((value) => value ?? fallback)
    .prefault(null);
export const digits = (pattern, message) => z.string(message).trim().regex(pattern, message).transform(Number);

export const siteId = field.optional(field.id());
export const yesOrNo = field.optional(field.oneOf(['true', 'false']).transform((answer) => answer === 'true'));
export const limit = field.wholeNumber(1, 100_000);
export const page = withDefault(field.wholeNumber(1, 10_000_000), 1);
const seconds = digits(/^\d{1,9}(\.\d{1,20})?$/, 'Must be a number of seconds');
export const wait = withDefault(
  seconds.transform((asked) => Math.min(asked, MAX_WAIT_SECONDS)),
  0,
);

export const pageQuery = z.object({ page });
export const siteQuery = z.object({ siteId });
export const waitQuery = z.object({ wait });
