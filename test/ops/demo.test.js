import { localClock } from '../../server/rules/time.js';
import { signIn } from '../../server/simulator/apiClient.js';
import { startDemo } from '../../server/simulator/demo.js';
import { demoSitesAt } from '../../server/simulator/demoSites.js';
import { launch } from './support/cli.js';
import { afterTest, until } from './support/waiting.js';

test('at any hour, summer or winter, its sites are past the morning rush and short of midnight', () => {
  const times = [0, 6].flatMap((month) => Array.from({ length: 24 }, (_, hour) => Date.UTC(2026, month, 15, hour)));
  const hours = times.flatMap((time) => demoSitesAt(time).map(({ timeZone }) => localClock(timeZone, time).hour));
  expect([Math.min(...hours), Math.max(...hours)]).toEqual([11, 22]);
});

test.each([
  ['2026-06-10T08:20:00Z', ['AUD', 'SGD']],
  ['2026-12-15T19:40:00Z', ['EUR', 'GBP']],
  ['2026-12-16T01:10:00Z', ['CAD', 'MXN']],
])('the Dashboard is full at once at %s', async (time, currencies) => {
  const demo = await startDemo({ now: () => Date.parse(time), live: false });
  afterTest(demo.close);
  const admin = await signIn(demo.url, { email: demo.accounts.admin.email, password: demo.password });

  const { counts, sites, totals, alerts, hourly } = await admin.get('/dashboard');
  expect(Object.keys(counts).filter((status) => counts[status] === 0)).toEqual([]);
  expect(new Set(alerts.map(({ severity }) => severity)).size).toBeGreaterThan(1);
  expect(totals.amounts.map(({ currency }) => currency).sort()).toEqual(currencies);
  expect(hourly.filter(({ lastWeekVolume }) => lastWeekVolume > 0)).toHaveLength(24);
  expect(sites).toHaveLength(5);
  for (const site of sites) {
    expect(site).toMatchObject({ gateway: 'live', refused: 0, mismatches: 0, change: expect.any(Number) });
    expect(Math.abs(site.change)).toBeLessThan(15);
  }
  expect((await admin.get('/dispensers?located=false')).total).toBe(1);
  const noticed = (await admin.get('/alerts?source=server')).items.map(({ code }) => code);
  expect(noticed).toEqual(expect.arrayContaining(['NO_SALES', 'SLOW_FLOW', 'UNRECORDED_FUEL']));
});

test('the command prints three working sign-ins, keeps its gateways running and stops cleanly', async () => {
  const demo = launch(['demo']);
  const [, url, password] = await demo.printed(/running at (\S+)\n.*Password: (\S+)\n/s);
  const emails = demo.output.stdout.match(/\S+@example\.com/g);
  const users = await Promise.all(emails.map((email) => signIn(url, { email, password })));
  expect(await Promise.all(users.map((user) => user.get('/me')))).toMatchObject([
    { role: 'admin' },
    { role: 'operator', canControl: true },
    { role: 'operator', canControl: false },
  ]);

  const lastHeard = async () => (await users[0].get('/sites')).items[0].lastGatewayAt;
  const atFirst = await lastHeard();
  await until(async () => (await lastHeard()) > atFirst);
  expect(await demo.stop()).toMatchObject({ code: 0, stderr: '' });
});
