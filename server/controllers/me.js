import { saveDeviceToken } from '../models/sessions.js';
import { findUserWithSites, lockUser, updateUser } from '../models/users.js';
import { userView } from '../views/users.js';
import { withTransaction } from './helpers.js';

export const show = async ({ db, user }) => userView(await findUserWithSites(db, user.id));

export const showMail = ({ mailRunner }) => ({ available: Boolean(mailRunner) });

export const update = withTransaction(async ({ db, user, input }) => {
  const current = await lockUser(db, user.id);
  const alertPrefs = JSON.stringify({ ...JSON.parse(current.alertPrefs), ...input.alertPrefs });
  await updateUser(db, user.id, { ...input, alertPrefs });
  return userView(await findUserWithSites(db, user.id));
});

export const registerDevice = withTransaction(({ db, user, input }) => saveDeviceToken(db, user, input));
