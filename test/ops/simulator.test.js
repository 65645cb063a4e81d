import { readFault } from '../../server/simulator/plantedFaults.js';
import { createSimulator } from '../../server/simulator/simulator.js';
import { startServer } from '../../server/start.js';
import { scratchFolder } from './support/cli.js';
import { ADMIN, allTransactions, dispenser, openStation } from './support/station.js';
import { afterTest, until } from './support/waiting.js';

const DAY_MS = 86_400_000;
const EVENING = Date.parse('2026-06-10T17:00:00+01:00');

const eventsOf = (type, { sent }) => sent.map(({ event }) => event).filter((event) => event.type === type);

async function simulate({ sitePumps = [1, 2], dataDir, ...options } = {}) {
  let time = EVENING;
  const now = () => time;
  async function serve(port) {
    const server = await startServer({ port, dataDir, now, admin: ADMIN });
    afterTest(server.close);
    return server;
  }

  const server = await serve();
  const { admin, site } = await openStation(server.url, { pumps: sitePumps, timeZone: 'Europe/Dublin' });
  const simulator = createSimulator({ url: server.url, key: site.key, now, incidents: false, ...options });
  afterTest(simulator.stop);
  const path = `/dispensers/${site.dispensers[0].id}`;
  return {
    server,
    admin,
    site,
    simulator,
    restart: () => serve(Number(new URL(server.url).port)),
    firstPump: () => admin.get(path),
    command: (type) => admin.post(`${path}/commands`, { type }),
    after(seconds) {
      time += seconds * 1000;
      return simulator.step();
    },
  };
}

describe('trade', () => {
  test('a fill starts, climbs and becomes a sale at the price of its nozzle', async () => {
    const { after, firstPump } = await simulate({ sitePumps: [1], litresPerPump: 500 });
    expect(eventsOf('sale-start', await after(0))).toHaveLength(1);
    await after(5);
    const early = await firstPump();
    await after(5);
    const later = await firstPump();
    expect([early.status, later.status]).toEqual(['fueling', 'fueling']);
    expect(Number(later.currentVolume)).toBeGreaterThan(Number(early.currentVolume));

    await after(300);
    expect(await firstPump()).toMatchObject({
      status: 'idle',
      transactions: [{ grade: 'Diesel', unitPrice: '1.850' }],
    });
  });

  test('the same seed gives the same events, and another seed others', async () => {
    async function dayOf(seed) {
      const { simulator } = await simulate({ seed, since: EVENING - DAY_MS, incidents: true });
      return (await simulator.step()).sent;
    }
    const first = await dayOf(7);
    expect(await dayOf(7)).toEqual(first);
    expect(await dayOf(8)).not.toEqual(first);
  });

  test('a day has rush hours and preset sales, and no sale that the server doubts', async () => {
    const { simulator, admin } = await simulate({ since: EVENING - DAY_MS });
    const { sent } = await simulator.step();
    expect(sent.filter(({ status }) => status !== 'accepted')).toEqual([]);

    const { hourly } = await admin.get('/dashboard');
    expect(Number(hourly[8].volume)).toBeGreaterThan(3 * hourly[3].volume);
    const sales = await allTransactions(admin);
    expect(sales.filter(({ gatewayAmount }) => gatewayAmount % 10 === 0).length).toBeGreaterThan(sales.length / 5);
    expect(sales.flatMap(({ flags }) => flags).filter((flag) => flag !== 'amount_rounding')).toEqual([]);
  });

  test('alerts come and clear, and a pump drops offline and returns', async () => {
    const { after, admin } = await simulate({ incidents: true, litresPerPump: 0, since: EVENING - DAY_MS });
    const reporting = async () => eventsOf('heartbeat', await after(170)).length;
    while ((await reporting()) === 2);
    while ((await reporting()) < 2);
    expect((await admin.get('/dashboard')).counts.offline).toBe(0);
    expect((await admin.get('/alerts?state=resolved')).total).toBeGreaterThan(5);
  });

  test('it sells only on the pumps that the site has, and takes on a new one', async () => {
    const { after, admin, site } = await simulate({ sitePumps: [7] });
    const pumpsSelling = async () => new Set(eventsOf('transaction', await after(3600)).map(({ pump }) => pump));
    expect(await pumpsSelling()).toEqual(new Set([7]));
    await admin.post('/dispensers', { ...dispenser(9), siteId: site.id });
    expect(await pumpsSelling()).toEqual(new Set([7, 9]));
  });

  test('pumps left out of its list stay offline', async () => {
    const { after, admin } = await simulate({ pumps: [2], litresPerPump: 0 });
    await after(0);
    expect((await admin.get('/dispensers')).items.map(({ status }) => status)).toEqual(['offline', 'idle']);
  });

  test('an outage loses no sale or alert, and replays no heartbeat', async () => {
    const undisturbed = await simulate();
    const expected = eventsOf('transaction', await undisturbed.after(3600));

    const { after, server, restart, simulator, admin } = await simulate({ dataDir: scratchFolder() });
    await after(0);
    await server.close();
    simulator.raise(1, 'PAPER_LOW');
    await expect(after(1800)).rejects.toThrow('fetch failed');
    await restart();
    const backlog = await after(1800);
    expect(eventsOf('transaction', backlog)).toEqual(expected);
    expect(eventsOf('heartbeat', backlog)).toHaveLength(2);
    expect(await admin.get('/dashboard')).toMatchObject({
      totals: { sales: expected.length },
      openAlerts: { total: 1 },
    });
  });
});

describe('commands', () => {
  test('a locked pump finishes its fill and starts no other until unlocked', async () => {
    const { after, command, firstPump } = await simulate({ sitePumps: [1] });
    await after(0);
    await command('lock');
    await after(1);
    expect(await firstPump()).toMatchObject({ status: 'locked', command: { state: 'acknowledged' } });
    expect(eventsOf('transaction', await after(3600))).toHaveLength(1);

    await command('unlock');
    await after(1);
    expect(eventsOf('transaction', await after(3600)).length).toBeGreaterThan(1);
  });

  test('a silent gateway lets the command time out while its pumps stay online', async () => {
    const { after, command, firstPump } = await simulate({ silent: true, litresPerPump: 0 });
    await after(0);
    await command('lock');
    await after(1);
    await after(30);
    expect(await firstPump()).toMatchObject({ status: 'idle', command: { state: 'timed_out' } });
  });

  test('a command for a pump that has just dropped offline fails with the reason', async () => {
    const { after, command, firstPump, simulator } = await simulate();
    await after(0);
    simulator.setOffline(1);
    await command('lock');
    await after(1);
    expect((await firstPump()).command).toMatchObject({ state: 'failed', message: 'The pump did not answer' });
  });

  test('running by itself, it obeys commands until its key is replaced', async () => {
    const { simulator, command, firstPump, admin, site } = await simulate({ litresPerPump: 0 });
    const outcome = simulator.run().catch((error) => error);
    await until(async () => (await firstPump()).status === 'idle');
    await command('lock');
    await until(async () => (await firstPump()).status === 'locked');
    await admin.post(`/sites/${site.id}/gateway-key`);
    expect(await outcome).toMatchObject({ status: 401 });
  });
});

describe('planted faults', () => {
  const SITE = { pumps: [1, 2, 3].map((pump) => ({ pump, nozzles: [{ grade: 'Diesel' }] })) };

  test.each([
    ['no-sales:2', 'NO_SALES', 240],
    ['Slow-Flow: 2', 'SLOW_FLOW', 360],
    ['unrecorded-fuel:2', 'UNRECORDED_FUEL', 120],
    ['offline:2', 'PUMP_OFFLINE', 10],
    ['silent-gateway', 'GATEWAY_SILENT', 10],
    ['wrong-clock', 'GATEWAY_CLOCK', 60],
  ])('%s is noticed as %s, and as nothing else', async (fault, code, minutes) => {
    const { server, admin, simulator, after } = await simulate({ sitePumps: [1, 2, 3], since: EVENING - 8 * DAY_MS });
    await after(0);
    simulator.plant(readFault(fault, SITE), EVENING + 1000);
    let codes = [];
    for (let minute = 0; minute < minutes && codes.length === 0; minute += 1) {
      await after(60);
      await server.runJobs('watchContact', 'watchSales');
      codes = (await admin.get('/alerts')).items.map((alert) => alert.code);
    }
    expect(codes).toEqual([code]);
  });

  test('one that the site cannot have is refused with the choices', () => {
    expect(() => readFault('no-grade:Petrol', SITE)).toThrow('name one of Diesel');
  });
});
