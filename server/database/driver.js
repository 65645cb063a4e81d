import * as postgres from './postgres.js';
import * as sqlite from './sqlite.js';

export const dialectAt = ({ databaseUrl }) => (databaseUrl ? postgres : sqlite);

export const dialectOf = (db) => (db.client.dialect === 'postgresql' ? postgres : sqlite);

/** Notes on a query's error whether it was an outage, while it is still known to have come from the database. */
export const markOutage = (db, error) => Object.assign(error, { outage: dialectOf(db).isOutage(error) });

/** Lends `work` the driver's own connection: a transaction's, or else one from the pool. */
export async function withConnection(db, work) {
  const connection = await db.client.acquireConnection();
  try {
    return await work(connection);
  } finally {
    await db.client.releaseConnection(connection);
  }
}

/** Runs a statement on the driver itself, which unlike Knex can keep it prepared. */
export const onDriver = (db, run) =>
  withConnection(db, async (connection) => {
    try {
      return await run(dialectOf(db), connection);
    } catch (error) {
      throw markOutage(db, error);
    }
  });
