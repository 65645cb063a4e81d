import { alert, heartbeat, resolved, sale, saleStart, secondsIn, START } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2] });
  await site.send(heartbeat(), heartbeat({ pump: 2 }));
});

async function statusAfter(...events) {
  await site.send(...events);
  return (await site.pump()).status;
}

test('offline outranks locked, then alert, then fueling, then idle', async () => {
  expect(await statusAfter(saleStart(), alert({ code: 'PAPER', severity: 'warning' }))).toBe('fueling');
  expect(await statusAfter(alert())).toBe('alert');
  expect(await statusAfter(heartbeat({ locked: true }))).toBe('locked');
  server.advance(91);
  expect(await statusAfter()).toBe('offline');
  expect(await statusAfter(heartbeat({ locked: false, sale: null }), resolved())).toBe('idle');
});

test('only its own heartbeat keeps a pump online', async () => {
  server.advance(91);
  expect(await statusAfter(heartbeat(), sale({ pump: 2 }), saleStart({ pump: 2 }), alert({ pump: 2 }))).toBe('idle');
  expect((await site.pump(2)).status).toBe('offline');
});

test('a pump is idle at 90 s and offline at 91 s, across a restart', async () => {
  await server.restart();
  server.advance(90);
  expect((await site.pump()).status).toBe('idle');
  server.advance(1);
  expect((await site.pump()).status).toBe('offline');
});

describe('a live sale', () => {
  beforeEach(() => site.send(saleStart({ nozzle: 2 })));

  test('climbs with heartbeats, and is left alone by one that does not mention it', async () => {
    server.advance(5);
    await site.send(heartbeat({ sale: { nozzle: 2, volume: 3.5, amount: '6.825' } }), heartbeat());
    expect(await site.pump()).toMatchObject({
      currentVolume: '3.500',
      currentAmount: '6.83',
      sale: { nozzle: 2, grade: 'Unleaded', volume: '3.500', amount: '6.83', startedAt: START },
    });
  });

  test('ends with a heartbeat that says null, and can begin with a heartbeat alone', async () => {
    await site.send(heartbeat({ sale: null }));
    expect(await site.pump()).toMatchObject({ status: 'idle', sale: null, currentVolume: null });
    expect(await statusAfter(heartbeat({ sale: { nozzle: 1, volume: 1, amount: 2 } }))).toBe('fueling');
  });

  test('ends after 30 minutes without news of it', async () => {
    server.advance(1799);
    expect(await statusAfter(heartbeat())).toBe('fueling');
    server.advance(2);
    expect(await site.pump()).toMatchObject({ status: 'idle', sale: null });
  });

  test('outlives a backlog sale, but not one that ended within 90 s of its start', async () => {
    expect(await statusAfter(sale({ endedAt: secondsIn(-91) }))).toBe('fueling');
    expect(await statusAfter(sale({ endedAt: secondsIn(-90) }))).toBe('idle');
  });

  test('outlives a resend of the sale before it', async () => {
    const previous = sale();
    expect(await statusAfter(previous, saleStart(), previous)).toBe('fueling');
  });
});

test('an acknowledged critical alert gives no alert status, but stays a fault until resolved', async () => {
  await site.send(alert());
  await server.admin.post(`/alerts/${(await site.alerts())[0].id}/acknowledge`);
  expect(await site.pump()).toMatchObject({ status: 'idle', fault: true, alerts: [{ state: 'acknowledged' }] });
  expect((await server.admin.get('/dispensers')).items).toMatchObject([{ fault: true }, { fault: false }]);
  expect(await site.row()).toMatchObject({ faults: 1, openCritical: 0, available: 1 });
  await site.send(resolved());
  expect(await site.pump()).toMatchObject({ fault: false, alerts: [] });
  expect(await site.row()).toMatchObject({ faults: 0, available: 2 });
});
