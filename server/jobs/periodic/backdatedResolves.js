import { inTransaction } from '../../database/transactions.js';
import { dueResolves, loadAlertBatch, saveAlertBatch } from '../../models/alerts.js';
import { lockSite } from '../../models/sites.js';
import { applyDueResolves } from '../../rules/alertOrder.js';
import { loggable } from '../../services/logging.js';

export const everyMs = 5000;

export async function run({ db, clock, logger }) {
  const now = clock();
  for (const { siteId, code } of await dueResolves(db, now)) {
    await inTransaction(db, async (trx) => {
      await lockSite(trx, siteId);
      const alerts = await loadAlertBatch(trx, { siteId, codes: [code], now });
      applyDueResolves(alerts);
      await saveAlertBatch(trx, alerts);
    }).catch((error) => logger.warn({ ...loggable(error), siteId }, 'An alert could not be cleared yet'));
  }
}
