import { v7 as uuid } from 'uuid';
import { COMMAND_TIMEOUT } from '../rules/commands.js';

export const findCommand = (db, id) => db('commands').where({ id }).first();

export const latestCommandOf = (db, dispenserId) =>
  db('commands').where({ dispenserId }).orderBy('seq', 'desc').first();

export const isSuperseded = async (db, { dispenserId, seq }) =>
  Boolean(await db('commands').where({ dispenserId, obeyed: true }).where('seq', '>', seq).first());

export const pendingCommandsAt = (db, siteId, now) =>
  db('commands')
    .join('dispensers', 'dispensers.id', 'commands.dispenserId')
    .select('commands.id', 'pumpNumber', 'type', 'issuedAt')
    .where({ 'commands.siteId': siteId, state: 'pending' })
    .where('issuedAt', '>', now - COMMAND_TIMEOUT)
    .orderBy(['issuedAt', 'seq']);

export async function insertCommand(db, fields) {
  const [command] = await db('commands').insert({ id: uuid(), state: 'pending', ...fields }, '*');
  return command;
}

export const updateCommand = (db, id, changes) => db('commands').where({ id }).update(changes);
