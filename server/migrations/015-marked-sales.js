// One site's flagged and voided sales, so that listing them does not pass over every other site's.
export async function up(db, { report }) {
  report("indexing each site's flagged and voided sales");
  await db.schema.alterTable('sales', (table) =>
    table.index(['siteId', 'endedAt', 'seq', 'dispenserId', 'status', 'flags', 'grade'], 'sales_marked', {
      predicate: db.whereRaw(`flags is not null or status = 'voided'`),
    }),
  );
}
