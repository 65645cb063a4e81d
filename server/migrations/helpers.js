/** A required reference to the record that this one belongs to, and is deleted with. */
export const belongsTo = (table, column, parent) =>
  table.uuid(column).notNullable().references(`${parent}.id`).onDelete('cascade');

export async function dropTables(db, names) {
  for (const name of names) await db.schema.dropTable(name);
}
