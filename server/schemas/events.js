// What a gateway's events may hold. A refusal is final, so anything with one clear meaning is taken: numbers as text
// and the reverse, null or blank for an optional field, float noise, and descriptions that are padded or too long.
import { z } from 'zod';
import { SEVERITIES } from '../rules/alerts.js';
import { toThousandths } from '../rules/decimals.js';

const MAX_EVENTS = 1000;
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const TIME = new RegExp(
  `${z.regexes.date.source.slice(0, -1)}[T ]\\d\\d:\\d\\d(:\\d\\d(\\.\\d{1,9})?)?(Z|[+-]\\d\\d:?\\d\\d)$`,
  'i',
);

export const eventBatch = z.object({
  events: z.array(z.unknown(), 'Must be a list of events').max(MAX_EVENTS, `Send at most ${MAX_EVENTS} events at once`),
});

const isScalar = (value) => typeof value !== 'object';
const textOf = (value) => (value === null || value === undefined ? '' : String(value).trim());

/** A field read from its text by `read`, which gives undefined for what it cannot take. */
function field(expected, read, { types = ['string', 'number'] } = {}) {
  const schema = (required) =>
    z.transform((value, context) => {
      const readable = value === null || value === undefined || types.includes(typeof value);
      const text = readable ? textOf(value) : null;
      if (text === '' && !required) return null;
      const result = text ? read(text) : undefined;
      if (result === undefined || (result === null && required)) {
        context.issues.push({
          code: 'custom',
          input: value,
          message: text === '' ? 'is missing' : `must be ${expected}`,
        });
      }
      return result;
    });
  return { required: schema(true), optional: schema(false).optional() };
}

const wholeNumber = (min, max) =>
  field(`a whole number from ${min} to ${max}`, (text) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : undefined,
  );

const decimalUnder = (limit) =>
  field(`a number from 0 to under ${limit}`, (text) => {
    const thousandths = toThousandths(text);
    return thousandths >= 0 && thousandths < limit * 1000 ? thousandths : undefined;
  });

const identifier = (max) =>
  field(`plain text of at most ${max} characters`, (text) =>
    text.length <= max && text.search(UNSTORABLE) < 0 ? text : undefined,
  );

const description = (max) =>
  field('text', (text) => {
    const clean = text
      .slice(0, 4 * max)
      .replace(UNSTORABLE, '')
      .normalize();
    return (clean.length > max ? [...clean].slice(0, max).join('') : clean).trim() || null;
  });

const oneOf = (values) =>
  field(`one of ${values.join(', ')}`, (text) => values.find((value) => value === text.toLowerCase()));

const TRUTH = new Map(Object.entries({ true: true, false: false, 1: true, 0: false }));
const flag = field('true or false', (text) => TRUTH.get(text), { types: ['boolean', 'number', 'string'] });

const time = field('an ISO 8601 time with an offset, such as 2026-06-10T13:00:00Z', (text) => {
  const moment = TIME.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(moment) ? undefined : moment;
});

// With these limits a sale's amount, in thousandths, is still exact as a JavaScript number.
const volume = decimalUnder(100_000);
const unitPrice = decimalUnder(10_000_000);
const large = decimalUnder(1_000_000_000_000);

const pump = wholeNumber(1, 99).required;
const nozzle = wholeNumber(0, 9999);
const externalId = identifier(200).required;
const commandId = field("a command's id", (text) => (z.regexes.guid.test(text) ? text.toLowerCase() : undefined));
const liveSale = z.object(
  { nozzle: nozzle.optional, volume: volume.optional, amount: large.optional },
  'must be an object or null',
);
const aboutAlert = {
  pump,
  code: identifier(100).required,
  eventId: identifier(200).optional,
  at: time.optional.catch(null),
};

const SHAPES = {
  heartbeat: { pump, firmware: description(80).optional, locked: flag.optional, sale: liveSale.nullish() },
  'sale-start': { pump, nozzle: nozzle.required },
  transaction: {
    externalId,
    pump,
    nozzle: nozzle.required,
    volume: volume.required,
    unitPrice: unitPrice.required,
    endedAt: time.required,
    grade: description(60).optional,
    amount: large.optional,
    startedAt: time.optional,
    paymentMethod: description(60).optional,
    status: oneOf(['completed', 'voided']).optional,
    totalizerStart: large.optional,
    totalizerEnd: large.optional,
  },
  void: { externalId },
  alert: { ...aboutAlert, severity: oneOf(SEVERITIES).required, message: description(500).optional },
  'alert-resolved': aboutAlert,
  'command-result': { commandId: commandId.required, ok: flag.required, message: description(500).optional },
};
const SCHEMAS = new Map(
  Object.entries(SHAPES).map(([type, shape]) => [type, z.compile(z.object({ type: z.string(), ...shape }))]),
);

/** What can be kept of a sale that could not be read: each field as sent, cut short, and the few that are shown. */
function salvage(raw) {
  const asSent = (name) => (raw[name] === null || isScalar(raw[name]) ? textOf(raw[name]).slice(0, 300) : '(not text)');
  const shown = (name) => SHAPES.transaction[name].safeParse(raw[name]).data ?? null;
  return {
    sent: Object.fromEntries(Object.keys(SHAPES.transaction).map((name) => [name, asSent(name)])),
    externalId: shown('externalId'),
    pump: shown('pump'),
    volume: shown('volume'),
  };
}

/** An event with decimals as thousandths and times as milliseconds, or an `unreadable` one with its `reason`. */
export function readEvent(raw) {
  const schema = SCHEMAS.get(raw?.type);
  if (!schema) return { type: 'unreadable', reason: `type must be one of ${[...SCHEMAS.keys()].join(', ')}` };
  const { data, error } = schema.safeParse(raw);
  if (data) return data;
  const reason = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; ');
  return raw.type === 'transaction'
    ? { type: 'unreadable-sale', reason, ...salvage(raw) }
    : { type: 'unreadable', reason };
}
