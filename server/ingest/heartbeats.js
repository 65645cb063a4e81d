import { insertSpells } from '../models/offlineSpells.js';
import { scaled } from '../rules/decimals.js';
import { hasLiveSale, NO_LIVE_SALE, offlineFrom, startedSale } from '../rules/liveness.js';
import { applyReportedLock } from './locks.js';
import { ACCEPTED, onPump } from './results.js';

export function createHeartbeatHandlers(batch) {
  const { db, now, change } = batch;
  const endedSpells = [];

  function followSale(dispenser, { nozzle, volume, amount }) {
    const continues = hasLiveSale(dispenser, now) && (nozzle ?? dispenser.saleNozzle) === dispenser.saleNozzle;
    change(dispenser, continues ? { saleSeenAt: now } : startedSale(nozzle, now));
    if (typeof volume === 'number') change(dispenser, { saleVolume: volume });
    if (typeof amount === 'number') change(dispenser, { saleAmount: scaled(amount, 1, 10) });
  }

  async function heartbeat(dispenser, { firmware, locked, sale }) {
    const startedAt = offlineFrom(dispenser);
    if (startedAt < now) endedSpells.push({ dispenserId: dispenser.id, startedAt, endedAt: now });
    if (typeof locked === 'boolean') await applyReportedLock(batch, dispenser, locked);
    change(dispenser, { lastSeenAt: now, firmware: firmware ?? dispenser.firmware });
    if (sale) followSale(dispenser, sale);
    if (sale === null) change(dispenser, NO_LIVE_SALE);
    return ACCEPTED;
  }

  function saleStart(dispenser, { nozzle }) {
    change(dispenser, startedSale(nozzle, now));
    return ACCEPTED;
  }

  return {
    handlers: { heartbeat: onPump(batch, heartbeat), 'sale-start': onPump(batch, saleStart) },
    save: () => insertSpells(db, endedSpells),
  };
}
