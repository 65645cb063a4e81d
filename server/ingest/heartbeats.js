import { absorbClockStep, insertSpells } from '../models/offlineSpells.js';
import { offlineFrom, wasSeenInFuture } from '../rules/liveness.js';
import { followLiveSale, startLiveSale } from './liveSales.js';
import { applyReportedLock } from './locks.js';
import { ACCEPTED, onPump } from './results.js';

export function createHeartbeatHandlers(batch) {
  const { db, now, change } = batch;
  const endedSpells = [];

  async function heartbeat(dispenser, { firmware, locked, sale }) {
    if (wasSeenInFuture(dispenser, now)) change(dispenser, await absorbClockStep(db, dispenser, now));
    const startedAt = offlineFrom(dispenser, now);
    if (startedAt < now) endedSpells.push({ dispenserId: dispenser.id, startedAt, endedAt: now });
    if (now >= dispenser.setBackFrom) change(dispenser, { setBackFrom: null, setBackByMs: null });

    if (locked !== null) await applyReportedLock(batch, dispenser, locked);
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
