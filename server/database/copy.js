// Copies a SQLite database into an empty PostgreSQL, a step of rows at a time.
import { createHash } from 'node:crypto';
import { appliedMigrations, applyMigrations } from './index.js';
import { countOf, saveRows, withLongQueries } from './sql.js';
import { inMigration, inSnapshot } from './transactions.js';

const STEP = 2000;
// These hold whole files and summaries.
const STEP_BY_TABLE = { report_files: 5, report_summaries: 50, deleted_dispensers: 50 };

/** The tables in an order in which each comes after those that it refers to. */
async function tablesOf(source) {
  const ordered = new Set();
  async function add(table) {
    for (const parent of await source.raw('select "table" from pragma_foreign_key_list(?)', [table]))
      await add(parent.table);
    ordered.add(table);
  }
  const names = await source('sqlite_schema').where({ type: 'table' }).pluck('name');
  for (const name of names.filter((table) => !/^(sqlite|knex)_/.test(table))) await add(name);
  return [...ordered];
}

/** A row as both databases can take it and would give it: booleans as 0 and 1, and bytes as hex. */
function portable(row) {
  for (const [column, value] of Object.entries(row)) {
    if (typeof value === 'boolean') row[column] = Number(value);
    else if (Buffer.isBuffer(value)) row[column] = `\\x${value.toString('hex')}`;
  }
  return row;
}

/** A sum of rows' hashes, which is the same in any order. */
function checksumOf(rows) {
  const columns = Object.keys(rows[0]).sort();
  const hashOf = (row) => createHash('sha1').update(JSON.stringify(row, columns)).digest().readBigUInt64BE();
  return rows.reduce((sum, row) => sum + hashOf(row), 0n);
}

async function copyTable(source, target, table, onProgress) {
  const all = await countOf(source(table));
  let checksum = 0n;
  for (let done = 0, after = 0; done < all;) {
    const step = await source(table)
      .select('*', { rowNumber: 'rowid' })
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(STEP_BY_TABLE[table] ?? STEP);
    after = step.at(-1).rowNumber;
    const rows = step.map(({ rowNumber: _, ...row }) => portable(row));
    await saveRows(target, table, rows);
    checksum += checksumOf(rows);
    onProgress({ table, done: (done += rows.length), all });
  }
  return checksum;
}

async function checkTable(target, table, expected) {
  let checksum = 0n;
  await target.raw('declare copied cursor for select * from ??', [table]);
  for (;;) {
    const { rows } = await target.raw(`fetch ${STEP_BY_TABLE[table] ?? STEP} from copied`);
    if (rows.length === 0) break;
    checksum += checksumOf(rows.map(portable));
  }
  await target.raw('close copied');
  if (checksum !== expected) throw new Error(`The copy of ${table} differs from the original, so nothing was kept.`);
}

async function continueNumbering(target, table) {
  if (!(await target.schema.hasColumn(table, 'seq'))) return;
  await target.raw(`select setval(pg_get_serial_sequence(?, 'seq'), max(seq)) from ??`, [table, table]);
}

async function copy(source, target, onProgress) {
  const tablesThere = target('information_schema.tables').whereRaw('table_schema = current_schema()');
  if ((await countOf(tablesThere)) > 0)
    throw new Error('That PostgreSQL database is not empty. Create a new one for the copy.');

  await applyMigrations(target, { names: await appliedMigrations(source) });
  for (const table of await tablesOf(source)) {
    await target(table).delete();
    const checksum = await copyTable(source, target, table, onProgress);
    await checkTable(target, table, checksum);
    await continueNumbering(target, table);
    await withLongQueries(target, () => target.raw('analyze ??', [table]).then());
  }
}

/** Copies every row and reads it back to check it. It is one commit, so a failure leaves PostgreSQL empty. */
export const copyDatabase = (sqlite, postgres, onProgress) =>
  inSnapshot(sqlite, (source) => inMigration(postgres, (target) => copy(source, target, onProgress)));
