import { spanOfDays } from './time.js';

/**
 * A range of local dates starts and ends at a different moment in each zone. This cuts it into stretches of time,
 * newest first, each with the zones that are inside the range for the whole stretch.
 */
export function stretchesOf(timeZones, { from, to }) {
  const spans = timeZones.map((timeZone) => ({ timeZone, ...spanOfDays(timeZone, from, to) }));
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
