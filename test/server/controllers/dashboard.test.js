import { alert, heartbeat, resolved, sale, saleStart, secondsIn, START } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
const dashboard = () => server.admin.get('/dashboard');
const sold = (volume, day, time) => sale({ volume, endedAt: `2026-06-${day}T${time}:00Z` });

test('with no sites, nothing is counted and no hour is reached', async () => {
  expect(await dashboard()).toEqual({
    generatedAt: START,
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
  expect(await dashboard()).toMatchObject({
    change: -25,
    sites: [{ change: 33.3 }, { change: -50 }, { change: null }],
  });
});

test('hours that no site has reached are blank, and those that some have not finished are partial', async () => {
  const site = await server.addSite();
  await server.addSite({ timeZone: 'Europe/Berlin' });
  await site.send(sold(7, '03', '20:00'));
  const { hourly, partialHours } = await dashboard();
  expect(hourly.map(({ volume }) => volume)).toEqual([...Array(16).fill('0.000'), ...Array(8).fill(null)]);
  expect([hourly[19].lastWeekVolume, hourly[20].lastWeekVolume]).toEqual(['0.000', '7.000']);
  expect(partialHours).toEqual([13, 14, 15]);
});

test('a sale from a fast clock shows in an hour not yet reached', async () => {
  const site = await server.addSite();
  server.advance(55 * 60);
  await site.send(sold(3, 10, '14:02'), { ...sold(9, '03', '10:00'), status: 'voided' });
  const { hourly, partialHours } = await dashboard();
  expect(hourly[14]).toEqual({ hour: 14, volume: '3.000', lastWeekVolume: null });
  expect(partialHours).toEqual([13, 14]);
});

test('one site is split by grade, largest first, and several are not', async () => {
  const [site] = [await server.addSite(), await server.addSite()];
  await site.send(sale(), sale({ nozzle: 2 }), sale({ nozzle: 2 }), sold(99, '09', '12:00'));
  expect((await site.dashboard()).grades).toEqual([
    { grade: 'Unleaded', sales: 2, volume: '40.000', amount: '74.00' },
    { grade: 'Diesel', sales: 1, volume: '20.000', amount: '37.00' },
  ]);
  expect((await dashboard()).grades).toBeNull();
});

test('a reading never queries the sales', async () => {
  const site = await server.addSite();
  await site.send(sale());
  await server.db.schema.renameTable('sales', 'hidden_sales');
  const { totals } = await dashboard().finally(() => server.db.schema.renameTable('hidden_sales', 'sales'));
  expect(totals).toMatchObject({ sales: 1, volume: '20.000' });
});
