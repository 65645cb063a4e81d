import { randomUUID } from 'node:crypto';
import { saveRows } from '../../../server/database/sql.js';
import { inParallel, refusalOf } from '../support/client.js';
import { testServer } from '../support/server.js';

const server = testServer();

test('too many alerts at once are refused with what to ask instead', async () => {
  expect(await refusalOf(server.admin.call('GET /alerts', { limit: 100_000 }))).toMatchObject({
    status: 400,
    message: expect.stringContaining('page=2'),
  });
});

test('a list of over 20,000 dispensers is refused and not cut, and can be read in pages', async () => {
  const { id: siteId } = await server.addSite({ pumps: [] });
  const rows = Array.from({ length: 20_001 }, (_, pumpNumber) => ({
    id: randomUUID(),
    siteId,
    pumpNumber,
    name: 'P',
    searchName: 'P',
    createdAt: 0,
  }));
  await saveRows(server.db, 'dispensers', rows);
  expect(await refusalOf(server.admin.call('GET /dispensers'))).toMatchObject({
    status: 400,
    message: expect.stringContaining('limit and page'),
  });
  expect(await server.admin.get('/dispensers', { limit: 10_000, page: 3 })).toMatchObject({
    total: 20_001,
    items: [{ pumpNumber: 20_000 }],
  });
});

test("one caller's 51st held poll is refused, and its places are free again afterwards", async () => {
  const { gateway } = await server.addSite();
  const statuses = await inParallel(51, () => gateway.status('GET /gateway/commands', { wait: 3 }));
  expect(statuses.filter((status) => status !== 200)).toEqual([429]);
  expect(await gateway.status('GET /gateway/commands', { wait: 0.01 })).toBe(200);
});
