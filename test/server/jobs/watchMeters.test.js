import { sale, secondsIn, voidOf } from '../support/events.js';
import { testServer } from '../support/server.js';
import { tradeAt } from '../support/trade.js';

const server = testServer();
let site;
let trade;

beforeEach(async () => {
  site = await server.addSite();
  trade = tradeAt(server, site);
});

/** Sales of 20 L a minute apart, up to now, with these readings after them. */
const metered = (...readings) =>
  readings.map((totalizerEnd, index) =>
    sale({ totalizerEnd, endedAt: server.time - (readings.length - 1 - index) * 60_000 }),
  );

test('a gap is raised after 5 minutes and noted on its day, until its sale arrives', async () => {
  await site.send(...metered(1020, 1840));
  await trade.pass(4);
  expect(await trade.noticed()).toEqual([]);
  await trade.pass(1);
  const message = 'The meter of nozzle 1 moved 800 L with no sale, between 12:59 and 13:00.';
  expect(await trade.noticed()).toMatchObject([{ code: 'UNRECORDED_FUEL', dispenserName: 'Pump 1', message }]);
  expect((await site.row()).unrecordedVolume).toBe('800.000');

  await site.send(sale({ volume: 800, totalizerEnd: 1820, endedAt: secondsIn(-30) }));
  await server.runJobs('watchSales');
  expect(await trade.noticed()).toEqual([]);
  expect((await site.row()).unrecordedVolume).toBe('0.000');
});

test('a further gap opens it again, and it ends 7 days after the last, while the day keeps its note', async () => {
  await site.send(...metered(1020, 1050));
  await trade.pass(5);
  const [{ id }] = await trade.noticed();
  await server.admin.post(`/alerts/${id}/acknowledge`);
  await site.send(...metered(1100));
  await trade.pass(6);
  expect(await trade.noticed()).toMatchObject([
    { id, state: 'open', count: 2, message: expect.stringContaining('40 L in 7 days') },
  ]);

  server.advance(7 * 86_400);
  await trade.pass(1);
  expect(await trade.noticed()).toEqual([]);
  expect((await site.dashboard({ date: '2026-06-10' })).sites[0].unrecordedVolume).toBe('40.000');
});

test('a sale that arrives out of order within 5 minutes raises nothing', async () => {
  const [first, second, third] = metered(1020, 1040, 1060);
  await site.send(first, third);
  await trade.pass(4);
  await site.send(second);
  await trade.pass(6);
  expect(await server.db('alerts').where({ siteId: site.id })).toEqual([]);
});

const withSecond = (change) => (sales) => sales.flatMap((one, index) => (index === 1 ? change(one) : one));

test.each([
  ['5 L', [1020, 1045, 1065]],
  ['a rollover', [999_970, 999_990, 10, 30, 50]],
  ['a new meter', [1020, 1040, 730_020, 730_040]],
  ['one reading of 0', [1020, 0, 1060, 1080]],
  ['one low reading', [1020, 640, 1060, 1080]],
  ['one high reading', [1020, 1440, 1060, 1080]],
  ['a stuck reading', [1020, 1020, 1020, 1020, 1020, 1120]],
  ['a sale with no reading', [1020, null, 1060]],
  ['two sales dated out of turn', [1020, 1060, 1040, 1080, 1100]],
  ['a voided sale', [1020, 1040, 1060], withSecond((one) => [one, voidOf(one)])],
  ['nozzles that share a meter', [1020, 1040, 1060], withSecond((one) => ({ ...one, nozzle: 2 }))],
  [
    'a gap of over 7 days ago',
    [1020, 1840],
    (sales) => sales.map((one) => ({ ...one, endedAt: one.endedAt - 8 * 86_400_000 })),
  ],
])('nothing is raised for %s, and a real gap after it still is', async (_name, readings, change = (sales) => sales) => {
  await site.send(...change(metered(...readings)));
  await trade.pass(6);
  expect(await trade.noticed()).toEqual([]);

  await site.send(...metered(readings.at(-1) + 90));
  await trade.pass(6);
  expect(await trade.noticed()).toMatchObject([{ message: expect.stringContaining('moved 70 L') }]);
});
