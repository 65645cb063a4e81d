import { nozzlesOf, saveTotalizers } from '../models/nozzles.js';
import { keepRefusals } from '../models/refusedSales.js';
import { findSalesByExternalId, insertSales, markVoided } from '../models/sales.js';
import { loadEarlyVoids } from '../models/seenIds.js';
import { applyTally } from '../models/totals.js';
import { endsLiveSale, NO_LIVE_SALE } from '../rules/liveness.js';
import { isSameSale, saleFrom } from '../rules/sales.js';
import { Tally } from '../rules/tally.js';
import { digestOf } from '../services/secrets.js';
import { ACCEPTED, DUPLICATE, refused, unknownPump } from './results.js';

const REUSED_ID = 'externalId was already used for a sale with another pump, volume or end time';

export async function createSaleHandlers({ db, site, now, pumps, change }, events) {
  const externalIds = events.map(({ externalId }) => externalId).filter(Boolean);
  const known = new Map(
    (await findSalesByExternalId(db, { siteId: site.id, externalIds })).map((sale) => [sale.externalId, sale]),
  );
  const earlyVoids = await loadEarlyVoids(db, site.id, externalIds);

  const nozzles = new Map(); // by dispenser, then by number
  for (const { pump } of events) if (pumps.has(pump)) nozzles.set(pumps.get(pump).id, []);
  for (const nozzle of await nozzlesOf(db, [...nozzles.keys()]))
    nozzles.get(nozzle.dispenserId)[nozzle.number] = nozzle;

  const tally = new Tally(site);
  const added = [];
  const voidedNumbers = [];
  const metered = new Set();
  const refusals = new Map();

  function refuse(event, reason, awaitsPump = false) {
    const { externalId, pump, volume, endedAt, sent } = event;
    const fingerprint = digestOf(JSON.stringify(sent ?? [externalId, pump, volume, endedAt]));
    refusals.set(fingerprint, { externalId, pump, volume, reason, awaitsPump, event: JSON.stringify(sent ?? event) });
    return refused(reason);
  }

  function voidSale({ externalId }) {
    const sale = known.get(externalId);
    if (!sale) return earlyVoids.add(externalId) ? ACCEPTED : DUPLICATE;
    if (sale.status === 'voided') return DUPLICATE;
    sale.status = 'voided';
    tally.voidSale(sale);
    if (sale.seq !== null) voidedNumbers.push(sale.seq);
    return ACCEPTED;
  }

  function addSale(dispenser, event) {
    const nozzle = nozzles.get(dispenser.id)[event.nozzle];
    const sale = saleFrom(event, dispenser, nozzle, event.receivedAt ?? now);
    if (earlyVoids.has(sale.externalId)) sale.status = 'voided';
    known.set(sale.externalId, sale);
    added.push(sale);
    tally.addSale(sale);
    if (endsLiveSale(dispenser, sale)) change(dispenser, NO_LIVE_SALE);
    if (nozzle && sale.totalizerEnd !== null && sale.endedAt >= (nozzle.totalizerAt ?? 0)) {
      metered.add(Object.assign(nozzle, { totalizer: sale.totalizerEnd, totalizerAt: sale.endedAt }));
    }
    return ACCEPTED;
  }

  function transaction(event) {
    const earlier = known.get(event.externalId);
    if (earlier && !isSameSale(earlier, event)) return refuse(event, REUSED_ID);
    if (earlier) return event.status === 'voided' ? voidSale(event) : DUPLICATE;
    if (pumps.has(event.pump)) return addSale(pumps.get(event.pump), event);
    // The copy that waits for its pump may be an earlier one that was not yet voided.
    if (event.status === 'voided') voidSale(event);
    return refuse(event, unknownPump(event.pump), true);
  }

  return {
    handlers: { transaction, void: voidSale, 'unreadable-sale': (event) => refuse(event, event.reason) },
    async save() {
      const newlyRefused = await keepRefusals(db, site.id, refusals, now);
      if (newlyRefused > 0) tally.addRefusals(now, newlyRefused);
      await earlyVoids.save();
      await markVoided(db, voidedNumbers);
      await saveTotalizers(db, [...metered]);
      await applyTally(db, tally);
      // Last, because numbering sales makes other sites' sales wait for this commit.
      await insertSales(db, added);
    },
  };
}
