import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { applyEvents } from '../../../server/ingest/index.js';
import { lockSite } from '../../../server/models/sites.js';
import { readEvent } from '../../../server/schemas/events.js';
import { startServer } from '../../../server/start.js';
import { clientOf, expectHeld, inParallel, promptly, refusalOf } from '../support/client.js';
import { onPostgres, scratchDatabase } from '../support/database.js';
import { alert, heartbeat, sale } from '../support/events.js';
import { testServer } from '../support/server.js';

/** A loopback relay to the test database that can be cut and restored. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let open = true;
  const relay = createServer((socket) => {
    sockets.add(socket);
    if (open) pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    else socket.destroy();
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    databaseUrl: url.href,
    restore: () => (open = true),
    cut() {
      open = false;
      for (const socket of sockets) socket.destroy();
    },
  };
}

(onPostgres ? describe : describe.skip)('two servers on one PostgreSQL', () => {
  const server = testServer();
  let relay;
  let second;
  let site;
  const atSecond = ({ token }) => clientOf(second, token);
  const unlock = (user) => user.status(`POST /dispensers/${site.pumpIds[1]}/commands`, { type: 'unlock' });

  beforeAll(async () => {
    relay = await relayTo(server.settings.databaseUrl);
    second = await startServer({ ...server.settings, databaseUrl: relay.databaseUrl });
  });
  beforeEach(async () => {
    site = await server.addSite();
  });
  afterAll(() => second.close());

  test('start together on an empty database, and make one administrator', async () => {
    const database = await scratchDatabase();
    const started = await inParallel(3, () => startServer(database.location));
    await Promise.all(started.map(({ close }) => close()));
    await database.remove();
    expect(started.filter(({ createdAdmin }) => createdAdmin)).toHaveLength(1);
  });

  test('store a sale sent to both once, and keep one command pending', async () => {
    const events = Array.from({ length: 50 }, () => sale());
    await Promise.all(
      [site.gateway, atSecond(site.gateway)].map((gateway) => gateway.post('/gateway/events', { events })),
    );
    expect((await site.row()).sales).toBe(50);
    expect((await Promise.all([server.admin, atSecond(server.admin)].map(unlock))).sort()).toEqual([201, 409]);
  });

  test('run each report once', async () => {
    const reports = await inParallel(8, (index) =>
      server.report({}, index % 2 ? server.admin : atSecond(server.admin)),
    );
    expect(reports.map(({ state }) => state)).toEqual(Array(8).fill('ready'));
    expect(await server.db('reports').pluck('attempt')).toEqual(Array(8).fill(1));
  });

  async function expectPollsWoken() {
    const { cursor } = await server.admin.get('/alerts/feed');
    const commands = atSecond(site.gateway).get('/gateway/commands', { wait: 30 });
    const alerts = atSecond(server.admin).get('/alerts/feed', { after: cursor, wait: 30 });
    await expectHeld(Promise.race([commands, alerts]));
    await unlock(server.admin);
    expect((await promptly(commands)).items).toHaveLength(1);
    await site.send(alert());
    expect((await promptly(alerts)).items).toHaveLength(1);
  }

  test("wake each other's held polls", expectPollsWoken);

  test('let every other site and reader carry on while one is frozen in mid-batch', async () => {
    const other = await server.addSite();
    const frozen = await second.db.transaction();
    const events = [sale(), alert()].map((raw) => readEvent(raw, { timeZone: 'UTC', now: server.time }));
    await applyEvents({ db: frozen, site: await lockSite(frozen, site.id), now: server.time }, events);

    const waiting = inParallel(30, () => Promise.all([site.send(sale()), site.send(heartbeat())]));
    expect(await promptly(inParallel(10, () => other.send(heartbeat())))).toEqual(Array(10).fill(['accepted']));
    await expectHeld(waiting);
    expect(await promptly(other.send(sale(), alert()))).toEqual(['accepted', 'accepted']);
    expect((await promptly(server.admin.get('/dashboard'))).totals.sales).toBe(1);
    expect(await promptly(server.nobody.status('GET /health'))).toBe(200);

    await frozen.commit();
    await waiting;
    expect((await site.row()).sales).toBe(31);
  });

  test('raise a noticed fault once', async () => {
    await site.send(sale({ totalizerEnd: 100 }), sale({ totalizerEnd: 900 }));
    for (let minute = 0; minute < 6; minute += 1) {
      server.advance(60);
      await Promise.all([server.runJobs(), second.runJobs()]);
    }
    expect((await site.alerts()).map(({ code, count }) => [code, count]).sort()).toEqual([
      ['GATEWAY_SILENT', 1],
      ['UNRECORDED_FUEL', 1],
    ]);
  });

  test('answer 503 while cut off, even in mid-batch, and then recover by themselves', async () => {
    const post = () =>
      atSecond(site.gateway).call('POST /gateway/events', { events: [sale({ externalId: 'cut off' })] });
    const blocker = await server.db.transaction();
    await blocker.raw('lock table sales in share mode');
    const interrupted = post();
    await expectHeld(interrupted);
    relay.cut();
    await blocker.commit();
    for (const reply of [
      interrupted,
      post(),
      atSecond(server.admin).call('GET /dashboard'),
      atSecond({}).call('GET /health'),
    ]) {
      expect(await refusalOf(reply)).toMatchObject({ status: 503, code: 'unavailable' });
    }
    expect((await site.row()).sales).toBe(0);

    relay.restore();
    expect((await post()).body).toEqual({ results: [{ status: 'accepted' }] });
    await expectPollsWoken();
  });
});
