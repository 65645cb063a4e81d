// When a pump counts as offline, a live sale as expired and a gateway as silent.
import { MINUTE } from './time.js';

export const STATUSES = ['fueling', 'idle', 'offline', 'locked', 'alert'];

export const SILENCE_LIMIT_MS = 90_000;
/** Servers' clocks may differ by this much. A stored time further ahead means that the clock was set back. */
export const CLOCK_TOLERANCE_MS = 15_000;

const LIVE_SALE_LIMIT_MS = 30 * MINUTE;

export const NO_LIVE_SALE = {
  saleSeenAt: null,
  saleStartedAt: null,
  saleNozzle: null,
  saleVolume: null,
  saleAmount: null,
};

/** A pump is online if seen at or after `heartbeatCutoff`, and its sale is live if seen after `liveSaleCutoff`. */
export const liveCutoffs = (now) => ({
  heartbeatCutoff: now - SILENCE_LIMIT_MS,
  liveSaleCutoff: now - LIVE_SALE_LIMIT_MS,
});

export const hasLiveSale = ({ saleSeenAt }, now) => saleSeenAt > liveCutoffs(now).liveSaleCutoff;

export const startedSale = (nozzle, now) => ({
  saleSeenAt: now,
  saleStartedAt: now,
  saleNozzle: nozzle ?? null,
  saleVolume: 0,
  saleAmount: 0,
});

/** A sale from a gateway's backlog is not the end of the one now running. */
export const endsLiveSale = ({ saleStartedAt }, sale) =>
  saleStartedAt !== null && sale.endedAt >= saleStartedAt - SILENCE_LIMIT_MS;

/** When a dispenser goes, or went, offline if no heartbeat comes. A clock that is put right again is no silence. */
export function offlineFrom({ lastSeenAt, createdAt, setBackByMs }, now) {
  if (lastSeenAt === null) return createdAt;
  const clockReturned = setBackByMs !== null && now - lastSeenAt >= setBackByMs;
  return lastSeenAt + (clockReturned ? setBackByMs + SILENCE_LIMIT_MS : 0) + SILENCE_LIMIT_MS;
}

export const wasSeenInFuture = ({ lastSeenAt }, now) => lastSeenAt > now + CLOCK_TOLERANCE_MS;

export function gatewayState(lastGatewayAt, now) {
  if (lastGatewayAt === null) return 'never';
  return now - lastGatewayAt > SILENCE_LIMIT_MS ? 'silent' : 'live';
}

/** A pump or gateway that has been quiet for this long needs attention. */
export const LONG_SILENCE_MS = 5 * MINUTE;

/** A pump is long offline if last seen by `longSilenceCutoff`, while its gateway has called since `heartbeatCutoff`. */
export const longOfflineCutoffs = (now) => ({
  heartbeatCutoff: now - SILENCE_LIMIT_MS,
  longSilenceCutoff: now - LONG_SILENCE_MS,
});
