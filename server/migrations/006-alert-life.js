import { belongsTo } from './helpers.js';

const KEPT_COLUMNS = [
  ...['id', 'seq', 'siteId', 'dispenserId', 'code', 'severity', 'state', 'message'],
  ...['raisedAt', 'ackBy', 'ackNote', 'resolvedAt'],
];

function alertColumns(table) {
  table.uuid('id').primary().notNullable();
  belongsTo(table, 'siteId', 'sites');
  table.text('source').notNullable().defaultTo('gateway');
  table.text('code').notNullable();
  // What it is about. With none of these it is the site's own. `pump` is a number that no dispenser has yet.
  table.uuid('dispenserId').references('dispensers.id').onDelete('set null');
  table.integer('pump');
  table.integer('nozzleNumber');
  table.text('grade');
  table.text('deletedDispenserName');

  table.text('severity').notNullable();
  table.text('state').notNullable();
  table.text('message').notNullable();
  table.bigint('raisedAt').notNullable();
  table.bigint('lastRaisedAt').notNullable();
  table.integer('count').notNullable().defaultTo(1);
  table.bigint('resolvedAt');
  table.uuid('replacedBy');
  // Equal to `resolvedAt` while a critical alert that has cleared awaits acknowledging. Otherwise null.
  table.bigint('clearedUnseenAt');

  table.uuid('ackBy').references('users.id');
  table.text('ackNote');
  table.boolean('ackAfterClearing').notNullable().defaultTo(false);
  table.text('earlierNotes').notNullable().defaultTo('[]');

  // The latest `at` that a raise carried, by the gateway's clock, and when a resolve dated before it takes effect.
  table.bigint('sentRaisedAt');
  table.bigint('clearsAt');

  // Its place in the feed (0 until it has one), when it is due a new place, and when it last got one.
  table.bigint('seq').notNullable().defaultTo(0);
  table.bigint('notifyAt');
  table.bigint('notifiedAt').notNullable().defaultTo(0);
}

function alertIndexes(db, table) {
  table.index(['state', 'seq']);
  table.index(['state', 'raisedAt', 'seq', 'siteId']);
  table.index(['siteId', 'state', 'raisedAt', 'seq']);
  table.index(['dispenserId', 'state', 'raisedAt', 'seq']);
  table.index(['siteId', 'code', 'resolvedAt']);
  for (const column of ['clearedUnseenAt', 'clearsAt', 'notifyAt', 'pump']) {
    table.index([column], `alerts_by_${column.toLowerCase()}`, { predicate: db.whereNotNull(column) });
  }
}

export async function up(db, { now }) {
  // SQLite cannot make a column optional in place, so the table is made anew.
  await db.raw('create table old_alerts as select * from alerts');
  await db.schema.dropTable('alerts');
  await db.schema.createTable('alerts', alertColumns);
  await db.raw(
    `insert into alerts (??, "lastRaisedAt", "sentRaisedAt", "notifiedAt", "clearedUnseenAt")
    select ??, "raisedAt", "raisedAt", "raisedAt",
      case when severity = 'critical' and "ackBy" is null then "resolvedAt" end
    from old_alerts`,
    [KEPT_COLUMNS, KEPT_COLUMNS],
  );
  await db.schema.dropTable('old_alerts');
  await db.schema.alterTable('alerts', (table) => alertIndexes(db, table));
  await db.raw(
    `create unique index alerts_one_unresolved on alerts (
      "siteId", code, source, coalesce(cast("dispenserId" as text), ''),
      coalesce(pump, -1), coalesce("nozzleNumber", -1), coalesce(grade, '')
    ) where "resolvedAt" is null`,
  );

  await db.schema.alterTable('alert_events', (table) => table.bigint('seenAt').notNullable().defaultTo(0).index());
  await db('alert_events').update({ seenAt: now });

  await db.schema.createTable('unmatched_resolves', (table) => {
    table.uuid('id').primary().notNullable();
    belongsTo(table, 'siteId', 'sites');
    table.integer('pump');
    table.text('code').notNullable();
    table.bigint('sentAt').notNullable();
    table.bigint('receivedAt').notNullable().index();
    table.index(['siteId', 'code', 'sentAt']);
  });
}
