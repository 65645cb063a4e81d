import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { inTransaction, LockBusy } from '../../database/transactions.js';
import { lockSite } from '../../models/sites.js';
import { publishAlerts } from '../../services/alertFeed.js';
import { loggable } from '../../services/logging.js';

/** Runs `work(trx, site)` under the site's lock. What is lost with the power is found again, so it is not synced. */
export const underSiteLock = (db, siteId, work) =>
  inTransaction(db, async (trx) => work(trx, await lockSite(trx, siteId)), { durable: false, lockWaitMs: 250 });

/** Runs `watch(siteId)`, which says if it raised an alert. A site that is busy or fails waits for the next round. */
export async function watchEachSite(services, siteIds, watch) {
  for (const siteId of siteIds) {
    if (services.stopping.aborted) return;
    try {
      if (await watch(siteId)) await publishAlerts(services);
    } catch (error) {
      if (!(error instanceof LockBusy))
        services.logger.error({ ...loggable(error), siteId }, 'A site could not be watched');
    }
    await letRequestsRun();
  }
}
