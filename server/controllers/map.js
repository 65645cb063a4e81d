import { listClusters } from '../models/map.js';
import { scopeOf } from '../models/scope.js';
import { listView } from '../views/lists.js';
import { clusterView } from '../views/map.js';

export const show = async ({ db, user, now }) =>
  listView(await listClusters(db, await scopeOf(db, user), now), clusterView);
