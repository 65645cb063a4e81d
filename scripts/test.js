// `npm test`. The server's tests run on SQLite, and again on PostgreSQL when TEST_DATABASE_URL names one or
// `--postgres` asks for a scratch one.
import { parseArgs } from 'node:util';
import { installLibraries } from './libraries.js';
import { startPostgres } from './postgres.js';
import { run } from './run.js';
import { testApp, testBrowser, testServer } from './suites.js';

const { values: options } = parseArgs({ options: { postgres: { type: 'boolean' } } });

await installLibraries();
await run('Linting', ['eslint', '--max-warnings', '0', '.']);
await run('Checking the formatting', ['prettier', '--check', '.']);

await testServer([]);
const postgresUrl = options.postgres ? await startPostgres() : process.env.TEST_DATABASE_URL;
if (postgresUrl) await testServer([], postgresUrl);

await testApp([]);
await run(
  'Bundling the app for iOS and Android',
  ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', 'build/native'],
  { env: { NODE_ENV: 'production' } },
);

await testBrowser([]);
