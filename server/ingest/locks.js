// The lock flag follows what the pump did, whether a command's result or a heartbeat tells of it.
import { audit } from '../models/audit.js';
import { findCommand, isSuperseded, latestCommandOf, timeOutCommands, updateCommand } from '../models/commands.js';
import { insertLockSpell } from '../models/watch.js';
import { explainsLockChange } from '../rules/commands.js';
import { ACCEPTED, DUPLICATE, refused } from './results.js';

const record = (batch, dispenser, action, detail) =>
  audit(batch, action, dispenser.id, { name: dispenser.name, siteName: batch.site.name, ...detail });

/** With no `command`, the change was made at the site. */
async function setLock({ db, change, now }, dispenser, type, command) {
  if (dispenser.lockedFlag)
    await insertLockSpell(db, { dispenserId: dispenser.id, startedAt: dispenser.lockChangedAt ?? now, endedAt: now });
  change(dispenser, {
    lockedFlag: type === 'lock',
    lockChangedAt: now,
    lockChangedAtSite: !command,
    lockCommandId: command?.id ?? null,
  });
  if (command) await updateCommand(db, command.id, { tookEffect: true });
}

/** A late result may have been queued for hours, so what a heartbeat has said since the command outranks it. */
async function applyLateSuccess(batch, dispenser, command) {
  if (command.tookEffect) return;
  const { id: commandId, type } = command;
  const superseded = await isSuperseded(batch.db, command);
  const overruled =
    dispenser.lockReports > command.lockReportsAtIssue && Boolean(dispenser.lockedFlag) !== (type === 'lock');
  if (!superseded && !overruled) await setLock(batch, dispenser, type, command);
  await record(batch, dispenser, `${type}_late`, { commandId, superseded, overruled });
}

export async function applyCommandResult(batch, { commandId, ok, message }) {
  const { db, site, now, dispensers } = batch;
  await timeOutCommands(db, site, now);
  const command = await findCommand(db, commandId);
  if (command?.siteId !== site.id) return refused("commandId is not one of this site's commands");
  if (command.obeyed !== null) return DUPLICATE;

  const dispenser = dispensers.find(({ id }) => id === command.dispenserId);
  const late = command.state === 'timed_out';
  await updateCommand(db, commandId, {
    obeyed: ok,
    message,
    ...(!late && { state: ok ? 'acknowledged' : 'failed', doneAt: now }),
  });

  if (!ok) await record(batch, dispenser, `${command.type}_failed`, { commandId, reason: message });
  else if (late) await applyLateSuccess(batch, dispenser, command);
  else if (!command.tookEffect) await setLock(batch, dispenser, command.type, command);
  return ACCEPTED;
}

export async function applyReportedLock(batch, dispenser, locked) {
  const { db, site, now, change } = batch;
  change(dispenser, { lockReports: dispenser.lockReports + 1 });
  if (locked === Boolean(dispenser.lockedFlag)) return;

  await timeOutCommands(db, site, now);
  const type = locked ? 'lock' : 'unlock';
  const latest = await latestCommandOf(db, dispenser.id);
  const command = explainsLockChange(latest, type, now) ? latest : null;
  await setLock(batch, dispenser, type, command);

  if (!command) await record(batch, dispenser, `${type}_at_site`);
  else if (command.state === 'timed_out')
    await record(batch, dispenser, `${type}_late`, { commandId: command.id, superseded: false });
}
