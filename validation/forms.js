// What each form may hold. The app checks a form with these before sending it, and the server on receiving it.
import { z } from 'zod';
import * as field from './fields.js';

export const MAX_NOZZLES = 8;
export const MAX_TRANSACTION_DAYS = 92;
const MAX_REPORT_DAYS = 366;

export const coordinates = z.object({ lat: field.degrees(90), lng: field.degrees(180) });
const position = { lat: field.optional(coordinates.shape.lat), lng: field.optional(coordinates.shape.lng) };

function wholePosition({ lat, lng }, context) {
  if (typeof lat === typeof lng) return;
  const path = [typeof lat === 'number' ? 'lng' : 'lat'];
  context.addIssue({ code: 'custom', path, message: 'Give both latitude and longitude, or neither' });
}

function distinctNumbers(nozzles, context) {
  nozzles.forEach(({ number }, index) => {
    if (nozzles.findIndex((other) => other.number === number) === index) return;
    context.addIssue({ code: 'custom', path: [index, 'number'], message: `Nozzle ${number} is listed twice` });
  });
}

export const signInForm = z.object({ email: field.email, password: field.password });
export const forgotForm = z.object({ email: field.email });
export const redeemForm = z.object({
  email: field.email,
  code: field.text(40, 'Enter the code').transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
  password: field.newPassword,
});
export const passwordForm = z.object({ currentPassword: field.password, password: field.newPassword });

const site = z.object({
  name: field.text(80, 'Enter a name'),
  timeZone: field.text(64, 'Choose a time zone'),
  currency: field.text(3, 'Choose a currency').toUpperCase(),
  archived: field.flag.optional(),
  ...position,
});
export const siteForm = site.superRefine(wholePosition);
export const siteChanges = site.partial().superRefine(wholePosition);

const nozzle = z.object({
  number: field.wholeNumber(1, MAX_NOZZLES),
  grade: field.text(60, 'Enter a grade'),
  unitPrice: field.price,
});
const dispenser = z.object({
  siteId: field.id('Choose a site'),
  name: field.text(40, 'Enter a name'),
  pumpNumber: field.wholeNumber(1, 99),
  nozzles: z
    .array(nozzle, 'Must be a list of nozzles')
    .max(MAX_NOZZLES, `A dispenser has at most ${MAX_NOZZLES} nozzles`)
    .superRefine(distinctNumbers)
    .optional(),
  ...position,
});
export const dispenserForm = dispenser.superRefine(wholePosition);
export const dispenserChanges = dispenser
  .extend({ previous: dispenser.pick({ nozzles: true }) })
  .partial()
  .superRefine(wholePosition);

export const userForm = z.object({
  email: field.newEmail,
  role: field.oneOf(['operator', 'admin']),
  siteIds: z.array(field.id(), 'Must be a list of site ids').max(2000, 'Choose at most 2000 sites').optional(),
  canControl: field.flag.optional(),
  disabled: field.flag.optional(),
});
export const userChanges = userForm.extend({ previous: userForm.pick({ siteIds: true }) }).partial();

export const commandForm = z.object({ type: field.oneOf(['lock', 'unlock']), reason: field.optional(field.text(200)) });
export const acknowledgeForm = z.object({ note: field.optional(field.text(500)) });

function timesInOrder({ from, to, dayAt, fromTime, toTime }, context) {
  const refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
  if (dayAt && (from || to)) refuse('dayAt', 'Give either dayAt or dates');
  if (fromTime && !from && !dayAt) refuse('fromTime', 'Choose the day that this time is on');
  if (toTime && !to && !dayAt) refuse('toTime', 'Choose the day that this time is on');
  if (from === to && fromTime && toTime && fromTime > toTime) refuse('toTime', 'The end time is before the start time');
}

export const transactionDays = z
  .object({
    from: field.optional(field.date),
    to: field.optional(field.date),
    dayAt: field.optional(
      z.iso.datetime('Use a time such as 2026-06-10T13:00:00Z').startsWith('2', 'Use a year from 2000'),
    ),
    fromTime: field.optional(field.timeOfDay),
    toTime: field.optional(field.timeOfDay),
  })
  .superRefine(field.spanOfAtMost(MAX_TRANSACTION_DAYS))
  .superRefine(timesInOrder);

export const reportForm = z
  .object({
    type: field.oneOf(['sales_summary', 'dispenser_uptime', 'alert_summary']),
    siteId: field.optional(field.id()),
    from: field.date,
    to: field.date,
  })
  .superRefine(field.spanOfAtMost(MAX_REPORT_DAYS));
