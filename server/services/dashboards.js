import { databaseUnavailable } from '../errors.js';
import { readDashboard } from './dashboardReading.js';
import { createWorkerPool } from './workerPool.js';

const WORKER = {
  maxThreads: 1,
  niceIncrement: 0,
  idleTimeout: 600_000,
  resourceLimits: { maxYoungGenerationSizeMb: 8 },
};

/**
 * Reads Dashboards. SQLite's queries block their thread, so a data folder is read on another, where no gateway waits.
 *
 * Identical requests that arrive during a reading share the next one. So many viewers cannot build a queue, and no
 * reply is older than its request.
 */
export function createDashboards({ db, clock }, { dataDir, databaseUrl }) {
  const pool =
    dataDir && !databaseUrl ? createWorkerPool(new URL('./dashboardWorker.js', import.meta.url), WORKER) : null;
  const latest = new Map();

  async function readNow(request) {
    const now = clock();
    const reply = await (pool ? pool.run({ ...request, now, dataDir }) : readDashboard(db, { ...request, now }));
    if (!reply) throw databaseUnavailable();
    return reply;
  }

  return {
    read(request) {
      const key = JSON.stringify(request);
      const before = latest.get(key);
      if (before && !before.begun) return before.reply;

      const reading = { begun: false };
      reading.reply = Promise.allSettled([before?.reply])
        .then(() => {
          reading.begun = true;
          return readNow(request);
        })
        .finally(() => latest.get(key) === reading && latest.delete(key));
      latest.set(key, reading);
      return reading.reply;
    },
    close: () => pool?.destroy(),
  };
}
