// More running totals for each day, and one grade for all of its spellings. The totals of stored days are filled in
// by jobs/recount.js before the server starts to answer, in steps that survive an interruption.
import { belongsTo } from './helpers.js';

const keyOf = (grade) => grade.toLowerCase().toUpperCase().replace(/\s/g, '');

async function nameGrades(db, siteId) {
  const sold = await db('site_grades').where({ siteId }).orderBy('listed', 'desc').pluck('grade');
  const onNozzles = await db('nozzles')
    .join('dispensers', 'dispensers.id', 'nozzles.dispenserId')
    .where({ siteId })
    .orderBy(['pumpNumber', 'number'])
    .pluck('grade');
  const names = new Map([...onNozzles, ...sold].reverse().map((grade) => [keyOf(grade), grade]));
  for (const grade of sold) {
    await db('site_grades')
      .where({ siteId, grade })
      .update({ key: keyOf(grade), name: names.get(keyOf(grade)) });
  }
}

export async function up(db) {
  await db.schema.alterTable('site_days', (table) => {
    table.integer('implausible').notNullable().defaultTo(0);
    // The sum of each sale's volume squared, which says how far the day's total may move by chance.
    table.bigint('squaredDecilitres').notNullable().defaultTo(0);
  });
  await db.schema.alterTable('grade_days', (table) => table.text('hours'));

  // Apart from `site_days`, so that the Dashboard of a whole fleet reads narrow rows. Both hold a Map's entries as JSON.
  await db.schema.createTable('day_breakdowns', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('date').notNullable();
    table.text('pumps').notNullable();
    table.text('payments').notNullable();
    table.primary(['siteId', 'date']);
  });
  await db.schema.createTable('flag_days', (table) => {
    belongsTo(table, 'siteId', 'sites');
    table.text('flag').notNullable();
    table.text('date').notNullable();
    table.integer('listed').notNullable();
    table.primary(['siteId', 'flag', 'date']);
  });

  await db.schema.alterTable('site_grades', (table) => {
    table.text('key');
    table.text('name');
  });
  for (const siteId of await db('sites').pluck('id')) await nameGrades(db, siteId);

  // The newest date whose totals have yet to be counted again, or null.
  await db.schema.alterTable('sites', (table) => table.text('recountTo'));
  await db('sites').whereIn('id', db('site_days').select('siteId')).update({ recountTo: '9999-01-01' });

  await db.schema.alterTable('nozzles', (table) => {
    table.bigint('lastSoldAt');
    table.bigint('lastSoldPrice');
  });
  const latest = (column) =>
    db('sales')
      .select(column)
      .where({ dispenserId: db.ref('nozzles.dispenserId'), nozzleNumber: db.ref('nozzles.number') })
      .orderBy('endedAt', 'desc')
      .limit(1);
  await db('nozzles').update({ lastSoldAt: latest('endedAt'), lastSoldPrice: latest('sales.unitPrice') });
}
