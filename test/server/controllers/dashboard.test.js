import { alert, heartbeat, resolved, sale, saleStart, secondsIn, START } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
const dashboard = () => server.admin.get('/dashboard');
const sold = (volume, day, time) => sale({ volume, endedAt: `2026-06-${day}T${time}:00Z` });

test('with no sites, nothing is counted and no hour is reached', async () => {
  expect(await dashboard()).toMatchObject({
    generatedAt: START,
    allClear: false,
    dayEndsAt: null,
    counts: { fueling: 0, idle: 0, offline: 0, locked: 0, alert: 0 },
    available: 0,
    problem: null,
    totals: { volume: '0.000', sales: 0, amounts: [] },
    change: null,
    sites: [],
    grades: null,
    alerts: [],
    openAlerts: { total: 0, critical: 0 },
    openAlertsAnywhere: 0,
    hourly: Array.from({ length: 24 }, (_, hour) => ({ hour, volume: null, lastWeekVolume: null })),
    partialHours: [],
  });
});

test("each tile equals its Dispensers list's total", async () => {
  const site = await server.addSite({ pumps: [1, 2, 3, 4, 5, 6] });
  await site.send(...[1, 2, 3, 4].map((pump) => heartbeat({ pump })), heartbeat({ pump: 5, locked: true }));
  await site.send(saleStart(), alert({ pump: 4 }), alert({ pump: 5 }));
  const { counts, available } = await dashboard();
  expect({ ...counts, available }).toEqual({ fueling: 1, idle: 2, offline: 1, locked: 1, alert: 1, available: 3 });
  for (const [status, total] of Object.entries(counts)) {
    expect(await server.admin.get('/dispensers', { status, limit: 1 })).toMatchObject({ total, items: [{ status }] });
  }
});

test('a site with all 99 pumps in one status is counted right', async () => {
  await server.addSite({ pumps: Array.from({ length: 99 }, (_, index) => index + 1) });
  await server.addSite({ pumps: [1, 2] });
  expect((await dashboard()).counts).toEqual({ fueling: 0, idle: 0, offline: 101, locked: 0, alert: 0 });
});

test('a gateway is never connected, then live for 90 s after an event, and polling does not count', async () => {
  const site = await server.addSite();
  expect(await site.dashboard()).toMatchObject({ problem: null, sites: [{ gateway: 'never', lastGatewayAt: null }] });
  await site.send(heartbeat());
  server.advance(90);
  expect((await site.row()).gateway).toBe('live');
  server.advance(1);
  await site.gateway.get('/gateway/commands');
  await site.gateway.get('/gateway/site');
  expect(await site.row()).toMatchObject({ gateway: 'silent', lastGatewayAt: START });
});

test('the problem is an open critical alert, else a silent gateway, else an uncleared fault', async () => {
  const [quiet, site] = [await server.addSite({ name: 'Quiet' }), await server.addSite({ pumps: [1, 2] })];
  await quiet.send(heartbeat());
  server.advance(100);
  await site.send(alert({ pump: 2, message: 'Newest' }), alert({ at: START }));
  const newest = { siteId: site.id, dispenserId: site.pumpIds[2], dispenserName: 'Pump 2', message: 'Newest' };
  expect((await dashboard()).problem).toMatchObject({ kind: 'critical', count: 2, ...newest, since: secondsIn(100) });

  for (const { id } of await site.alerts()) await server.admin.post(`/alerts/${id}/acknowledge`);
  expect((await dashboard()).problem).toMatchObject({ kind: 'silent', count: 1, siteName: 'Quiet', since: START });
  await quiet.send(heartbeat());
  expect((await dashboard()).problem).toMatchObject({ kind: 'fault', count: 2, ...newest });
  await site.send(resolved(), resolved({ pump: 2 }));
  expect((await dashboard()).problem).toBeNull();
});

test('a flood of warnings cannot hide an older critical alert', async () => {
  const [site, other] = [await server.addSite(), await server.addSite()];
  await site.send(
    alert({ at: secondsIn(-60) }),
    ...[1, 2, 3, 4, 5, 6].map((code) => alert({ code, severity: 'warning' })),
  );
  await other.send(alert());
  const reading = await site.dashboard();
  expect(reading.alerts.map(({ code }) => code)).toEqual(['6', '5', '4', '3', '2']);
  expect(reading).toMatchObject({
    openAlerts: { total: 7, critical: 1 },
    openAlertsAnywhere: 8,
    problem: { count: 1 },
  });
});

test('the change compares completed hours, over the sites with something to compare', async () => {
  const [up, down, fresh] = [await server.addSite(), await server.addSite(), await server.addSite()];
  await up.send(sold(30, '03', '12:59'), sold(500, '03', '13:00'), sold(40, 10, '08:00'), sold(900, 10, '13:00'));
  await down.send(sold(70, '03', '01:00'), sold(35, 10, '01:00'));
  await fresh.send(sold(10, '03', '18:00'), sold(1000, 10, '01:00'));
  for (const site of [down, fresh]) await site.send(heartbeat());
  expect(await dashboard()).toMatchObject({
    change: -25,
    sites: [{ change: 33.3 }, { change: -50 }, { change: null }],
  });
});

test('hours that no site has reached are blank, and those that some have not finished are partial', async () => {
  const site = await server.addSite();
  await (await server.addSite({ timeZone: 'Europe/Berlin' })).send(heartbeat());
  await site.send(sold(7, '03', '20:00'));
  await site.send(heartbeat());
  const { hourly, partialHours } = await dashboard();
  expect(hourly.map(({ volume }) => volume)).toEqual([...Array(16).fill('0.000'), ...Array(8).fill(null)]);
  expect([hourly[19].lastWeekVolume, hourly[20].lastWeekVolume]).toEqual(['0.000', '7.000']);
  expect(partialHours).toEqual([13, 14, 15]);
});

test('a sale from a fast clock shows in an hour not yet reached', async () => {
  const site = await server.addSite();
  server.advance(55 * 60);
  await site.send(sold(3, 10, '14:02'), { ...sold(9, '03', '10:00'), status: 'voided' });
  const { hourly, partialHours, peakHour } = await dashboard();
  expect(peakHour).toBeNull();
  expect(hourly[14]).toEqual({ hour: 14, volume: '3.000', lastWeekVolume: null });
  expect(partialHours).toEqual([13, 14]);
});

test('one site is split by grade, largest first, and several are not', async () => {
  const [site] = [await server.addSite(), await server.addSite()];
  await site.send(sale(), sale({ nozzle: 2 }), sale({ nozzle: 2 }), sold(99, '09', '12:00'));
  expect((await site.dashboard()).grades).toMatchObject([
    { grade: 'Unleaded', sales: 2, volume: '40.000', amount: '74.00' },
    { grade: 'Diesel', sales: 1, volume: '20.000', amount: '37.00' },
  ]);
  expect((await dashboard()).grades).toBeNull();
});

test('each further kind of problem follows the worst, and a critical alert at another site still shows', async () => {
  const [leaking, locked, quiet] = [await server.addSite(), await server.addSite(), await server.addSite()];
  await quiet.send(heartbeat());
  server.advance(100);
  await leaking.send(heartbeat(), alert(), alert({ code: 'TILT' }), resolved({ code: 'TILT' }));
  await locked.send(heartbeat({ locked: true }));

  expect(await dashboard()).toMatchObject({
    problem: { kind: 'critical' },
    otherProblems: [{ kind: 'silent' }, { kind: 'cleared', count: 1 }, { kind: 'stopped', siteId: locked.id }],
  });
  expect(await locked.dashboard()).toMatchObject({
    allClear: false,
    problemElsewhere: { count: 1, siteId: leaking.id },
  });
});

test('sort and limit order and cut the rows, while everything else covers every site', async () => {
  for (const [name, volume, beat] of [
    ['Site 10', 30, {}],
    ['Site 2', 10, {}],
    ['Site 3', 20, { locked: true }],
  ]) {
    await (await server.addSite({ name })).send(sold(20, '03', '09:00'), sold(volume, 10, '12:55'), heartbeat(beat));
  }
  const names = async (query) =>
    (await server.admin.get('/dashboard', query)).sites.map(({ name }) => name.slice(5)).join();
  const orders = await Promise.all(['name', 'volume', 'change', 'attention'].map((sort) => names({ sort, limit: 2 })));
  expect([...orders, await names({ only: 'locked' })]).toEqual(['2,3', '10,3', '2,3', '3,2', '3']);
  expect(await server.admin.get('/dashboard', { limit: 1 })).toMatchObject({
    siteCount: 3,
    totals: { volume: '60.000' },
  });
});

test('one site has its pumps, its grades that sold nothing, and what was charged', async () => {
  const site = await server.addSite({ pumps: [1, 2], currency: 'KWD' });
  const fill = () =>
    sale({ volume: 41, unitPrice: '0.085', amount: '3.485', endedAt: secondsIn(-60), paymentMethod: 'cash' });
  await site.send(fill(), fill(), fill(), { ...sold(100, '03', '09:00'), nozzle: 2 }, sale({ status: 'voided' }));
  expect(await site.dashboard()).toMatchObject({
    totals: { amounts: [{ amount: '10.47', gatewayAmount: '10.455' }] },
    pumps: [
      { dispenserId: site.pumpIds[1], sales: 3, volume: '123.000', change: 23, lastSaleAt: secondsIn(-60) },
      { sales: 0, change: null, lastSaleAt: null },
    ],
    grades: [
      { grade: 'Diesel', change: null },
      { grade: 'Unleaded', sales: 0, change: -100 },
    ],
    payments: [{ method: 'cash', sales: 3, gatewayAmount: '10.455' }],
  });
  expect(await site.dashboard({ date: '2026-06-03' })).toMatchObject({
    today: '2026-06-10',
    totals: { volume: '100.000' },
    partialHours: [],
  });
});

test("a fleet's reading never queries the sales", async () => {
  const [site] = [await server.addSite(), await server.addSite()];
  await site.send(sale());
  await server.db.schema.renameTable('sales', 'hidden_sales');
  const { totals } = await dashboard().finally(() => server.db.schema.renameTable('hidden_sales', 'sales'));
  expect(totals).toMatchObject({ sales: 1, volume: '20.000' });
});
