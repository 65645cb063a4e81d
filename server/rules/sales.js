import { scaled } from './decimals.js';
import { isPlausible } from './time.js';

const AMOUNT_TOLERANCE = 10; // thousandths
const TOTALIZER_TOLERANCE = 5; // millilitres

/** Millilitres at a price in thousandths, as hundredths. */
export const amountOf = (volume, unitPrice) => scaled(volume, unitPrice, 10_000);

/** What the pump charged, in thousandths. */
export const chargedFor = (sale) => sale.gatewayAmount ?? sale.amount * 10;

export function amountFlag(sale) {
  const excess = Math.abs(chargedFor(sale) - sale.amount * 10) - AMOUNT_TOLERANCE;
  if (excess <= 0) return null;
  // A preset sale stops at a round amount, which the meter can miss by the price of 0.01 L.
  return excess * 100 <= sale.unitPrice ? 'amount_rounding' : 'amount_mismatch';
}

const totalizersDisagree = ({ totalizerStart, totalizerEnd, volume }) =>
  totalizerStart !== null &&
  totalizerEnd !== null &&
  Math.abs(totalizerEnd - totalizerStart - volume) > TOTALIZER_TOLERANCE;

export const flagsOf = (sale) =>
  [
    amountFlag(sale),
    totalizersDisagree(sale) && 'totalizer',
    sale.sentEndedAt !== null && 'clock',
    sale.nozzleId === null && 'nozzle',
  ].filter(Boolean);

export const isSameSale = (sale, event) =>
  sale.pump === event.pump && sale.volume === event.volume && (sale.sentEndedAt ?? sale.endedAt) === event.endedAt;

/** The row for a gateway's transaction event. It gets its `seq` and `id` when it is stored. */
export function saleFrom(event, dispenser, nozzle, now) {
  const plausible = isPlausible(event.endedAt, now);
  return {
    seq: null,
    id: null,
    siteId: dispenser.siteId,
    externalId: event.externalId,
    dispenserId: dispenser.id,
    pump: event.pump,
    nozzleId: nozzle?.id ?? null,
    nozzleNumber: event.nozzle,
    grade: event.grade ?? nozzle?.grade ?? 'Unknown',
    volume: event.volume,
    unitPrice: event.unitPrice,
    amount: amountOf(event.volume, event.unitPrice),
    gatewayAmount: event.amount ?? null,
    startedAt: event.startedAt ?? null,
    endedAt: plausible ? event.endedAt : now,
    sentEndedAt: plausible ? null : event.endedAt,
    paymentMethod: event.paymentMethod ?? null,
    status: event.status ?? 'completed',
    totalizerStart: event.totalizerStart ?? null,
    totalizerEnd: event.totalizerEnd ?? null,
  };
}
