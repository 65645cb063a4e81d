// Turns the reading's 24 hours into what the chart draws and says.
import { formatVolume } from '../../utils/figures';
import { formatHour } from '../../utils/times';

export const LAST_HOUR = 23;

export const withinDay = (hour) => Math.min(LAST_HOUR, Math.max(0, hour));

/**
 * An hour is `partial` while some site, such as one further west, has yet to finish it. Once `complete`, it is set
 * against the last week of just the sites that were heard in it.
 */
export const hoursOf = ({ hourly, partialHours, likeForLike }) =>
  hourly.map(({ hour, volume, lastWeekVolume }) => {
    const partial = partialHours.includes(hour);
    const complete = hour < likeForLike.length && !partial;
    return { hour, volume, lastWeek: complete ? likeForLike[hour] : lastWeekVolume, complete, partial };
  });

const litres = (volume) => (volume === null ? null : Number(volume));

/** The day's line stops at its last complete hour. Part of an hour, drawn beside whole ones, would look like a slump. */
export const chartPoints = (hours) =>
  hours.map(({ hour, volume, lastWeek, complete }) => ({
    hour,
    day: complete ? litres(volume) : null,
    lastWeek: litres(lastWeek),
  }));

/** The hour to show at first: the latest that has begun, or the peak of a day that is over. */
export function latestHour(hours, peakHour) {
  if (hours[LAST_HOUR].complete && peakHour !== null) return peakHour;
  const running = hours.find(({ complete }) => !complete) ?? hours[LAST_HOUR];
  return running.volume === null ? withinDay(running.hour - 1) : running.hour;
}

export const hourSpan = (hour) => `${formatHour(hour)}–${formatHour(hour + 1)}`;

export const hourVolume = ({ volume, partial }) =>
  volume === null ? 'Nothing heard yet' : formatVolume(volume) + (partial ? ' so far' : '');

/** The same hour a week earlier, in words. It is not set beside an hour that has only begun. */
export function hourBefore({ volume, lastWeek, complete }, before) {
  if (lastWeek === null) return null;
  return complete || volume === null ? `${before} ${formatVolume(lastWeek)}` : 'Compared once the hour is in';
}
