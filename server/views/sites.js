import { fromThousandths } from '../rules/decimals.js';
import { isoTime, localClock } from '../rules/time.js';
import { pick } from './pick.js';

export const siteView = (site, now) => ({
  ...pick(site, ['id', 'name', 'timeZone', 'currency', 'lat', 'lng']),
  archived: Boolean(site.archived),
  lastGatewayAt: isoTime(site.lastGatewayAt),
  hasGatewayKey: site.gatewayKeyHash !== null,
  date: localClock(site.timeZone, now).date,
});

export const gatewaySiteView = (site, dispensers, nozzles) => ({
  ...pick(site, ['name', 'timeZone', 'currency', 'hasRealSales']),
  pumps: dispensers.map(({ id, pumpNumber, lockedFlag }) => ({
    pump: pumpNumber,
    locked: Boolean(lockedFlag),
    nozzles: nozzles
      .filter(({ dispenserId }) => dispenserId === id)
      .map(({ number, grade, unitPrice }) => ({ number, grade, unitPrice: fromThousandths(unitPrice) })),
  })),
});
