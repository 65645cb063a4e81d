import { setTimeout as sleep } from 'node:timers/promises';
import { dialectOf, onDriver, withConnection } from './driver.js';
import { knexOn } from './knexOnConnection.js';

const LOCK_WAIT_MS = 10_000;
const LONGEST_PAUSE_MS = 250;

/** Thrown in a transaction that needs a row which another has locked. */
export class LockBusy extends Error {
  outage = true;
}

/** `work` must have awaited all of its queries when it ends, since the connection then goes to someone else. */
async function transact(trx, begin, work) {
  const run = (sql) => onDriver(trx, (dialect, connection) => dialect.runPrepared(connection, sql, []));
  try {
    await run(begin);
    const result = await work(trx);
    await run('commit');
    return result;
  } catch (error) {
    // This fails if the transaction has already ended, with its connection or on SQLite's full disk.
    await run('rollback').catch(() => {});
    throw error;
  }
}

/** Runs `read` on one unchanging view of the database. */
export const inSnapshot = (db, read) =>
  withConnection(db, (connection) => transact(knexOn(db, connection), dialectOf(db).BEGIN_SNAPSHOT, read));

/**
 * Runs `work` as one commit, which is synced to disk unless it need not be `durable`. After a `LockBusy` it is run
 * again. It waits without a connection, so that one stuck site cannot use up the pool.
 */
export async function inTransaction(db, work, { durable = true, lockWaitMs = LOCK_WAIT_MS } = {}) {
  const { BEGIN_WRITE, withoutSync } = dialectOf(db);
  function attempt(connection) {
    const write = () => transact(knexOn(db, connection), BEGIN_WRITE, work);
    return durable ? write() : withoutSync(connection, write);
  }

  const deadline = performance.now() + lockWaitMs;
  for (let pauseMs = 2; ; pauseMs = Math.min(pauseMs * 1.5, LONGEST_PAUSE_MS)) {
    try {
      return await withConnection(db, attempt);
    } catch (error) {
      if (!(error instanceof LockBusy) || performance.now() > deadline) throw error;
      await sleep(pauseMs * (0.5 + Math.random()));
    }
  }
}

/** Runs `work` as one commit in Knex's own kind of transaction, which its migrator needs. */
export const inMigration = (db, work) =>
  withConnection(db, (connection) => dialectOf(db).inMigration(db, connection, work));
