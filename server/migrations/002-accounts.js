import { randomBytes } from 'node:crypto';
import { belongsTo, dropTables } from './helpers.js';

export async function up(db) {
  await db.schema.createTable('secrets', (table) => {
    table.text('name').primary();
    table.text('value').notNullable();
  });
  await db('secrets').insert({ name: 'signing', value: randomBytes(32).toString('hex') });

  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary().notNullable();
    table.text('email').notNullable().unique();
    table.text('passwordHash');
    table.text('role').notNullable();
    table.boolean('canControl').notNullable().defaultTo(false);
    table.boolean('disabled').notNullable().defaultTo(false);
    table.text('theme').notNullable().defaultTo('system');
    table.text('alertPrefs').notNullable();
    table.text('codeHash');
    table.bigint('codeExpiresAt');
    table.bigint('resetRequestedAt');
    table.bigint('createdAt').notNullable();
  });

  await db.schema.createTable('user_sites', (table) => {
    belongsTo(table, 'userId', 'users');
    belongsTo(table, 'siteId', 'sites');
    table.primary(['userId', 'siteId']);
  });

  await db.schema.createTable('sessions', (table) => {
    table.uuid('id').primary().notNullable();
    belongsTo(table, 'userId', 'users');
    table.bigint('expiresAt').notNullable();
    table.index('userId');
  });

  await db.schema.createTable('device_tokens', (table) => {
    table.uuid('id').primary().notNullable();
    belongsTo(table, 'userId', 'users');
    belongsTo(table, 'sessionId', 'sessions');
    table.text('token').notNullable().unique();
    table.text('platform').notNullable();
    table.index('sessionId');
  });
}

export const down = (db) => dropTables(db, ['device_tokens', 'sessions', 'user_sites', 'users', 'secrets']);
