import { insertSpells } from '../models/offlineSpells.js';
import { offlineFrom } from '../rules/liveness.js';
import { followLiveSale, startLiveSale } from './liveSales.js';
import { applyReportedLock } from './locks.js';
import { ACCEPTED, onPump } from './results.js';

export function createHeartbeatHandlers(batch) {
  const { db, now, change } = batch;
  const endedSpells = [];

  async function heartbeat(dispenser, { firmware, locked, sale }) {
    const startedAt = offlineFrom(dispenser);
    if (startedAt < now) endedSpells.push({ dispenserId: dispenser.id, startedAt, endedAt: now });
    if (typeof locked === 'boolean') await applyReportedLock(batch, dispenser, locked);
    change(dispenser, { lastSeenAt: now, firmware: firmware ?? dispenser.firmware });
    followLiveSale(batch, dispenser, sale);
    return ACCEPTED;
  }

  const saleStart = (dispenser, event) => startLiveSale(batch, dispenser, event);

  return {
    handlers: { heartbeat: onPump(batch, heartbeat), 'sale-start': onPump(batch, saleStart) },
    save: () => insertSpells(db, endedSpells),
  };
}
