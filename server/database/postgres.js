// PostgreSQL's side of what differs between the databases. sqlite.js exports the same names.
import { randomUUID } from 'node:crypto';
import { Socket } from 'node:net';
import pg from 'pg';
import { memoize } from '../memoize.js';

// SQLSTATE classes: connection, forced rollback, resources, shutdown, system; then a read-only standby.
const OUTAGE = /^(08|40|53|57|58|25006)/;
const WHOLE_NUMBERS = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];
const SILENCE_LIMIT_MS = 30_000;

const nameOf = memoize(Infinity, () => randomUUID());

export const connectionTo = (connectionString) => ({
  connectionString,
  connectionTimeoutMillis: 3000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

/** Giving up on a query alone would hand its connection to the next request, perhaps in mid-transaction. */
function socketThatEndsOnSilence() {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_LIMIT_MS, () => socket.destroy(new Error('The database stopped answering')));
}

// Compiling costs more than any query here takes, and a server that vanishes must not keep its locks.
const setUp = (connection, done) =>
  connection.query(`set jit = off; set idle_in_transaction_session_timeout = '60s'`, done);

export function knexSettings({ databaseUrl }) {
  // Every integer column and SQL sum fits a JavaScript number. Money totals, which may not, are kept as text.
  const getTypeParser = (type) => (WHOLE_NUMBERS.includes(type) ? Number : pg.types.getTypeParser(type));
  return {
    client: 'pg',
    connection: {
      ...connectionTo(databaseUrl),
      stream: socketThatEndsOnSilence,
      types: { getTypeParser },
      pipeline: true,
    },
    // An unused connection is closed before it would count as silent.
    pool: { min: 0, idleTimeoutMillis: SILENCE_LIMIT_MS - 5000, afterCreate: setUp },
  };
}

export const isOutage = (error) =>
  !(error instanceof pg.DatabaseError) || error.severity === 'FATAL' || OUTAGE.test(error.code);

export const BEGIN_SNAPSHOT = 'begin isolation level repeatable read read only';
export const BEGIN_WRITE = 'begin';

// Every commit is synced. PostgreSQL does that in its own process, so waiving it would cost this one more than it saves.
export const withoutSync = (_connection, write) => write();

export const inMigration = (db, connection, work) => db.transaction(work, { connection });

// Every step is waited for, so that none still uses the connection when a failure ends the transaction.
export async function together(steps) {
  const running = steps.map(async (step) => step());
  return Promise.all(running).finally(() => Promise.allSettled(running));
}

/** A write to the socket costs more than a small query, so the queries that are ready at one moment share one. */
function shareNextWrite({ connection: { stream } }) {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

export async function runPrepared(connection, text, values) {
  shareNextWrite(connection);
  // PostgreSQL keeps a named statement's plan. The right plan for a list depends on its length, so that is not kept.
  const name = values.some(Array.isArray) ? undefined : nameOf(text);
  return (await connection.query({ name, text, values })).rows;
}

export function insertMany(connection, { table, columnList, onConflict }, rows) {
  const source = `select ${columnList} from json_populate_recordset(null::${table}, $1)`;
  return runPrepared(connection, `insert into ${table} (${columnList}) ${source} ${onConflict}`, [
    JSON.stringify(rows),
  ]);
}

export const inList = (db, column, values) => db.raw('?? = any(?)', [column, values]);

// Its planner has statistics to choose by.
export const indexedBy = (db, table) => db.raw('??', [table]);

export const inCorrelated = (db, column, subquery) => db.raw('?? = any(array ?)', [column, subquery]);

export const holdLock = (trx, name) =>
  trx.raw('select pg_advisory_xact_lock(hashtext(current_schema()), hashtext(?))', [name]);

export function withLongQueries({ connection: { stream } }, work) {
  stream.setTimeout(0);
  return work().finally(() => stream.setTimeout(SILENCE_LIMIT_MS));
}
