export async function up(db) {
  // Stretches of the clock in which a server was running. A step of the clock begins a new one.
  await db.schema.createTable('server_runs', (table) => {
    table.bigIncrements('seq');
    table.bigint('startedAt').notNullable();
    table.bigint('endedAt').notNullable();
    // True if it began with the server's start or the database's return, and false if with a step of the clock.
    table.boolean('afterBreak').notNullable();
  });

  await db.schema.alterTable('dispensers', (table) => {
    // After the clock was set back, and until it is there again: what `lastSeenAt` had reached, and the step's size.
    table.bigint('setBackFrom');
    table.bigint('setBackByMs');
    // The command behind the latest change of `lockedFlag`, if there was one.
    table.uuid('lockCommandId');
    // Counts the heartbeats that carried `locked`, which orders them against commands whatever the clock does.
    table.bigint('lockReports').notNullable().defaultTo(0);
  });

  await db.schema.alterTable('commands', (table) => {
    table.bigint('lockReportsAtIssue').notNullable().defaultTo(0);
    // Whether it has set `lockedFlag`, through its result or through a heartbeat.
    table.boolean('tookEffect').notNullable().defaultTo(false);
    table.index(['siteId'], 'commands_pending', { predicate: db.whereNull('doneAt') });
    table.dropIndex(['siteId', 'issuedAt']);
  });

  const commandBehindLock = db('commands')
    .select('id')
    .where({ dispenserId: db.ref('dispensers.id') })
    .whereRaw(`type = case when dispensers."lockedFlag" then 'lock' else 'unlock' end and obeyed is not false`)
    .where('issuedAt', '<=', db.ref('dispensers.lockChangedAt'))
    .orderBy('seq', 'desc')
    .limit(1);
  await db('dispensers').where({ lockChangedAtSite: false }).update({ lockCommandId: commandBehindLock });
  await db('commands').whereIn('id', db('dispensers').select('lockCommandId')).update({ tookEffect: true });
}
