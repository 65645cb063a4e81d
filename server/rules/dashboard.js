// Turns the live status and each site's day into what the Dashboard says.
import { addReasons, countOfKind, isAllClear, REASON_KINDS, summarizeReasons } from './attention.js';
import { combineHours } from './hours.js';
import { comparedVolumes, comparisonOf, sumOfHours } from './trends.js';

const urgencyOf = ({ reasons: [worst] }) => (worst ? REASON_KINDS.indexOf(worst.kind) : REASON_KINDS.length);
const byName = ({ site: a }, { site: b }) => (a.sortName < b.sortName ? -1 : Number(a.sortName > b.sortName));
const byChange = (a, b) => (a.change ?? Number.MAX_VALUE) - (b.change ?? Number.MAX_VALUE);

function byAttention(a, b) {
  const [worst] = a.reasons;
  if (a.urgency !== b.urgency || !worst) return a.urgency - b.urgency;
  return worst.kind === 'falling' ? byChange(a, b) : b.reasons[0].count - worst.count;
}

const ORDERS = { attention: byAttention, volume: (a, b) => b.volumeMl - a.volumeMl, change: byChange, name: () => 0 };

export const SITE_ORDERS = Object.keys(ORDERS);

/** The days to give rows for: `only` those with a kind of reason, in the order `sort`, and at most `limit`. */
function chooseRows(days, { only, sort, limit }) {
  const rows = days.filter((day) => !only || countOfKind(day, only) > 0);
  if (sort) rows.sort((a, b) => ORDERS[sort](a, b) || byName(a, b));
  return rows.slice(0, limit ?? undefined);
}

/** Adds each day's volume, comparison and reasons to it, and gives what holds for them all. */
export function assessDays(days, { examples }, choice, now) {
  const volumes = days.map((day) => comparedVolumes(day));
  days.forEach((day, index) => {
    Object.assign(day, comparisonOf([volumes[index]])).volumeMl = sumOfHours(day.totals.hours);
    addReasons(day, now);
    day.urgency = urgencyOf(day);
  });
  return {
    ...summarizeReasons(days, examples),
    ...comparisonOf(volumes),
    allClear: isAllClear(days),
    chart: combineHours(days),
    rows: chooseRows(days, choice),
  };
}

/** A pump's or a grade's volume on a site's day, against its own last week. */
export const assessPart = (day, part) => ({
  volumeMl: sumOfHours(part.hours),
  ...comparisonOf([comparedVolumes(day, part)]),
});
