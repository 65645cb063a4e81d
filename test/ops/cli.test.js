import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createClient, signIn } from '../../server/simulator/apiClient.js';
import { launch, launchServer, ROOT, runToEnd, scratchFolder, scratchStorage } from './support/cli.js';
import { ADMIN, openStation } from './support/station.js';

function expectOneLine({ code, stderr }, words) {
  expect(code).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(words)]);
}

test('--help names every command and setting, and --version gives the version', async () => {
  const { stdout } = await runToEnd(['--help']);
  const names = 'serve demo simulate backup reset-code HOST PORT DATA_DIR DATABASE_URL ADMIN_EMAIL TRUST_PROXY';
  for (const name of names.split(' ')) expect(stdout).toContain(name);
  expect((await runToEnd(['--version'])).stdout).toMatch(/^\d+\.\d+\.\d+\n$/);
});

describe('serve', () => {
  test.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['HOST', 'http://localhost'],
    ['DATABASE_URL', 'mysql://localhost/fuel'],
    ['DATA_DIR', join(ROOT, 'package.json')],
    ['ADMIN_EMAIL', 'admin'],
    ['ADMIN_PASSWORD', 'short'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ])('a bad %s gets one line that names it, and leaves no file', async (name, value) => {
    const cwd = scratchFolder();
    expectOneLine(await runToEnd([], { [name]: value }, { cwd }), `${name}: `);
    expect(readdirSync(cwd)).toEqual([]);
  });

  test('a busy port gets one line, and so does a database that is down, without its password', async () => {
    const first = await launchServer();
    const { port } = new URL(first.url);
    expectOneLine(await runToEnd([], { PORT: port }), `Port ${port} is already in use`);

    await first.stop();
    const down = await runToEnd([], { DATABASE_URL: `postgres://fuel:hidden-word@127.0.0.1:${port}/fuel` });
    expectOneLine(down, 'The database is unavailable');
    expect(down.stdout + down.stderr).not.toContain('hidden-word');
  });

  test('a mistyped command starts nothing', async () => {
    expectOneLine(await runToEnd(['bakup', 'file']), "Unknown command 'bakup'");
  });

  test('it reads .env, keeps its data in ./data, and prints a random password only on the first start', async () => {
    const cwd = scratchFolder();
    writeFileSync(
      join(cwd, '.env'),
      'ADMIN_EMAIL=" Owner@Example.com "\nDATABASE_URL=\nTRUST_PROXY=loopback, 10.0.0.0/8\n',
    );
    const first = await launchServer({ ADMIN_PASSWORD: '' }, { cwd });
    const [, password] = await first.printed(/once: (\S+)/);
    await first.stop();

    const second = await launchServer({ ADMIN_PASSWORD: '' }, { cwd });
    const owner = await signIn(second.url, { email: 'owner@example.com', password });
    expect((await owner.get('/users')).total).toBe(1);
    expect(second.output.stdout).not.toMatch(/password/i);
    expect(existsSync(join(cwd, 'data'))).toBe(true);
  });
});

test('reset-code lets a locked-out administrator back in while the server runs', async () => {
  const storage = await scratchStorage();
  const { url } = await launchServer(storage);
  expectOneLine(await runToEnd(['reset-code', 'nobody@example.com'], storage), 'No active administrator');

  const [, code] = /Code: (\S+)/.exec((await runToEnd(['reset-code', ADMIN.email], storage)).stdout);
  const renewed = { email: ADMIN.email, password: 'a new password' };
  await createClient(url).post('/auth/redeem', { ...renewed, code });
  expect(await (await signIn(url, renewed)).get('/me')).toMatchObject({ role: 'admin' });
});

test('simulate brings a new site to life, and says so when its key or address is wrong', async () => {
  const { url } = await launchServer();
  const { admin, site } = await openStation(url, { pumps: [4] });
  expectOneLine(await runToEnd(['simulate', '--url', url, '--key', 'wrong']), 'gateway key');
  expectOneLine(await runToEnd(['simulate', '--url', 'nowhere', '--key', site.key]), '--url: ');

  const simulator = launch(['simulate', '--url', `${url}/api/`], { GATEWAY_KEY: site.key });
  await simulator.printed(/Simulating Harbour Road: pump 4\n/);
  expect(await admin.get('/dashboard')).toMatchObject({ counts: { offline: 0 }, sites: [{ refused: 0 }] });
  expect((await simulator.stop('SIGINT')).code).toBe(0);
});
