// Which dispensers are available and what needs attention. A `day` is one from `readDays`, with its site's `trend`.
import { gatewayState } from './liveness.js';
import { sumOf } from './sums.js';

/** A dispenser is available when it is fueling or idle, with no unresolved critical alert. */
export const availableAt = ({ counts, faultyInService }) => counts.fueling + counts.idle - faultyInService;

// Each counts how much of its kind a site has, and they stand worst first. Problems reach the top of the Dashboard.
const PROBLEMS = {
  critical: ({ site }) => site.alerts.critical,
  silent: ({ gateway }) => Number(gateway === 'silent'),
  fault: ({ site }) => site.alerts.fault,
  long_offline: ({ site }) => site.longOffline,
  cleared: ({ site }) => site.alerts.cleared,
  stopped: ({ site }) => Number(site.counts.locked > 0 && availableAt(site) === 0),
  falling: ({ trend }) => Number(trend === 'down'),
  noticed: ({ site }) => site.alerts.noticed,
};
const SHORTFALLS = {
  offline: ({ site, gateway }) => (gateway === 'live' ? site.counts.offline - site.longOffline : 0),
  locked: ({ site }) => site.counts.locked,
  never: ({ gateway }) => Number(gateway === 'never'),
  catching_up: ({ site, gateway, behind }) => Number(behind && gateway === 'live' && site.backlogReachedAt !== null),
};
const DOUBTS_ON_THE_TOTAL = {
  refused: ({ totals }) => totals.refused,
  unrecorded: ({ unrecordedMl }) => Number(unrecordedMl > 0),
  implausible: ({ totals }) => totals.implausible,
  mismatch: ({ totals }) => totals.mismatches,
};

const REASONS = Object.entries({ ...PROBLEMS, ...SHORTFALLS, ...DOUBTS_ON_THE_TOTAL });

export const REASON_KINDS = REASONS.map(([kind]) => kind);

/** Gives the day its `gateway` state and its `reasons` for attention, each a `kind` and a `count`, worst first. */
export function addReasons(day, now) {
  day.gateway = gatewayState(day.site.lastGatewayAt, now);
  day.reasons = [];
  for (const [kind, countAt] of REASONS) {
    const count = countAt(day);
    if (count > 0) day.reasons.push({ kind, count });
  }
}

export const countOfKind = ({ reasons }, wanted) => reasons.find(({ kind }) => kind === wanted)?.count ?? 0;

export function problemOf(
  kind,
  count,
  { siteId, siteName, dispenserId = null, dispenserName = null, message = null, since = null },
) {
  return { kind, count, siteId, siteName, dispenserId, dispenserName, message, since };
}

/** The site that stands for a problem of whole sites: the latest to fall silent, or else the furthest down. */
function exampleSite(kind, days) {
  const rank = kind === 'silent' ? ({ site }) => -site.lastGatewayAt : ({ change }) => change;
  const { site } = days.reduce((first, day) => (rank(day) < rank(first) ? day : first));
  return { siteId: site.id, siteName: site.name, since: kind === 'silent' ? site.lastGatewayAt : null };
}

/** The sites' reasons added up: `problems` each with one example, and the lesser `notes`. Both are worst first. */
export function summarizeReasons(days, examples) {
  const troubled = days.filter(({ reasons }) => reasons.length > 0);
  const summary = { problems: [], notes: [] };
  for (const kind of REASON_KINDS) {
    const affected = troubled.filter((day) => countOfKind(day, kind) > 0);
    const count = sumOf(affected, (day) => countOfKind(day, kind));
    if (count === 0) continue;
    if (kind in PROBLEMS) summary.problems.push(problemOf(kind, count, examples[kind] ?? exampleSite(kind, affected)));
    else summary.notes.push({ kind, count });
  }
  return summary;
}

/** True only if every site is heard, every dispenser is available, and no warning stands. */
export const isAllClear = (days) =>
  days.length > 0 &&
  days.every(
    ({ site, reasons }) => site.alerts.warning === 0 && reasons.every(({ kind }) => kind in DOUBTS_ON_THE_TOTAL),
  );
