import { fromHundredths, fromThousandths } from '../rules/decimals.js';
import { hasLiveSale } from '../rules/liveness.js';
import { isoTime } from '../rules/time.js';
import { nozzleKey } from '../rules/watch/findings.js';
import { alertView } from './alerts.js';
import { commandView } from './commands.js';
import { transactionView } from './transactions.js';

/** Who locked a pump, when and why. A lock made at the site has no user and no reason. */
export const lockView = ({ lockChangedAt, lockChangedAtSite, lockedByEmail, lockReason }) => ({
  at: isoTime(lockChangedAt),
  atSite: Boolean(lockChangedAtSite),
  byEmail: lockedByEmail,
  reason: lockReason,
});

export function dispenserView(dispenser, now) {
  const { id, siteId, siteName, name, pumpNumber, lat, lng, firmware, status } = dispenser;
  const selling = hasLiveSale(dispenser, now);
  return {
    id,
    siteId,
    siteName,
    name,
    pumpNumber,
    lat,
    lng,
    firmware,
    status,
    lockedFlag: Boolean(dispenser.lockedFlag),
    lock: dispenser.lockedFlag ? lockView(dispenser) : null,
    lastSeenAt: isoTime(dispenser.lastSeenAt),
    currentVolume: selling ? fromThousandths(dispenser.saleVolume) : null,
    currentAmount: selling ? fromHundredths(dispenser.saleAmount) : null,
    fault: dispenser.unresolvedCritical > 0,
  };
}

const litresPerMinute = (ml) => (ml ? Math.round(ml / 100) / 10 : null);

function nozzleView({ id, dispenserId, number, grade, unitPrice, totalizer, lastSoldAt, lastSoldPrice }, flows) {
  const { recent, usual } = flows[nozzleKey({ dispenserId, nozzleNumber: number })] ?? {};
  return {
    id,
    number,
    grade,
    unitPrice: fromThousandths(unitPrice),
    totalizer: fromThousandths(totalizer),
    lastSaleAt: isoTime(lastSoldAt),
    lastUnitPrice: fromThousandths(lastSoldPrice),
    flow: litresPerMinute(recent),
    usualFlow: litresPerMinute(usual),
  };
}

export function dispenserDetailView({ dispenser, nozzles, flows, command, alerts, sales }, now) {
  const listed = dispenserView(dispenser, now);
  const sale = {
    nozzle: dispenser.saleNozzle,
    grade: nozzles.find(({ number }) => number === dispenser.saleNozzle)?.grade ?? null,
    volume: listed.currentVolume,
    amount: listed.currentAmount,
    startedAt: isoTime(dispenser.saleStartedAt),
  };
  return {
    ...listed,
    currency: dispenser.currency,
    nozzles: nozzles.map((nozzle) => nozzleView(nozzle, flows)),
    sale: hasLiveSale(dispenser, now) ? sale : null,
    lockChangedAt: isoTime(dispenser.lockChangedAt),
    lockChangedAtSite: Boolean(dispenser.lockChangedAtSite),
    command: command ? commandView(command, now) : null,
    alerts: alerts.map(alertView),
    transactions: sales.map(transactionView),
  };
}
