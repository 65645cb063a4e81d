import { unresolvedAlertsOf } from '../models/alerts.js';
import { latestCommandOf } from '../models/commands.js';
import { findDispenser, listClusters, listDispensers } from '../models/dispensers.js';
import { nozzlesOf } from '../models/nozzles.js';
import { latestSalesOf } from '../models/sales.js';
import { checkRecord, scopeOf } from '../models/scope.js';
import { clusterView, dispenserDetailView, dispenserView } from '../views/dispensers.js';
import { listView } from '../views/lists.js';
import { reading } from './helpers.js';

const LATEST_SALES = 10;

export const list = reading(async ({ db, user, input, now }) => {
  const scope = await scopeOf(db, user, input.siteId, { history: true });
  return listView(await listDispensers(db, scope, input, now), (dispenser) => dispenserView(dispenser, now));
});

export async function detailOf({ db, user, id, now }) {
  const parts = {
    dispenser: await checkRecord(db, user, await findDispenser(db, id, now), { thing: 'dispenser', history: true }),
    nozzles: await nozzlesOf(db, [id]),
    command: await latestCommandOf(db, id),
    alerts: await unresolvedAlertsOf(db, id),
    sales: await latestSalesOf(db, id, LATEST_SALES),
  };
  return dispenserDetailView(parts, now);
}

export const show = reading(detailOf);

export const map = async ({ db, user, now }) =>
  listView(await listClusters(db, await scopeOf(db, user), now), clusterView);
