import { chmodSync, existsSync, readdirSync, statSync, watch } from 'node:fs';
import { once } from 'node:events';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { createClient, signIn } from '../../server/simulator/apiClient.js';
import { onPostgres } from '../server/support/database.js';
import { alert } from '../server/support/events.js';
import { launch, launchServer, ROOT, runToEnd, scratchFolder, scratchStorage } from './support/cli.js';
import { ADMIN, allTransactions, openStation, saleNow } from './support/station.js';
import { afterTest, until } from './support/waiting.js';

const FILE = 'fuel-pump-monitoring.sqlite';
const failure = (words) => ({ code: 1, stderr: expect.stringContaining(words) });

test("the database and its WAL are the owner's alone, existing ones too", async () => {
  const DATA_DIR = scratchFolder();
  const files = [FILE, `${FILE}-wal`, `${FILE}-shm`].map((name) => join(DATA_DIR, name));
  const openToOthers = () => files.filter((file) => statSync(file).mode & 0o077);

  const first = await launchServer({ DATA_DIR });
  expect(openToOthers()).toEqual([]);
  await first.stop('SIGKILL');
  for (const file of files) chmodSync(file, 0o644);
  await launchServer({ DATA_DIR });
  expect(openToOthers()).toEqual([]);
});

test('a second server on one folder is refused, while reset-code runs beside the first', async () => {
  const DATA_DIR = scratchFolder();
  const { url } = await launchServer({ DATA_DIR });
  expect(await runToEnd([], { DATA_DIR })).toMatchObject(failure('Another server is already running'));
  expect(await runToEnd(['reset-code', ADMIN.email], { DATA_DIR })).toMatchObject({ code: 0 });
  expect((await fetch(`${url}/api/health`)).headers.get('keep-alive')).toBe('timeout=130');
});

test('an interrupted backup leaves nothing under its name', async () => {
  const [DATA_DIR, folder] = [scratchFolder(), scratchFolder()];
  await (await launchServer({ DATA_DIR })).stop();
  new Database(join(DATA_DIR, FILE)).exec('create table bulk as select zeroblob(100000000)').close();

  const watcher = watch(folder);
  afterTest(() => watcher.close());
  const backup = launch(['backup', join(folder, 'copy')], { DATA_DIR });
  await once(watcher, 'change');
  await backup.stop('SIGKILL');
  expect(readdirSync(folder)).not.toContain('copy');
});

(existsSync('/dev/full') ? test : test.skip)(
  'with no room for its log or its data, the server answers 503 and lives',
  async () => {
    const DATA_DIR = scratchFolder();
    const first = await launchServer({ DATA_DIR });
    const { admin, gateway } = await openStation(first.url);
    await first.stop();

    // No file may grow past 256 KB, and nothing can be printed.
    const script = `trap '' XFSZ; ulimit -f 512; exec "$0" "$1" >/dev/full 2>&1`;
    launch(
      [],
      { DATA_DIR, PORT: new URL(first.url).port },
      { command: ['sh', '-c', script, process.execPath, join(ROOT, 'server/cli/index.js')] },
    );
    await until(() => admin.get('/health').catch(() => false));

    for (let attempt = 0; attempt < 3; attempt += 1) {
      await expect(
        gateway.post('/gateway/events', { events: Array.from({ length: 1000 }, () => saleNow()) }),
      ).rejects.toMatchObject({ status: 503 });
    }
    await expect(admin.get('/health')).rejects.toMatchObject({ status: 503 });
    expect((await admin.get('/dashboard')).totals.sales).toBe(0);
  },
);

test('the simulator refuses a site that has real sales', async () => {
  const { url } = await launchServer(await scratchStorage());
  const { admin, site, gateway } = await openStation(url);
  await gateway.post('/gateway/events', { events: [saleNow()] });
  expect(await runToEnd(['simulate', '--url', url, '--key', site.key, '--days', '1'])).toMatchObject(
    failure('has real sales'),
  );
  expect((await admin.get('/transactions')).total).toBe(1);
});

(onPostgres ? test : test.skip)('SQLite is copied whole into an empty PostgreSQL, and is left as it was', async () => {
  const DATA_DIR = scratchFolder();
  const before = await launchServer({ DATA_DIR });
  const { admin, site, gateway } = await openStation(before.url);
  await gateway.post('/gateway/events', {
    events: [alert(), ...Array.from({ length: 60 }, () => saleNow({ paymentMethod: 'Tiền mặt' }))],
  });
  const report = await admin.post('/reports', { type: 'sales_summary', from: site.date, to: site.date });
  await until(async () => (await admin.get(`/reports/${report.id}`)).state === 'ready');
  const readAll = (user) =>
    Promise.all([allTransactions(user), user.get('/alerts'), user.get('/audit'), user.get(`/reports/${report.id}`)]);
  const original = await readAll(admin);

  const { DATABASE_URL } = await scratchStorage();
  const copy = () => runToEnd(['copy-to-postgres', DATABASE_URL], { DATA_DIR });
  expect(await copy()).toMatchObject(failure('already running'));
  await before.stop();
  const { mtimeMs } = statSync(join(DATA_DIR, FILE));
  expect(await copy()).toMatchObject({ code: 0, stdout: expect.stringContaining('sales: 60 of 60 rows') });
  expect(await copy()).toMatchObject(failure('not empty'));
  expect(statSync(join(DATA_DIR, FILE)).mtimeMs).toBe(mtimeMs);

  const { url } = await launchServer({ DATABASE_URL });
  const signedIn = await signIn(url, ADMIN);
  expect(await readAll(createClient(url, admin.token))).toEqual(original);
  await createClient(url, site.key).post('/gateway/events', { events: [saleNow()] });
  await signedIn.post(`/sites/${site.id}/gateway-key`);
  expect((await signedIn.get('/dashboard')).totals.sales).toBe(61);
});
