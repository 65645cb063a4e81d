import { scopeOf } from '../models/scope.js';

export const show = async ({ db, user, input, dashboards }) =>
  dashboards.read({ input, scope: await scopeOf(db, user, input.siteId), allSites: await scopeOf(db, user) });
