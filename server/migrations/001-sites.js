import { belongsTo, dropTables } from './helpers.js';

export async function up(db) {
  const textInByteOrder = db.client.dialect === 'postgresql' ? 'text collate "C"' : 'text';

  await db.schema.createTable('sites', (table) => {
    table.uuid('id').primary().notNullable();
    table.text('name').notNullable();
    table.specificType('sortName', textInByteOrder).notNullable();
    table.text('timeZone').notNullable();
    table.text('currency').notNullable();
    table.double('lat');
    table.double('lng');
    table.boolean('archived').notNullable().defaultTo(false);
    table.text('gatewayKeyHash').unique();
    table.bigint('lastGatewayAt');
    table.bigint('statusCounts');
    table.bigint('countsHoldUntil');
    table.unique(['sortName', 'id']);
  });

  await db.schema.createTable('dispensers', (table) => {
    table.uuid('id').primary().notNullable();
    belongsTo(table, 'siteId', 'sites');
    table.bigint('lastSeenAt');
    table.boolean('lockedFlag').notNullable().defaultTo(false);
    table.integer('openCritical').notNullable().defaultTo(0);
    table.bigint('saleSeenAt');
    table.integer('unresolvedCritical').notNullable().defaultTo(0);
    table.bigint('saleStartedAt');
    table.integer('saleNozzle');
    table.bigint('saleVolume');
    table.bigint('saleAmount');
    table.bigint('lockChangedAt');
    table.boolean('lockChangedAtSite').notNullable().defaultTo(false);
    table.text('firmware');
    table.text('name').notNullable();
    table.text('searchName').notNullable();
    table.integer('pumpNumber').notNullable();
    table.double('lat');
    table.double('lng');
    table.bigint('createdAt').notNullable();
    table.unique(['siteId', 'pumpNumber']);
    table.index(['unresolvedCritical'], 'dispensers_faulty', { predicate: db.whereRaw('"unresolvedCritical" > 0') });
  });

  await db.schema.createTable('nozzles', (table) => {
    table.uuid('id').notNullable();
    belongsTo(table, 'dispenserId', 'dispensers');
    table.integer('number').notNullable();
    table.text('grade').notNullable();
    table.bigint('unitPrice').notNullable();
    table.bigint('totalizer');
    table.bigint('totalizerAt');
    table.primary(['dispenserId', 'number']);
  });

  await db.schema.createTable('offline_spells', (table) => {
    table.bigIncrements('seq');
    belongsTo(table, 'dispenserId', 'dispensers');
    table.bigint('startedAt').notNullable();
    table.bigint('endedAt').notNullable();
    table.index(['dispenserId', 'endedAt']);
  });
}

export const down = (db) => dropTables(db, ['offline_spells', 'nozzles', 'dispensers', 'sites']);
