import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { refusalOf } from '../support/client.js';
import { sale, secondsIn, START } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
const list = (query, user = server.admin) => user.get('/transactions', query);
const idsOf = (sales) => sales.map(({ externalId }) => externalId);

async function pagesFrom(first, user) {
  const pages = [first];
  while (pages.at(-1).cursor) pages.push(await list({ cursor: pages.at(-1).cursor }, user));
  return pages;
}

describe('60 sales, ending in pairs at the same moment', () => {
  let site;
  let newestFirst;
  beforeEach(async () => {
    site = await server.addSite();
    const events = Array.from({ length: 60 }, (_, index) => sale({ endedAt: secondsIn(Math.floor(index / 2) - 60) }));
    await site.send(...events);
    newestFirst = idsOf(events).reverse();
  });

  test('make pages of 25, 25 and 10, newest first, by cursor or by number', async () => {
    const pages = await pagesFrom(await list());
    expect(pages.map(({ items, total }) => `${items.length} of ${total}`)).toEqual([
      '25 of 60',
      '25 of 60',
      '10 of 60',
    ]);
    expect(pages.flatMap(({ items }) => idsOf(items))).toEqual(newestFirst);
    expect((await list({ page: 3 })).items).toEqual(pages[2].items);
    expect(await list({ page: 4 })).toMatchObject({ items: [], total: 60, cursor: null });
    expect(idsOf((await site.pump()).transactions)).toEqual(newestFirst.slice(0, 10));
  });

  test('neither repeat nor skip when new and backlog sales arrive between pages', async () => {
    const first = await list();
    await site.send(sale(), sale({ endedAt: secondsIn(-50) }), sale({ endedAt: secondsIn(-9999) }));
    const pages = await pagesFrom(first);
    expect(pages.flatMap(({ items }) => idsOf(items))).toEqual(newestFirst);
    for (const page of pages) expect((await list({ cursor: page.pageCursor })).items).toEqual(page.items);
    expect((await list()).total).toBe(63);
  });

  test("take the cursor's own filters beside it, and no others", async () => {
    const { cursor } = await list({ siteId: site.id, grade: 'Diesel' });
    expect((await list({ cursor, siteId: site.id, grade: 'Diesel' })).items).toHaveLength(25);
    const refusal = await refusalOf(server.admin.call('GET /transactions', { cursor, grade: 'Unleaded' }));
    expect(refusal).toMatchObject({ status: 400, fields: { grade: expect.any(String) } });
  });

  test("stay hidden from another site's operator who holds a cursor to them", async () => {
    const stranger = await server.addUser([await server.addSite()]);
    expect((await list({ cursor: (await list()).cursor }, stranger)).items).toEqual([]);
    for (const filter of [{ siteId: site.id }, { dispenserId: site.pumpIds[1] }]) {
      expect(await stranger.status('GET /transactions', { cursor: (await list(filter)).cursor })).toBe(403);
    }
  });
});

test('any filter, over any mix of zones, pages through exactly the matching sales', async () => {
  // Enough sites and grades that a page is found by each of the query plans.
  const zones = ['Pacific/Auckland', 'Asia/Kolkata', 'America/Los_Angeles', 'America/Los_Angeles'];
  const fields = fc.record({
    pump: fc.constantFrom(1, 2),
    grade: fc.nat(13).map(String),
    hoursAgo: fc.nat(96),
    status: fc.constantFrom('completed', 'voided'),
  });
  const sites = [];
  const all = [];
  for (const [seed, zone] of zones.entries()) {
    const site = await server.addSite({ timeZone: zone, pumps: [1, 2] });
    const drawn = fc.sample(fields, { seed, numRuns: 70, unbiased: true });
    const events = drawn.map(({ hoursAgo, ...rest }) => sale({ ...rest, endedAt: secondsIn(-3600 * hoursAgo) }));
    await site.send(...events);
    sites.push(site);
    for (const event of events) {
      const date = DateTime.fromISO(event.endedAt, { zone }).toISODate();
      all.unshift({ ...event, date, siteId: site.id, dispenserId: site.pumpIds[event.pump] });
    }
  }
  all.sort((a, b) => Date.parse(b.endedAt) - Date.parse(a.endedAt));

  const operator = await server.addUser(sites.slice(0, 3));
  const places = [{}, { siteId: sites[0].id }, { dispenserId: sites[1].pumpIds[2] }];
  const ranges = [{}, { from: '2026-06-08', to: '2026-06-09' }, { from: '2026-06-10' }, { to: '2026-06-07' }];
  const filters = places.flatMap((place) =>
    ranges.flatMap((range) => [
      { ...place, ...range },
      { ...place, ...range, grade: '3' },
    ]),
  );
  for (const [user, visible] of [
    [server.admin, all],
    [operator, all.filter(({ siteId }) => siteId !== sites[3].id)],
  ]) {
    for (const filter of filters) {
      const { from = '0', to = '9', ...exact } = filter;
      const matches = (row) =>
        row.date >= from && row.date <= to && Object.keys(exact).every((name) => row[name] === exact[name]);
      const ids = idsOf(visible.filter(matches));
      const pages = await pagesFrom(await list(filter, user), user);
      expect({ filter, total: pages[0].total, ids: pages.flatMap(({ items }) => idsOf(items)) }).toEqual({
        filter,
        total: ids.length,
        ids,
      });
      expect((await list({ ...filter, page: pages.length }, user)).items).toEqual(pages.at(-1).items);
    }
  }
});

test.each([
  [{ from: '2026-01-01', to: '2026-04-03' }, 'to', 'Choose at most 92 days. This range has 93'],
  [{ from: '2026-06-10', to: '2026-06-09' }, 'to', 'The end date is before the start date'],
  [{ cursor: 'e30' }, 'cursor', 'Must be a cursor from an earlier page'],
  [{ page: 0 }, 'page', 'Enter a whole number from 1 to 10000000'],
])('%j is refused', async (query, field, message) => {
  expect(await refusalOf(server.admin.call('GET /transactions', query))).toMatchObject({
    status: 400,
    fields: { [field]: message },
  });
});

test('a transaction has all its details, with site-local times', async () => {
  const site = await server.addSite({ timeZone: 'Asia/Ho_Chi_Minh' });
  await site.send(
    sale({
      externalId: 'x',
      amount: 37,
      startedAt: secondsIn(-60),
      paymentMethod: 'card',
      totalizerStart: 5,
      totalizerEnd: 25,
    }),
  );
  const [{ id }] = await site.sales();
  expect(await server.admin.get(`/transactions/${id}`)).toEqual({
    id,
    externalId: 'x',
    siteId: site.id,
    siteName: 'Harbour Road',
    currency: 'EUR',
    timeZone: 'Asia/Ho_Chi_Minh',
    dispenserId: site.pumpIds[1],
    dispenserName: 'Pump 1',
    nozzleId: (await site.pump()).nozzles[0].id,
    nozzleNumber: 1,
    grade: 'Diesel',
    volume: '20.000',
    unitPrice: '1.850',
    amount: '37.00',
    gatewayAmount: '37.000',
    startedAt: secondsIn(-60),
    endedAt: START,
    sentEndedAt: null,
    localSentEndedAt: null,
    unreadFields: [],
    localStartedAt: '2026-06-10T19:59:00.000+07:00',
    localEndedAt: '2026-06-10T20:00:00.000+07:00',
    paymentMethod: 'card',
    status: 'completed',
    totalizerStart: '5.000',
    totalizerEnd: '25.000',
    flags: [],
  });
});

test('the grades on offer are those that were sold', async () => {
  const [site, other] = [await server.addSite(), await server.addSite()];
  await site.send(sale({ grade: 'Xăng' }), sale());
  await other.send(sale(), sale({ grade: 'adBlue' }));
  expect(await server.admin.get('/grades')).toEqual({ items: ['adBlue', 'Diesel', 'Xăng'], total: 3 });
  expect((await server.admin.get('/grades', { siteId: site.id })).items).toEqual(['Diesel', 'Xăng']);
});
