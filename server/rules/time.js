import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { memoize } from '../memoize.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const EARLIEST_PLAUSIBLE = Date.UTC(2000, 0, 1);

export const isPlausible = (time, now) => time >= EARLIEST_PLAUSIBLE && time <= now + 10 * MINUTE;

// Asking Intl for an offset costs more than storing a sale, so it is asked once a day, except when the clocks change.
const offsetsOf = memoize(1000, (timeZone) => {
  const zone = IANAZone.create(timeZone);
  const atStartOf = memoize(1000, (day) => zone.offset(day * DAY));
  return (time) => {
    const day = Math.floor(time / DAY);
    const offset = atStartOf(day);
    return offset === atStartOf(day + 1) ? offset : zone.offset(time);
  };
});

const dateOfDay = memoize(5000, (day) => new Date(day * DAY).toISOString().slice(0, 10));

export const addDays = (date, days) => dateOfDay(Date.parse(date) / DAY + days);

export const datesBetween = (from, to) =>
  Array.from({ length: (Date.parse(to) - Date.parse(from)) / DAY + 1 }, (_, days) => addDays(from, days));

/** What the calendar and clock show in a zone at a moment. `utcOffset` is in minutes. */
export function localClock(timeZone, time) {
  const utcOffset = offsetsOf(timeZone)(time);
  const local = time + utcOffset * MINUTE;
  return { date: dateOfDay(Math.floor(local / DAY)), hour: Math.floor((local % DAY) / HOUR), utcOffset };
}

const offsetMsAt = (timeZone, time) => Math.round(offsetsOf(timeZone)(time) * MINUTE);

/** A wall-clock time, given as if in UTC, under the zone's offsets of the day before and the day after. */
const underNeighbouringOffsets = (timeZone, wallClock) =>
  [wallClock - DAY, wallClock + DAY].map((time) => wallClock - offsetMsAt(timeZone, time));

/** When a zone's clocks show this time: twice in a repeated hour. A skipped time is read as if they had not changed. */
export function momentsShowing(timeZone, wallClock) {
  const candidates = underNeighbouringOffsets(timeZone, wallClock);
  const moments = [...new Set(candidates)].filter((time) => time + offsetMsAt(timeZone, time) === wallClock);
  return moments.length > 0 ? moments : [candidates[0]];
}

// Where the clocks change at midnight, 00:00 comes twice or not at all.
const firstMomentFrom = (timeZone, midnight) =>
  Math.min(
    ...underNeighbouringOffsets(timeZone, midnight).filter((time) => time + offsetMsAt(timeZone, time) >= midnight),
  );

/** The first moment that is no longer on `date`. */
export const endOfDay = (timeZone, date) => firstMomentFrom(timeZone, Date.parse(date) + DAY);

/** From the `start` of one local date until the `end` of another. A date left out leaves that side open. */
export const spanOfDays = (timeZone, from, to) => ({
  start: from ? firstMomentFrom(timeZone, Date.parse(from)) : 0,
  end: to ? endOfDay(timeZone, to) : Number.MAX_SAFE_INTEGER,
});

// A fleet's live times all fall within a minute or two, and `toISOString` would be the dearest part of each row.
const isoSecond = memoize(1000, (second) => new Date(second * 1000).toISOString().slice(0, -4));

export function isoTime(time) {
  if (time === null) return null;
  const second = Math.floor(time / 1000);
  return `${isoSecond(second)}${String(time - second * 1000).padStart(3, '0')}Z`;
}

export function localIsoTime(timeZone, time) {
  if (time === null) return null;
  const zone = FixedOffsetZone.instance(Math.round(offsetsOf(timeZone)(time)));
  return DateTime.fromMillis(time, { zone }).toISO({ includeOffset: false }) + zone.formatOffset(time, 'short');
}
