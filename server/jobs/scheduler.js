import { importFolder } from '../importFolder.js';
import { createTurns } from '../inTurns.js';
import { loggable } from '../services/logging.js';

/**
 * Runs each job in `periodic/`, which exports `everyMs` and `run(services)`. A job never overlaps itself in one
 * process, but every server runs it. Without `timed` they run only on `runJobs`, as tests want.
 */
export async function startScheduler(services, { timed = true } = {}) {
  const jobs = await importFolder(new URL('./periodic/', import.meta.url));
  const { inTurn, isBusy, allEnded } = createTurns();
  const run = (name) => inTurn(name, () => jobs.get(name).run(services));

  function tick(name) {
    if (!isBusy(name)) run(name).catch((error) => services.logger.error(loggable(error), `The job ${name} failed`));
  }

  const timers = timed ? [...jobs].map(([name, { everyMs }]) => setInterval(tick, everyMs, name)) : [];

  return {
    /** Runs the named jobs now, or else all of them. */
    async runJobs(...names) {
      for (const name of names.length > 0 ? names : jobs.keys()) await run(name);
    },

    async close() {
      timers.forEach(clearInterval);
      await allEnded();
    },
  };
}
