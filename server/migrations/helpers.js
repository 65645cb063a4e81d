/** A required reference to the record that this one belongs to, and is deleted with. */
export const belongsTo = (table, column, parent) =>
  table.uuid(column).notNullable().references(`${parent}.id`).onDelete('cascade');

export async function dropTables(db, names) {
  for (const name of names) await db.schema.dropTable(name);
}

/** On SQLite, Knex's own `dropColumn` drops and recreates the table, which would delete the rows that belong to it. */
export async function dropColumns(db, table, columns) {
  for (const column of columns) await db.raw('alter table ?? drop column ??', [table, column]);
}
