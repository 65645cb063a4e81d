// Turns the reading's 24 hours into what the chart draws and says.
import { formatVolume } from '../../utils/figures';
import { formatHour } from '../../utils/times';
import { joinWithCommas } from '../../utils/words';

export const LAST_HOUR = 23;

export const withinDay = (hour) => Math.min(LAST_HOUR, Math.max(0, hour));

const litres = (volume) => (volume === null ? null : Number(volume));

/** A point for each hour. `partial` also holds the finished hours beside a partial one, so that the two lines meet. */
export function chartPoints(hourly, partialHours) {
  return hourly.map(({ hour, volume, lastWeekVolume }) => ({
    hour,
    finished: partialHours.includes(hour) ? null : litres(volume),
    partial: partialHours.some((other) => Math.abs(other - hour) <= 1) ? litres(volume) : null,
    lastWeek: litres(lastWeekVolume),
  }));
}

/** The hour with the most volume, or undefined on a day with none. */
export const peakOf = (hourly) =>
  hourly.reduce((peak, entry) => (Number(entry.volume) > Number(peak?.volume ?? 0) ? entry : peak), undefined);

export const latestHour = (hourly) => hourly.findLast(({ volume }) => volume !== null)?.hour ?? 0;

export const hourSpan = (hour) => `${formatHour(hour)}–${formatHour(hour + 1)}`;

export const hourVolume = ({ volume }) => (volume === null ? 'Not reached' : formatVolume(volume));

export const spokenHour = (entry, partial) =>
  joinWithCommas(
    hourSpan(entry.hour),
    partial ? `${hourVolume(entry)} so far` : hourVolume(entry),
    entry.lastWeekVolume && `last week ${formatVolume(entry.lastWeekVolume)}`,
  );
