// Reports on the same sites share one set of them, so that access is checked once for each set and not for each
// report. Summaries, which now hold a row for each site, move out of the table that the list reads.
import { NIL, v5 as uuidFrom } from 'uuid';
import { belongsTo, dropColumns } from './helpers.js';

async function shareSiteSets(db) {
  const made = new Set();
  for (const reportId of await db('reports').pluck('id')) {
    const covered = () => db('report_sites').where({ reportId });
    const siteIds = (await covered().pluck('siteId')).sort();
    const siteSetId = uuidFrom(siteIds.join(), NIL);
    await db('reports').where({ id: reportId }).update({ siteSetId });
    if (made.has(siteSetId)) continue;
    made.add(siteSetId);
    const onlySiteId = siteIds.length === 1 ? siteIds[0] : null;
    await db('site_sets').insert({ id: siteSetId, siteCount: siteIds.length, onlySiteId });
    await db('site_set_members').insert(
      covered().crossJoin('site_sets').where({ id: siteSetId }).select('id', 'siteId'),
    );
  }
}

export async function up(db) {
  await db.schema.createTable('report_summaries', (table) => {
    belongsTo(table, 'reportId', 'reports');
    table.text('summary').notNullable();
    table.primary(['reportId']);
  });
  await db('report_summaries').insert(db('reports').select('id', 'summary').whereNotNull('summary'));
  await dropColumns(db, 'reports', ['summary']);

  await db.schema.createTable('site_sets', (table) => {
    table.uuid('id').primary().notNullable();
    table.integer('siteCount').notNullable();
    table.uuid('onlySiteId').references('sites.id');
  });
  await db.schema.createTable('site_set_members', (table) => {
    belongsTo(table, 'siteSetId', 'site_sets');
    belongsTo(table, 'siteId', 'sites');
    table.primary(['siteSetId', 'siteId']);
    table.index(['siteId', 'siteSetId']);
  });
  await db.schema.alterTable('reports', (table) => table.uuid('siteSetId').index());
  await shareSiteSets(db);
  await db.schema.dropTable('report_sites');
}
