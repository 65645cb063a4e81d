import { randomUUID } from 'node:crypto';
import PostgresClient from 'knex/lib/dialects/postgres/index.js';
import PostgresTransaction from 'knex/lib/dialects/postgres/execution/pg-transaction.js';
import pg from 'pg';
import { memoize } from '../memoize.js';

// SQLSTATE classes: connection, forced rollback, resources, shutdown, system; then a read-only standby.
const OUTAGE = /^(08|40|53|57|58|25006)/;
const WHOLE_NUMBERS = [pg.types.builtins.INT8, pg.types.builtins.NUMERIC];
const CHANNEL = 'fuel_pump_monitoring';
const RECONNECT_MS = 500;

const nameOf = memoize(Infinity, () => randomUUID());

const connectionTo = (connectionString) => ({
  connectionString,
  connectionTimeoutMillis: 3000,
  query_timeout: 30_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

class UnsyncedTransaction extends PostgresTransaction {
  begin(connection) {
    return this.query(connection, 'BEGIN; SET LOCAL synchronous_commit = off');
  }
}

/** Knex's PostgreSQL client, with outages marked and PostgreSQL's side of the helpers in sql.js. */
class Client extends PostgresClient {
  async acquireRawConnection() {
    try {
      const connection = await super.acquireRawConnection();
      // Compiling costs more than any query here takes, and a server that vanishes must not keep its locks.
      await connection.query(`set jit = off; set idle_in_transaction_session_timeout = '60s'`);
      return connection;
    } catch (error) {
      throw Object.assign(error, { outage: true });
    }
  }

  transaction(work, { durable = true, ...settings }, outer) {
    return new (durable ? PostgresTransaction : UnsyncedTransaction)(this, work, settings, outer);
  }

  async _query(connection, query) {
    // PostgreSQL keeps a named statement's plan. The right plan for a list depends on its length, so that is not kept.
    if (query.options?.keep && !query.bindings.some(Array.isArray)) query.options = { name: nameOf(query.sql) };
    try {
      return await super._query(connection, query);
    } catch (error) {
      const connectionLost = !(error instanceof pg.DatabaseError) || error.severity === 'FATAL';
      if (connectionLost) connection.__knex__disposed = error;
      throw Object.assign(error, { outage: connectionLost || OUTAGE.test(error.code) });
    }
  }

  inList(column, values) {
    return this.raw('?? = any(?)', [column, values]);
  }

  inCorrelated(column, subquery) {
    return this.raw('?? = any(array ?)', [column, subquery]);
  }

  insertMany({ table, columnList, onConflict }, rows) {
    const source = `select ${columnList} from json_populate_recordset(null::${table}, ?)`;
    const sql = `insert into ${table} (${columnList}) ${source} ${onConflict}`;
    return this.raw(sql, [JSON.stringify(rows)]).options({ keep: true });
  }

  holdLock(name) {
    return this.raw('select pg_advisory_xact_lock(hashtext(current_schema()), hashtext(?))', [name]);
  }
}

export function postgresSettings({ databaseUrl }) {
  // Every integer column and SQL sum fits a JavaScript number. Money totals, which may not, are kept as text.
  const getTypeParser = (type) => (WHOLE_NUMBERS.includes(type) ? Number : pg.types.getTypeParser(type));
  return { client: Client, connection: { ...connectionTo(databaseUrl), types: { getTypeParser } } };
}

export const notifyServers = (db, message) => db.raw('select pg_notify(?, ?)', [CHANNEL, message]);

/** Hears `notifyServers`, reconnecting for as long as it takes. Resolves to the function that stops it. */
export async function listenToServers(databaseUrl, { onMessage, onConnect, onError }) {
  let client;
  let retry;

  async function connect() {
    client = new pg.Client(connectionTo(databaseUrl));
    client.on('notification', ({ payload }) => onMessage(payload));
    client.on('error', onError);
    client.once('end', reconnect);
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onConnect();
    } catch (error) {
      onError(error);
      await client.end();
    }
  }
  function reconnect() {
    retry = setTimeout(connect, RECONNECT_MS);
  }

  await connect();
  return () => {
    clearTimeout(retry);
    return client.off('end', reconnect).end();
  };
}
