import { inSnapshot, inTransaction } from '../../../server/database/transactions.js';
import { inParallel } from '../support/client.js';
import { onPostgres } from '../support/database.js';
import { testServer } from '../support/server.js';

const server = testServer();

const namesLike = (db, prefix) => db('counters').where('name', 'like', `${prefix}%`).orderBy('name').pluck('name');

test('of many transactions at once, just those that do not fail are stored', async () => {
  const write = (index) =>
    inTransaction(server.db, async (trx) => {
      await trx('counters').insert({ name: `t${String(index).padStart(2, '0')}`, value: 1 });
      if (index % 3 === 1) throw new Error('refused');
      if (index % 3 === 2) await trx('counters').insert({ name: 'alerts', value: 1 });
    });
  const outcomes = await inParallel(30, (index) => write(index).catch((error) => error.outage ?? error.message));
  expect(outcomes).toEqual(Array(10).fill([undefined, 'refused', false]).flat());
  expect(await namesLike(server.db, 't')).toEqual(
    Array.from({ length: 10 }, (_, index) => `t${String(3 * index).padStart(2, '0')}`),
  );
});

test("a failed query's message has none of its values", async () => {
  const write = (trx) => trx('counters').insert({ name: 'a secret', value: null });
  const message = await inTransaction(server.db, write).catch((error) => error.message);
  expect(message).toMatch(/null/i);
  expect(message).not.toContain('a secret');
});

(onPostgres ? test : test.skip)('a snapshot does not see what is committed meanwhile', () =>
  inSnapshot(server.db, async (snapshot) => {
    expect(await namesLike(snapshot, 's')).toEqual([]);
    await server.db('counters').insert({ name: 'since', value: 1 });
    expect(await namesLike(snapshot, 's')).toEqual([]);
  }),
);
