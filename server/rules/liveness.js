// How long news of a pump, its live sale or its gateway stays good.
import { MINUTE } from './time.js';

export const SILENCE_LIMIT = 90_000;
export const LIVE_SALE_LIMIT = 30 * MINUTE;

export const NO_LIVE_SALE = {
  saleSeenAt: null,
  saleStartedAt: null,
  saleNozzle: null,
  saleVolume: null,
  saleAmount: null,
};

export const hasLiveSale = ({ saleSeenAt }, now) => saleSeenAt !== null && now - saleSeenAt < LIVE_SALE_LIMIT;

export const startedSale = (nozzle, now) => ({
  saleSeenAt: now,
  saleStartedAt: now,
  saleNozzle: nozzle ?? null,
  saleVolume: 0,
  saleAmount: 0,
});

/** A sale from a gateway's backlog is not the end of the one now running. */
export const endsLiveSale = ({ saleStartedAt }, sale) =>
  saleStartedAt !== null && sale.endedAt >= saleStartedAt - SILENCE_LIMIT;

/** When a dispenser goes, or went, offline if no further heartbeat comes. */
export const offlineFrom = ({ lastSeenAt, createdAt }) =>
  lastSeenAt === null ? createdAt : lastSeenAt + SILENCE_LIMIT;

export function gatewayState(lastGatewayAt, now) {
  if (lastGatewayAt === null) return 'never';
  return now - lastGatewayAt > SILENCE_LIMIT ? 'silent' : 'live';
}
