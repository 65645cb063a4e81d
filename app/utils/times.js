// Phones don't all know every time zone, so a site's time is read from the offset that the server sends.
const MINUTE_MS = 60_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** What a wall clock shows at `time`, as `YYYY-MM-DDTHH:MM:SS`, at an offset in minutes (the phone's by default). */
export function wallTime(time, utcOffset = -new Date(time).getTimezoneOffset()) {
  return new Date(new Date(time).getTime() + utcOffset * MINUTE_MS).toISOString().slice(0, 19);
}

export const dateOf = (wall) => wall.slice(0, 10);
export const formatClock = (wall) => wall.slice(11, 16);
export const formatDay = (wall) => `${Number(wall.slice(8, 10))} ${MONTHS[wall.slice(5, 7) - 1]}`;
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

export function formatDuration(seconds) {
  const minutes = Math.floor(seconds / 60);
  if (minutes < 1) return `${Math.round(seconds)} s`;
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatAge(time, now) {
  const minutes = Math.floor((now - Date.parse(time)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}
