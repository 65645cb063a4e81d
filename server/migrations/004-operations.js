import { belongsTo, dropTables } from './helpers.js';

function keptInOrder(table) {
  table.bigIncrements('seq');
  table.uuid('id').notNullable().unique();
}

export async function up(db) {
  await db.schema.createTable('alerts', (table) => {
    table.uuid('id').primary().notNullable();
    // Its place in the alert feed, given anew when it reopens.
    table.bigint('seq').notNullable();
    belongsTo(table, 'siteId', 'sites');
    belongsTo(table, 'dispenserId', 'dispensers');
    table.text('code').notNullable();
    table.text('severity').notNullable();
    table.text('state').notNullable();
    table.text('message').notNullable();
    table.bigint('raisedAt').notNullable();
    table.uuid('ackBy').references('users.id');
    table.text('ackNote');
    table.bigint('resolvedAt');
    table.index(['state', 'seq']);
    table.index(['state', 'raisedAt', 'seq', 'siteId']);
    table.index(['siteId', 'state', 'raisedAt', 'seq']);
    table.index(['dispenserId', 'state', 'raisedAt', 'seq']);
    table.unique(['dispenserId', 'code'], { predicate: db.whereNull('resolvedAt') });
  });

  await db.schema.createTable('alert_events', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('eventId').notNullable();
    table.primary(['siteId', 'eventId']);
  });

  await db.schema.createTable('commands', (table) => {
    keptInOrder(table);
    belongsTo(table, 'siteId', 'sites');
    belongsTo(table, 'dispenserId', 'dispensers');
    table.text('type').notNullable();
    table.text('reason');
    table.uuid('issuedBy').notNullable().references('users.id');
    table.text('state').notNullable();
    table.bigint('issuedAt').notNullable();
    table.bigint('doneAt');
    // What the gateway answered, in time or not. Null until it does.
    table.boolean('obeyed');
    table.text('message');
    table.index(['siteId', 'issuedAt']);
    table.index(['dispenserId', 'seq']);
    table.unique(['dispenserId'], { predicate: db.whereNull('doneAt') });
  });

  await db.schema.createTable('reports', (table) => {
    keptInOrder(table);
    table.text('type').notNullable();
    table.uuid('siteId').references('sites.id');
    table.text('from').notNullable();
    table.text('to').notNullable();
    table.text('state').notNullable().index();
    table.integer('attempt').notNullable().defaultTo(0);
    table.bigint('leaseEndsAt').notNullable().defaultTo(0);
    table.uuid('createdBy').notNullable().references('users.id');
    table.bigint('createdAt').notNullable();
    table.text('summary');
  });

  await db.schema.createTable('report_sites', (table) => {
    belongsTo(table, 'reportId', 'reports');
    belongsTo(table, 'siteId', 'sites');
    table.primary(['reportId', 'siteId']);
  });

  await db.schema.createTable('report_files', (table) => {
    belongsTo(table, 'reportId', 'reports');
    table.binary('gzippedCsv').notNullable();
    table.primary(['reportId']);
  });

  await db.schema.createTable('audit_events', (table) => {
    keptInOrder(table);
    table.uuid('userId').references('users.id');
    table.text('action').notNullable();
    table.uuid('targetId').notNullable();
    table.text('detail').notNullable();
    table.bigint('at').notNullable();
  });
}

export const down = (db) =>
  dropTables(db, ['audit_events', 'report_files', 'report_sites', 'reports', 'commands', 'alert_events', 'alerts']);
