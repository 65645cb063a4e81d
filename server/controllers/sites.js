import { conflict, found } from '../errors.js';
import { RECOUNT_ALL, recountSite } from '../jobs/recount.js';
import { audit } from '../models/audit.js';
import { checkSite, scopeOf } from '../models/scope.js';
import {
  findNamesake,
  insertSite,
  listAllSites,
  listSites,
  lockSite,
  lockSiteNames,
  updateSite,
} from '../models/sites.js';
import { siteHasSales } from '../models/totals.js';
import { labelKey } from '../rules/names.js';
import { currencies, timeZones } from '../rules/siteOptions.js';
import { WATCH_NOW } from '../rules/watch/habits.js';
import { digestOf, newGatewayKey } from '../services/secrets.js';
import { listView } from '../views/lists.js';
import { siteView } from '../views/sites.js';
import { changesTo, checkPosition, waitAWhileFor, withTransaction } from './helpers.js';

export async function list({ db, user, input, now }) {
  const scope = await scopeOf(db, user);
  const sites = await (input.includeArchived && !scope.operatorId ? listAllSites(db) : listSites(db, scope));
  return listView(sites, (site) => siteView(site, now));
}

export const show = async ({ db, user, id, now }) => siteView(await checkSite(db, user, id, { history: true }), now);

export const options = () => ({ timeZones, currencies });

async function checkNameIsFree(db, name) {
  await lockSiteNames(db);
  const namesake = await findNamesake(db, name);
  if (!namesake) return;
  const holder = namesake.archived ? 'An archived site' : 'Another site';
  throw conflict('name_taken', `${holder} is called ${namesake.name}. Add its street or town to the name.`, 'name');
}

export const create = withTransaction(async (call) => {
  await checkNameIsFree(call.db, call.input.name);
  const site = await insertSite(call.db, call.input);
  await audit(call, 'site_create', site.id, call.input);
  return siteView(site, call.now);
});

const saveChanges = withTransaction(async (call) => {
  const { db, id, input, now } = call;
  const current = siteView(found(await lockSite(db, id), 'site'), now);
  const changes = changesTo(current, input);
  if (!changes) return current;
  if (changes.name && labelKey(input.name) !== labelKey(current.name)) await checkNameIsFree(db, input.name);
  if (changes.currency && (await siteHasSales(db, id))) {
    throw conflict('has_sales', "A site's currency can't change once it has sales", 'currency');
  }
  const site = await updateSite(db, id, { ...input, ...WATCH_NOW, ...(changes.timeZone && RECOUNT_ALL) });
  checkPosition(site);
  await audit(call, 'site_edit', id, { name: current.name, changes });
  return siteView(site, now);
});

export async function update(call) {
  const site = await saveChanges(call);
  if (call.input.timeZone) await waitAWhileFor(recountSite(call, site.id), call);
  return site;
}

export const issueGatewayKey = withTransaction(async (call) => {
  const key = newGatewayKey();
  const site = found(await lockSite(call.db, call.id), 'site');
  await updateSite(call.db, site.id, { gatewayKeyHash: digestOf(key) });
  await audit(call, 'site_key', site.id, { name: site.name });
  return { key };
});
