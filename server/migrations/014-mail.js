import { belongsTo } from './helpers.js';

export async function up(db) {
  await db.schema.alterTable('users', (table) => table.boolean('mailAlerts').notNullable().defaultTo(true));

  // The alerts that have yet to be mailed to each user. A server that is sending them keeps `notBefore` ahead.
  await db.schema.createTable('mail_outbox', (table) => {
    belongsTo(table, 'userId', 'users');
    belongsTo(table, 'alertId', 'alerts');
    table.bigint('queuedAt').notNullable();
    table.bigint('notBefore').notNullable().defaultTo(0);
    table.primary(['userId', 'alertId']);
  });
}
