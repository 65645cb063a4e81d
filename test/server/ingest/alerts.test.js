import { inParallel } from '../support/client.js';
import { alert, heartbeat, resolved, secondsIn, START } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
beforeEach(async () => {
  site = await server.addSite({ pumps: [1, 2] });
});

test('20 raises at once give one alert, and one resolve clears it', async () => {
  await inParallel(20, () => site.send(alert()));
  expect(await site.alerts()).toHaveLength(1);
  await site.send(resolved());
  expect(await site.alerts()).toEqual([]);
  expect(await site.alerts({ state: 'resolved' })).toMatchObject([{ resolvedAt: START }]);
});

test('a resolve clears only its own pump and code', async () => {
  await site.send(alert(), alert({ pump: 2 }), alert({ code: 'TILT' }), resolved());
  expect(await site.alerts()).toMatchObject([{ code: 'TILT' }, { code: 'LEAK', dispenserName: 'Pump 2' }]);
});

test("an alert with no pump is the site's own, and is resolved the same way", async () => {
  await site.send(alert({ pump: undefined, code: 'E_STOP' }));
  expect(await site.alerts()).toMatchObject([{ dispenserId: null, pump: null, source: 'gateway' }]);
  expect((await site.dashboard()).problem).toMatchObject({ kind: 'critical', siteId: site.id, dispenserId: null });
  await site.send(resolved({ pump: null, code: 'E_STOP' }));
  expect(await site.alerts()).toEqual([]);
});

test('an alert for a pump that is not set up is kept by its number, and moves to the pump once it is added', async () => {
  await site.send(alert({ pump: 8 }), alert({ pump: 9 }), resolved({ pump: 8 }));
  expect(await site.alerts()).toMatchObject([{ dispenserId: null, pump: 9 }]);
  await site.addPump(9);
  await site.send(heartbeat({ pump: 9 }));
  expect(await site.pump(9)).toMatchObject({ status: 'alert', alerts: [{ code: 'LEAK' }] });
});

test('an unknown severity is a warning that keeps the word', async () => {
  await site.send(alert({ severity: 'error' }));
  expect(await site.alerts()).toMatchObject([
    { severity: 'warning', message: 'Leak detected (sent with severity “error”)' },
  ]);
});

test('an eventId is a duplicate for 30 days, and then free again', async () => {
  await site.send(alert({ eventId: 7 }));
  server.advance(29 * 86_400);
  expect(await site.send(alert({ eventId: 7, pump: 2 }))).toEqual(['duplicate']);
  server.advance(2 * 86_400);
  await server.runJobs('pruneAlertEvents');
  expect(await server.db('alert_events')).toEqual([]);
  expect(await site.send(alert({ eventId: 7, pump: 2 }))).toEqual(['accepted']);
});

describe('events that arrive out of order', () => {
  const hoursAgo = (hours) => ({ at: secondsIn(-3600 * hours) });

  test('an old resolve leaves a live alert open, says so, and clears it a day later', async () => {
    await site.send(alert(hoursAgo(1)));
    await site.send(alert(hoursAgo(4)), resolved(hoursAgo(3)));
    expect(await site.alerts()).toMatchObject([{ state: 'open', clearsAt: secondsIn(86_400) }]);
    server.advance(86_400);
    await server.runJobs('backdatedResolves');
    expect(await site.alerts()).toEqual([]);
  });

  test('a further raise cancels that resolve', async () => {
    await site.send(alert(hoursAgo(1)), resolved(hoursAgo(3)), alert(hoursAgo(0)));
    server.advance(86_400);
    await server.runJobs('backdatedResolves');
    expect(await site.alerts()).toMatchObject([{ state: 'open', clearsAt: null }]);
  });

  test.each([
    [3000, 0],
    [3700, 1],
  ])('a raise that comes %i s after its later-dated resolve leaves %i open', async (seconds, open) => {
    await site.send(resolved(hoursAgo(1)));
    server.advance(seconds);
    await site.send(alert(hoursAgo(2)));
    expect(await site.alerts()).toHaveLength(open);
    expect(await site.alerts({ state: 'resolved' })).toHaveLength(1 - open);
  });
});

test('an eventId seen before is a duplicate that neither raises nor clears', async () => {
  const [raise, clear] = [alert({ eventId: 1 }), resolved({ eventId: 2 })];
  expect(await site.send(raise, clear, raise)).toEqual(['accepted', 'accepted', 'duplicate']);
  expect(await site.alerts()).toEqual([]);
  expect(await site.send(alert({ eventId: 3 }), clear)).toEqual(['accepted', 'duplicate']);
  expect(await site.alerts()).toHaveLength(1);
});

test.each([
  [secondsIn(-3600), secondsIn(-3600)],
  [secondsIn(3600), START],
  ['1970-01-01T00:00:05Z', START],
  ['yesterday', START],
])('an alert sent with the time %s was raised at %s', async (at, raisedAt) => {
  await site.send(alert({ at }));
  expect(await site.alerts()).toMatchObject([{ raisedAt }]);
});
