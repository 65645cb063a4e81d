import { setImmediate as letOthersArrive } from 'node:timers/promises';
import { createTurns } from '../inTurns.js';
import { together } from './sql.js';
import { inTransaction } from './transactions.js';

/**
 * Gives `commit(key, work)`, which is `inTransaction` for small writes that need not be synced. Those that arrive
 * during one commit share the next, so the busier the server is, the less each costs.
 *
 * Work with different keys must touch different rows. If a shared commit fails, each part of it is run again alone.
 */
export function createGroupCommit(db) {
  const alone = (work) => inTransaction(db, work, { durable: false });
  const { inTurn } = createTurns();
  let gathering = null;

  function startGroup() {
    const works = new Map();
    async function commitAll() {
      await letOthersArrive();
      gathering = null;
      const runAll = (trx) =>
        together(
          trx,
          [...works].map(([key, work]) => async () => [key, await work(trx)]),
        );
      return new Map(await inTransaction(db, runAll, { durable: false, lockWaitMs: 0 }));
    }
    return { works, committed: inTurn('commit', commitAll) };
  }

  return function commit(key, work) {
    gathering ??= startGroup();
    if (gathering.works.has(key)) return alone(work);
    gathering.works.set(key, work);
    return gathering.committed.then(
      (results) => results.get(key),
      () => alone(work),
    );
  };
}
