import { param } from '../database/prepared.js';
import { entryOf } from '../entryOf.js';
import { liveCutoffs, STATUSES } from '../rules/liveness.js';
import { alertsWithin } from './alerts.js';
import { preparedWithin, within } from './scope.js';
import { listSites } from './sites.js';
import { statusSql } from './status.js';

const CUTOFFS = { heartbeatCutoff: param('heartbeatCutoff'), liveSaleCutoff: param('liveSaleCutoff') };

// Directions are added up in place of longitudes, which keeps a site that straddles the 180th meridian in its place.
const statusGroups = preparedWithin((db, scope) =>
  db('dispensers')
    .join('sites', 'sites.id', 'dispensers.siteId')
    .select('siteId', { status: statusSql(db, CUTOFFS) })
    .count({ all: '*', located: 'dispensers.lat' })
    .sum({
      lat: 'dispensers.lat',
      sin: db.raw('sin(radians(dispensers.lng))'),
      cos: db.raw('cos(radians(dispensers.lng))'),
    })
    .modify(within, scope)
    .groupBy('siteId', 'status'),
);

function clusterOf(site, groups) {
  const sum = (name) => groups.reduce((total, group) => total + group[name], 0);
  const cluster = {
    ...site,
    counts: Object.fromEntries(STATUSES.map((status) => [status, 0])),
    unlocated: {},
    openCritical: 0,
    faults: 0,
  };
  for (const { status, all, located } of groups) {
    cluster.counts[status] = located;
    if (all > located) cluster.unlocated[status] = all - located;
  }
  if (sum('located') === 0) return cluster;
  return Object.assign(cluster, {
    lat: sum('lat') / sum('located'),
    lng: (Math.atan2(sum('sin'), sum('cos')) * 180) / Math.PI,
  });
}

/**
 * Each site as one point: the middle of its located dispensers, or else its own position. `counts` has those dispensers
 * by status, and `unlocated` its others.
 */
export async function listClusters(db, scope, now) {
  const groupsBySite = new Map();
  for (const group of await statusGroups(db, scope, liveCutoffs(now)))
    entryOf(groupsBySite, group.siteId, Array).push(group);

  const sites = await listSites(db, scope).select('id', 'name', 'lat', 'lng');
  const clusters = new Map(sites.map((site) => [site.id, clusterOf(site, groupsBySite.get(site.id) ?? [])]));
  const critical = alertsWithin(db, scope, { severity: 'critical' })
    .select('siteId', 'state')
    .count({ count: '*' })
    .groupBy('siteId', 'state');
  for (const { siteId, state, count } of await critical)
    clusters.get(siteId)[state === 'open' ? 'openCritical' : 'faults'] = count;
  return [...clusters.values()].filter(({ lat }) => lat !== null);
}
