// Which hours of a site's day are known, and several sites' hours as one chart. Volumes are millilitres.
import { unheardSince } from './backlog.js';
import { noHours } from './tally.js';
import { localClock } from './time.js';

/** The hour of `date` that a local clock is in: -1 before that day, and 24 after it. */
function hourOn(date, clock) {
  if (clock.date === date) return clock.hour;
  return clock.date < date ? -1 : 24;
}

/**
 * How far a site has got through `date`, or else its today. Its sales are known for the first `completeHours`, and in
 * part up to `reachedHour`. It is `behind` if hours that have passed have not been heard.
 */
export function progressOfDay(site, askedDate, now) {
  const clock = localClock(site.timeZone, now);
  const date = askedDate ?? clock.date;
  const since = site.lastGatewayAt === null ? 0 : unheardSince(site, now);
  const heardHour = hourOn(date, localClock(site.timeZone, Math.min(since ?? site.lastGatewayAt, now)));
  const behind = since !== null && heardHour < 24;
  return {
    site,
    clock,
    date,
    behind,
    unheardSince: (behind && since) || null,
    completeHours: Math.max(0, heardHour),
    reachedHour: behind ? heardHour : hourOn(date, clock),
  };
}

/**
 * Adds days from `readDays` together. An empty hour that no site has been heard in is null. A site that is behind is
 * left out of last week's side of the hours that others have reached. `likeForLike` is last week's volume at only the
 * sites that have completed the hour, and null if none has.
 */
export function combineHours(days) {
  const [volumes, completed, unfinished, unheard] = [noHours(), noHours(), noHours(), noHours()];
  let [reachedHour, completeHours, firstUnfinished] = [-1, 0, 24];
  for (const day of days) {
    reachedHour = Math.max(reachedHour, day.reachedHour);
    completeHours = Math.max(completeHours, day.completeHours);
    if (!day.behind) firstUnfinished = Math.min(firstUnfinished, day.completeHours);
    const toCome = day.behind ? unheard : unfinished;
    for (let hour = 0; hour < 24; hour += 1) {
      volumes[hour] += day.totals.hours[hour];
      if (day.lastWeek) (hour < day.completeHours ? completed : toCome)[hour] += day.lastWeek.hours[hour];
    }
  }

  const hasLastWeek = days.some(({ lastWeek }) => lastWeek);
  const hours = volumes.map((volume, hour) => {
    const shown = volume > 0 || hour <= reachedHour;
    const lastWeekVolume = completed[hour] + unfinished[hour] + (hour < completeHours ? 0 : unheard[hour]);
    return {
      hour,
      volume: shown ? volume : null,
      lastWeekVolume: hasLastWeek ? lastWeekVolume : null,
      likeForLike: hasLastWeek && hour < completeHours ? completed[hour] : null,
      partial: shown && hour >= Math.min(firstUnfinished, completeHours),
    };
  });

  // A sale from a fast clock can lie in an hour that has yet to begin.
  const most = Math.max(0, ...volumes.slice(0, reachedHour + 1));
  return { hours, completeHours, peakHour: most > 0 ? volumes.indexOf(most) : null };
}
