// Gateways and pumps that have gone quiet, and gateways whose clock is wrong.
import { Duration } from 'luxon';
import { gatewayState, LONG_SILENCE_MS } from '../liveness.js';
import { MINUTE } from '../time.js';
import { finding, timeInWords, WEEK } from './findings.js';

const STEADY_CALLS_MS = 3 * MINUTE;
const CLOCK_OFF_MS = 10 * MINUTE;
const SAME_OFFSET_MS = 3 * MINUTE;
const CLOCK_OFF_FOR_MS = 30 * MINUTE;
const CLOCK_OFF_BATCHES = 3;

/** A site's `callingSince` after a batch. A gateway that is still emptying its queue may send no heartbeats yet. */
export function callingSinceAfter(site, events, now) {
  const inBacklog = site.backlogReachedAt !== null && !events.some(({ type }) => type === 'heartbeat');
  return inBacklog || Math.abs(now - site.lastGatewayAt) > STEADY_CALLS_MS ? now : site.callingSince;
}

/** A site's run of wrongly dated batches after these new sales. A backlog's offsets differ, so it makes no run. */
export function clockRunAfter({ clockOffsetMs, clockOffSince, clockOffUntil, clockOffBatches }, sales, now) {
  if (sales.length === 0) return { clockOffsetMs, clockOffSince, clockOffUntil, clockOffBatches };
  const offsetMs = Math.max(...sales.map((sale) => sale.sentEndedAt ?? sale.endedAt)) - now;
  if (Math.abs(offsetMs) <= CLOCK_OFF_MS)
    return { clockOffsetMs: null, clockOffSince: null, clockOffUntil: null, clockOffBatches: 0 };
  return clockOffsetMs !== null && Math.abs(offsetMs - clockOffsetMs) <= SAME_OFFSET_MS
    ? { clockOffsetMs, clockOffSince, clockOffUntil: now, clockOffBatches: clockOffBatches + 1 }
    : { clockOffsetMs: offsetMs, clockOffSince: now, clockOffUntil: now, clockOffBatches: 1 };
}

function wrongClock({ clockOffsetMs, clockOffSince, clockOffUntil, clockOffBatches }, now) {
  if (clockOffsetMs === null) return [];
  const due =
    clockOffBatches >= CLOCK_OFF_BATCHES &&
    clockOffUntil - clockOffSince >= CLOCK_OFF_FOR_MS &&
    now - clockOffUntil <= WEEK;
  const minutes = Math.round(Math.abs(clockOffsetMs) / MINUTE);
  const size = Duration.fromObject({ minutes }, { locale: 'en' })
    .shiftTo('days', 'hours', 'minutes')
    .toHuman({ showZeros: false });
  const message = `The gateway's clock is about ${size} ${clockOffsetMs > 0 ? 'fast' : 'slow'}, going by its sales of the last half hour.`;
  return [finding('GATEWAY_CLOCK', { due, ...(due && { message }) })];
}

function silentGateway(site, { now, watchedSince }) {
  const silentMs = now - (site.lastGatewayAt ?? now);
  if (silentMs < LONG_SILENCE_MS) return [];
  const message = `Nothing from the gateway since ${timeInWords(site.lastGatewayAt, site, now)}.`;
  return [finding('GATEWAY_SILENT', { message, due: now - watchedSince >= LONG_SILENCE_MS && silentMs <= WEEK })];
}

function offlinePumps(site, quietPumps, { now, watchedSince }) {
  const since = Math.max(site.callingSince, watchedSince);
  const othersAreHeard = site.lastHeartbeatAt - since >= MINUTE;
  const hadTheirChance = othersAreHeard || (now - since >= LONG_SILENCE_MS && site.backlogReachedAt === null);
  const gatewayCalls = hadTheirChance && gatewayState(site.lastGatewayAt, now) === 'live';
  return quietPumps.map(({ id, lastSeenAt }) =>
    finding('PUMP_OFFLINE', {
      dispenserId: id,
      message: `No heartbeat since ${timeInWords(lastSeenAt, site, now)}.`,
      due: gatewayCalls && now - lastSeenAt <= WEEK,
    }),
  );
}

/** Takes a row of `sitesWithSilence` and its `quietDispensers`. `watchedSince` is when the server's last downtime ended. */
export const contactFindings = (site, quietPumps, times) => [
  ...silentGateway(site, times),
  ...offlinePumps(site, quietPumps, times),
  ...wrongClock(site, times.now),
];
