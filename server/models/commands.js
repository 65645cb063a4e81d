import { v7 as uuid } from 'uuid';
import { param, prepared } from '../database/prepared.js';
import { COMMAND_TIMEOUT_MS } from '../rules/commands.js';

export const findCommand = (db, id) => db('commands').where({ id }).first();

export const latestCommandOf = (db, dispenserId) =>
  db('commands').where({ dispenserId }).orderBy('seq', 'desc').first();

export const isSuperseded = async (db, { dispenserId, seq }) =>
  Boolean(await db('commands').where({ dispenserId, obeyed: true }).where('seq', '>', seq).first());

const pendingSince = prepared((db) =>
  db('commands')
    .join('dispensers', 'dispensers.id', 'commands.dispenserId')
    .select('commands.id', 'pumpNumber', 'type', 'issuedAt')
    .where({ 'commands.siteId': param('siteId'), state: 'pending' })
    .where('issuedAt', '>', param('since'))
    .orderBy(['issuedAt', 'seq']),
);

export const pendingCommandsAt = (db, siteId, now) => pendingSince(db, { siteId, since: now - COMMAND_TIMEOUT_MS });

export async function insertCommand(db, fields) {
  const [command] = await db('commands').insert({ id: uuid(), state: 'pending', ...fields }, '*');
  return command;
}

export const updateCommand = (db, id, changes) => db('commands').where({ id }).update(changes);
