import { createLogger } from '../services/logging.js';
import { startServer } from '../start.js';
import { askedToStop, webDir } from './lifecycle.js';
import { createProgress } from './progress.js';
import { readSettings } from './settings.js';

export default async function serve(_options, { args: [stray] }) {
  if (stray) throw new Error(`Unknown command '${stray}'. See --help.`);
  const { network, storage, admin, mail, logLevel } = readSettings();
  const progress = createProgress();
  const server = await startServer({
    ...network,
    ...storage,
    admin,
    mail,
    webDir,
    logger: createLogger(logLevel),
    onUpgrade: (text, endsStep) => progress(`Upgrading the database: ${text}`, endsStep),
  });
  const stop = askedToStop();

  if (server.createdAdmin) {
    const { email, password } = server.createdAdmin;
    console.log(`First administrator: ${email}`);
    console.log(admin.password ? 'Password: as set in ADMIN_PASSWORD' : `Password, shown only this once: ${password}`);
  }
  console.log(`Data is kept in ${storage.dataDir ?? 'PostgreSQL'}`);
  if (!webDir) console.log('Serving the API only. `npm start` also builds and serves the app.');
  console.log(`Fuel Pump Monitoring is running at ${server.url}`);

  await stop;
  await server.close();
}
