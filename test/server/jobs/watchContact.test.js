import { heartbeat, sale } from '../support/events.js';
import { testServer } from '../support/server.js';
import { tradeAt } from '../support/trade.js';

const server = testServer();
const nothing = () => {};
let site;
let trade;

beforeEach(async () => {
  await server.db('server_runs').delete();
  site = await server.addSite({ pumps: [1, 2, 3] });
  trade = tradeAt(server, site);
});

describe('a silent gateway', () => {
  test('is one alert after 5 minutes, with none for its pumps, until it calls again', async () => {
    const { cursor } = await server.admin.get('/alerts/feed');
    await trade.beat();
    await trade.pass(4, nothing);
    expect(await trade.noticed()).toEqual([]);
    await trade.pass(6, nothing);
    const silent = {
      code: 'GATEWAY_SILENT',
      severity: 'warning',
      dispenserId: null,
      message: 'Nothing from the gateway since 13:00.',
    };
    expect((await server.admin.get('/alerts/feed', { after: cursor })).items).toMatchObject([silent]);
    await trade.pass(1);
    expect(await trade.noticed()).toEqual([]);
  });

  test('is never raised for a site that has not connected, and ends when its site is archived', async () => {
    await trade.pass(6, nothing);
    expect(await trade.noticed()).toEqual([]);
    await trade.beat();
    await trade.pass(6, nothing);
    await site.edit({ archived: true });
    await trade.pass(1, nothing);
    expect(await server.db('alerts').where({ siteId: site.id }).pluck('state')).toEqual(['resolved']);
  });

  test("is never raised in the first 5 minutes after the server's own downtime", async () => {
    await trade.pass(1);
    await server.close();
    server.advance(3600);
    await server.start();
    await trade.pass(4, nothing);
    expect(await trade.noticed()).toEqual([]);
    await trade.pass(1, nothing);
    expect(await trade.noticed()).toMatchObject([{ code: 'GATEWAY_SILENT' }]);

    await server.restart();
    await trade.pass(1, nothing);
    expect(await trade.noticed()).toMatchObject([{ code: 'GATEWAY_SILENT', count: 1 }]);
  });
});

describe('an offline pump', () => {
  test('is raised after 5 minutes while its gateway calls, but not one never heard from', async () => {
    await trade.beat([1, 2]);
    await trade.pass(4, () => trade.beat([1]));
    expect(await trade.noticed()).toEqual([]);
    await trade.pass(1, () => trade.beat([1]));
    expect(await trade.noticed()).toMatchObject([
      { code: 'PUMP_OFFLINE', dispenserName: 'Pump 2', message: 'No heartbeat since 13:00.' },
    ]);
    expect((await site.dashboard()).problem).toMatchObject({ kind: 'long_offline', count: 1, dispenserName: 'Pump 2' });
    expect((await server.admin.get('/dispensers', { longOffline: true })).total).toBe(1);
    await trade.pass(1);
    expect(await trade.noticed()).toEqual([]);
  });

  test('is raised for every pump if the gateway calls with no heartbeats', async () => {
    await trade.beat();
    await trade.pass(5, () => site.send());
    expect(await trade.noticed()).toMatchObject(Array(3).fill({ code: 'PUMP_OFFLINE' }));
  });

  test('is never raised while a gateway that was away sends its backlog first', async () => {
    await trade.beat();
    server.advance(3 * 3600);
    await trade.pass(8, () => trade.sold(2, 1));
    await trade.pass(1, () => trade.sold(1, 0));
    await trade.pass(1);
    expect(await server.db('alerts').where({ siteId: site.id, code: 'PUMP_OFFLINE' })).toEqual([]);
  });
});

describe("a gateway's clock", () => {
  const sellOffBy = (minutes) => async () => {
    await site.send(sale({ endedAt: server.time + minutes * 60_000 }), heartbeat());
    await trade.beat();
  };

  test.each([
    [-60, '1 hour slow'],
    [25, '25 minutes fast'],
  ])('that is %i minutes out is raised after half an hour, until it is right', async (minutes, words) => {
    await trade.pass(30, sellOffBy(minutes));
    expect(await trade.noticed()).toEqual([]);
    await trade.pass(1, sellOffBy(minutes));
    expect(await trade.noticed()).toMatchObject([{ code: 'GATEWAY_CLOCK', message: expect.stringContaining(words) }]);
    await trade.pass(1, sellOffBy(0));
    expect(await trade.noticed()).toEqual([]);
  });

  test('is never blamed for a backlog, however slowly that is sent', async () => {
    let behind = 120;
    await trade.pass(45, () => sellOffBy(-(behind -= 2))());
    expect(await trade.noticed()).toEqual([]);
  });
});
