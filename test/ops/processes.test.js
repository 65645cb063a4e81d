import { setTimeout as sleep } from 'node:timers/promises';
import { Big } from 'big.js';
import { createClient } from '../../server/simulator/apiClient.js';
import { createChance } from '../../server/simulator/chance.js';
import { onPostgres } from '../server/support/database.js';
import { alert, heartbeat } from '../server/support/events.js';
import { launchServer, ROOT, scratchStorage } from './support/cli.js';
import { allTransactions, openStation, saleNow } from './support/station.js';

const KILLS = 20;

/** Opens a gateway's and a user's long polls, and gives them once the server has had time to hold them. */
async function holdPolls(url, { admin, gateway }) {
  const { cursor } = await admin.get('/alerts/feed');
  const polls = [
    createClient(url, gateway.token).get('/gateway/commands?wait=30'),
    createClient(url, admin.token).get(`/alerts/feed?wait=30&after=${cursor}`),
  ];
  await sleep(500);
  await createClient(url).get('/health');
  return polls;
}

/** Well inside the polls' 30 s, so that only a poll which was woken gives its reply. */
const unlessHeld = (polls) => Promise.race([Promise.all(polls), sleep(15_000, 'still held', { ref: false })]);

test(`killed ${KILLS} times in mid-batch, it holds every answered sale exactly once`, async () => {
  const storage = await scratchStorage();
  const chance = createChance(1);
  let server = await launchServer(storage);
  const stations = await Promise.all(['A', 'B', 'C'].map((name) => openStation(server.url, { name })));
  const answered = [];
  const newBatch = () => Array.from({ length: 40 }, () => saleNow({ volume: chance.between(1, 80).toFixed(3) }));

  async function sendBatch(station) {
    const events = (station.unanswered ??= newBatch());
    const { results } = await createClient(server.url, station.site.key).post('/gateway/events', { events });
    // A batch that was cut off was stored whole or not at all.
    expect([['accepted'], ['duplicate']]).toContainEqual([...new Set(results.map(({ status }) => status))]);
    answered.push(...events);
    station.unanswered = null;
  }
  async function sendForever(station) {
    for (;;) await sendBatch(station);
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    await sendBatch(stations[0]);
    const cutOff = stations.map((station) => expect(sendForever(station)).rejects.toThrow(/fetch failed|terminated/));
    await sleep(chance.between(2, 60));
    await server.stop('SIGKILL');
    await Promise.all(cutOff);
    server = await launchServer(storage);
  }
  await Promise.all(stations.map(sendBatch));

  const admin = createClient(server.url, stations[0].admin.token);
  const idsOf = (sales) => sales.map(({ externalId }) => externalId).sort();
  const sum = (valueOf) => answered.reduce((total, sale) => total.plus(valueOf(sale)), Big(0));
  expect(idsOf(await allTransactions(admin))).toEqual(idsOf(answered));
  expect((await admin.get('/dashboard')).totals).toMatchObject({
    sales: answered.length,
    volume: sum(({ volume }) => volume).toFixed(3),
    amounts: [{ currency: 'EUR', amount: sum((sale) => Big(sale.volume).times(sale.unitPrice).round(2)).toFixed(2) }],
  });
}, 300_000);

test('SIGTERM to `npm run server` answers held polls and ends the server', async () => {
  const settings = { ...(await scratchStorage()), HOST: '', ADMIN_EMAIL: '' };
  const server = await launchServer(settings, { cwd: ROOT, command: ['npm', 'run', 'server'] });
  const polls = await holdPolls(server.url, await openStation(server.url));
  const ended = server.stop('SIGTERM');
  expect(await unlessHeld(polls)).toMatchObject([{ items: [] }, { items: [] }]);
  expect((await ended).code).toBe(0);
  await expect(createClient(server.url).get('/health')).rejects.toThrow('fetch failed');
});

(onPostgres ? test : test.skip)(
  "two processes start together on one PostgreSQL and wake each other's polls",
  async () => {
    const storage = await scratchStorage();
    const servers = await Promise.all([launchServer(storage), launchServer(storage)]);
    expect(servers.filter(({ output }) => output.stdout.includes('First administrator'))).toHaveLength(1);

    const { admin, gateway, site } = await openStation(servers[0].url);
    const polls = await holdPolls(servers[1].url, { admin, gateway });
    await gateway.post('/gateway/events', { events: [heartbeat(), alert()] });
    await admin.post(`/dispensers/${site.dispensers[0].id}/commands`, { type: 'lock' });
    expect(await unlessHeld(polls)).toMatchObject([{ items: [{ type: 'lock' }] }, { items: [{ code: 'LEAK' }] }]);
  },
);
