import { localClock, MINUTE, momentsShowing, spanOfDays } from './time.js';

/**
 * A range of local dates, or the one date that it is at the moment `dayAt`, narrowed to a time of day on its first and
 * last. `toTime`'s minute is included.
 */
function spanOf(timeZone, { dayAt, fromTime, toTime, ...dates }) {
  const day = dayAt && localClock(timeZone, Date.parse(dayAt)).date;
  const [from, to] = [day ?? dates.from, day ?? dates.to];
  const { start, end } = spanOfDays(timeZone, from, to);
  const showing = (date, time) => momentsShowing(timeZone, Date.parse(`${date}T${time}Z`));
  return {
    start: fromTime ? showing(from, fromTime)[0] : start,
    end: toTime ? showing(to, toTime).at(-1) + MINUTE : end,
  };
}

/**
 * A local range starts and ends at a different moment in each zone. This cuts it into stretches of time, newest first,
 * each with the zones that are inside the range for the whole stretch.
 */
export function stretchesOf(timeZones, range) {
  const spans = timeZones.map((timeZone) => ({ timeZone, ...spanOf(timeZone, range) }));
  const edges = [...new Set(spans.flatMap(({ start, end }) => [start, end]))].sort((a, b) => b - a);
  return edges
    .slice(1)
    .map((start, index) => {
      const end = edges[index];
      const covering = spans.filter((span) => span.start <= start && span.end >= end);
      return { start, end, timeZones: covering.map((span) => span.timeZone) };
    })
    .filter((stretch) => stretch.timeZones.length > 0);
}
