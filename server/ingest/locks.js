// The lock flag follows what the pump did, whether a command's result or a heartbeat tells of it.
import { audit } from '../models/audit.js';
import { findCommand, isSuperseded, latestCommandOf, updateCommand } from '../models/commands.js';
import { explainsLockChange, progressOf } from '../rules/commands.js';
import { ACCEPTED, DUPLICATE, refused } from './results.js';

const record = (batch, dispenser, action, detail) =>
  audit(batch, action, dispenser.id, { name: dispenser.name, siteName: batch.site.name, ...detail });

const setLock = ({ change, now }, dispenser, type, lockCommandId) =>
  change(dispenser, {
    lockedFlag: type === 'lock',
    lockChangedAt: now,
    lockChangedAtSite: !lockCommandId,
    lockCommandId,
  });

export async function applyCommandResult(batch, { commandId, ok, message = null }) {
  const { db, site, now, dispensers } = batch;
  const command = await findCommand(db, commandId);
  if (command?.siteId !== site.id) return refused("commandId is not one of this site's commands");
  if (command.obeyed !== null) return DUPLICATE;

  const dispenser = dispensers.find(({ id }) => id === command.dispenserId);
  const progress = progressOf(command, now);
  const late = progress.state === 'timed_out';
  const outcome = late ? progress : { state: ok ? 'acknowledged' : 'failed', doneAt: now };
  await updateCommand(db, commandId, { ...outcome, obeyed: ok, message });

  const superseded = late && (await isSuperseded(db, command));
  if (ok && !superseded) setLock(batch, dispenser, command.type, command.id);
  if (!ok) await record(batch, dispenser, `${command.type}_failed`, { commandId, reason: message });
  else if (late) await record(batch, dispenser, `${command.type}_late`, { commandId, superseded });
  return ACCEPTED;
}

export async function applyReportedLock(batch, dispenser, locked) {
  if (locked === Boolean(dispenser.lockedFlag)) return;
  const type = locked ? 'lock' : 'unlock';
  const command = await latestCommandOf(batch.db, dispenser.id);
  const commanded = explainsLockChange(command, dispenser, type, batch.now);
  setLock(batch, dispenser, type, commanded ? command.id : null);
  if (!commanded) await record(batch, dispenser, `${type}_at_site`);
  else if (progressOf(command, batch.now).state === 'timed_out') {
    await record(batch, dispenser, `${type}_late`, { commandId: command.id, superseded: false });
  }
}
