import { conflict } from '../errors.js';
import { audit } from '../models/audit.js';
import { findCommand, insertCommand, latestCommandOf, updateCommand } from '../models/commands.js';
import { findDispenser } from '../models/dispensers.js';
import { checkRecord } from '../models/scope.js';
import { progressOf } from '../rules/commands.js';
import { commandsAt } from '../services/wakeups.js';
import { commandView } from '../views/commands.js';
import { lockRecord, withTransaction } from './helpers.js';

const store = withTransaction(async (call) => {
  const { db, user, id, now } = call;
  const { type, reason = null } = call.input;
  const { record: dispenser, site } = await lockRecord(call, () => findDispenser(db, id, now), { thing: 'dispenser' });
  if (type === 'lock' && dispenser.status === 'offline') throw conflict('dispenser_offline', 'Dispenser offline');

  const previous = await latestCommandOf(db, id);
  if (previous?.state === 'pending') {
    const progress = progressOf(previous, now);
    if (progress.state === 'pending')
      throw conflict('command_pending', 'A command is already pending for this dispenser');
    // Writing the time-out down frees the one pending place that the database allows a dispenser.
    await updateCommand(db, previous.id, progress);
  }

  const command = await insertCommand(db, {
    siteId: site.id,
    dispenserId: id,
    type,
    reason,
    issuedBy: user.id,
    issuedAt: now,
  });
  await audit(call, type, id, { name: dispenser.name, siteName: site.name, commandId: command.id, reason });
  return command;
});

export async function issue(call) {
  const command = await store(call);
  call.wakeups.announce(commandsAt(command.siteId));
  return commandView(command, call.now);
}

export const show = async ({ db, user, id, now }) =>
  commandView(await checkRecord(db, user, await findCommand(db, id), { thing: 'command', history: true }), now);
