import * as fc from 'fast-check';
import { refusalOf } from '../support/client.js';
import { sale, secondsIn } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

async function everyPage(query) {
  const first = await server.admin.get('/transactions', query);
  const items = [...first.items];
  for (let { cursor } = first; cursor;) {
    const page = await server.admin.get('/transactions', { cursor });
    items.push(...page.items);
    ({ cursor } = page);
  }
  return { ...first, items };
}

test.each([2, 18])('at %i sites, any mix of filters lists and counts just its sales', async (siteCount) => {
  const sites = [];
  for (let index = 0; index < siteCount; index += 1) {
    sites.push(await server.addSite({ pumps: [1, 2], timeZone: index % 2 ? 'Asia/Kathmandu' : 'UTC' }));
    const sales = Array.from({ length: 180 / siteCount }, (_, number) =>
      sale({
        pump: 1 + (number % 2),
        grade: ['LPG', 'lpg', 'Diesel'][number % 3],
        amount: number % 5 ? 37 : 99,
        status: number % 7 ? 'completed' : 'voided',
        endedAt: secondsIn(-1500 * (number * siteCount + index)),
      }),
    );
    await sites[index].send(...sales);
  }
  const all = (await everyPage()).items;

  const filters = fc.record(
    {
      place: fc.constantFrom({ siteId: sites[1].id }, { dispenserId: sites[1].pumpIds[1] }),
      grade: fc.constant('Lpg'),
      flag: fc.constant('amount_mismatch'),
      status: fc.constantFrom('completed', 'voided'),
      start: fc.constantFrom(
        { from: '2026-06-08' },
        { from: '2026-06-08', fromTime: '09:10' },
        { from: '2026-06-09', fromTime: '03:00' },
      ),
      end: fc.constantFrom(
        { to: '2026-06-09' },
        { to: '2026-06-09', toTime: '14:30' },
        { to: '2026-06-10', toTime: '08:00' },
      ),
    },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(
    filters,
    fc.subarray(['place', 'grade', 'flag', 'status', 'start', 'end']),
    async (drawn, left) => {
      const {
        place = {},
        start,
        end,
        ...others
      } = Object.fromEntries(Object.entries(drawn).filter(([name]) => !left.includes(name)));
      const query = { ...place, ...start, ...end, ...others };
      const expected = all.filter(
        (one) =>
          Object.entries(place).every(([name, id]) => one[name] === id) &&
          (!query.grade || one.grade !== 'Diesel') &&
          (!query.flag || one.flags.includes(query.flag)) &&
          (!query.status || one.status === query.status) &&
          (!start || one.localEndedAt >= `${start.from}T${start.fromTime ?? ''}`) &&
          (!end || one.localEndedAt.slice(0, 16) <= `${end.to}T${end.toTime ?? '24'}`),
      );
      const voided = expected.filter(({ status }) => status === 'voided').length;
      expect(await everyPage(query)).toMatchObject({ items: expected, total: expected.length, voided });
      expect((await server.admin.get('/transactions', { ...query, page: 2 })).items).toEqual(expected.slice(25, 50));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 120, endOnFailure: true });
});

test('a time of day needs its day', async () => {
  expect(await refusalOf(server.admin.call('GET /transactions', { toTime: '14:20' }))).toMatchObject({
    status: 400,
    fields: { toTime: 'Choose the day that this time is on' },
  });
});

test("`dayAt` lists the Dashboard's sales, although its sites are on different dates", async () => {
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const site = await server.addSite({ timeZone });
    await site.send(...Array.from({ length: 30 }, (_, hours) => sale({ endedAt: secondsIn(-3600 * hours) })));
  }
  const { dates, generatedAt, totals } = await server.admin.get('/dashboard');
  const { items, total } = await everyPage({ dayAt: generatedAt });
  expect([dates.length, items.length, total]).toEqual([2, totals.sales, totals.sales]);
});
