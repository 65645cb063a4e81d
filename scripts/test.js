// `npm test`. The server's tests run on SQLite, and again on PostgreSQL when TEST_DATABASE_URL names one or
// `--postgres` asks for a scratch one.
import { parseArgs } from 'node:util';
import { buildForBrowsers } from './browserBuild.js';
import { provideChromium } from './chromium.js';
import { installLibraries } from './libraries.js';
import { startPostgres } from './postgres.js';
import { run } from './run.js';

const { values: options } = parseArgs({ options: { postgres: { type: 'boolean' } } });
process.env.NODE_ENV = 'test';

const testServer = (database, url) =>
  run(`Testing the server on ${database}`, ['jest', '-c', 'jest.server.config.js'], {
    env: { NODE_OPTIONS: '--experimental-vm-modules --disable-warning=ExperimentalWarning', TEST_DATABASE_URL: url },
  });

await installLibraries();
await run('Linting', ['eslint', '--max-warnings', '0', '.']);

await testServer('SQLite');
const postgresUrl = options.postgres ? await startPostgres() : process.env.TEST_DATABASE_URL;
if (postgresUrl) await testServer('PostgreSQL', postgresUrl);

await run('Testing the app for iOS and Android', ['jest', '-c', 'jest.app.config.js']);
await run(
  'Bundling the app for iOS and Android',
  ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', 'build/native'],
  { env: { NODE_ENV: 'production' } },
);

await buildForBrowsers();
await run('Testing in a browser', ['playwright', 'test'], { env: { CHROMIUM_PATH: await provideChromium() } });
