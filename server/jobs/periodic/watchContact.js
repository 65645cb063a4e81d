// Raises and resolves GATEWAY_SILENT, PUMP_OFFLINE and GATEWAY_CLOCK.
import { entryOf } from '../../entryOf.js';
import { watchedSince } from '../../models/serverRuns.js';
import { applyFindings, quietDispensers, sitesWithSilence, unresolvedServerAlerts } from '../../models/watch.js';
import { alertKey } from '../../rules/alerts.js';
import { contactFindings } from '../../rules/watch/contact.js';
import { CONTACT_CODES } from '../../rules/watch/findings.js';
import { underSiteLock, watchEachSite } from '../watch/eachSite.js';

// After a step of the clock, or a machine's sleep, every gateway seems silent until its next call.
const SETTLE_MS = 15_000;

export const everyMs = 5000;

/** The findings of every site, or of one, each with its `siteId`. */
async function findingsAt(db, times, siteId) {
  const quietBySite = new Map();
  for (const pump of await quietDispensers(db, times.now).where(siteId ? { siteId } : {}))
    entryOf(quietBySite, pump.siteId, Array).push(pump);
  const sites = await sitesWithSilence(db, times.now).where(siteId ? { id: siteId } : {});
  return sites.flatMap((site) =>
    contactFindings(site, quietBySite.get(site.id) ?? [], times).map((found) => ({ ...found, siteId: site.id })),
  );
}

/** Looks at the whole fleet without any lock, and gives the few sites whose alerts are out of date. */
async function sitesToUpdate(db, times) {
  const keyOf = (alert) => alert.siteId + alertKey(alert);
  const unexplained = new Map((await unresolvedServerAlerts(db, CONTACT_CODES)).map((alert) => [keyOf(alert), alert]));
  const siteIds = new Set();
  for (const found of await findingsAt(db, times)) {
    const alert = unexplained.get(keyOf(found));
    if (alert ? alert.message !== (found.message ?? alert.message) : found.due) siteIds.add(found.siteId);
    unexplained.delete(keyOf(found));
  }
  for (const { siteId } of unexplained.values()) siteIds.add(siteId);
  return siteIds;
}

export async function run(services) {
  const { db, clock, serverRun } = services;
  const steady = await serverRun.mark();
  const since = steady.endedAt - steady.startedAt < SETTLE_MS ? steady.startedAt : await watchedSince(db, clock());
  const times = () => ({ now: clock(), watchedSince: since });

  await watchEachSite(services, await sitesToUpdate(db, times()), (siteId) =>
    underSiteLock(db, siteId, async (trx) =>
      applyFindings(trx, { siteId, codes: CONTACT_CODES, now: clock() }, await findingsAt(trx, times(), siteId)),
    ),
  );
}
