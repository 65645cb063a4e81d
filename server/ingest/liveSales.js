// The sale in progress at a pump, as its heartbeats and `sale-start` tell of it.
import { scaled } from '../rules/decimals.js';
import { hasLiveSale, NO_LIVE_SALE, startedSale } from '../rules/liveness.js';
import { ACCEPTED } from './results.js';

/** Applies a heartbeat's `sale`, which is null for no sale, and undefined if the heartbeat does not say. */
export function followLiveSale({ now, change }, dispenser, sale) {
  if (sale === null) change(dispenser, NO_LIVE_SALE);
  if (!sale) return;
  const { nozzle, volumeMl, amountThousandths } = sale;
  const continues = hasLiveSale(dispenser, now) && (nozzle ?? dispenser.saleNozzle) === dispenser.saleNozzle;
  change(dispenser, continues ? { saleSeenAt: now } : startedSale(nozzle, now));
  if (volumeMl !== null) change(dispenser, { saleVolume: volumeMl });
  change(dispenser, { saleAmount: amountThousandths === null ? null : scaled(amountThousandths, 1, 10) });
}

export function startLiveSale({ now, change }, dispenser, { nozzle }) {
  change(dispenser, startedSale(nozzle, now));
  return ACCEPTED;
}
