import { refusalOf } from '../support/client.js';
import { alert, heartbeat, resolved, sale } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

const download = (report, user = server.admin) => user.call(`GET ${report.fileUrl.replace('/api', '')}`);
const rowsOf = async (report) => (await download(report)).text.trim().split('\r\n').slice(1);

describe('a sales summary', () => {
  test('for today equals the Dashboard, and is audited', async () => {
    const [site, other] = [await server.addSite(), await server.addSite({ currency: 'VND' })];
    await site.send(sale(), sale({ volume: '10.1', amount: '18.70' }), sale({ status: 'voided' }));
    await other.send(sale({ unitPrice: 23_540 }), sale({ endedAt: '2026-06-09T23:59:59Z' }));
    const report = await server.report();
    expect(report.summary).toMatchObject((await server.admin.get('/dashboard')).totals);
    expect(report.summary).toMatchObject({
      sales: 3,
      amounts: [{ amount: '55.69', gatewayAmount: '55.700' }, { currency: 'VND' }],
    });
    expect((await server.admin.get('/audit')).items[0]).toMatchObject({ action: 'report', targetId: report.id });
    expect((await server.admin.get('/reports')).items[0]).toEqual({ ...report, summary: null });
  });

  test('has every day of its range, and a CSV that a spreadsheet reads as text', async () => {
    const site = await server.addSite({ name: '=1+1' });
    await site.send(sale({ grade: 'Dầu DO 0,05-II' }), sale({ grade: 'a;=2', endedAt: '2026-06-08T10:00:00Z' }));
    const report = await server.report({ from: '2026-06-08' });
    expect(report.summary.days.map(({ date, volume }) => `${date} ${volume}`)).toEqual([
      '2026-06-08 20.000',
      '2026-06-09 0.000',
      '2026-06-10 20.000',
    ]);
    const { text, headers } = await download(report);
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(headers['content-disposition']).toContain(report.fileName);
    expect(text.split('\r\n')).toEqual([
      '\ufeffSite,Date,Grade,Sales,Volume (L),Amount,Charged by pumps,Currency',
      `'=1+1,2026-06-08,"a;=2",1,20.000,37.00,37.000,EUR`,
      `'=1+1,2026-06-10,"Dầu DO 0,05-II",1,20.000,37.00,37.000,EUR`,
      '',
    ]);
  });

  test('covers an archived site only when an administrator names it', async () => {
    const site = await server.addSite();
    await site.send(sale());
    await site.edit({ archived: true });
    expect((await server.report()).summary.sales).toBe(0);
    expect(await server.report({ siteId: site.id })).toMatchObject({ siteName: 'Harbour Road', summary: { sales: 1 } });
  });
});

describe('uptime', () => {
  const type = 'dispenser_uptime';

  test('matches a worked example', async () => {
    // In 1,000 s, pump 1 beats at 100, 190 and 700 s, so it is offline 0–100, 280–700 and 790–1,000: 730 s.
    // Pump 2 is never heard from. Pump 3 is added at 700 s and beats once, so it is offline 210 of its 300 s.
    const site = await server.addSite({ pumps: [1, 2] });
    for (const seconds of [100, 90, 510]) {
      server.advance(seconds);
      await site.send(heartbeat());
    }
    await site.addPump(3);
    await site.send(heartbeat({ pump: 3 }));
    server.advance(300);

    const report = await server.report({ type, from: '2026-06-01', to: '2026-06-30' });
    expect(await rowsOf(report)).toEqual([
      'Harbour Road,Pump 1,1,1000,730,27.00',
      'Harbour Road,Pump 2,2,1000,1000,0.00',
      'Harbour Road,Pump 3,3,300,210,30.00',
    ]);
    expect(report.summary).toMatchObject({ dispensers: 3, offlineSeconds: 1940, uptime: '15.65' });
    expect(report.summary.lowest[0]).toEqual({ name: 'Pump 2', siteName: 'Harbour Road', uptime: '0.00' });
  });

  test("splits a spell at the site's midnight", async () => {
    const site = await server.addSite({ timeZone: 'Australia/Brisbane' }); // where it is 23:00
    await site.send(heartbeat());
    server.advance(3600 + 60);
    await site.send(heartbeat());
    server.advance(60);
    expect((await server.report({ type })).summary).toMatchObject({ offlineSeconds: 3510, uptime: '2.50' });
    const nextDay = await server.report({ type, from: '2026-06-11', to: '2026-06-11' });
    expect(nextDay.summary).toMatchObject({ offlineSeconds: 60, uptime: '50.00' });
  });

  test.each(['0001-01-01', '2026-06-09', '2026-06-11', '9999-12-31'])(
    'has no figure for %s, which is no part of any period',
    async (date) => {
      await server.addSite({ timeZone: 'Europe/Berlin' });
      server.advance(100);
      const { summary } = await server.report({ type, from: date, to: date });
      expect(summary).toEqual({ dispensers: 0, uptime: null, offlineSeconds: 0, unwatchedSeconds: 0, lowest: [] });
    },
  );
});

test("an alert summary counts by code and severity within the site's days", async () => {
  const site = await server.addSite({ timeZone: 'Europe/Berlin' });
  await site.send(alert({ at: '2026-06-10T09:00:00Z' }), resolved({ at: '2026-06-10T10:00:00Z' }));
  await site.send(alert(), alert({ code: 'PAPER', severity: 'info', at: '2026-06-09T22:00:00Z' }));
  await site.send(alert({ code: 'EARLIER', at: '2026-06-09T21:59:59Z' }));
  const report = await server.report({ type: 'alert_summary' });
  expect(report.summary).toMatchObject({ alerts: 3, critical: 2, warning: 0, info: 1 });
  expect(report.summary.codes[0]).toEqual({ code: 'LEAK', severity: 'critical', count: 2 });
  expect(await rowsOf(report)).toEqual(['Harbour Road,LEAK,critical,2,1', 'Harbour Road,PAPER,info,1,0']);
});

test('a range holds at most 366 days and cannot be reversed', async () => {
  const ask = (from) =>
    refusalOf(server.admin.call('POST /reports', { type: 'sales_summary', from, to: '2026-06-10' }));
  expect(await ask('2025-06-09')).toMatchObject({
    status: 400,
    message: 'Choose at most 366 days. This range has 367',
  });
  expect(await ask('2026-06-11')).toMatchObject({ status: 400, message: 'The end date is before the start date' });
  expect((await server.report({ from: '2025-06-10' })).summary.days).toHaveLength(366);
});

test('a report is open only to those who may see all of its sites, even its author', async () => {
  const sites = [await server.addSite(), await server.addSite(), await server.addSite()];
  for (const site of sites) await site.send(sale());
  const operator = await server.addUser(sites.slice(0, 2));
  const [own, everything] = [await server.report({}, operator), await server.report()];
  expect([own.summary.sales, everything.summary.sales]).toEqual([2, 3]);
  expect([own.siteCount, everything.siteCount]).toEqual([2, 3]);
  expect((await server.admin.get('/audit')).items[1].summary).toContain('a sales summary for 2 sites');
  expect(await operator.get('/reports')).toMatchObject({ total: 1, items: [{ id: own.id }] });
  expect((await download(everything, operator)).status).toBe(403);

  await server.admin.patch(`/users/${operator.id}`, { siteIds: [sites[0].id] });
  expect(await operator.get('/reports')).toEqual({ total: 0, items: [] });
  expect((await download(own, operator)).status).toBe(403);
});

test("a sales summary lists each site's totals and warnings, and a report names its maker and its site", async () => {
  const [quay, mill] = [await server.addSite({ name: 'Café / Quay' }), await server.addSite({ name: 'Mill' })];
  await mill.send(sale());
  server.advance(100);
  await quay.send(sale({ amount: 99 }), sale({ volume: 'x' }));
  expect((await server.report()).summary.sites).toMatchObject([
    { id: quay.id, sales: 1, gatewayAmount: '99.000', refused: 1, mismatches: 1, unheardSince: null },
    { id: mill.id, volume: '20.000', refused: 0, unheardSince: '2026-06-10T13:00:00.000Z' },
  ]);
  expect(await server.report({ siteId: quay.id })).toMatchObject({
    createdByEmail: server.admin.email,
    fileName: 'sales-summary-café-quay-2026-06-10-to-2026-06-10.csv',
  });
});
