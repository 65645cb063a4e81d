import { insertReport } from '../../../server/models/reports.js';
import { inParallel } from '../support/client.js';
import { sale } from '../support/events.js';
import { TestServer, testServer } from '../support/server.js';

const server = testServer();
const TODAY = { type: 'sales_summary', from: '2026-06-10', to: '2026-06-10' };

/** A report as a server that died while running it would have left it. */
async function abandoned(fields) {
  const row = { ...TODAY, state: 'running', attempt: 1, createdBy: server.admin.id, createdAt: server.time };
  return { id: await insertReport(server.db, { ...row, leaseEndsAt: server.time + 15_000, ...fields }, {}) };
}

beforeEach(async () => (await server.addSite()).send(sale()));

test('reports cut short by a stop are finished after the restart', async () => {
  const queued = await inParallel(3, () => server.admin.post('/reports', TODAY));
  await server.restart();
  for (const report of queued)
    expect(await server.finished(report)).toMatchObject({ state: 'ready', summary: { sales: 1 } });
});

test("a dead server's report is taken over once its lease ends, and not before", async () => {
  const report = await abandoned();
  await server.report();
  expect(await server.admin.get(`/reports/${report.id}`)).toMatchObject({ state: 'running', fileUrl: null });
  expect(await server.admin.status(`GET /reports/${report.id}/file`)).toBe(409);
  server.advance(16);
  expect(await server.finished(report)).toMatchObject({ state: 'ready', summary: { sales: 1 } });
});

test('a report that throws, or keeps being interrupted, fails without holding up the next', async () => {
  const broken = [await abandoned({ type: 'unknown' }), await abandoned({ attempt: 5 })];
  server.advance(16);
  expect((await server.report()).state).toBe('ready');
  for (const report of broken) expect((await server.finished(report)).state).toBe('failed');
});

test('reports work on a database in memory', async () => {
  const inMemory = await new TestServer().start();
  try {
    await (await inMemory.addSite()).send(sale(), sale());
    expect((await inMemory.report()).summary.sales).toBe(2);
  } finally {
    await inMemory.close();
  }
});

test('one user can have 20 reports waiting', async () => {
  for (let count = 0; count < 20; count += 1) await abandoned();
  expect(await server.admin.status('POST /reports', TODAY)).toBe(429);
  await server.db('reports').delete();
});
