// SQLite's side of what differs between the databases. postgres.js exports the same names.
import { memoize } from '../memoize.js';
import { databaseFile } from './dataFolder.js';

const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;
const SYNC_EACH_COMMIT = 'pragma synchronous = FULL';

// A long reader or a migration makes the WAL grow. It is cut back to this size afterwards.
const WAL_LIMIT_BYTES = 16 * 2 ** 20;

const statementsOn = new WeakMap();

/** The driver gives rows as arrays so much faster than as objects that it pays to keep their columns' `names` here. */
function prepare(connection, sql) {
  const statement = connection.prepare(sql);
  if (!statement.reader) return { statement };
  return { statement: statement.raw(), names: statement.columns().map(({ name }) => name) };
}

function setUp(connection, done, { mapped }) {
  connection.exec(`pragma busy_timeout = 2000; pragma foreign_keys = ON`);
  // Each write by another connection empties this one's cache. Mapped pages are read again without a system call.
  if (mapped) connection.exec(`pragma mmap_size = ${2 ** 31}`);
  if (!connection.readonly)
    connection.exec(`pragma journal_mode = WAL; pragma journal_size_limit = ${WAL_LIMIT_BYTES}; ${SYNC_EACH_COMMIT}`);
  const statementFor = memoize(500, (sql) => prepare(connection, sql));
  statementsOn.set(connection, statementFor);
  done();
}

/** `image` is a serialized database, with which a worker reads a copy of one that is in memory. */
export function knexSettings({ dataDir, image, readonly, mapped }) {
  const inMemory = image ? Buffer.from(image.buffer, image.byteOffset, image.byteLength) : ':memory:';
  return {
    client: 'better-sqlite3',
    connection: { filename: dataDir ? databaseFile(dataDir) : inMemory, options: { readonly } },
    pool: { afterCreate: (connection, done) => setUp(connection, done, { mapped }) },
    useNullAsDefault: true,
  };
}

export const isOutage = (error) => OUTAGE.test(error.code);

// Every transaction already reads one unchanging view.
export const BEGIN_SNAPSHOT = 'begin';

// A plain BEGIN fails at its first write if another process wrote meanwhile. IMMEDIATE waits its turn.
export const BEGIN_WRITE = 'begin immediate';

export async function withoutSync(connection, write) {
  connection.exec('pragma synchronous = NORMAL');
  return write().finally(() => connection.exec(SYNC_EACH_COMMIT));
}

export async function inMigration(db, connection, work) {
  let failure;
  async function withWriteLock(trx) {
    try {
      connection.exec(`rollback; ${BEGIN_WRITE}`);
      return await work(trx);
    } catch (error) {
      failure = Object.assign(error, { outage: isOutage(error) });
      throw failure;
    }
  }

  try {
    return await db.transaction(withWriteLock, { connection });
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and the error of Knex's own ROLLBACK would hide the cause.
    throw failure ?? error;
  } finally {
    // Knex does not roll back after a failed COMMIT.
    if (connection.inTransaction) connection.exec('rollback');
  }
}

// One at a time: after a full disk has ended the transaction, the next statement would be committed by itself.
export async function together(steps) {
  const results = [];
  for (const step of steps) results.push(await step());
  return results;
}

function bindable(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

export function runPrepared(connection, sql, values) {
  const { statement, names } = statementsOn.get(connection)(sql);
  if (!names) return void statement.run(values.map(bindable));
  return statement.all(values.map(bindable)).map((cells) => {
    const row = {};
    for (let index = 0; index < names.length; index += 1) row[names[index]] = cells[index];
    return row;
  });
}

export function insertMany(connection, { table, columns, columnList, onConflict }, rows) {
  const sql = `insert into ${table} (${columnList}) values (${columns.map(() => '?')}) ${onConflict}`;
  const { statement } = statementsOn.get(connection)(sql);
  for (const row of rows) statement.run(...columns.map((name) => bindable(row[name])));
}

export const inList = (db, column, values) =>
  db.raw('?? in (select value from json_each(?))', [column, bindable(values)]);

export const indexedBy = (db, table, index) => db.raw('?? indexed by ??', [table, index]);

export const inCorrelated = (db, column, subquery) => db.raw('?? in ?', [column, subquery]);

// A writing transaction already has the whole database to itself.
export async function holdLock() {}

export const withLongQueries = (_connection, work) => work();
