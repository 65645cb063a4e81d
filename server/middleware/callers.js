// Who may call an endpoint. Each check gives what the controller learns of its caller, or refuses.
import { mayControl } from '../../validation/permissions.js';
import { forbidden, noAccess, unauthorized } from '../errors.js';
import { findSessionUser } from '../models/sessions.js';
import { findSiteByKey } from '../models/sites.js';
import { hasSites } from '../rules/access.js';
import { digestOf } from '../services/secrets.js';

export const anyone = async () => ({});

export async function siteGateway({ db }, bearer) {
  const site = bearer && (await findSiteByKey(db, { keyHash: digestOf(bearer) }));
  if (!site) throw unauthorized('The gateway key is missing, wrong or replaced');
  return { siteId: site.id, timeZone: site.timeZone };
}

/** Anyone whose token is still good, even if they have lost their access. */
export async function tokenHolder({ db, tokens, clock }, bearer) {
  const sessionId = bearer && tokens.sessionIdOf(bearer, clock());
  const user = sessionId && (await findSessionUser(db, { sessionId }));
  if (!user) throw unauthorized('Your session has ended. Sign in again.');
  return { user };
}

const narrowed = (wider, allows, refusal) => async (services, bearer) => {
  const caller = await wider(services, bearer);
  if (!allows(caller.user)) throw refusal();
  return caller;
};

const enabled = narrowed(
  tokenHolder,
  ({ disabled }) => !disabled,
  () => unauthorized(noAccess().message),
);

export const staff = narrowed(enabled, hasSites, noAccess);

export const staffWithControl = narrowed(staff, mayControl, () =>
  forbidden("You don't have permission to lock or unlock dispensers"),
);

export const admin = narrowed(
  staff,
  ({ role }) => role === 'admin',
  () => forbidden('Only an administrator can do this'),
);
