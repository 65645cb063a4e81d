// Messages between the servers that share one PostgreSQL.
import pg from 'pg';
import { connectionTo } from './postgres.js';

const CHANNEL = 'fuel_pump_monitoring';
const RECONNECT_MS = 500;

export const notifyServers = (db, message) => db.raw('select pg_notify(?, ?)', [CHANNEL, message]);

/** Hears `notifyServers`, reconnecting for as long as it takes. Resolves to the function that stops it. */
export async function listenToServers(databaseUrl, { onMessage, onConnect, onError }) {
  let client;
  let retry;

  async function connect() {
    client = new pg.Client({ ...connectionTo(databaseUrl), query_timeout: 10_000 });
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
