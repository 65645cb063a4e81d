// Sums and comparisons over sites' days from `readDayFigures`. Volumes are millilitres.
import { sumOf } from './sums.js';

/** Today against last week as a percentage to one place, over the sites that have something to compare, or null. */
export function changeOverCompletedHours(days) {
  let before = 0;
  let difference = 0;
  for (const { clock, totals, lastWeekHours } of days) {
    const completed = (hours) => sumOf(hours.slice(0, clock.hour));
    const lastWeek = lastWeekHours && completed(lastWeekHours);
    if (!lastWeek) continue;
    before += lastWeek;
    difference += completed(totals.hours) - lastWeek;
  }
  if (before === 0) return null;
  return (Math.sign(difference) * Math.round((Math.abs(difference) * 1000) / before)) / 10;
}

/** Adds sites' days together. An empty hour that no site has reached is null, so that it is not read as a slump. */
export function combineHours(days) {
  const runningHours = [...new Set(days.map(({ clock }) => clock.hour))];
  const lastWeek = days.map((day) => day.lastWeekHours).filter(Boolean);
  return Array.from({ length: 24 }, (_, hour) => {
    const volume = sumOf(days, ({ totals }) => totals.hours[hour]);
    const shown = volume > 0 || runningHours.some((running) => running >= hour);
    return {
      hour,
      volume: shown ? volume : null,
      lastWeekVolume: lastWeek.length > 0 ? sumOf(lastWeek, (hours) => hours[hour]) : null,
      partial: shown && runningHours.some((running) => running <= hour),
    };
  });
}
