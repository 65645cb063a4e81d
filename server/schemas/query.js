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
/** A list's `limit`. One past `max` is refused with the `advice`. */
export const limitOf = (max, advice) =>
  z.transform((asked, context) => {
    const { data, error } = field.wholeNumber(1, max).safeParse(asked);
    if (error) context.addIssue(`Ask for 1 to ${max} at once. ${advice}`);
    return data;
  });
export const page = withDefault(field.wholeNumber(1, 10_000_000), 1);
const seconds = digits(/^\d{1,9}(\.\d{1,20})?$/, 'Must be a number of seconds');
export const wait = withDefault(
  seconds.transform((asked) => Math.min(asked, MAX_WAIT_SECONDS)),
  0,
);

export const pageQuery = z.object({ page });
export const siteQuery = z.object({ siteId });
export const waitQuery = z.object({ wait });
