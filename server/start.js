import { pino } from 'pino';
import { createApp } from './app.js';
import { takeDataFolder } from './database/dataFolder.js';
import { createGroupCommit } from './database/groupCommit.js';
import { migrate, openDatabase } from './database/index.js';
import { startMailRunner } from './jobs/mailRunner.js';
import { finishRecounts } from './jobs/recount.js';
import { startReportRunner } from './jobs/reportRunner.js';
import { startScheduler } from './jobs/scheduler.js';
import { listen } from './listen.js';
import { readSigningSecret } from './models/sessions.js';
import { createFirstAdmin } from './services/administrators.js';
import { createCheckpoints } from './services/checkpoints.js';
import { createDashboards } from './services/dashboards.js';
import { createPasswords } from './services/passwords.js';
import { startServerRun } from './services/serverRun.js';
import { createThrottle } from './services/throttle.js';
import { createTokens } from './services/tokens.js';
import { createWakeups } from './services/wakeups.js';
import { createWriteHealth } from './services/writeHealth.js';

/**
 * Migrates the database and serves the API, and the browser build in `webDir` if given. With neither `databaseUrl`
 * nor `dataDir` the database is in memory. `now` is the server's only clock. `createdAdmin` is set when this start
 * made the first administrator. With `timedJobs: false` the periodic jobs run only on `runJobs()`.
 * `onUpgrade(text, endsStep)` hears the progress of an upgrade.
 */
export async function startServer(settings = {}) {
  const { host = '127.0.0.1', port = 0, databaseUrl, dataDir, now = Date.now, onUpgrade = () => {} } = settings;
  const logger = settings.logger ?? pino({ enabled: false });
  const clock = () => Math.floor(now());
  const location = { databaseUrl, dataDir };
  const releaseFolder = dataDir && !databaseUrl ? takeDataFolder(dataDir) : undefined;
  const db = openDatabase(location, logger);
  const throttles = { passwords: createThrottle(clock), codes: createThrottle(clock) };
  const stopper = new AbortController();
  const services = {
    db,
    clock,
    logger,
    throttles,
    passwords: createPasswords(),
    dashboards: createDashboards({ db, clock }, location),
    checkpoints: createCheckpoints(location),
    groupCommit: createGroupCommit(db),
    writeHealth: createWriteHealth(),
    stopping: stopper.signal,
  };
  let http;
  let scheduler;
  let stopping;

  async function stop() {
    stopper.abort();
    await Promise.all([http?.close(), services.wakeups?.close(), services.reportRunner?.close(), scheduler?.close()]);
    await Promise.all([services.mailRunner?.close(), services.passwords.close(), services.serverRun?.close()]);
    await Promise.all([services.dashboards.close(), services.checkpoints.close()]);
    await db.destroy();
    releaseFolder?.();
  }

  try {
    await migrate(db, { now: clock(), report: (text) => onUpgrade(text, true) });
    await finishRecounts(services, (done, all) =>
      onUpgrade(`counted the days of ${done} of ${all} sites`, done === all),
    );
    services.serverRun = await startServerRun(services);
    services.tokens = createTokens(await readSigningSecret(db));
    services.wakeups = await createWakeups({ db, databaseUrl, logger });
    services.reportRunner = startReportRunner({ db, location, clock, logger });
    services.mailRunner = settings.mail && (await startMailRunner(services, settings.mail));

    // The port is taken first: a start that fails on a busy one must not use up the password that is shown once.
    const serve = async () => (http = await listen(createApp(services, settings), { host, port }));
    services.ready = serve().then(() => createFirstAdmin(services, settings.admin));
    const createdAdmin = await services.ready;
    scheduler = await startScheduler(services, { timed: settings.timedJobs });
    return { url: http.url, db, createdAdmin, runJobs: scheduler.runJobs, close: () => (stopping ??= stop()) };
  } catch (error) {
    await stop();
    throw error;
  }
}
