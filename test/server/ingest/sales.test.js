import { setTimeout as sleep } from 'node:timers/promises';
import { inParallel, refusalOf } from '../support/client.js';
import { heartbeat, sale, secondsIn, START, voidOf } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2] });
});

describe('a batch', () => {
  test('is not failed by its bad events', async () => {
    const bad = [null, 7, [], { type: 'constructor' }, { type: 'unreadable-sale' }, heartbeat({ pump: 9 })];
    expect(await site.send(sale(), ...bad, sale())).toEqual(['accepted', ...bad.map(() => 'refused'), 'accepted']);
    expect(await site.row()).toMatchObject({ sales: 2, refused: 0 });
  });

  test('holds at most 1,000 events', async () => {
    const events = Array.from({ length: 1001 }, () => sale());
    const refusal = await refusalOf(site.gateway.call('POST /gateway/events', { events }));
    expect(refusal).toMatchObject({ status: 400, fields: { events: 'Send at most 1000 events at once' } });
    await site.send(...events.slice(1));
    expect((await site.row()).sales).toBe(1000);
  });
});

describe('a resend', () => {
  test('five times at once gives one row', async () => {
    const event = sale();
    const statuses = await inParallel(5, () => site.send(event));
    expect(statuses.flat().sort()).toEqual(['accepted', 'duplicate', 'duplicate', 'duplicate', 'duplicate']);
    expect(await site.row()).toMatchObject({ sales: 1, volume: '20.000' });
  });

  test('is a duplicate however its numbers and time are written, and after its pump is renumbered', async () => {
    const event = sale({ externalId: '17' });
    const rewritten = { ...event, externalId: 17, volume: 20, endedAt: '2026-06-10T20:00:00+07:00' };
    expect(await site.send(event, rewritten)).toEqual(['accepted', 'duplicate']);
    await server.admin.patch(`/dispensers/${site.pumpIds[1]}`, { pumpNumber: 5 });
    expect(await site.send(event)).toEqual(['duplicate']);
  });

  test('at another site is another sale', async () => {
    const event = sale();
    await site.send(event);
    expect(await (await server.addSite()).send(event)).toEqual(['accepted']);
  });

  test.each([{ pump: 2 }, { volume: 21 }, { endedAt: secondsIn(1) }, { volume: 21, status: 'voided' }])(
    'with %j is refused, kept once and shown in the totals',
    async (difference) => {
      const event = sale();
      await site.send(event, { ...event, ...difference });
      expect(await site.send({ ...event, ...difference })).toEqual(['refused']);
      expect(await site.row()).toMatchObject({ sales: 1, volume: '20.000', refused: 1 });
      expect((await site.refusedSales()).items).toMatchObject([
        { externalId: event.externalId, reason: expect.stringContaining('externalId'), receivedAt: START },
      ]);
    },
  );
});

describe('a sale', () => {
  test.each([
    ['externalId', undefined],
    ['externalId', 'a\0b'],
    ['pump', 1.5],
    ['volume', -1],
    ['volume', 100_000],
    ['volume', [20]],
    ['unitPrice', '1,850'],
    ['endedAt', '2026-06-10'],
    ['endedAt', '13:00:00Z'],
    ['endedAt', 178109640],
    ['endedAt', '2026-02-30T13:00:00Z'],
    ['status', 'pending'],
  ])('whose %s is %j is refused by name and kept once', async (name, value) => {
    const event = sale({ [name]: value });
    const [{ status, reason }] = await site.results(event);
    await site.send(event, event);
    expect([status, reason.split(' ')[0]]).toEqual(['refused', name]);
    expect(await site.refusedSales()).toMatchObject({ total: 1, items: [{ reason }] });
    expect(await site.row()).toMatchObject({ sales: 0, refused: 1 });
  });

  test('is taken with nulls, padding, numbers as text and float noise', async () => {
    const absent = { amount: null, startedAt: null, status: null, totalizerStart: '', grade: ' ' };
    await site.send(sale({ ...absent, pump: '01', volume: 0.1 + 0.2, paymentMethod: 'Tiền mặt\0\0' }));
    expect(await site.sales()).toMatchObject([
      { volume: '0.300', grade: 'Diesel', paymentMethod: 'Tiền mặt', flags: [] },
    ]);
  });

  test('on an unknown nozzle is flagged, and gives the nozzle its totalizer once it exists', async () => {
    await site.send(sale({ nozzle: 7, totalizerEnd: 55 }));
    expect(await site.sales()).toMatchObject([
      { flags: ['nozzle'], nozzleId: null, nozzleNumber: 7, grade: 'Unknown' },
    ]);
    const nozzles = [{ number: 7, grade: 'LPG', unitPrice: 1 }];
    expect(await server.admin.patch(`/dispensers/${site.pumpIds[1]}`, { nozzles })).toMatchObject({
      nozzles: [{ totalizer: '55.000' }],
    });
  });

  test('at an archived site is stored', async () => {
    await site.edit({ archived: true });
    expect(await site.send(sale())).toEqual(['accepted']);
    await site.edit({ archived: false });
    expect((await site.row()).sales).toBe(1);
  });
});

describe('sales refused for an unknown pump', () => {
  test('are applied once it exists, with the voids sent meanwhile', async () => {
    const [kept, voided, resentVoided] = [sale({ pump: 9 }), sale({ pump: 9 }), sale({ pump: 9 })];
    await site.send(kept, voided, resentVoided, sale({ pump: 8 }));
    await site.send(voidOf(voided), { ...resentVoided, status: 'voided' });
    expect(await site.row()).toMatchObject({ sales: 0, refused: 4 });
    await site.addPump(9);
    expect(await site.row()).toMatchObject({ sales: 1, volume: '20.000', refused: 1 });
    expect((await site.refusedSales()).items).toMatchObject([{ pump: 8, volume: '20.000' }]);
    expect(await site.send(kept)).toEqual(['duplicate']);
  });

  test('count at the time they first arrived if their clock was wrong', async () => {
    await site.send(sale({ pump: 9, endedAt: secondsIn(1800) }));
    server.advance(3600);
    await site.addPump(9);
    expect(await site.sales()).toMatchObject([{ flags: ['clock'], endedAt: START }]);
  });

  test('are applied, however many, when a dispenser is renumbered to it', async () => {
    await inParallel(2, () => site.send(...Array.from({ length: 600 }, () => sale({ pump: 9 }))));
    await server.admin.patch(`/dispensers/${site.pumpIds[2]}`, { pumpNumber: 9 });
    // On a slow machine the reply comes before the last of them. No job runs here, so the edit itself must finish.
    while ((await site.row()).refused > 0) await sleep(100);
    expect(await site.row()).toMatchObject({ sales: 1200, refused: 0 });
  });
});

describe('a sale ends up voided for good', () => {
  const event = sale({ amount: 99 });
  const resentVoided = { ...event, status: 'voided' };
  const orders = [
    ['by a void', [event, voidOf(event)]],
    ['by a resend as voided', [event, resentVoided]],
    ['by a void that came first', [voidOf(event), event]],
  ];

  async function expectVoided(statuses) {
    expect(statuses).toEqual(['accepted', 'accepted']);
    expect(await site.send(event, resentVoided, voidOf(event))).toEqual(['duplicate', 'duplicate', 'duplicate']);
    expect(await site.sales()).toMatchObject([{ status: 'voided' }]);
    expect(await site.dashboard()).toMatchObject({
      grades: [{ sales: 0 }, { sales: 0 }],
      payments: [],
      sites: [{ sales: 0, amount: '0.00', mismatches: 0 }],
    });
  }

  test.each(orders)('%s in the same batch', async (_name, events) => expectVoided(await site.send(...events)));

  test.each(orders)('%s in another batch', async (_name, [first, second]) =>
    expectVoided([...(await site.send(first)), ...(await site.send(second))]),
  );
});
