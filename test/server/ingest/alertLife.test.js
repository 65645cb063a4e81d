import { refusalOf } from '../support/client.js';
import { alert, heartbeat, resolved, secondsIn, START } from '../support/events.js';
import { testServer } from '../support/server.js';

const DAY = 86_400;
const server = testServer();
let site;
let cursor;

beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2] });
  ({ cursor } = await server.admin.get('/alerts/feed'));
});

const acknowledge = ({ id }, note) => server.admin.call(`POST /alerts/${id}/acknowledge`, { note });

async function news(query) {
  const reply = await server.admin.get('/alerts/feed', { after: cursor, ...query });
  ({ cursor } = reply);
  return reply.items;
}

describe('a warning that turns critical', () => {
  let warning;

  beforeEach(async () => {
    await site.send(alert({ severity: 'warning', at: secondsIn(-3 * DAY) }), alert({ pump: 2, severity: 'info' }));
    [warning] = await news();
  });

  test('is a new alert, first and notified, while the old one keeps its day and note', async () => {
    await acknowledge(warning, 'Watching it');
    await site.send(alert({ severity: 'warning' }), alert({ severity: 'info' }));
    expect(await news()).toEqual([]);

    await site.send(alert({ message: 'Worse' }));
    const [worse] = await news();
    expect(worse).toMatchObject({ severity: 'critical', state: 'open', raisedAt: START, ackNote: null });
    expect((await site.dashboard()).alerts[0].id).toBe(worse.id);
    expect(await site.alerts({ state: 'resolved' })).toMatchObject([
      { id: warning.id, ackNote: 'Watching it', replacedBy: worse.id },
    ]);
    const { summary } = await server.report({ type: 'alert_summary', from: '2026-06-07', to: '2026-06-07' });
    expect(summary).toMatchObject({ warning: 1, critical: 0 });
  });

  test("is not acknowledged by the warning's acknowledgement", async () => {
    await site.send(alert({ message: 'Worse' }));
    expect(await refusalOf(acknowledge(warning))).toMatchObject({
      status: 409,
      message: expect.stringContaining('Worse'),
    });
    expect(await server.admin.get(`/alerts/${warning.id}`)).toMatchObject({
      replacement: { state: 'open', message: 'Worse' },
    });
  });
});

describe('a critical alert that clears unseen', () => {
  beforeEach(() => site.send(heartbeat(), heartbeat({ pump: 2 }), alert(), resolved()));

  test('is notified and stays on the Dashboard, with no status, until it is acknowledged', async () => {
    expect(await site.dashboard()).toMatchObject({
      clearedUnseen: 1,
      allClear: false,
      problem: { kind: 'cleared' },
      counts: { idle: 2 },
    });
    expect(await news()).toEqual([]);
    const [cleared] = await news({ includeCleared: true });
    expect((await acknowledge(cleared, 'Sump is dry')).body).toMatchObject({
      state: 'resolved',
      ackNote: 'Sump is dry',
    });
    expect(await site.dashboard()).toMatchObject({ clearedUnseen: 0, allClear: true, problem: null });
  });

  test('leaves after 7 days', async () => {
    server.advance(7 * DAY - 1);
    expect(await site.alerts({ clearedUnseen: true })).toHaveLength(1);
    server.advance(2);
    expect((await site.dashboard()).clearedUnseen).toBe(0);
  });
});

test('a day of flapping every 4 s is one alert, with a count', async () => {
  for (let first = -DAY; first < 0; first += 1800) {
    const times = Array.from({ length: 450 }, (_, flap) => first + 4 * flap);
    await site.send(
      ...times.flatMap((time) => [resolved({ at: secondsIn(time) }), alert({ at: secondsIn(time + 2) })]),
    );
  }
  expect(await site.alerts()).toMatchObject([{ count: 21_600 }]);
  expect(await site.alerts({ state: 'resolved' })).toEqual([]);
  expect(await news({ includeCleared: true })).toHaveLength(1);
});

test('an alert that returns keeps its note, and notifies at most once in 15 minutes', async () => {
  await site.send(alert());
  const [first] = await news();
  await acknowledge(first, 'Sensor is wet');
  await site.send(resolved(), alert());
  expect(await site.alerts()).toMatchObject([{ id: first.id, state: 'open', count: 2, ackNote: 'Sensor is wet' }]);
  expect(await news()).toEqual([]);

  server.advance(900);
  await server.runJobs('alertFeed');
  expect(await news()).toMatchObject([{ id: first.id }]);
});

test('one that returns after over 5 minutes is a new alert', async () => {
  await site.send(alert(), resolved());
  server.advance(301);
  await site.send(alert());
  expect([await site.alerts(), await site.alerts({ state: 'resolved' })]).toMatchObject([
    [{ count: 1 }],
    [{ count: 1 }],
  ]);
});
