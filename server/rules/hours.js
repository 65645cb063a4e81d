// A site's day is read as 25 running totals: its volume before each hour on its own clock, and then the whole day's.
import { memoize } from '../memoize.js';

export const WHOLE_DAY = 24;

/** From a day's stored `hours`, if it has any. Most are the same text as at the last reading. */
export const runningTotals = memoize(5000, (stored) => {
  const totals = [0];
  for (const volume of JSON.parse(stored) ?? Array(24).fill(0)) totals.push(totals.at(-1) + volume);
  return totals;
});

/** Today against last week as a percentage to one place, over the sites that have something to compare, or null. */
export function changeOverCompletedHours(days) {
  let before = 0;
  let difference = 0;
  for (const { clock, today, lastWeek } of days) {
    if (!lastWeek?.[clock.hour]) continue;
    before += lastWeek[clock.hour];
    difference += today[clock.hour] - lastWeek[clock.hour];
  }
  if (before === 0) return null;
  return (Math.sign(difference) * Math.round((Math.abs(difference) * 1000) / before)) / 10;
}

function volumesByHour(days) {
  const sums = new Float64Array(24);
  for (const totals of days) for (let hour = 0; hour < 24; hour += 1) sums[hour] += totals[hour + 1] - totals[hour];
  return [...sums];
}

/** Adds sites' days together. An empty hour that no site has reached is null, so that it is not read as a slump. */
export function combineHours(days) {
  const runningHours = [...new Set(days.map(({ clock }) => clock.hour))];
  const lastWeek = days.map((day) => day.lastWeek).filter(Boolean);
  const lastWeekVolumes = volumesByHour(lastWeek);
  return volumesByHour(days.map(({ today }) => today)).map((volume, hour) => {
    const shown = volume > 0 || runningHours.some((running) => running >= hour);
    return {
      hour,
      volume: shown ? volume : null,
      lastWeekVolume: lastWeek.length > 0 ? lastWeekVolumes[hour] : null,
      partial: shown && runningHours.some((running) => running <= hour),
    };
  });
}
