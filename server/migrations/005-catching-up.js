import { dropColumns } from './helpers.js';

export async function up(db) {
  await dropColumns(db, 'sites', ['statusCounts', 'countsHoldUntil']);
  // While a gateway is sending a backlog, the end time of the newest sale in its last batch. Otherwise null.
  await db.schema.alterTable('sites', (table) => table.bigint('backlogReachedAt'));
}
