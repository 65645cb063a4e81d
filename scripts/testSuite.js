// `npm run test:server`, `test:app` and `test:browser`. Every argument but `--postgres` goes to the suite's runner.
import { installLibraries } from './libraries.js';
import { startPostgres } from './postgres.js';
import { testApp, testBrowser, testServer } from './suites.js';

const SUITES = { server: testServer, app: testApp, browser: testBrowser };

const [suite, ...args] = process.argv.slice(2).filter((arg) => arg !== '--postgres');

await installLibraries();
await SUITES[suite](args, process.argv.includes('--postgres') ? await startPostgres() : process.env.TEST_DATABASE_URL);
