import { isOutage, locationForWorker } from '../database/index.js';
import { claimReport, finishReport, updateClaimed } from '../models/reports.js';
import { loggable } from '../services/logging.js';
import { createWorkerPool } from '../services/workerPool.js';

const LEASE_MS = 15_000;
const TICK_MS = 2000;
const MAX_ATTEMPTS = 5;

/**
 * Runs queued reports one at a time in a worker thread. A running report's lease is renewed on every tick, so one
 * whose server died is soon free for the next server that looks.
 */
export function startReportRunner({ db, location, clock, logger }) {
  const pool = createWorkerPool(new URL('./reportWorker.js', import.meta.url), {
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 128 },
  });
  const log = (error) => logger.error(loggable(error), 'Reports could not be run');
  // Shared with the worker, which stops between sites: ending a thread inside SQLite can abort the process.
  const stopFlag = new Uint8Array(new SharedArrayBuffer(1));
  let closed = false;
  let current = null;
  let draining = null;
  let lookAgain = false;

  async function run(report) {
    try {
      if (report.attempt > MAX_ATTEMPTS) throw new Error(`Report ${report.id} was interrupted too many times`);
      const task = { location: await locationForWorker(db, location), report, now: clock(), stopFlag };
      const result = await pool.run(task);
      if (result) return await finishReport(db, report, result);
    } catch (error) {
      log(error);
      if (!isOutage(error)) return updateClaimed(db, report, { state: 'failed' });
    }
    // After an outage the lease is left to run out, which spaces the attempts.
    return updateClaimed(db, report, { state: 'queued', ...(closed && { leaseEndsAt: 0 }) });
  }

  async function drain() {
    while (lookAgain && !closed) {
      lookAgain = false;
      current = await claimReport(db, clock(), clock() + LEASE_MS);
      if (!current) continue;
      await run(current).finally(() => (current = null));
      lookAgain = true;
    }
  }

  function wake() {
    lookAgain = true;
    draining ??= drain()
      .catch(log)
      .finally(() => (draining = null));
  }

  const ticker = setInterval(() => {
    if (current) updateClaimed(db, current, { leaseEndsAt: clock() + LEASE_MS }).catch(log);
    else wake();
  }, TICK_MS);
  wake();

  return {
    wake,
    async close() {
      closed = true;
      clearInterval(ticker);
      stopFlag[0] = 1;
      await draining;
      await pool.destroy();
    },
  };
}
