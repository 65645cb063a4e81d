import { conflict, found, invalid } from '../errors.js';
import { audit } from '../models/audit.js';
import { endSessionsOf } from '../models/sessions.js';
import { siteNames } from '../models/sites.js';
import * as users from '../models/users.js';
import { editedIds } from '../rules/edits.js';
import { compareNames } from '../rules/names.js';
import { listView } from '../views/lists.js';
import { codeView, userView } from '../views/users.js';
import { changesTo, withSnapshot, withTransaction } from './helpers.js';

const viewOf = async (db, id) => userView(found(await users.findUserWithSites(db, id), 'user'));

async function checkedFields({ db, id, input: { previous, ...input } }, currentSiteIds = []) {
  const holder = input.email && (await users.findUserByEmail(db, input.email));
  if (holder && holder.id !== id) throw conflict('email_taken', 'A user with this email already exists', 'email');
  if (!input.siteIds) return input;
  const siteIds = editedIds(currentSiteIds, input.siteIds, previous?.siteIds);
  if ((await siteNames(db, siteIds)).length < siteIds.length)
    throw invalid('siteIds', 'One of these sites does not exist');
  return { ...input, siteIds };
}

/** Names the sites that a change of `siteIds` adds and removes, for the audit log. */
async function withSiteNames(db, { from, to }) {
  const namesOnlyIn = (ids, others) =>
    siteNames(
      db,
      ids.filter((id) => !others.includes(id)),
    );
  return { from, to, added: await namesOnlyIn(to, from), removed: await namesOnlyIn(from, to) };
}

export const list = withSnapshot(async ({ db }) => {
  const all = await users.listUsersWithSites(db);
  all.sort((a, b) => compareNames(a.email, b.email));
  return listView(all, userView);
});

export const invite = withTransaction(async (call) => {
  const { db, now } = call;
  await users.lockAccounts(db);
  const fields = await checkedFields(call);
  const id = await users.insertUser(db, fields, now);
  await audit(call, 'user_invite', id, { ...fields, siteNames: await siteNames(db, fields.siteIds ?? []) });
  return { user: await viewOf(db, id), ...codeView(await users.issueCode(db, id, now)) };
});

export const update = withTransaction(async (call) => {
  const { db, id } = call;
  await users.lockAccounts(db);
  const current = await viewOf(db, id);
  const fields = await checkedFields(call, current.siteIds);
  const changes = changesTo(current, fields);
  if (!changes) return current;

  await users.updateUser(db, id, fields);
  if ((await users.countActiveAdmins(db)) === 0) {
    throw conflict('last_admin', "The last active administrator can't be disabled or demoted");
  }
  if (changes.disabled) await endSessionsOf(db, id);
  if (changes.siteIds) changes.siteIds = await withSiteNames(db, changes.siteIds);
  await audit(call, 'user_edit', id, { email: current.email, changes });
  return viewOf(db, id);
});

export const issueCode = withTransaction(async (call) => {
  const { db, id, now } = call;
  const { email } = found(await users.findUser(db, id), 'user');
  await audit(call, 'user_code', id, { email });
  return codeView(await users.issueCode(db, id, now));
});
