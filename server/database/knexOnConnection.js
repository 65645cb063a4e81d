// `knex.transaction` builds a whole Knex each time, which cost over a quarter of a gateway's post and kept all that the
// post touched in memory until a full collection. So each connection has one Knex, which its transactions share.
import createKnex from 'knex';
import { markOutage } from './driver.js';

const instances = new WeakMap();

/** What Knex's `connectionPool` setting takes. It lends its one connection to all who ask, so that they can pipeline. */
const poolOfOne = (connection) => ({
  acquire: () => ({ promise: Promise.resolve(connection) }),
  release: () => true,
  destroy: async () => {},
  numFree: () => 1,
  numUsed: () => 0,
  numPendingAcquires: () => 0,
});

/** A Knex like `db` whose every query runs on this connection from its pool. */
export function knexOn(db, connection) {
  if (!instances.has(connection)) {
    const { client, useNullAsDefault, compileSqlOnError, log } = db.client.config;
    const knex = createKnex({
      client,
      useNullAsDefault,
      compileSqlOnError,
      log,
      connectionPool: poolOfOne(connection),
    });
    instances.set(
      connection,
      knex.on('query-error', (error) => markOutage(db, error)),
    );
  }
  return instances.get(connection);
}
