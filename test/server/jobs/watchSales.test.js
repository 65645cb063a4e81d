import { heartbeat } from '../support/events.js';
import { NOZZLES, testServer } from '../support/server.js';
import { tradeAt } from '../support/trade.js';

const HISTORY_HOURS = 9 * 24;
const server = testServer();
let site;
let trade;

beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2, 3] });
  trade = tradeAt(server, site);
});

/** What is noticed after usual trade, and then some hours of trade with these options. */
async function noticedAfter(hours, options, history = HISTORY_HOURS) {
  await trade.sold(history, hours);
  await trade.sold(hours, 0, options);
  await trade.pass(1);
  return trade.noticed();
}

/** Sells a few at once in each minute, while these pumps send heartbeats. */
const rush = (options, beats) => () =>
  site.send(...Array.from({ length: 10 }, () => trade.saleAt(server.time, options)), ...beats);

describe('a pump that has stopped selling', () => {
  test('is raised with its evidence, across a restart, and resolved by its next sale', async () => {
    const message = expect.stringMatching(/^No sale since 0\d:\d\d\. The other pumps made \d+\.$/);
    expect(await noticedAfter(8, { pumps: [1, 3] })).toMatchObject([
      { code: 'NO_SALES', dispenserName: 'Pump 2', message },
    ]);
    expect(await site.dashboard()).toMatchObject({ problem: { kind: 'noticed', message }, counts: { idle: 3 } });

    await server.restart();
    await site.send(trade.saleAt(server.time, { pumps: [2] }));
    await trade.pass(1);
    expect(await trade.noticed()).toEqual([]);
  });

  test('is found as live sales pass it by', async () => {
    expect(await noticedAfter(0)).toEqual([]);
    await trade.pass(
      5,
      rush(
        { pumps: [1, 3] },
        [1, 2, 3].map((pump) => heartbeat({ pump })),
      ),
    );
    expect(await trade.noticed()).toMatchObject([{ code: 'NO_SALES', dispenserName: 'Pump 2' }]);
  });

  test('is never raised with under 7 days of history', async () => {
    expect(await noticedAfter(24, { pumps: [1] }, 6 * 24)).toEqual([]);
  });

  test('is never raised for a closed site', async () => {
    await trade.sold(HISTORY_HOURS + 48, 48);
    await trade.pass(6);
    expect(await trade.noticed()).toEqual([]);
  });

  test.each([
    [
      'is raised for a long rest where the other pumps take none',
      [
        [1, 2, 3],
        [1, 2, 3],
      ],
      1,
    ],
    [
      'is not raised for the same rest where most pumps are coned off in turn',
      [
        [2, 3],
        [1, 3],
      ],
      0,
    ],
  ])('%s', async (_name, [openFirst, openNext], alerts) => {
    const salesAt = (pumps, count) => Array.from({ length: count }, () => trade.saleAt(server.time, { pumps }));
    for (let ago = HISTORY_HOURS; ago > 0; ago -= 24) {
      await trade.sold(ago, ago - 3, { pumps: openFirst });
      await trade.sold(ago - 3, ago - 6, { pumps: openNext });
      await trade.sold(ago - 6, ago - 24);
    }
    await site.send(...salesAt([3], 1));
    server.advance(1);
    await site.send(...salesAt([1, 2], 33));
    await trade.pass(1);
    expect(await trade.noticed()).toHaveLength(alerts);
  });

  test('is never raised for a pump that rests for half of every day', async () => {
    for (let ago = HISTORY_HOURS; ago > 0; ago -= 24) {
      await trade.sold(ago, ago - 12);
      await trade.sold(ago - 12, ago - 24, { pumps: [1, 3] });
    }
    await trade.pass(1);
    expect(await trade.noticed()).toEqual([]);
  });

  test.each([
    ['locked', [heartbeat({ pump: 2, locked: true })]],
    ['offline', []],
  ])('is never raised for sales made while it was %s, then or afterwards', async (_state, ownBeats) => {
    await noticedAfter(0);
    await trade.pass(12, rush({ pumps: [1, 3] }, [heartbeat(), heartbeat({ pump: 3 }), ...ownBeats]));
    await site.send(
      heartbeat({ pump: 2, locked: false }),
      trade.saleAt(server.time - 7_200_000, { totalizerEnd: null, pumps: [1] }),
    );
    await trade.pass(6);
    expect(await server.db('alerts').where({ siteId: site.id, code: 'NO_SALES' })).toEqual([]);
  });

  test('is never raised while a backlog comes one pump after another', async () => {
    await trade.sold(HISTORY_HOURS, 8);
    for (const pump of [1, 2, 3]) {
      await trade.sold(8, 0, { pumps: [pump] });
      await trade.beat();
      server.advance(5);
      await server.runJobs('watchSales');
    }
    await trade.pass(6);
    expect(await server.db('alerts').where({ siteId: site.id })).toEqual([]);
  });
});

describe('a grade that has stopped selling', () => {
  test('is one alert on the site, and none on the pump that sells nothing else', async () => {
    await trade.sold(HISTORY_HOURS, 8, { pumps: [3], nozzles: [1] });
    await trade.sold(HISTORY_HOURS, 8, { pumps: [1, 2] });
    await trade.sold(8, 0, { pumps: [1, 2], nozzles: [2] });
    await trade.pass(1);
    const message = expect.stringContaining('No Diesel sold since 04:55');
    expect(await trade.noticed()).toMatchObject([{ code: 'GRADE_NO_SALES', dispenserId: null, message }]);
  });

  test('is resolved once no nozzle has it', async () => {
    expect(await noticedAfter(8, { nozzles: [2] })).toHaveLength(1);
    for (const id of Object.values(site.pumpIds))
      await server.admin.patch(`/dispensers/${id}`, { nozzles: [NOZZLES[1]] });
    await trade.pass(1);
    expect(await trade.noticed()).toEqual([]);
  });
});

describe('a slow nozzle', () => {
  const fill = (count, options) =>
    site.send(
      ...Array.from({ length: count }, () => trade.saleAt(server.time, { pumps: [1], nozzles: [1], ...options })),
    );

  test('is found within 20 of its sales at 40% down, shows its flow, and is resolved when it recovers', async () => {
    await noticedAfter(0);
    await fill(20, { seconds: () => 100 });
    await trade.pass(1);
    expect(await trade.noticed()).toMatchObject([
      {
        code: 'SLOW_FLOW',
        nozzleNumber: 1,
        message: 'Nozzle 1 is filling at 18 L a minute at best. It usually reaches 30.',
      },
    ]);
    expect((await site.pump()).nozzles).toMatchObject([
      { flow: 18, usualFlow: 30, lastUnitPrice: '1.850' },
      { flow: 30 },
    ]);
    await fill(3);
    await trade.pass(1);
    expect(await site.alerts({ code: 'SLOW_FLOW' })).toEqual([]);
  });

  test('is found before it has halved when it falls by 2% a day', async () => {
    for (let day = 0; day < 24; day += 1) {
      const seconds = () => Math.round(60 / 0.98 ** Math.max(0, day - 7));
      await trade.sold((24 - day) * 24, (24 - day) * 24 - 3, { pumps: [1], nozzles: [1], seconds });
    }
    await trade.pass(1);
    expect(await trade.noticed()).toMatchObject([
      { code: 'SLOW_FLOW', message: expect.stringContaining('22 L a minute') },
    ]);
  });

  test.each([
    ['small fills', { volume: 4 }],
    ['customers who dawdle', { seconds: (chance) => (chance.happens(0.4) ? 150 : 60) }],
    ['sales with no start time', { startedAt: null }],
  ])('is never raised for %s', async (_name, options) => {
    expect(await noticedAfter(24, options)).toEqual([]);
  });
});
