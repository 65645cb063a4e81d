import { isDeepStrictEqual } from 'node:util';
import { together } from '../database/sql.js';
import { entryOf } from '../entryOf.js';
import { findEarlyVoids, insertEarlyVoids } from '../models/earlyVoids.js';
import { nozzlesOf, saveLatestSales } from '../models/nozzles.js';
import { findSalesByExternalId, insertSales, markVoided } from '../models/sales.js';
import { endsLiveSale, NO_LIVE_SALE } from '../rules/liveness.js';
import { REUSED_ID, VOID_OF_ANOTHER } from '../rules/refusals.js';
import { agreesWith, saleFrom } from '../rules/sales.js';
import { ACCEPTED, DUPLICATE, refused, unknownPump } from './results.js';

export async function createSaleHandlers({ db, site, now, pumps, change, tally, addedSales, voidedSales }, events) {
  const externalIds = events.map(({ externalId }) => externalId);
  const dispenserIds = [...new Set(events.flatMap(({ pump }) => pumps.get(pump)?.id ?? []))];
  const [storedSales, storedVoids, storedNozzles] = await together(db, [
    () => findSalesByExternalId(db, { siteId: site.id, externalIds }),
    () => findEarlyVoids(db, site.id, externalIds),
    () => nozzlesOf(db, dispenserIds),
  ]);

  const sales = new Map(storedSales.map((sale) => [sale.externalId, sale]));
  const nozzles = new Map(storedNozzles.map((nozzle) => [nozzle.dispenserId + nozzle.number, nozzle]));
  const earlyVoids = new Map();
  for (const early of storedVoids) entryOf(earlyVoids, early.externalId, Array).push(early);
  const newEarlyVoids = [];
  const soldNozzles = new Set();

  function keepEarlyVoid({ externalId, pump, endReadings }) {
    const early = { externalId, pump, endReadings };
    const others = entryOf(earlyVoids, externalId, Array);
    if (others.some((other) => isDeepStrictEqual(other, early))) return DUPLICATE;
    others.push(early);
    newEarlyVoids.push(early);
    return ACCEPTED;
  }

  function voidSale(event) {
    const sale = sales.get(event.externalId);
    if (!sale) return keepEarlyVoid(event);
    if (!agreesWith(sale, event)) return refused(VOID_OF_ANOTHER);
    if (sale.status === 'voided') return DUPLICATE;
    sale.status = 'voided';
    tally.voidSale(sale);
    voidedSales.push(sale);
    return ACCEPTED;
  }

  function noteOnNozzle(nozzle, { endedAt, unitPrice, totalizerEnd }) {
    if (endedAt >= (nozzle.lastSoldAt ?? 0)) {
      soldNozzles.add(Object.assign(nozzle, { lastSoldAt: endedAt, lastSoldPrice: unitPrice }));
    }
    if (totalizerEnd !== null && endedAt >= (nozzle.totalizerAt ?? 0)) {
      soldNozzles.add(Object.assign(nozzle, { totalizer: totalizerEnd, totalizerAt: endedAt }));
    }
  }

  function addSale(dispenser, event) {
    const nozzle = nozzles.get(dispenser.id + event.nozzle);
    const sale = saleFrom(event, dispenser, nozzle, event.receivedAt ?? now);
    if (earlyVoids.get(sale.externalId)?.some((early) => agreesWith(sale, early))) sale.status = 'voided';
    sales.set(sale.externalId, sale);
    addedSales.push(sale);
    tally.addSale(sale);
    if (endsLiveSale(dispenser, sale)) change(dispenser, NO_LIVE_SALE);
    if (nozzle) noteOnNozzle(nozzle, sale);
    return ACCEPTED;
  }

  function transaction(event) {
    const earlier = sales.get(event.externalId);
    if (earlier && !agreesWith(earlier, event)) return refused(REUSED_ID);
    if (earlier) return event.status === 'voided' ? voidSale(event) : DUPLICATE;
    if (pumps.has(event.pump)) return addSale(pumps.get(event.pump), event);
    // The copy that waits for its pump may be an earlier one that was not yet voided.
    if (event.status === 'voided') voidSale(event);
    return refused(unknownPump(event.pump));
  }

  return {
    handlers: { transaction, void: voidSale },
    save: () =>
      together(db, [
        () => insertSales(db, addedSales),
        () =>
          markVoided(
            db,
            voidedSales.flatMap(({ seq }) => seq ?? []),
          ),
        () => insertEarlyVoids(db, site.id, newEarlyVoids),
        () => saveLatestSales(db, [...soldNozzles]),
      ]),
  };
}
