import { listClusters } from '../models/map.js';
import { scopeOf } from '../models/scope.js';
import { listView } from '../views/lists.js';
import { clusterView } from '../views/map.js';
import { withSnapshot } from './helpers.js';

export const show = withSnapshot(async ({ db, user, now }) =>
  listView(await listClusters(db, await scopeOf(db, user), now), clusterView),
);
