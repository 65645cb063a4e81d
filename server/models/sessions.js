import { v7 as uuid } from 'uuid';
import { param, prepared, UNBOUND } from '../database/prepared.js';
import { DAY } from '../rules/time.js';
import { siteIdsWithin } from './scope.js';

const SESSION_LIFETIME_MS = 14 * DAY;

export async function readSigningSecret(db) {
  const { value } = await db('secrets').where({ name: 'signing' }).first();
  return value;
}

/** The user behind a session as they are now, with `anySiteId` null if none of their sites is in use. */
export const findSessionUser = prepared((db) => {
  const anySiteId = siteIdsWithin(db, { operatorId: db.ref('users.id') }).limit(1, UNBOUND);
  return db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where('sessions.id', param('sessionId'))
    .first('users.id', 'email', 'role', 'canControl', 'disabled', { sessionId: 'sessions.id', anySiteId });
});

export async function openSession(db, userId, now) {
  const session = { id: uuid(), userId, expiresAt: now + SESSION_LIFETIME_MS };
  await db('sessions').where({ userId }).where('expiresAt', '<=', now).delete();
  await db('sessions').insert(session);
  return session;
}

export const endSession = (db, id) => db('sessions').where({ id }).delete();

export const endSessionsOf = (db, userId, exceptId = null) =>
  db('sessions').where({ userId }).whereNot({ id: exceptId }).delete();

/** A session has one device token, which goes when it does. An install belongs to whoever registered it last. */
export async function saveDeviceToken(db, { id: userId, sessionId }, { token, platform }) {
  await db('device_tokens').where({ sessionId }).delete();
  await db('device_tokens').insert({ id: uuid(), userId, sessionId, token, platform }).onConflict('token').merge();
}
