import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { datesBetween, isoTime, localClock, localIsoTime, spanOfDays } from '../../../server/rules/time.js';

// Clocks that change at midnight or by half an hour, odd offsets, and both ends of the date line.
const ZONES = [
  'Europe/Berlin',
  'America/Havana',
  'America/Santiago',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const inZone = (zone, time) => DateTime.fromMillis(time, { zone });

test('the remembered offsets agree with the time zone database', () => {
  const times = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2035, 0) });
  const property = fc.property(fc.constantFrom(...ZONES), times, (zone, time) => {
    const local = inZone(zone, time);
    expect(localClock(zone, time)).toEqual({ date: local.toISODate(), hour: local.hour, utcOffset: local.offset });
    expect(localIsoTime(zone, time)).toBe(local.toISO());
  });
  fc.assert(property, { seed: 2, numRuns: 1500 });
});

test('any time is written as JavaScript writes it', () => {
  const property = fc.property(fc.date({ noInvalidDate: true }), (date) => {
    expect(isoTime(date.getTime())).toBe(date.toISOString());
  });
  fc.assert(property, { seed: 2, numRuns: 1500 });
});

test.each(ZONES)('each day of a year in %s spans exactly the moments with its date', (zone) => {
  for (const date of datesBetween('2026-01-01', '2026-12-31')) {
    const { start, end } = spanOfDays(zone, date, date);
    const onDate = [start - 1, start, end - 1, end].map((time) => inZone(zone, time).toISODate() === date);
    expect({ date, onDate }).toEqual({ date, onDate: [false, true, true, false] });
  }
});
