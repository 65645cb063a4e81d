import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { databaseFile } from '../../../server/database/dataFolder.js';
import { withConnection } from '../../../server/database/driver.js';
import { openDatabase } from '../../../server/database/index.js';
import { refusalOf } from '../support/client.js';
import { alert, heartbeat, sale, saleStart } from '../support/events.js';
import { TestServer } from '../support/server.js';

const dataDir = await mkdtemp(path.join(tmpdir(), 'fuel-test-'));
const server = new TestServer();
beforeAll(() => server.start({ dataDir }));
afterAll(() => server.close().then(() => rm(dataDir, { recursive: true })));

async function expectRecovery({ begin, end }) {
  const site = await server.addSite();
  const events = Array.from({ length: 500 }, () => sale());
  await begin();
  expect(await refusalOf(site.gateway.call('POST /gateway/events', { events }))).toMatchObject({
    status: 503,
    code: 'unavailable',
  });
  expect((await site.row()).sales).toBe(0);
  expect(await server.nobody.status('GET /health')).toBe(503);
  await end();
  expect(new Set(await site.send(...events))).toEqual(new Set(['accepted']));
  expect((await site.row()).sales).toBe(500);
  expect(await server.nobody.status('GET /health')).toBe(200);
}

test('a reopened database syncs every commit to disk, but for a batch of mere heartbeats', async () => {
  const site = await server.addSite();
  await server.restart();
  // Triggers note the setting that each write is made under.
  await withConnection(server.db, (connection) =>
    connection.exec(`
      create temp table synced (fully);
      create temp trigger on_batch after update on sites
        begin insert into synced select synchronous = 2 from pragma_synchronous; end;
      create temp trigger on_feed after update on counters
        begin insert into synced select synchronous = 2 from pragma_synchronous; end;
      create temp trigger on_edit after update on users
        begin insert into synced select synchronous = 2 from pragma_synchronous; end`),
  );

  await site.send(heartbeat());
  await site.send(heartbeat(), sale());
  await site.send(saleStart());
  await server.db('users').update({ theme: 'dark' });
  await site.send(alert());
  expect(await server.db('synced').pluck('fully')).toEqual([0, 1, 0, 1, 1, 1]);
  await server.restart();
});

test('a full database gives a 503, stores nothing, and takes the batch once there is room', () =>
  expectRecovery({
    begin: () => server.db.raw('pragma max_page_count = 1'),
    end: () => server.db.raw('pragma max_page_count = 1000000'),
  }));

test('a database that another program has locked gives a 503 until it lets go', async () => {
  const other = openDatabase({ dataDir });
  await expectRecovery({ begin: () => other.raw('begin immediate'), end: () => other.raw('commit') });
  await other.destroy();
});

test("a pump's many waiting sales are all applied, without filling the WAL for another request to copy", async () => {
  const site = await server.addSite();
  for (let batch = 0; batch < 2; batch += 1) await site.send(...Array.from({ length: 1000 }, () => sale({ pump: 2 })));
  await server.db.raw('pragma wal_checkpoint(TRUNCATE)');

  await site.addPump(2);
  await server.runJobs('unfinishedEdits');
  expect(await site.row()).toMatchObject({ sales: 2000, refused: 0 });
  const [{ wal_autocheckpoint: pages }] = await server.db.raw('pragma wal_autocheckpoint');
  expect((await stat(`${databaseFile(dataDir)}-wal`)).size).toBeLessThan(pages * 4096);
});
