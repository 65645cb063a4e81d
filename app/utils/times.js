// Phones don't all know every time zone, so a site's time is read from the offset that the server sends.
import { formatNumber } from './figures';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** What a wall clock shows at `time`, as `YYYY-MM-DDTHH:MM:SS`, at an offset in minutes (the phone's by default). */
export function wallTime(time, utcOffset = -new Date(time).getTimezoneOffset()) {
  return new Date(new Date(time).getTime() + utcOffset * MINUTE_MS).toISOString().slice(0, 19);
}

/** A date as a moment for the phone's pickers. They work in its own zone, where noon is safely inside any day. */
export function noonOf(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export const addDays = (date, days) => dateOf(wallTime(Date.parse(date) + days * DAY_MS, 0));

export const dateOf = (wall) => wall.slice(0, 10);
export const formatClock = (wall) => wall.slice(11, 16);
export const formatDay = (wall) => `${Number(wall.slice(8, 10))} ${MONTHS[wall.slice(5, 7) - 1]}`;
export const formatWeekday = (date) => `${WEEKDAYS[new Date(date).getUTCDay()]} ${formatDay(date)}`;
export const formatDate = (wall) => `${formatDay(wall)} ${wall.slice(0, 4)}`;
export const formatMoment = (wall) => `${formatDate(wall)}, ${wall.slice(11, 19)}`;
export const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

export const formatSpan = (from, to, format = formatDate) =>
  from === to ? format(from) : `${format(from)} – ${format(to)}`;

/** `14:05`, with the day added when it is not the day of `now`. */
export function formatRecent(time, now, utcOffset) {
  const wall = wallTime(time, utcOffset);
  return dateOf(wall) === dateOf(wallTime(now, utcOffset))
    ? formatClock(wall)
    : `${formatClock(wall)}, ${formatDay(wall)}`;
}

/** A length of time to the second, such as `1 min 55 s`. */
export function formatDuration(seconds) {
  const whole = Math.round(seconds);
  const counts = { h: Math.floor(whole / 3600), min: Math.floor(whole / 60) % 60, s: whole % 60 };
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  return parts.map(([unit, count]) => `${formatNumber(count)} ${unit}`).join(' ') || '0 s';
}

export function formatAge(time, now) {
  const minutes = Math.floor((now - Date.parse(time)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}
