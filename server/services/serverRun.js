import { inTransaction } from '../database/transactions.js';
import { cancelBreaksAfter, extendRun, insertRun, recordLastGatewayCall } from '../models/serverRuns.js';
import { MINUTE } from '../rules/time.js';
import { loggable } from './logging.js';

/** Two marks further apart than this are not one stretch of the clock. */
const LONGEST_STEP_MS = 1.5 * MINUTE;

/** Keeps the record of when this server was running, so that its own absence is not blamed on pumps and gateways. */
export async function startServerRun({ db, clock, logger }) {
  await recordLastGatewayCall(db);
  let run = await insertRun(db, clock(), { afterBreak: true });
  let lostDatabase = false;

  async function advance(trx) {
    const now = clock();
    if (now >= run.endedAt && now - run.endedAt <= LONGEST_STEP_MS) return extendRun(trx, run, now);
    if (!lostDatabase) await cancelBreaksAfter(trx, run);
    return insertRun(trx, now, { afterBreak: lostDatabase });
  }

  /** Records that the server is running now. Gives the stretch for which its clock has run steadily. */
  async function mark() {
    try {
      run = await inTransaction(db, advance, { durable: false });
      lostDatabase = false;
      return run;
    } catch (error) {
      lostDatabase = true;
      throw error;
    }
  }

  return { mark, close: () => mark().catch((error) => logger.warn(loggable(error), 'The stop was not recorded')) };
}
