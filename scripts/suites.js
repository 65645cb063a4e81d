// The test suites. Each passes `args` on to its runner.
import { buildForBrowsers } from './browserBuild.js';
import { provideChromium } from './chromium.js';
import { run } from './run.js';

/** On the PostgreSQL at `databaseUrl`, or else on SQLite. */
export const testServer = (args, databaseUrl) =>
  run(
    `Testing the server on ${databaseUrl ? 'PostgreSQL' : 'SQLite'}`,
    ['jest', '-c', 'jest.server.config.js', ...args],
    {
      env: {
        NODE_ENV: 'test',
        NODE_OPTIONS: '--experimental-vm-modules --disable-warning=ExperimentalWarning',
        TEST_DATABASE_URL: databaseUrl,
      },
    },
  );

export const testApp = (args) =>
  run('Testing the app for iOS and Android', ['jest', '-c', 'jest.app.config.js', ...args], {
    env: { NODE_ENV: 'test' },
  });

export async function testBrowser(args) {
  await buildForBrowsers();
  await run('Testing in a browser', ['playwright', 'test', ...args], {
    env: { CHROMIUM_PATH: await provideChromium() },
  });
}
