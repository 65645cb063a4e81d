import { importFolder } from '../importFolder.js';
import { loggable } from '../services/logging.js';

/**
 * Runs each job in `periodic/`, which exports `everyMs` and `run(services)`. A job never overlaps itself in one
 * process, but every server runs it. Without `timed` they run only on `runJobs`, as tests want.
 */
export async function startScheduler(services, { timed = true } = {}) {
  const jobs = await importFolder(new URL('./periodic/', import.meta.url));
  const running = new Map();

  function run(name) {
    const turn = Promise.allSettled([running.get(name)])
      .then(() => jobs.get(name).run(services))
      .finally(() => running.get(name) === turn && running.delete(name));
    running.set(name, turn);
    return turn;
  }

  function tick(name) {
    if (!running.has(name))
      run(name).catch((error) => services.logger.error(loggable(error), `The job ${name} failed`));
  }

  const timers = timed ? [...jobs].map(([name, { everyMs }]) => setInterval(tick, everyMs, name)) : [];

  return {
    /** Runs the named jobs now, or else all of them. */
    async runJobs(...names) {
      for (const name of names.length > 0 ? names : jobs.keys()) await run(name);
    },

    async close() {
      timers.forEach(clearInterval);
      await Promise.allSettled(running.values());
    },
  };
}
