// What one typed value may be. Each rule also accepts its own output, since the app parses and the server parses again.
import { z } from 'zod';
import { readingsOf } from './typedNumber.js';

const DAY_MS = 86_400_000;
const BCRYPT_MAX_BYTES = 72;
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const characters = (value) => [...value].length;
const blankToNull = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);

/** Lets a field be left out (undefined) or cleared (null or blank, which both give null). */
export const optional = (field) => z.preprocess(blankToNull, field.nullable()).optional();

export const text = (max, missing = 'Enter some text') =>
  z
    .string(missing)
    .trim()
    .normalize()
    .min(1, missing)
    .refine((value) => characters(value) <= max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the character that cannot be shown');

export const id = (missing = 'Must be an id') => z.string(missing).trim().toLowerCase().pipe(z.guid(missing));

export const flag = z.boolean('Must be true or false');

export const oneOf = (values) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.trim().toLowerCase() : value),
    z.enum(values, `Choose one of ${values.join(', ')}`),
  );

const NOT_AN_EMAIL = 'Enter an email address such as name@example.com';
const DELIVERABLE = /^[^\s@.,;:<>()[\]\\"]+(\.[^\s@.,;:<>()[\]\\"]+)*@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)*$/u;

/** The email of an account that may exist, which is looser than what a new one may be. */
export const email = text(254, 'Enter an email address').toLowerCase().regex(z.regexes.unicodeEmail, NOT_AN_EMAIL);

export const newEmail = email
  .refine((value) => !value.includes(','), 'An email address has no comma. Did you mean a full stop?')
  .regex(DELIVERABLE, NOT_AN_EMAIL);

export const password = z.string('Enter your password').min(1, 'Enter your password').max(1000, 'That is too long');

export const newPassword = z
  .string('Choose a password')
  .refine((value) => characters(value) >= 8, 'Use at least 8 characters')
  .refine(
    (value) => new TextEncoder().encode(value).length <= BCRYPT_MAX_BYTES,
    `Use a shorter password: at most ${BCRYPT_MAX_BYTES} plain letters, or fewer with accents`,
  );

function typedNumber(missing, { underAThousand = false } = {}) {
  return z.union([z.string().max(40, missing), z.number()], missing).transform((typed, context) => {
    const [first, second] = readingsOf(String(typed));
    if (first === undefined) context.addIssue(missing);
    else if (second && !underAThousand) {
      context.addIssue(`${typed.trim()} can be read two ways. Type ${second} or ${first}`);
    }
    return first;
  });
}

export function wholeNumber(min, max) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return typedNumber(message).transform(Number).pipe(z.int(message).min(min, message).max(max, message));
}

export function degrees(limit) {
  const message = `Enter degrees from -${limit} to ${limit}`;
  const typed = typedNumber(message, { underAThousand: true }).transform(Number);
  return z.union([z.number(), typed], message).pipe(z.number().min(-limit, message).max(limit, message));
}

/** A price for one litre, as a plain decimal string. */
export const price = typedNumber('Enter a price such as 1.85').pipe(
  z
    .string()
    .refine((value) => !value.startsWith('-'), 'A price cannot be negative')
    .refine((value) => Number(value) < 10_000_000, 'A price must be under 10 000 000')
    .refine((value) => !/\.\d{3}0*[1-9]/.test(value), 'Use at most 3 decimal places'),
);

export const date = z.string('Choose a date').trim().pipe(z.iso.date('Use a date such as 2026-06-10'));

const TIME_OF_DAY = /^(\d{1,2})(?:[:.,h ]?([0-5]\d))? ?(?:([ap])\.?m\.?)?$/i;
const NOT_A_TIME = 'Use a time such as 14:20';

/** `HH:MM`, also from `1420`, `14.20` or `2:20 pm`. */
export const timeOfDay = z.string(NOT_A_TIME).transform((typed, context) => {
  const [, hours, minutes, half] = typed.normalize('NFKC').trim().match(TIME_OF_DAY) ?? [];
  if (!(half ? hours >= 1 && hours <= 12 : minutes && hours <= 23)) return context.addIssue(NOT_A_TIME);
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
});

/** A check for an object with `from` and `to` dates, both ends included. */
export const spanOfAtMost =
  (maxDays) =>
  ({ from, to }, context) => {
    const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
    const refuse = (message) => context.addIssue({ code: 'custom', path: ['to'], message });
    if (days < 1) refuse('The end date is before the start date');
    if (days > maxDays) refuse(`Choose at most ${maxDays} days. This range has ${days}`);
  };
