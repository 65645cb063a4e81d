// The query strings, and the bodies that no form in the app fills in or that only the server can fully check.
import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { siteChanges, siteForm, transactionDays } from '../../validation/forms.js';
import { ALERT_STATES, SEVERITIES } from '../models/alerts.js';
import { STATUSES } from '../models/status.js';
import { isCurrency, timeZoneNamed } from '../rules/siteOptions.js';

const MAX_WAIT_SECONDS = 30;
const DEFAULT_ALERT_LIMIT = 1000;

const { optional } = field;
const withDefault = (schema, fallback) =>
  optional(schema)
    .transform((value) => value ?? fallback)
    .prefault(null);
const digits = (pattern, message) => z.string(message).trim().regex(pattern, message).transform(Number);

const siteId = optional(field.id());
const yesOrNo = optional(field.oneOf(['true', 'false']).transform((answer) => answer === 'true'));
const limit = field.wholeNumber(1, 100_000);
const page = withDefault(field.wholeNumber(1, 10_000_000), 1);
const seconds = digits(/^\d{1,9}(\.\d{1,20})?$/, 'Must be a number of seconds');
const wait = withDefault(
  seconds.transform((asked) => Math.min(asked, MAX_WAIT_SECONDS)),
  0,
);

export const pageQuery = z.object({ page });
export const siteQuery = z.object({ siteId });
export const sitesQuery = z.object({ includeArchived: yesOrNo });
export const waitQuery = z.object({ wait });
export const feedQuery = z.object({ wait, after: optional(digits(/^\d{1,15}$/, 'Must be a cursor from this feed')) });

export const dispensersQuery = z.object({
  siteId,
  status: optional(field.oneOf(STATUSES)),
  search: optional(field.text(200)),
  located: yesOrNo,
  limit: optional(limit),
});

export const alertsQuery = z.object({
  siteId,
  state: optional(field.oneOf(ALERT_STATES)),
  severity: optional(field.oneOf(SEVERITIES)),
  limit: withDefault(limit, DEFAULT_ALERT_LIMIT),
});

const saleFilters = transactionDays.safeExtend({
  siteId,
  dispenserId: optional(field.id()),
  grade: optional(field.text(60)),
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

export const transactionsQuery = saleFilters.safeExtend({ page, cursor: optional(cursor) });

export const preferences = z.object({
  theme: field.oneOf(['light', 'dark', 'system']).optional(),
  alertPrefs: z
    .object(Object.fromEntries(SEVERITIES.map((name) => [name, field.flag.optional()])), 'Must be an object of toggles')
    .optional(),
});

export const deviceToken = z.object({ token: field.text(300), platform: field.oneOf(['ios', 'android', 'web']) });

function withKnownOptions(site, context) {
  const refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
  if (site.currency && !isCurrency(site.currency)) refuse('currency', 'Choose a currency code such as EUR');
  if (!site.timeZone) return site;
  const timeZone = timeZoneNamed(site.timeZone);
  if (!timeZone) refuse('timeZone', 'Choose a time zone such as Europe/Berlin');
  return { ...site, timeZone };
}

export const newSite = siteForm.transform(withKnownOptions);
export const editedSite = siteChanges.transform(withKnownOptions);
