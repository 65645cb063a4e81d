import { signIn } from '../../server/scripts/apiClient.js';
import { startDemo } from '../../server/scripts/demo.js';
import { launch } from './support/cli.js';
import { afterTest, until } from './support/waiting.js';

test.each(['2026-06-10T08:20:00Z', '2026-12-15T19:40:00Z'])('the Dashboard is full at once at %s', async (time) => {
  const demo = await startDemo({ now: () => Date.parse(time), live: false });
  afterTest(demo.close);
  const admin = await signIn(demo.url, { email: demo.accounts.admin.email, password: demo.password });

  const { counts, sites, totals, alerts, hourly } = await admin.get('/dashboard');
  expect(Object.keys(counts).filter((status) => counts[status] === 0)).toEqual([]);
  expect(new Set(alerts.map(({ severity }) => severity)).size).toBeGreaterThan(1);
  expect(totals.amounts.map(({ currency }) => currency).sort()).toEqual(['AUD', 'CAD']);
  expect(hourly.filter(({ lastWeekVolume }) => lastWeekVolume > 0)).toHaveLength(24);
  expect(sites).toHaveLength(5);
  for (const site of sites) {
    expect(site).toMatchObject({ gateway: 'live', refused: 0, mismatches: 0, change: expect.any(Number) });
    expect(Math.abs(site.change)).toBeLessThan(15);
  }
  expect((await admin.get('/dispensers?located=false')).total).toBe(1);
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
