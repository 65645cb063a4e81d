import { inTransaction } from '../database/transactions.js';
import { invalid, noAccess, unauthorized } from '../errors.js';
import { audit } from '../models/audit.js';
import { endSession, endSessionsOf, findSessionUser, openSession } from '../models/sessions.js';
import * as users from '../models/users.js';
import { hasSites } from '../rules/access.js';
import { userView } from '../views/users.js';

const wrongCredentials = () => unauthorized('Wrong email or password');
const wrongCode = () => invalid('code', 'That code is wrong, used or expired. Ask your administrator for a new one.');

export async function signIn({ db, now, input: { email, password }, address, passwords, throttles, tokens }) {
  const account = await throttles.passwords.attempt(email, address(), async () => {
    const user = await users.findUserByEmail(db, email);
    return (await passwords.matches(password, user?.passwordHash)) && user;
  });
  if (!account) throw wrongCredentials();

  return inTransaction(db, async (trx) => {
    // The password may have been replaced while it was being checked.
    const { passwordHash } = await users.lockUser(trx, account.id);
    if (passwordHash !== account.passwordHash) throw wrongCredentials();
    const session = await openSession(trx, account.id, now);
    const user = await findSessionUser(trx, { sessionId: session.id });
    if (user.disabled || !hasSites(user)) throw noAccess();
    return { token: tokens.sign(session, now), user: userView(await users.findUserWithSites(trx, user.id)) };
  });
}

export async function signOut({ db, user }) {
  await endSession(db, user.sessionId);
}

export async function forgot({ db, now, input }) {
  await users.requestReset(db, input.email, now);
}

/** Sets a user's new password and ends their other sessions, unless `proof` has been used or replaced meanwhile. */
async function setPassword({ db, now, input, passwords }, user, proof) {
  const passwordHash = await passwords.hash(input.password);
  return inTransaction(db, async (trx) => {
    if (!(await users.replacePassword(trx, user.id, proof, passwordHash))) return false;
    await endSessionsOf(trx, user.id, user.sessionId);
    await audit({ db: trx, user, now }, 'user_password', user.id, { email: user.email });
    return true;
  });
}

export async function redeem(call) {
  const { db, now, input, address, throttles } = call;
  const { email, code } = input;
  const user = await throttles.codes.attempt(email, address(), () => users.findUserByCode(db, email, code, now));
  if (!user || !(await setPassword(call, user, { codeHash: user.codeHash }))) throw wrongCode();
  throttles.passwords.forgive(email);
}

export async function changePassword(call) {
  const { db, user, input, address, passwords, throttles } = call;
  const { passwordHash } = await users.findUser(db, user.id);
  const check = () => passwords.matches(input.currentPassword, passwordHash);
  const isRight = await throttles.passwords.attempt(user.email, address(), check);
  if (!isRight || !(await setPassword(call, user, { passwordHash }))) {
    throw invalid('currentPassword', 'That is not your current password');
  }
}
