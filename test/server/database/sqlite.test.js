import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '../../../server/database/index.js';
import { refusalOf } from '../support/client.js';
import { sale } from '../support/events.js';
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
  await end();
  expect(new Set(await site.send(...events))).toEqual(new Set(['accepted']));
  expect((await site.row()).sales).toBe(500);
}

test('a reopened database still syncs every commit to disk', async () => {
  await server.restart();
  expect((await server.db.raw('pragma synchronous'))[0].synchronous).toBe(2);
});

test('a full database gives a 503, stores nothing, and takes the batch once there is room', () =>
  expectRecovery({
    begin: () => server.db.raw('pragma max_page_count = 1'),
    end: () => server.db.raw('pragma max_page_count = 1000000'),
  }));

test('a database that another program has locked gives a 503 until it lets go', async () => {
  const other = openDatabase({ dataDir });
  let held;
  await expectRecovery({ begin: async () => (held = await other.transaction()), end: () => held.commit() });
  await other.destroy();
});
