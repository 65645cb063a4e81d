import { belongsTo, dropTables } from './helpers.js';

function dayTotals(table) {
  belongsTo(table, 'siteId', 'sites');
  table.text('date').notNullable();
  // `listed` counts voided sales too. Nothing else does.
  table.integer('listed').notNullable();
  table.integer('sales').notNullable();
  table.bigint('volume').notNullable();
  // Digits, added up as BigInt, so that no total can overflow.
  table.text('amount').notNullable();
  table.text('gatewayAmount').notNullable();
}

export async function up(db) {
  await db.schema.createTable('counters', (table) => {
    table.text('name').primary();
    table.bigint('value').notNullable();
  });
  await db('counters').insert(['sales', 'alerts'].map((name) => ({ name, value: 0 })));

  await db.schema.createTable('sales', (table) => {
    // Only a key declared as "integer" is SQLite's own row number, which needs no index.
    table.specificType('seq', db.client.dialect === 'postgresql' ? 'bigint' : 'integer').primary();
    table.uuid('id').notNullable().unique();
    table.uuid('siteId').notNullable();
    table.text('externalId').notNullable();
    table.uuid('dispenserId').notNullable().references('dispensers.id');
    table.integer('pump').notNullable();
    table.uuid('nozzleId');
    table.integer('nozzleNumber').notNullable();
    table.text('grade').notNullable();
    table.bigint('volume').notNullable();
    table.bigint('unitPrice').notNullable();
    table.bigint('amount').notNullable();
    table.bigint('gatewayAmount');
    table.bigint('startedAt');
    table.bigint('endedAt').notNullable();
    table.bigint('sentEndedAt');
    table.text('paymentMethod');
    table.text('status').notNullable();
    table.bigint('totalizerStart');
    table.bigint('totalizerEnd');
    table.unique(['siteId', 'externalId']);
    table.index(['endedAt', 'seq']);
    table.index(['grade', 'endedAt', 'seq']);
    table.index(['siteId', 'grade', 'endedAt', 'seq']);
    table.index(['dispenserId', 'endedAt', 'seq', 'grade']);
  });

  await db.schema.createTable('site_days', (table) => {
    dayTotals(table);
    table.integer('mismatches').notNullable();
    table.integer('refused').notNullable();
    table.text('hours').notNullable();
    table.primary(['date', 'siteId']);
    table.index(['siteId', 'date', 'listed']);
  });

  await db.schema.createTable('grade_days', (table) => {
    dayTotals(table);
    table.text('grade').notNullable();
    table.primary(['siteId', 'date', 'grade']);
    table.index(['siteId', 'grade', 'date', 'listed']);
  });

  await db.schema.createTable('site_grades', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('grade').notNullable();
    table.bigint('listed').notNullable();
    table.primary(['siteId', 'grade']);
  });

  await db.schema.createTable('early_voids', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('externalId').notNullable();
    table.primary(['siteId', 'externalId']);
  });

  await db.schema.createTable('refused_sales', (table) => {
    table.uuid('id').primary().notNullable();
    belongsTo(table, 'siteId', 'sites');
    table.text('fingerprint').notNullable();
    table.text('externalId');
    table.integer('pump');
    table.bigint('volume');
    table.text('reason').notNullable();
    table.boolean('awaitsPump').notNullable();
    table.text('event').notNullable();
    table.bigint('receivedAt').notNullable();
    table.unique(['siteId', 'fingerprint']);
    table.index(['siteId', 'receivedAt', 'id']);
  });
}

export const down = (db) =>
  dropTables(db, ['refused_sales', 'early_voids', 'site_grades', 'grade_days', 'site_days', 'sales', 'counters']);
