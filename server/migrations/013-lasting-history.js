// History stays as it was when a user's email changes or a dispenser is deleted.
import { belongsTo } from './helpers.js';

export async function up(db) {
  await db.schema.alterTable('audit_events', (table) => table.text('userEmail'));
  await db('audit_events').update({
    userEmail: db('users')
      .select('email')
      .where({ id: db.ref('audit_events.userId') }),
  });
  // Newest first, so that each row ends with the email that its user had at the time.
  for (const edit of await db('audit_events').where({ action: 'user_edit' }).orderBy('seq', 'desc')) {
    const userEmail = JSON.parse(edit.detail).changes?.email?.from;
    if (userEmail)
      await db('audit_events').where({ userId: edit.targetId }).where('seq', '<=', edit.seq).update({ userEmail });
  }

  await db.schema.createTable('deleted_dispensers', (table) => {
    table.uuid('id').primary().notNullable();
    belongsTo(table, 'siteId', 'sites');
    table.text('name').notNullable();
    table.integer('pumpNumber').notNullable();
    table.bigint('createdAt').notNullable();
    table.bigint('deletedAt').notNullable();
    table.text('offlineSpells').notNullable();
    table.index('siteId');
  });

  // Enabling these users would otherwise sign their old phones in again.
  await db('sessions')
    .whereIn('userId', db('users').select('id').where({ disabled: true }))
    .delete();
}
