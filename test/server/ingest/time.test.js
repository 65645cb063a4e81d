import { sale, secondsIn, START, voidOf } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

const hoursWithSales = ({ hourly }) =>
  Object.fromEntries(hourly.filter(({ volume }) => Number(volume) > 0).map(({ hour, volume }) => [hour, volume]));

test("today is each site's own calendar day", async () => {
  const auckland = await server.addSite({ timeZone: 'Pacific/Auckland' });
  const losAngeles = await server.addSite({ timeZone: 'America/Los_Angeles' });
  for (const site of [auckland, losAngeles]) await site.send(sale({ endedAt: '2026-06-10T11:30:00Z' }));
  expect(await auckland.row()).toMatchObject({ date: '2026-06-11', utcOffset: 720, sales: 0 });
  expect(await losAngeles.row()).toMatchObject({ date: '2026-06-10', utcOffset: -420, sales: 1 });
  expect((await server.admin.get('/dashboard')).dayEndsAt).toBe('2026-06-11T07:00:00.000Z');
});

test('Kolkata sales at 18:20Z and 18:40Z fall on different days', async () => {
  const site = await server.addSite({ timeZone: 'Asia/Kolkata' });
  await server.travelTo('2026-06-10T19:00:00Z');
  await site.send(sale({ endedAt: '2026-06-10T18:20Z', volume: 1 }), sale({ endedAt: '2026-06-10T18:40Z', volume: 2 }));
  expect(await site.row()).toMatchObject({ date: '2026-06-11', volume: '2.000' });
  expect(await site.sales({ from: '2026-06-10', to: '2026-06-10' })).toMatchObject([
    { volume: '1.000', localEndedAt: '2026-06-10T23:50:00.000+05:30' },
  ]);
});

test("both of Berlin's 02:30s count in hour 2 when the clocks go back", async () => {
  const site = await server.addSite({ timeZone: 'Europe/Berlin' });
  await server.travelTo('2026-10-25T12:00:00Z');
  await site.send(sale({ endedAt: '2026-10-25T00:30:00Z' }), sale({ endedAt: '2026-10-25T01:30:00Z' }));
  expect(hoursWithSales(await site.dashboard())).toEqual({ 2: '40.000' });
  expect(await site.dashboard()).toMatchObject({ totals: { volume: '40.000' }, dayEndsAt: '2026-10-25T23:00:00.000Z' });
});

test("correcting a site's time zone regroups its history", async () => {
  const site = await server.addSite();
  await site.send(
    sale({ endedAt: '2026-06-10T11:30:00Z' }),
    sale({ volume: 5, amount: 1 }),
    sale({ status: 'voided' }),
    sale({ pump: 9 }),
  );
  await site.edit({ timeZone: 'Pacific/Auckland' });
  expect(hoursWithSales(await site.dashboard())).toEqual({ 1: '5.000' });
  expect(await site.row()).toMatchObject({ date: '2026-06-11', sales: 1, mismatches: 1, refused: 1 });
  expect(await site.sales({ from: '2026-06-10', to: '2026-06-10' })).toHaveLength(1);
  expect(await site.sales()).toHaveLength(3);
});

test.each([secondsIn(601), '1999-12-31T23:59:59.000Z', '1970-01-01T00:00:00.000Z', '0001-01-01T00:00:00.000Z'])(
  'a sale ending at %s is flagged and counted when it arrived, also when resent or voided later',
  async (endedAt) => {
    const site = await server.addSite({ timeZone: 'Europe/Berlin' });
    const event = sale({ endedAt, startedAt: endedAt });
    await site.send(event);
    server.advance(3600);
    expect(await site.send(event)).toEqual(['duplicate']);
    expect(await site.sales()).toMatchObject([{ flags: ['clock'], endedAt: START, sentEndedAt: endedAt }]);
    expect(hoursWithSales(await site.dashboard())).toEqual({ 15: '20.000' });
    await site.send(voidOf(event));
    expect(hoursWithSales(await site.dashboard())).toEqual({});
  },
);

test('a sale ending 10 minutes ahead keeps its time', async () => {
  const site = await server.addSite();
  await site.send(sale({ endedAt: secondsIn(600) }));
  expect(await site.sales()).toMatchObject([{ flags: [], endedAt: secondsIn(600), sentEndedAt: null }]);
});
