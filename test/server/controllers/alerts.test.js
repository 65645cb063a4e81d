import { expectHeld, inParallel, promptly, refusalOf } from '../support/client.js';
import { alert, resolved, secondsIn } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
beforeEach(async () => {
  site = await server.addSite();
});

const codesOf = (alerts) => alerts.map(({ code }) => code);
const acknowledge = ({ id }, note, user = server.admin) => user.call(`POST /alerts/${id}/acknowledge`, { note });

test('the list holds open and acknowledged alerts, newest first, and can be filtered and cut', async () => {
  await site.send(alert({ code: 'B' }), alert({ code: 'A', severity: 'info', at: secondsIn(-5) }), alert(), resolved());
  await acknowledge((await site.alerts())[0]);
  expect(codesOf(await site.alerts())).toEqual(['B', 'A']);
  expect(codesOf(await site.alerts({ state: 'open' }))).toEqual(['A']);
  expect(codesOf(await site.alerts({ severity: 'critical' }))).toEqual(['B']);
  expect(await server.admin.get('/alerts', { limit: 1 })).toMatchObject({ total: 2, items: [{ code: 'B' }] });
});

test('of two acknowledgements at once the first stands, and the second is told who and why', async () => {
  const operator = await server.addUser([site]);
  await site.send(alert());
  const [raised] = await site.alerts();
  const replies = await Promise.all([acknowledge(raised, 'On my way'), acknowledge(raised, 'Coned off', operator)]);
  const [{ body: winner }, loser] = replies.sort((a, b) => a.status - b.status);
  const message = `Already acknowledged by ${winner.ackByEmail}: “${winner.ackNote}”`;
  expect(await refusalOf(loser)).toEqual({ status: 409, code: 'already_acknowledged', message });
  expect(await site.alerts()).toEqual([{ ...winner, state: 'acknowledged' }]);
});

test('a resolved warning cannot be acknowledged', async () => {
  await site.send(alert({ severity: 'warning' }), resolved());
  const [cleared] = await site.alerts({ state: 'resolved' });
  expect(await refusalOf(acknowledge(cleared))).toMatchObject({ status: 409, code: 'already_resolved' });
});

describe('the feed', () => {
  const feed = (after, wait, user = server.admin) => user.get('/alerts/feed', { after, wait });

  test('replays no history, and neither loses nor repeats an alert across a restart', async () => {
    await site.send(alert({ code: 'OLD' }));
    const start = await feed();
    await site.send(alert({ code: 'A' }), alert({ code: 'BACKLOG', at: secondsIn(-9999) }), alert(), resolved());
    await server.restart();
    const next = await feed(start.cursor);
    expect([start, next, await feed(next.cursor)].map(({ items }) => codesOf(items))).toEqual([
      [],
      ['A', 'BACKLOG'],
      [],
    ]);
  });

  test('carries an alert again only when it gets worse', async () => {
    await site.send(alert({ severity: 'warning' }));
    const { cursor } = await feed();
    await site.send(alert({ severity: 'warning' }));
    expect((await feed(cursor)).items).toEqual([]);
    await site.send(alert());
    expect((await feed(cursor)).items).toMatchObject([{ severity: 'critical', dispenserId: site.pumpIds[1] }]);
  });

  test("is held through other sites' alerts until one of the user's own", async () => {
    const [operator, other] = [await server.addUser([site]), await server.addSite()];
    const poll = feed((await feed()).cursor, 30, operator);
    await other.send(alert());
    await expectHeld(poll);
    await site.send(alert({ code: 'OWN' }));
    expect(codesOf((await promptly(poll)).items)).toEqual(['OWN']);
  });

  test('gives nothing to a user who was disabled while it was held', async () => {
    const operator = await server.addUser([site]);
    const poll = operator.status('GET /alerts/feed', { wait: 30 });
    await expectHeld(poll);
    await server.admin.patch(`/users/${operator.id}`, { disabled: true });
    await site.send(alert());
    expect(await poll).toBe(401);
  });

  test('recovers from a cursor beyond its end', async () => {
    const { cursor } = await feed('999999999');
    await site.send(alert());
    expect((await feed(cursor)).items).toHaveLength(1);
  });

  test('delivers each of a flood from many sites exactly once', async () => {
    const sites = await inParallel(6, () => server.addSite());
    let { cursor } = await feed();
    let sent = false;
    const sending = Promise.all(
      sites.map(async ({ send }) => {
        for (const size of [1, 200, 2, 40, 3])
          await send(...Array.from({ length: size }, (_, n) => alert({ code: `${size}-${n}` })));
      }),
    ).finally(() => (sent = true));
    const ids = [];
    for (let drained = false; !drained;) {
      const wasSent = sent;
      const reply = await feed(cursor);
      ids.push(...reply.items.map(({ id }) => id));
      cursor = reply.cursor;
      drained = wasSent && reply.items.length === 0;
    }
    await sending;
    expect([ids.length, new Set(ids).size]).toEqual([6 * 246, 6 * 246]);
  });
});
