// Which sites a user may see. Every query for a user narrows itself with a scope from here.
import { param, prepared } from '../database/prepared.js';
import { forbidden, found, notFound } from '../errors.js';

const assignedTo = (userId) => (query) => query.select('siteId').from('user_sites').where('userId', userId);

/**
 * Refuses unless the user may see the site. An archived site counts as gone, except that administrators may still
 * reach its `history`. `thing` names the record in a 404's message.
 */
export async function checkSite(db, user, siteId, { history = false, thing = 'site' } = {}) {
  const site = found(await db('sites').where('id', siteId).first(), thing);
  const isAdmin = user.role === 'admin';
  if (!isAdmin && !(await db('user_sites').where({ userId: user.id, siteId }).first())) {
    throw forbidden("You don't have access to this site");
  }
  if (site.archived && !(history && isAdmin)) throw notFound(thing);
  return site;
}

/** Gives the record back if it exists and the user may see its site. */
export async function checkRecord(db, user, record, options) {
  await checkSite(db, user, found(record, options.thing).siteId, options);
  return record;
}

/** The one site asked for, once checked, or else all of the user's sites that are not archived. */
export async function scopeOf(db, user, siteId, options) {
  if (!siteId) return { operatorId: user.role === 'admin' ? null : user.id };
  await checkSite(db, user, siteId, options);
  return { siteId };
}

/** A Knex modifier for a query that includes `sites`. */
export function within(query, { siteId, operatorId }) {
  if (siteId) query.where('sites.id', siteId);
  else query.whereRaw('not sites.archived');
  if (operatorId) query.whereIn('sites.id', assignedTo(operatorId));
}

/** `prepared` for a query that takes a scope, whose SQL differs by the kind of scope. Gives `(db, scope, values)`. */
export function preparedWithin(build) {
  const forSite = prepared((db) => build(db, { siteId: param('siteId') }));
  const forOperator = prepared((db) => build(db, { operatorId: param('operatorId') }));
  const forAdmin = prepared((db) => build(db, {}));
  return (db, { siteId, operatorId }, values) => {
    if (siteId) return forSite(db, { ...values, siteId });
    return operatorId ? forOperator(db, { ...values, operatorId }) : forAdmin(db, values);
  };
}

export const siteIdsWithin = (db, scope) => db('sites').select('sites.id').modify(within, scope);

/**
 * A Knex modifier for a table with a `siteId`, whose rows are then looked up for sites `within` the scope. For all sites
 * it is quicker to read the few archived ones' rows too.
 */
export function atLeastWithin(query, db, scope) {
  if (scope.siteId || scope.operatorId) query.whereIn('siteId', siteIdsWithin(db, scope));
}
