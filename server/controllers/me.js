import { saveDeviceToken } from '../models/sessions.js';
import { findUserWithSites, lockUser, updateUser } from '../models/users.js';
import { userView } from '../views/users.js';
import { writing } from './helpers.js';

export const show = async ({ db, user }) => userView(await findUserWithSites(db, user.id));

export const update = writing(async ({ db, user, input }) => {
  const current = await lockUser(db, user.id);
  const alertPrefs = JSON.stringify({ ...JSON.parse(current.alertPrefs), ...input.alertPrefs });
  await updateUser(db, user.id, { ...input, alertPrefs });
  return show({ db, user });
});

export const registerDevice = writing(({ db, user, input }) => saveDeviceToken(db, user, input));
