// What a gateway's events may hold. Only a required field can refuse an event.
import { z } from 'zod';
import { SEVERITIES } from '../rules/alerts.js';
import { EARLIEST_PLAUSIBLE, isPlausible } from '../rules/time.js';
import * as field from './eventFields.js';
import { orNull, Unreadable } from './eventFields.js';

const MAX_EVENTS = 1000;
const LONG_NUMBER_AS_ID = /("(?:externalId|code)"\s*:\s*)(-?\d[\d.]{15,})(?=\s*[,}])/g;
const COMPLETED = [
  'complete',
  'done',
  'finished',
  'ok',
  'success',
  'successful',
  'paid',
  'settled',
  'approved',
  'normal',
];
const SALE_FIELDS = [
  ...['externalId', 'pump', 'nozzle', 'volume', 'unitPrice', 'endedAt', 'grade', 'amount', 'startedAt'],
  ...['paymentMethod', 'status', 'totalizerStart', 'totalizerEnd'],
];

export const eventBatch = z.object({
  events: z.array(z.unknown(), 'Must be a list of events').max(MAX_EVENTS, `Send at most ${MAX_EVENTS} events at once`),
});

/** Parses a batch's JSON. An id sent as a long number is made text first, since `JSON.parse` would round it. */
export const parseBatch = (json) => JSON.parse(json.replace(LONG_NUMBER_AS_ID, '$1"$2"'));

// With these limits a sale's amount, in thousandths, is still exact as a JavaScript number.
const volume = field.thousandthsUnder(100_000);
const unitPrice = field.thousandthsUnder(10_000_000);
const large = field.thousandthsUnder(1_000_000_000_000);

const pump = field.wholeNumber(1, 99);
const nozzle = field.wholeNumber(0, 9999);
const id = field.identifier(200);
const commandId = field.uuid("a command's id");
const label = field.description(60);
const firmware = field.description(80);
const code = field.description(100);
const message = field.description(500);
const severity = field.oneOf(SEVERITIES);
const status = field.oneOf(['completed', 'voided'], new Map(COMPLETED.map((word) => [word, 'completed'])));

/** Reads one event's fields, and notes the `problems` that refuse it and the optional fields left `unread`. */
class EventReader {
  problems = [];
  unread = [];

  constructor(raw, { timeZone, now }) {
    Object.assign(this, { raw, timeZone, now });
  }

  required(name, read, fallback) {
    const value = read(this.raw[name], this.timeZone) ?? fallback ?? new Unreadable('is missing');
    if (value instanceof Unreadable) this.problems.push(`${name} ${value.problem}`);
    return orNull(value);
  }

  optional(name, read) {
    const value = read(this.raw[name], this.timeZone);
    if (value instanceof Unreadable) this.unread.push(name);
    return orNull(value);
  }

  /** Of a repeated hour's two readings, the one nearer the event's arrival, unless that has yet to come. */
  nearest(moments) {
    const [first = null, second] = moments ?? [];
    return isPlausible(second, this.now) && second - this.now < this.now - first ? second : first;
  }
}

/** A reader for a sale's start, which must not follow its end, nor be the zero of a clock that is otherwise right. */
const startBefore = (endedAt) => (value, timeZone) => {
  const moments = field.moments(value, timeZone);
  if (!Array.isArray(moments)) return moments;
  const fits = (time) => time <= endedAt && (time >= EARLIEST_PLAUSIBLE || endedAt < EARLIEST_PLAUSIBLE);
  return moments.findLast(fits) ?? new Unreadable('must be before endedAt');
};

function readTransaction(read) {
  const endReadings = read.required('endedAt', field.moments);
  const endedAt = read.nearest(endReadings);
  return {
    externalId: read.required('externalId', id),
    pump: read.required('pump', pump),
    nozzle: read.required('nozzle', nozzle),
    volumeMl: read.required('volume', volume),
    unitPriceThousandths: read.required('unitPrice', unitPrice),
    exactUnitPrice: read.problems.length === 0 && field.decimalsIn(String(read.raw.unitPrice).trim())[0],
    endedAt,
    endReadings,
    // A status that is not understood might mean a void, so it refuses the sale.
    status: read.required('status', status, 'completed'),
    grade: read.optional('grade', label),
    amountThousandths: read.optional('amount', large),
    startedAt: read.optional('startedAt', startBefore(endedAt)),
    paymentMethod: read.optional('paymentMethod', label),
    totalizerStartMl: read.optional('totalizerStart', large),
    totalizerEndMl: read.optional('totalizerEnd', large),
    unreadFields: read.unread,
  };
}

/** A heartbeat's sale in progress: null if it says that there is none, and undefined if it does not say. */
function readLiveSale(sale) {
  if (typeof sale !== 'object') return field.flag(sale) === false ? null : undefined;
  if (Object.values(sale ?? {}).every((value) => value === null || value === '')) return null;
  if (Array.isArray(sale)) return undefined;
  return {
    nozzle: orNull(nozzle(sale.nozzle)),
    volumeMl: orNull(volume(sale.volume)),
    amountThousandths: orNull(large(sale.amount)),
  };
}

const readAlertEvent = (read) => ({
  pump: read.optional('pump', pump),
  code: read.optional('code', code) ?? 'UNKNOWN',
  eventId: read.optional('eventId', id),
  at: read.nearest(read.optional('at', field.moments)),
});

/** A pump or severity that was not understood is kept in the alert's message, as it was sent. */
function readAlert(read) {
  const event = { ...readAlertEvent(read), severity: read.optional('severity', severity) ?? 'warning' };
  const text = read.optional('message', message);
  const asSent = ['pump', 'severity']
    .filter((name) => read.unread.includes(name) && orNull(label(read.raw[name])))
    .map((name) => `${name} “${label(read.raw[name])}”`);
  return { ...event, message: asSent.length > 0 ? `${text ?? event.code} (sent with ${asSent.join(' and ')})` : text };
}

const READERS = {
  heartbeat: (read) => ({
    pump: read.required('pump', pump),
    firmware: read.optional('firmware', firmware),
    locked: read.optional('locked', field.flag),
    sale: readLiveSale(read.raw.sale),
  }),
  'sale-start': (read) => ({ pump: read.required('pump', pump), nozzle: read.required('nozzle', nozzle) }),
  transaction: readTransaction,
  void: (read) => ({
    externalId: read.required('externalId', id),
    pump: read.optional('pump', pump),
    endReadings: read.optional('endedAt', field.moments),
  }),
  alert: readAlert,
  'alert-resolved': readAlertEvent,
  'command-result': (read) => ({
    commandId: read.required('commandId', commandId),
    ok: read.required('ok', field.flag),
    message: read.optional('message', message),
  }),
};

const eventType = field.oneOf(Object.keys(READERS));

/**
 * An event that arrived at `now` from a site in `timeZone`, with its times as milliseconds and the `raw` original. One
 * that cannot be read has the type `unreadable` and a `reason`.
 */
export function readEvent(raw, arrival) {
  const read = new EventReader(raw ?? {}, arrival);
  const type = read.required('type', eventType);
  const event = type && READERS[type](read);
  if (read.problems.length > 0) return { type: 'unreadable', reason: read.problems.join('; '), raw: read.raw };
  return Object.assign(event, { type, raw });
}

/** What can be kept of a refused event: the fields that tell which sale it is, and each one as `sent`, cut short. */
export function salvage(raw, arrival) {
  const read = new EventReader(raw, arrival);
  function asSent(value) {
    if (typeof value === 'boolean') return value;
    return typeof (value ?? '') === 'object'
      ? {}
      : String(value ?? '')
          .trim()
          .slice(0, 300);
  }
  return {
    isSale: read.optional('type', eventType) === 'transaction',
    externalId: read.optional('externalId', id),
    pump: read.optional('pump', pump),
    volumeMl: read.optional('volume', volume),
    endReadings: read.optional('endedAt', field.moments),
    sent: Object.fromEntries(SALE_FIELDS.map((name) => [name, asSent(raw[name])])),
  };
}
