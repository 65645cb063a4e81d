import { expectHeld, inParallel, promptly, refusalOf } from '../support/client.js';
import { heartbeat, resultOf, sale, saleStart, secondsIn } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();
let site;
let path;
beforeEach(async () => {
  site = await server.addSite();
  path = `/dispensers/${site.pumpIds[1]}/commands`;
  await site.send(heartbeat());
});

const issue = (type) => server.admin.post(path, { type });
const reread = ({ id }) => server.admin.get(`/commands/${id}`);
const handedOut = async (wait) => (await site.gateway.get('/gateway/commands', { wait })).items;
const lastAudited = async () => (await server.admin.get('/audit')).items[0];

test("an operator's lock is audited, handed to the gateway, and takes hold once acknowledged", async () => {
  const operator = await server.addUser([site], { canControl: true });
  const command = await operator.post(path, { type: 'lock', reason: ' Spill ' });
  expect(command).toMatchObject({ state: 'pending', reason: 'Spill', issuedBy: operator.id, doneAt: null });
  expect(await site.pump()).toMatchObject({ status: 'idle', command });
  expect(await lastAudited()).toMatchObject({
    action: 'lock',
    targetId: site.pumpIds[1],
    userId: operator.id,
    reason: 'Spill',
  });

  server.advance(2);
  expect(await handedOut()).toEqual([{ id: command.id, pump: 1, type: 'lock', expiresInMs: 28_000 }]);
  expect(await site.send(resultOf(command), resultOf(command, { ok: false }))).toEqual(['accepted', 'duplicate']);
  expect(await site.pump()).toMatchObject({
    status: 'locked',
    lock: { at: secondsIn(2), atSite: false, byEmail: operator.email, reason: 'Spill' },
    command: { state: 'acknowledged', doneAt: secondsIn(2) },
  });
  expect(await handedOut()).toEqual([]);

  await site.send(resultOf(await issue('unlock')), resultOf(command));
  expect(await site.pump()).toMatchObject({ status: 'idle', lockChangedAtSite: false });
});

test('a sale that ends after the lock is recorded', async () => {
  await site.send(saleStart(), resultOf(await issue('lock')), sale());
  expect(await site.pump()).toMatchObject({ status: 'locked', sale: null, transactions: [{ amount: '37.00' }] });
});

test("a failure keeps the gateway's message and changes nothing", async () => {
  await site.send(resultOf(await issue('lock'), { ok: false, message: 'Relay stuck' }));
  expect(await site.pump()).toMatchObject({ status: 'idle', command: { state: 'failed', message: 'Relay stuck' } });
  expect(await lastAudited()).toMatchObject({
    summary: 'Pump 1 at Harbour Road failed to lock',
    reason: 'Relay stuck',
  });
});

test('of many presses at once, one is pending and audited', async () => {
  const statuses = await inParallel(6, () => server.admin.status(`POST ${path}`, { type: 'lock' }));
  expect(statuses.sort()).toEqual([201, 409, 409, 409, 409, 409]);
  expect(await handedOut()).toHaveLength(1);
  expect((await server.admin.get('/audit')).items.slice(0, 2)).toMatchObject([
    { action: 'lock' },
    { action: 'dispenser_create' },
  ]);
});

test('an offline dispenser refuses a lock but takes an unlock', async () => {
  server.advance(91);
  const refusal = await refusalOf(server.admin.call(`POST ${path}`, { type: 'lock' }));
  expect(refusal).toMatchObject({ status: 409, message: 'Dispenser offline' });
  expect((await issue('unlock')).state).toBe('pending');
});

test('a reason holds 200 characters, not bytes', async () => {
  expect(await server.admin.status(`POST ${path}`, { type: 'lock', reason: 'a'.repeat(201) })).toBe(400);
  expect(await server.admin.status(`POST ${path}`, { type: 'lock', reason: '🔥'.repeat(200) })).toBe(201);
});

test('a command times out after 30 s, across a restart, and is then never handed out', async () => {
  const command = await issue('lock');
  server.advance(29);
  await server.restart();
  expect((await reread(command)).state).toBe('pending');
  server.advance(2);
  expect(await reread(command)).toMatchObject({ state: 'timed_out', doneAt: secondsIn(30) });
  expect(await handedOut()).toEqual([]);
  expect((await issue('lock')).state).toBe('pending');
});

describe('a late acknowledgement', () => {
  let late;
  beforeEach(async () => {
    late = await issue('lock');
    server.advance(31);
  });

  test('leaves the command timed out, moves the flag and is audited', async () => {
    await site.send(resultOf(late));
    expect(await site.pump()).toMatchObject({
      status: 'locked',
      lockChangedAtSite: false,
      command: { state: 'timed_out' },
    });
    expect(await lastAudited()).toMatchObject({
      userEmail: null,
      summary: expect.stringContaining('locked after the command had timed out'),
    });
  });

  test('never undoes a newer acknowledged command', async () => {
    await site.send(resultOf(await issue('unlock')), resultOf(late));
    expect((await site.pump()).lockedFlag).toBe(false);
    expect((await lastAudited()).summary).toContain('a newer command stands');
  });

  test('holds when the newer command failed', async () => {
    await site.send(resultOf(await issue('unlock'), { ok: false }), resultOf(late));
    expect((await site.pump()).lockedFlag).toBe(true);
  });
});

describe("a heartbeat's lock", () => {
  test('that no command asked for is audited once, as made at the site', async () => {
    await site.send(
      heartbeat({ locked: false }),
      heartbeat({ locked: true }),
      heartbeat({ locked: true }),
      heartbeat(),
    );
    expect(await site.pump()).toMatchObject({ status: 'locked', lockChangedAtSite: true });
    expect((await server.admin.get('/audit')).items.slice(0, 2)).toMatchObject([
      { summary: 'Pump 1 at Harbour Road was locked at the site', userId: null },
      { action: 'dispenser_create' },
    ]);
    await site.send(resultOf(await issue('unlock')));
    expect((await site.pump()).lockChangedAtSite).toBe(false);
  });

  test("that beats its command's result is not blamed on the site", async () => {
    await issue('lock');
    await site.send(heartbeat({ locked: true }));
    expect(await site.pump()).toMatchObject({ status: 'locked', lockChangedAtSite: false });
    expect((await lastAudited()).action).toBe('lock');
  });

  test('is not credited to a command that went unanswered long ago', async () => {
    await issue('lock');
    server.advance(3600);
    await site.send(heartbeat({ locked: true }));
    expect((await site.pump()).lockChangedAtSite).toBe(true);
  });
});

describe('a waiting gateway', () => {
  test('receives a command at once', async () => {
    const poll = handedOut(25);
    await expectHeld(poll);
    const { id } = await issue('lock');
    expect(await promptly(poll)).toMatchObject([{ id }]);
  });

  test('gets an empty list when its wait is up', async () => {
    expect(await handedOut(0.05)).toEqual([]);
  });

  test('gets nothing once its key is replaced', async () => {
    const poll = site.gateway.status('GET /gateway/commands', { wait: 25 });
    await expectHeld(poll);
    await server.admin.post(`/sites/${site.id}/gateway-key`);
    await issue('lock');
    expect(await poll).toBe(401);
  });
});

test("another site's gateway neither sees nor answers a command", async () => {
  const [command, other] = [await issue('lock'), await server.addSite()];
  expect(await other.gateway.get('/gateway/commands')).toEqual({ items: [] });
  expect(await other.send(resultOf(command), resultOf({ id: 'nonsense' }))).toEqual(['refused', 'refused']);
  expect((await reread(command)).state).toBe('pending');
});
