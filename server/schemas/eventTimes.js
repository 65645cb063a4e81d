import { DateTime } from 'luxon';
import { z } from 'zod';
import { momentsShowing } from '../rules/time.js';

const EPOCH_SECONDS = /^\d{10}(\.\d+)?$/;
const EPOCH_MILLISECONDS = /^\d{13}(\.\d+)?$/;

// Nearly every gateway sends this form, and `Date.parse` reads it some 30 times as fast as luxon does.
const USUAL = new RegExp(
  `${z.regexes.date.source.slice(0, -1)}T([01]\\d|2[0-3])(:[0-5]\\d){2}(\\.\\d{1,9})?(Z|[+-][01]\\d:[0-5]\\d)$`,
);

// Luxon alone would also take a date with no time of day, or the reverse.
const DATE = /\d{4}-?(?:\d\d-?\d\d|W\d\d-?\d|\d{3})/.source;
const TIME = /\d\d(?::?\d\d){0,2}(?:[.,]\d{1,30})?/.source;
const OFFSET = /[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?/.source;
const ANY_FORM = new RegExp(`^(${DATE})(?:T| +)(${TIME}) *(Z|UTC|GMT)?(${OFFSET})?$`);

/** The moments that a gateway's time could mean: none if it is unreadable, and two in a repeated hour with no offset. */
export function momentsOf(text, timeZone) {
  if (USUAL.test(text)) return [Date.parse(text)];
  if (EPOCH_SECONDS.test(text)) return [Math.round(text * 1000)];
  if (EPOCH_MILLISECONDS.test(text)) return [Math.round(text)];

  const [, date, time, utc, offset] = ANY_FORM.exec(text.toUpperCase().replace('−', '-')) ?? [];
  const parsed = date && DateTime.fromISO(`${date}T${time}${offset ?? ''}`, { zone: 'utc' });
  if (!parsed?.isValid) return [];
  return utc || offset ? [parsed.toMillis()] : momentsShowing(timeZone, parsed.toMillis());
}
