// Which dispensers are available and what needs attention, from `readLiveStatus`.
import { gatewayState } from './liveness.js';
import { sumOf } from './sums.js';

/** A dispenser is available when it is fueling or idle, with no unresolved critical alert. */
export const availableAt = ({ counts, faulty }) => counts.fueling + counts.idle - faulty.fueling - faulty.idle;

/** Critical alerts that were acknowledged but have not cleared. */
export const faultsAt = (site) => site.unresolvedCritical - site.openCritical;

function alertProblem(kind, count, alert) {
  if (!alert) return null;
  const { siteId, siteName, dispenserId, dispenserName, message, raisedAt } = alert;
  return { kind, count, siteId, siteName, dispenserId, dispenserName, message, since: raisedAt };
}

function silentProblem(sites, now) {
  const silent = sites.filter((site) => gatewayState(site.lastGatewayAt, now) === 'silent');
  if (silent.length === 0) return null;
  const newest = silent.reduce((a, b) => (b.lastGatewayAt > a.lastGatewayAt ? b : a));
  return {
    kind: 'silent',
    count: silent.length,
    siteId: newest.id,
    siteName: newest.name,
    dispenserId: null,
    dispenserName: null,
    message: null,
    since: newest.lastGatewayAt,
  };
}

export const worstProblem = ({ sites, newestOpenCritical, newestFault }, now) =>
  alertProblem(
    'critical',
    sumOf(sites, (site) => site.openCritical),
    newestOpenCritical,
  ) ??
  silentProblem(sites, now) ??
  alertProblem('fault', sumOf(sites, faultsAt), newestFault);
