import { belongsTo } from './helpers.js';

/** Only the end of a pump's last lock is known. It is taken to have begun after the sale before that. */
function recordLastLocks(db) {
  const saleBefore = db('sales')
    .max('endedAt')
    .where({ dispenserId: db.ref('dispensers.id') })
    .where('endedAt', '<', db.ref('lockChangedAt'));
  const unlocked = db('dispensers').where({ lockedFlag: false }).whereNotNull('lockChangedAt');
  return db('lock_spells').insert(
    unlocked.select('id', db.raw('coalesce(?, "createdAt")', [saleBefore]), 'lockChangedAt'),
  );
}

export async function up(db) {
  await db.schema.alterTable('sites', (table) => {
    // When the gateway began to call steadily, after a silence or a backlog.
    table.bigint('callingSince');

    // The latest run of batches whose sales were all dated wrong by about the same amount.
    table.bigint('clockOffsetMs');
    table.bigint('clockOffSince');
    table.bigint('clockOffUntil');
    table.integer('clockOffBatches').notNullable().defaultTo(0);

    // Its sales are next judged after this many more, or at this time. The oldest that has come since they last were.
    table.integer('salesUntilWatch').notNullable().defaultTo(1);
    table.bigint('watchAgainAt');
    table.bigint('oldestNewSaleAt');
  });
  await db('sites').update({ watchAgainAt: 0 });

  // What the watch has worked out from a site's sales, as JSON. It can always be worked out again.
  await db.schema.createTable('site_watch', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('flows').notNullable();
    table.text('checkpoint');
    table.primary(['siteId']);
  });

  // Fuel that passed a nozzle's meter between two sales. `at` is the end of the later one.
  await db.schema.createTable('meter_gaps', (table) => {
    belongsTo(table, 'siteId', 'sites');
    belongsTo(table, 'dispenserId', 'dispensers');
    table.integer('nozzleNumber').notNullable();
    table.bigint('at').notNullable().index();
    table.bigint('missingMl').notNullable();
    table.index(['siteId', 'at']);
  });

  await db.schema.createTable('lock_spells', (table) => {
    belongsTo(table, 'dispenserId', 'dispensers');
    table.bigint('startedAt').notNullable();
    table.bigint('endedAt').notNullable();
    table.index(['dispenserId', 'endedAt']);
  });
  await recordLastLocks(db);
}
