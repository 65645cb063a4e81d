import { v7 as uuid } from 'uuid';
import { param, prepared } from '../database/prepared.js';
import { inTransaction } from '../database/transactions.js';
import { isOverdue, timedOut } from '../rules/commands.js';
import { audit } from './audit.js';
import { lockSite } from './sites.js';

export const findCommand = (db, id) => db('commands').where({ id }).first();

export const latestCommandOf = (db, dispenserId) =>
  db('commands').where({ dispenserId }).orderBy('seq', 'desc').first();

export const isSuperseded = async (db, { dispenserId, seq }) =>
  Boolean(await db('commands').where({ dispenserId, obeyed: true }).where('seq', '>', seq).first());

// Uses the partial index `commands_pending`.
const unanswered = (db) =>
  db('commands')
    .join('dispensers', 'dispensers.id', 'commands.dispenserId')
    .select('commands.*', 'pumpNumber', 'dispensers.name')
    .whereNull('doneAt');

/** The commands that are stored as pending, some of which may be overdue. */
export const unansweredCommands = prepared(unanswered);

export const unansweredCommandsAt = prepared((db) =>
  unanswered(db).where('commands.siteId', param('siteId')).orderBy(['issuedAt', 'seq']),
);

export async function insertCommand(db, fields) {
  const [command] = await db('commands').insert({ id: uuid(), state: 'pending', ...fields }, '*');
  return command;
}

export const updateCommand = (db, id, changes) => db('commands').where({ id }).update(changes);

/** Stores and audits the time-outs of a locked site's commands. Once stored, no step of the clock undoes one. */
export async function timeOutCommands(trx, site, now) {
  for (const command of await unansweredCommandsAt(trx, { siteId: site.id })) {
    if (!isOverdue(command, now)) continue;
    const { id: commandId, type, dispenserId, name } = command;
    await updateCommand(trx, commandId, timedOut(command));
    await audit({ db: trx, now }, `${type}_timed_out`, dispenserId, { name, siteName: site.name, commandId });
  }
}

/** Times out those of these commands that are overdue. `db` is not a transaction. */
export async function timeOutOverdue(db, commands, now) {
  const siteIds = new Set(commands.filter((command) => isOverdue(command, now)).map(({ siteId }) => siteId));
  const atSite = (siteId) => inTransaction(db, async (trx) => timeOutCommands(trx, await lockSite(trx, siteId), now));
  await Promise.all([...siteIds].map(atSite));
}
