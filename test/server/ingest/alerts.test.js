import { inParallel } from '../support/client.js';
import { alert, resolved, secondsIn, START } from '../support/events.js';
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

test('a fault that clears and returns within one batch is a new alert each time', async () => {
  await site.send(alert());
  await site.send(resolved(), alert(), resolved(), alert({ message: 'Third' }));
  expect(await site.alerts()).toMatchObject([{ message: 'Third' }]);
  expect(await site.alerts({ state: 'resolved' })).toHaveLength(2);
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

test('only a higher severity opens an acknowledged alert again', async () => {
  await site.send(alert({ severity: 'warning' }));
  const [{ id }] = await site.alerts();
  await server.admin.post(`/alerts/${id}/acknowledge`, { note: 'Watching it' });
  await site.send(alert({ severity: 'warning' }), alert({ severity: 'info' }));
  expect(await site.alerts()).toMatchObject([{ id, severity: 'warning', state: 'acknowledged' }]);
  await site.send(alert({ message: 'Worse' }));
  expect(await site.alerts()).toMatchObject([
    { id, severity: 'critical', state: 'open', message: 'Worse', ackBy: null },
  ]);
});
