import { v7 as uuid } from 'uuid';
import { countOf, holdLock, saveRows } from '../database/sql.js';
import { DAY } from '../rules/time.js';
import { digestOf, newCode } from '../services/secrets.js';

const CODE_LIFETIME_MS = 3 * DAY;
const DEFAULT_ALERT_PREFS = JSON.stringify({ info: false, warning: false, critical: true });

/** Taken before adding or changing a user, since unique emails and the last administrator concern them all. */
export const lockAccounts = (trx) => holdLock(trx, 'accounts');

export const findUser = (db, id) => db('users').where({ id }).first();

export const lockUser = (trx, id) => findUser(trx, id).forNoKeyUpdate();

export const findUserByEmail = (db, email) => db('users').where({ email }).first();

export const findUserByCode = (db, email, code, now) =>
  findUserByEmail(db, email).where('codeHash', digestOf(code)).where('codeExpiresAt', '>', now);

export const hasUsers = async (db) => Boolean(await db('users').first('id'));

/** One who was invited and has no password yet cannot sign in, and so does not count. */
export const countActiveAdmins = (db) =>
  countOf(db('users').where({ role: 'admin', disabled: false }).whereNotNull('passwordHash'));

export async function findUserWithSites(db, id) {
  const user = await findUser(db, id);
  return user && { ...user, siteIds: await db('user_sites').where({ userId: id }).orderBy('siteId').pluck('siteId') };
}

export async function listUsersWithSites(db) {
  const users = new Map((await db('users')).map((user) => [user.id, { ...user, siteIds: [] }]));
  const assignments = await db('user_sites').orderBy(['userId', 'siteId']);
  for (const { userId, siteId } of assignments) users.get(userId).siteIds.push(siteId);
  return [...users.values()];
}

export async function updateUser(db, id, { siteIds, ...changes }) {
  if (Object.keys(changes).length > 0) await db('users').where({ id }).update(changes);
  if (!siteIds) return;
  await db('user_sites').where({ userId: id }).delete();
  await saveRows(
    db,
    'user_sites',
    siteIds.map((siteId) => ({ userId: id, siteId })),
  );
}

export async function insertUser(db, { siteIds, ...fields }, now) {
  const id = uuid();
  await db('users').insert({ id, alertPrefs: DEFAULT_ALERT_PREFS, createdAt: now, ...fields });
  await updateUser(db, id, { siteIds });
  return id;
}

/** Gives the user a new one-time code in place of any other, which answers their request for a reset. */
export async function issueCode(db, id, now) {
  const { code, codeHash } = newCode();
  const expiresAt = now + CODE_LIFETIME_MS;
  await updateUser(db, id, { codeHash, codeExpiresAt: expiresAt, resetRequestedAt: null });
  return { code, expiresAt };
}

export const requestReset = (db, email, now) =>
  db('users').where({ email, resetRequestedAt: null }).update({ resetRequestedAt: now });

/** Sets the password if the row still matches `proof`, the hash that the caller checked. Says whether it did. */
export async function replacePassword(db, id, proof, passwordHash) {
  const changes = { passwordHash, codeHash: null, codeExpiresAt: null, resetRequestedAt: null };
  return (
    (await db('users')
      .where({ id, ...proof })
      .update(changes)) > 0
  );
}
