import { heartbeat, sale, saleStart, secondsIn } from './support/events.js';
import { testServer } from './support/server.js';

const server = testServer();

test('1: a new site with a two-nozzle dispenser shows one dispenser, offline', async () => {
  const site = await server.addSite();
  expect((await site.pump()).nozzles).toHaveLength(2);
  expect((await server.admin.get('/dashboard')).counts).toEqual({
    fueling: 0,
    idle: 0,
    offline: 1,
    locked: 0,
    alert: 0,
  });
});

test('2: a heartbeat brings the dispenser online', async () => {
  const site = await server.addSite();
  await site.send(heartbeat({ firmware: '4.2.1' }));
  expect(await site.pump()).toMatchObject({ status: 'idle', firmware: '4.2.1', lastSeenAt: secondsIn(0) });
});

test('3: a sale shows fueling, then idle, and is listed at 37.00', async () => {
  const site = await server.addSite();
  await site.send(heartbeat(), saleStart());
  expect((await site.pump()).status).toBe('fueling');
  await site.send(sale({ volume: '20.000', unitPrice: '1.850' }));
  expect((await site.pump()).status).toBe('idle');
  expect(await site.sales()).toMatchObject([{ amount: '37.00' }]);
});
