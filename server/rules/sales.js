import Decimal from 'big.js';
import { scaled } from './decimals.js';
import { labelKey } from './names.js';
import { isPlausible, MINUTE } from './time.js';

export const SALE_FLAGS = [
  'amount_rounding',
  'amount_mismatch',
  'totalizer',
  'clock',
  'nozzle',
  'incomplete',
  'implausible',
];
export const SALE_STATUSES = ['completed', 'voided'];

/** How the `externalId` of each of the simulator's sales begins. */
export const SIMULATED_ID_PREFIX = 'simulated-';

const AMOUNT_TOLERANCE_THOUSANDTHS = 10;
const TOTALIZER_TOLERANCE_ML = 5;
const LARGEST_FILL_ML = 5_000_000;
const LARGE_FILL_ML = 100_000;
// Truck lanes reach about 190 L a minute.
const FASTEST_ML_PER_MINUTE = 1_000_000;

export const amountCentsOf = (volumeMl, unitPriceThousandths) => scaled(volumeMl, unitPriceThousandths, 10_000);

/** What the pump charged. A stored sale's `amount` is in hundredths. */
export const chargedThousandths = (sale) => sale.gatewayAmount ?? sale.amount * 10;

export const flagsOf = (sale) => sale.flags?.split(',') ?? [];

function amountFlag({ amountThousandths, volumeMl, unitPriceThousandths, exactUnitPrice }, amountCents) {
  const excessOver = (expected) => Math.abs(amountThousandths - expected) - AMOUNT_TOLERANCE_THOUSANDTHS;
  if (amountThousandths === null || excessOver(amountCents * 10) <= 0) return null;

  // A preset sale stops at a round amount, which the meter can miss by the price of 0.01 L.
  const isNear = (expected) => excessOver(expected) * 100 <= unitPriceThousandths;
  const explained =
    isNear(amountCents * 10) || isNear(new Decimal(exactUnitPrice).times(volumeMl).round(-1).toNumber());
  return explained ? 'amount_rounding' : 'amount_mismatch';
}

const totalizersDisagree = ({ totalizerStartMl: start, totalizerEndMl: end, volumeMl }) =>
  start !== null && end !== null && Math.abs(end - start - volumeMl) > TOTALIZER_TOLERANCE_ML;

// Many controllers send the same time for the start and the end, which says nothing of the flow.
function isImplausible({ volumeMl, startedAt, endedAt }) {
  const minutes = (endedAt - (startedAt ?? endedAt)) / MINUTE;
  return (
    volumeMl > LARGEST_FILL_ML ||
    (volumeMl > LARGE_FILL_ML && minutes > 0 && volumeMl / minutes > FASTEST_ML_PER_MINUTE)
  );
}

/** Whether each of the pump, volume and end time that an event names is the stored sale's. */
export const agreesWith = (sale, { pump = null, volumeMl = null, endReadings = null }) =>
  (pump === null || pump === sale.pump) &&
  (volumeMl === null || volumeMl === sale.volume) &&
  (endReadings === null || endReadings.includes(sale.sentEndedAt ?? sale.endedAt));

function gradeOf({ grade }, nozzle) {
  const isNozzles = nozzle && (grade === null || grade === nozzle.grade || labelKey(grade) === labelKey(nozzle.grade));
  return isNozzles ? nozzle.grade : (grade ?? 'Unknown');
}

/** The row for a gateway's transaction event. It gets its `id` when it is stored. */
export function saleFrom(event, dispenser, nozzle, receivedAt) {
  const dated = isPlausible(event.endedAt, receivedAt);
  const amountCents = amountCentsOf(event.volumeMl, event.unitPriceThousandths);
  const flags = [
    amountFlag(event, amountCents),
    totalizersDisagree(event) && 'totalizer',
    !dated && 'clock',
    !nozzle && 'nozzle',
    event.unreadFields.length > 0 && 'incomplete',
    isImplausible(event) && 'implausible',
  ];
  return {
    id: null,
    siteId: dispenser.siteId,
    externalId: event.externalId,
    dispenserId: dispenser.id,
    pump: event.pump,
    nozzleId: nozzle?.id ?? null,
    nozzleNumber: event.nozzle,
    grade: gradeOf(event, nozzle),
    volume: event.volumeMl,
    unitPrice: event.unitPriceThousandths,
    amount: amountCents,
    gatewayAmount: event.amountThousandths,
    startedAt: event.startedAt,
    endedAt: dated ? event.endedAt : receivedAt,
    sentEndedAt: dated ? null : event.endedAt,
    receivedAt,
    paymentMethod: event.paymentMethod,
    status: event.status,
    totalizerStart: event.totalizerStartMl,
    totalizerEnd: event.totalizerEndMl,
    flags: flags.filter(Boolean).join() || null,
    unreadFields: event.unreadFields.join() || null,
  };
}
