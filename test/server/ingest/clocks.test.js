import * as fc from 'fast-check';
import { alert, heartbeat, resultOf } from '../support/events.js';
import { testServer } from '../support/server.js';

const [HOUR, DAY] = [3600, 86_400];
const server = testServer();
let site;

beforeEach(async () => {
  await server.db('server_runs').delete();
  await server.db('sites').update({ lastGatewayAt: null });
  await server.restart();
  site = await server.addSite();
  await site.send(heartbeat());
});

const lock = () => server.admin.post(`/dispensers/${site.pumpIds[1]}/commands`, { type: 'lock' });
const handedOut = async () => (await site.gateway.get('/gateway/commands')).items;
const uptime = async () =>
  (await server.report({ type: 'dispenser_uptime', from: '2026-05-01', to: '2026-08-01' })).summary;

async function beatFor(seconds) {
  for (let passed = 0; passed < seconds; passed += 80) {
    server.advance(80);
    await site.send(heartbeat());
  }
}

describe('a command', () => {
  test('that times out is audited once, though nobody looks', async () => {
    await lock();
    server.advance(31);
    await server.runJobs('commandTimeouts', 'commandTimeouts');
    expect((await server.admin.get('/audit')).items.slice(0, 2)).toMatchObject([
      {
        action: 'lock_timed_out',
        actor: 'The server',
        summary: 'The command to lock Pump 1 at Harbour Road timed out with no answer',
      },
      { action: 'lock' },
    ]);
  });

  test('whose result is 3 hours old does not override a newer heartbeat', async () => {
    const command = await lock();
    server.advance(3 * HOUR);
    await site.send(heartbeat({ locked: false }), resultOf(command));
    expect(await site.pump()).toMatchObject({
      status: 'idle',
      command: { state: 'timed_out', obeyed: true, tookEffect: false },
    });
  });

  test('that has expired is never handed out again after the clock is set back', async () => {
    await lock();
    server.advance(20 * 60 - HOUR);
    expect(await handedOut()).toEqual([]);
    server.advance(40 * 60 + 5);
    expect(await handedOut()).toEqual([]);
  });
});

describe('uptime', () => {
  test('leaves out the hour in five for which the server was stopped, and names it', async () => {
    await beatFor(2 * HOUR);
    await server.close();
    server.advance(HOUR);
    await server.start();
    await beatFor(2 * HOUR);
    expect(await uptime()).toMatchObject({ uptime: '100.00', offlineSeconds: 0, unwatchedSeconds: HOUR });
  });

  test('still counts a pump that stays away after the server is back', async () => {
    await server.close();
    server.advance(HOUR);
    await server.start();
    server.advance(900);
    expect(await uptime()).toMatchObject({ uptime: '10.00', offlineSeconds: 810 });
  });

  test.each([30 * DAY, -30 * DAY])('is unharmed by heartbeats while the clock is %i s out', async (step) => {
    await beatFor(800);
    server.advance(step);
    await beatFor(240);
    server.advance(-step);
    await beatFor(800);
    expect(await uptime()).toMatchObject({ uptime: '100.00' });
  });

  test('stays between 0 and 100 whatever the clock does', async () => {
    const steps = fc.array(fc.oneof(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -DAY / 4, max: DAY / 4 })), {
      minLength: 8,
    });
    const property = fc.asyncProperty(steps, async (seconds) => {
      for (const step of seconds) {
        server.advance(step);
        await site.send(heartbeat());
      }
      expect(Math.abs((await uptime()).uptime - 50)).toBeLessThanOrEqual(50);
    });
    await fc.assert(property, { seed: 5, numRuns: 8 });
  });
});

test('a pump that dies as the clock is set back goes offline as usual', async () => {
  server.advance(-HOUR);
  await server.runJobs('clockSteps');
  server.advance(91);
  expect(await site.dashboard()).toMatchObject({ counts: { offline: 1 }, problem: { kind: 'silent' } });
});

test("a deleted dispenser's outages and alerts stay in past reports", async () => {
  await site.send(alert());
  server.advance(900);
  await server.admin.call(`DELETE /dispensers/${site.pumpIds[1]}`);
  server.advance(900);
  expect(await uptime()).toMatchObject({ offlineSeconds: 810, lowest: [{ name: 'Pump 1', uptime: '10.00' }] });
  expect((await server.report({ type: 'alert_summary' })).summary.critical).toBe(1);
  expect(await site.dashboard()).toMatchObject({ alerts: [], clearedUnseen: 0 });
});
