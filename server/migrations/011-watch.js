import { belongsTo } from './helpers.js';

export async function up(db) {
  // Fuel that passed a nozzle's meter between two sales. `at` is the end of the later one.
  await db.schema.createTable('meter_gaps', (table) => {
    belongsTo(table, 'siteId', 'sites');
    belongsTo(table, 'dispenserId', 'dispensers');
    table.integer('nozzleNumber').notNullable();
    table.bigint('at').notNullable().index();
    table.bigint('fromMl').notNullable();
    table.bigint('toMl').notNullable();
    table.index(['siteId', 'at']);
  });
}
