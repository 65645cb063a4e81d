import { databaseFile } from '../database/dataFolder.js';
import { createWorkerPool } from './workerPool.js';

/**
 * SQLite copies its WAL into the database during whichever commit fills it, and every request waits for the disk. Work
 * that writes much calls `run` between its steps, which does that copying on another thread.
 */
export function createCheckpoints({ dataDir, databaseUrl }) {
  if (databaseUrl || !dataDir) return { run() {}, close() {} };
  const pool = createWorkerPool(new URL('./checkpointWorker.js', import.meta.url), { maxThreads: 1 });
  return {
    // After a failure the next commit does the copying, and reports what is wrong.
    run: () => pool.run(databaseFile(dataDir)).catch(() => {}),
    close: () => pool.close(),
  };
}
