import { param, prepared } from '../../../server/database/prepared.js';
import { heartbeat } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

const seenAfter = prepared((db) => db('dispensers').where('lastSeenAt', '>', param('since')).pluck('id'));

test('each run binds its own values, zero included', async () => {
  const site = await server.addSite();
  await site.send(heartbeat());
  expect(await seenAfter(server.db, { since: server.time })).toEqual([]);
  expect(await seenAfter(server.db, { since: server.time - 90_000 })).toEqual([site.pumpIds[1]]);
  expect(await seenAfter(server.db, { since: 0 })).toEqual([site.pumpIds[1]]);
});

test('calculating with a parameter throws', async () => {
  const online = prepared((db) => db('dispensers').where('lastSeenAt', '>', param('now') - 90_000));
  const named = prepared((db) => db('dispensers').where('name', 'like', `%${param('name')}%`));
  await expect(online(server.db, { now: 1 })).rejects.toThrow('The parameter now has no value yet');
  await expect(named(server.db, { name: 'P' })).rejects.toThrow('The parameter name has no value yet');
});

test('a missing or misspelt value throws', async () => {
  await expect(seenAfter(server.db)).rejects.toThrow('needs a value for since');
  await expect(seenAfter(server.db, { since: 1, until: 2 })).rejects.toThrow('no parameter called until');
});
