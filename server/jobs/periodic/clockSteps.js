// After the server's clock is set back, what was last heard "in the future" would count as online until then.
import { inTransaction } from '../../database/transactions.js';
import { dispensersAt, siteIdsHeardAfter, updateDispenser } from '../../models/dispensers.js';
import { absorbClockStep } from '../../models/offlineSpells.js';
import { lockSite, updateSite } from '../../models/sites.js';
import { CLOCK_TOLERANCE_MS, NO_LIVE_SALE, wasSeenInFuture } from '../../rules/liveness.js';

export const everyMs = 10_000;

export async function run({ db, clock }) {
  for (const siteId of await siteIdsHeardAfter(db, clock() + CLOCK_TOLERANCE_MS)) {
    await inTransaction(db, async (trx) => {
      const { lastGatewayAt } = await lockSite(trx, siteId);
      const now = clock();
      await updateSite(trx, siteId, { lastGatewayAt: Math.min(lastGatewayAt, now) });
      for (const dispenser of await dispensersAt(trx, siteId)) {
        if (!wasSeenInFuture(dispenser, now)) continue;
        await updateDispenser(trx, dispenser.id, { ...(await absorbClockStep(trx, dispenser, now)), ...NO_LIVE_SALE });
      }
    });
  }
}
