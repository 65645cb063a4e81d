import { conflict } from '../errors.js';
import { audit } from '../models/audit.js';
import { findCommand, insertCommand, latestCommandOf, timeOutCommands, timeOutOverdue } from '../models/commands.js';
import { findDispenser } from '../models/dispensers.js';
import { checkRecord } from '../models/scope.js';

import { commandsAt } from '../services/wakeups.js';
import { commandView } from '../views/commands.js';
import { lockRecord, withTransaction } from './helpers.js';

const store = withTransaction(async (call) => {
  const { db, user, id, now } = call;
  const { type, reason = null } = call.input;
  const { record: dispenser, site } = await lockRecord(call, () => findDispenser(db, id, now), { thing: 'dispenser' });
  if (type === 'lock' && dispenser.status === 'offline') throw conflict('dispenser_offline', 'Dispenser offline');

  await timeOutCommands(db, site, now);
  if ((await latestCommandOf(db, id))?.state === 'pending') {
    throw conflict('command_pending', 'A command is already pending for this dispenser');
  }

  const command = await insertCommand(db, {
    siteId: site.id,
    dispenserId: id,
    type,
    reason,
    issuedBy: user.id,
    issuedAt: now,
    lockReportsAtIssue: dispenser.lockReports,
  });
  await audit(call, type, id, { name: dispenser.name, siteName: site.name, commandId: command.id, reason });
  return command;
});

export async function issue(call) {
  const command = await store(call);
  call.wakeups.announce(commandsAt(command.siteId));
  return commandView(command, call.now);
}

export async function show({ db, user, id, now }) {
  const command = await checkRecord(db, user, await findCommand(db, id), { thing: 'command', history: true });
  await timeOutOverdue(db, [command], now);
  return commandView(command, now);
}
