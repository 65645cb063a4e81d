import { createGroupCommit } from '../../../server/database/groupCommit.js';
import { inParallel } from '../support/client.js';
import { heartbeat } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

const count = (name) => async (trx) => {
  await trx('counters').insert({ name, value: 1 });
};
const countersLike = (prefix) =>
  server.db('counters').where('name', 'like', `${prefix}%`).orderBy('name').pluck('name');

test('writes that arrive together share a commit, unless they have one key', async () => {
  const commit = createGroupCommit(server.db);
  const events = [];
  const noted = (key, name) => commit(key, () => events.push(`${name} runs`)).then(() => events.push(`${name} ends`));
  await Promise.all([noted(1, 'a'), noted(2, 'b')]);
  expect(events).toEqual(['a runs', 'b runs', 'a ends', 'b ends']);

  await Promise.all([commit(1, count('c1')), commit(1, count('c2'))]);
  expect(await countersLike('c')).toEqual(['c1', 'c2']);
});

test('a write that fails is undone, and the rest of its group are stored once', async () => {
  const commit = createGroupCommit(server.db);
  const failing = (trx) => count('b2')(trx).then(() => Promise.reject(new Error('broken')));
  const outcomes = await Promise.allSettled([commit(1, count('b1')), commit(2, failing), commit(3, count('b3'))]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  await commit(1, count('b4'));
  expect(await countersLike('b')).toEqual(['b1', 'b3', 'b4']);
});

test("many sites' heartbeats at once each get their own results, and every lock is recorded once", async () => {
  const sites = [];
  for (let pump = 1; pump <= 6; pump += 1) sites.push(await server.addSite({ pumps: [pump] }));
  const beats = sites.map((_, index) => heartbeat({ pump: index + 1, locked: true }));

  const replies = await inParallel(18, (turn) => sites[turn % 6].send(...beats));
  expect(replies.map((statuses) => statuses.indexOf('accepted'))).toEqual(replies.map((_, turn) => turn % 6));
  expect((await server.admin.get('/dashboard')).counts).toMatchObject({ locked: 6, offline: 0 });
  expect(await server.db('audit_events').where({ action: 'lock_at_site' })).toHaveLength(6);
});
