// Creating the first administrator and resetting a locked-out one, for whoever runs the server.
import { randomBytes } from 'node:crypto';
import * as field from '../../validation/fields.js';
import { inTransaction } from '../database/transactions.js';
import { Refusal } from '../errors.js';
import { audit } from '../models/audit.js';
import { findUserByEmail, hasUsers, insertUser, issueCode, lockAccounts } from '../models/users.js';
import { codeView } from '../views/users.js';

function setting(name, rule, value) {
  const { data, error } = rule.safeParse(value);
  if (error) throw new Refusal(400, 'invalid', `The administrator's ${name} is not valid. ${error.issues[0].message}.`);
  return data;
}

/** On a system with no users, makes the first administrator and gives their `email` and `password`. */
export async function createFirstAdmin({ db, passwords, clock }, wanted = {}) {
  if (await hasUsers(db)) return undefined;
  const email = setting('email', field.email, wanted.email || 'admin@example.com');
  const password = setting('password', field.newPassword, wanted.password || randomBytes(10).toString('hex'));
  const passwordHash = await passwords.hash(password);
  return inTransaction(db, async (trx) => {
    await lockAccounts(trx);
    if (await hasUsers(trx)) return undefined;
    await insertUser(trx, { email, passwordHash, role: 'admin', canControl: true }, clock());
    return { email, password };
  });
}

/** Gives a locked-out administrator `{ code, expiresAt }` with which to set a new password. */
export async function issueAdminCode(db, typedEmail, now = Date.now()) {
  const email = setting('email', field.email, typedEmail);
  const user = await findUserByEmail(db, email);
  if (user?.role !== 'admin' || user.disabled) {
    throw new Refusal(404, 'not_found', `No active administrator has the email ${email}.`);
  }
  return inTransaction(db, async (trx) => {
    await audit({ db: trx, now }, 'user_code', user.id, { email, reason: "Issued from the server's command line" });
    return codeView(await issueCode(trx, user.id, now));
  });
}
