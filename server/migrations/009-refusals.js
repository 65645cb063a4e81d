// Refused sales can be found by their corrections and are stored as a gateway would send them. A void that comes
// before its sale keeps the pump and end time that it names.
import { belongsTo } from './helpers.js';

const STEP = 1000;
const DECIMALS = ['volume', 'unitPrice', 'amount', 'totalizerStart', 'totalizerEnd'];
const REUSED_ID = 'externalId was already used%';

/** A sale that could be read was stored with its decimals as thousandths and its times as milliseconds. */
function asSent(event) {
  const sent = { ...event };
  for (const name of DECIMALS) if (typeof event[name] === 'number') sent[name] = `${event[name]}e-3`;
  for (const name of ['startedAt', 'endedAt']) {
    if (typeof event[name] === 'number') sent[name] = new Date(event[name]).toISOString();
  }
  return sent;
}

async function rewriteEvents(db) {
  for (let last = { id: '00000000-0000-0000-0000-000000000000' }; last;) {
    const rows = await db('refused_sales').select('id', 'event').where('id', '>', last.id).orderBy('id').limit(STEP);
    for (const { id, event } of rows) {
      const stored = JSON.parse(event);
      if (typeof stored.endedAt !== 'number') continue;
      await db('refused_sales')
        .where({ id })
        .update({ event: JSON.stringify(asSent(stored)), endedAt: stored.endedAt });
    }
    last = rows[STEP - 1];
  }
}

/** Unreadable sales that were corrected and resent are no longer refused. */
const dropCorrected = (db) =>
  db('refused_sales')
    .where({ awaitsPump: false })
    .whereNot('reason', 'like', REUSED_ID)
    .whereNot('reason', 'like', '%status must%')
    .whereExists(
      db('sales')
        .where({ siteId: db.ref('refused_sales.siteId'), externalId: db.ref('refused_sales.externalId') })
        .whereRaw('sales.pump = coalesce(refused_sales.pump, sales.pump)')
        .whereRaw('sales.volume = coalesce(refused_sales.volume, sales.volume)'),
    )
    .delete();

export async function up(db, { report }) {
  report('checking refused sales');
  await db.schema.alterTable('refused_sales', (table) => {
    table.bigint('endedAt');
    table.index(['siteId', 'externalId']);
    table.index(['siteId', 'endedAt']);
    table.index(['siteId', 'pump', 'receivedAt', 'id'], 'refused_sales_awaiting', {
      predicate: db.whereRaw('"awaitsPump"'),
    });
  });
  await rewriteEvents(db);
  await dropCorrected(db);

  await db.raw('create table old_voids as select * from early_voids');
  await db.schema.dropTable('early_voids');
  await db.schema.createTable('early_voids', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('externalId').notNullable();
    table.integer('pump');
    table.text('endReadings');
    table.index(['siteId', 'externalId']);
  });
  await db.raw('insert into early_voids ("siteId", "externalId") select "siteId", "externalId" from old_voids');
  await db.schema.dropTable('old_voids');
}
