import { entryOf } from '../entryOf.js';
import { databaseUnavailable } from '../errors.js';
import { createTurns } from '../inTurns.js';
import { readDashboard } from './dashboardReading.js';
import { createWorkerPool } from './workerPool.js';

const WORKER = {
  maxThreads: 1,
  niceIncrement: 0,
  concurrentTasksPerWorker: 4,
  // With Atomics an idle thread is paused, and would not see its connections to PostgreSQL close.
  atomics: 'disabled',
  // Starting the thread again would cost the next viewer half a second.
  idleTimeout: Infinity,
  resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 },
};

/**
 * Reads Dashboards on a thread of their own, where no gateway waits for them. A database in memory cannot be shared.
 *
 * Identical requests that arrive during a reading share the next one. So many viewers cannot build a queue, and no
 * reply is older than its request.
 */
export function createDashboards({ db, clock }, location) {
  const pool =
    (location.dataDir || location.databaseUrl) &&
    createWorkerPool(new URL('./dashboardWorker.js', import.meta.url), { ...WORKER, workerData: location });
  const { inTurn } = createTurns();
  const notBegun = new Map();

  async function readNow(asked) {
    const request = { ...asked, now: clock() };
    const reply = await (pool ? pool.run(request) : readDashboard(db, request));
    if (!reply) throw databaseUnavailable();
    return reply;
  }

  return {
    read(request) {
      const key = JSON.stringify(request);
      function begin() {
        notBegun.delete(key);
        return readNow(request);
      }
      return entryOf(notBegun, key, () => inTurn(key, begin));
    },
    close: () => pool && pool.destroy(),
  };
}
