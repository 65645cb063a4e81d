import { heartbeat, sale, secondsIn, voidOf } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;

beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2] });
});

test('a refused event with an externalId is kept, whatever its type', async () => {
  await site.send(sale({ type: 'sale' }), heartbeat({ pump: 9, externalId: 'odd' }), heartbeat({ pump: 9 }));
  expect((await site.row()).refused).toBe(2);
});

test.each([{ volume: 'x' }, { type: 'sale' }, { pump: 9 }, { externalId: null }])(
  'a sale refused for %j stops counting once corrected',
  async (fault) => {
    const good = sale();
    await site.send({ ...good, ...fault });
    server.advance(86_400);
    await site.send(good);
    expect((await site.dashboard({ date: '2026-06-10' })).sites).toMatchObject([{ sales: 1, refused: 0 }]);
    expect((await site.row()).refused).toBe(0);
    expect((await site.refusedSales()).total).toBe(0);
  },
);

test('a batch with a bad sale and its correction leaves none refused, however often it is sent', async () => {
  const good = sale();
  await site.send({ ...good, volume: 'x' }, good);
  await site.send({ ...good, volume: 'x' }, good);
  expect(await site.row()).toMatchObject({ sales: 1, refused: 0 });
});

test('a sale refused for a reused id stays refused until it comes under a new one', async () => {
  const first = sale();
  const second = { ...first, volume: 30 };
  await site.send(first, second, first);
  expect((await site.row()).refused).toBe(1);
  await site.send({ ...second, externalId: 'new' });
  expect(await site.row()).toMatchObject({ sales: 2, refused: 0 });
});

test('of two waiting sales with one id, the second stays refused when their pump is added', async () => {
  const first = sale({ pump: 9 });
  await site.send(first, { ...first, volume: 30, endedAt: secondsIn(-60) });
  await site.addPump(9);
  expect(await site.row()).toMatchObject({ sales: 1, refused: 1 });
});

test.each([{ pump: 2 }, { endedAt: secondsIn(-60) }])(
  'a void that names %j voids no other sale, before or after it',
  async (named) => {
    const [before, after] = [sale(), sale()];
    const statuses = await site.send(before, { ...voidOf(before), ...named }, { ...voidOf(after), ...named });
    await site.send(after);
    expect(statuses).toEqual(['accepted', 'refused', 'accepted']);
    expect(await site.row()).toMatchObject({ sales: 2, refused: 1 });

    await site.send({ ...voidOf(before), pump: 1, endedAt: before.endedAt });
    expect(await site.row()).toMatchObject({ sales: 1, refused: 0 });
  },
);

test("an operator reads their site's refused sales, for one day if asked", async () => {
  const operator = await server.addUser([site]);
  await site.send(sale({ volume: 'x' }));
  const totalOn = async (date) => (await operator.get(`/sites/${site.id}/refused-sales`, { date })).total;
  expect([await totalOn(), await totalOn('2026-06-10'), await totalOn('2026-06-09')]).toEqual([1, 1, 0]);
});

test("an edit's long work is finished by the next server if its own stopped", async () => {
  await site.send(sale({ pump: 9 }), sale({ endedAt: '2026-06-09T23:00:00Z' }));
  await server.db('dispensers').where({ id: site.pumpIds[2] }).update({ pumpNumber: 9 });
  await server.db('sites').where({ id: site.id }).update({ timeZone: 'Europe/Berlin', recountTo: '9999-01-01' });
  await server.runJobs('unfinishedEdits');
  expect(await site.row()).toMatchObject({ sales: 2, refused: 0 });
});
