import { mkdirSync } from 'node:fs';
import path from 'node:path';
import BetterSqliteClient from 'knex/lib/dialects/better-sqlite3/index.js';
import SqliteTransaction from 'knex/lib/dialects/sqlite3/execution/sqlite-transaction.js';
import { memoize } from '../memoize.js';

const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;

export const databaseFile = (dataDir) => path.resolve(dataDir, 'fuel-pump-monitoring.sqlite');

/** The driver gives rows as arrays so much faster than as objects that it pays to name their columns here. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  statement.raw();
  function all(bindings) {
    const rows = statement.all(bindings);
    const names = rows.length > 0 && statement.columns().map(({ name }) => name);
    return rows.map((values) => {
      const row = {};
      for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
      return row;
    });
  }
  return { reader: true, all };
}

function setDurable(connection, durable) {
  if (connection.durable !== durable) connection.exec(`pragma synchronous = ${durable ? 'FULL' : 'NORMAL'}`);
  connection.durable = durable;
}

class Transaction extends SqliteTransaction {
  begin(connection) {
    setDurable(connection, this.durable);
    // A plain BEGIN that later writes fails at once if another process wrote meanwhile. IMMEDIATE waits its turn.
    return this.query(connection, this.readOnly ? 'BEGIN' : 'BEGIN IMMEDIATE');
  }
}

/** Knex's SQLite client, with reused statements and SQLite's side of the helpers in sql.js. */
class Client extends BetterSqliteClient {
  async acquireRawConnection() {
    const connection = await super.acquireRawConnection();
    connection.pragma('busy_timeout = 2000');
    if (!connection.readonly) connection.pragma('journal_mode = WAL');
    setDurable(connection, true);
    connection.pragma('foreign_keys = ON');
    const prepare = connection.prepare.bind(connection);
    connection.prepare = memoize(500, (sql) => withQuickRows(prepare(sql)));
    return connection;
  }

  validateConnection(connection) {
    // Knex does not roll back after a failed COMMIT.
    if (connection.inTransaction) connection.exec('ROLLBACK');
    setDurable(connection, true);
    return connection.open;
  }

  transaction(work, { durable = true, ...settings }, outer) {
    return Object.assign(new Transaction(this, work, settings, outer), { durable });
  }

  queryCompiler(builder, bindings) {
    // SQLite plans a statement afresh on every run if its LIMIT is a bound value.
    if (builder._single.limit) builder.limit(builder._single.limit, { skipBinding: true });
    return super.queryCompiler(builder, bindings);
  }

  async _query(connection, query) {
    // On a full disk SQLite rolls back by itself, and a second ROLLBACK's error would hide the first.
    if (query.sql === 'ROLLBACK' && !connection.inTransaction) return query;
    try {
      if (!query.options?.run) return await super._query(connection, query);
      return Object.assign(query, { response: query.options.run(connection.prepare(query.sql)) });
    } catch (error) {
      throw Object.assign(error, { outage: OUTAGE.test(error.code) });
    }
  }

  prepBindings(bindings) {
    return bindings?.map((binding) => (Array.isArray(binding) ? JSON.stringify(binding) : binding));
  }

  inList(column, values) {
    return this.raw('?? in (select value from json_each(?))', [column, values]);
  }

  inCorrelated(column, subquery) {
    return this.raw('?? in ?', [column, subquery]);
  }

  insertMany({ table, columns, columnList, onConflict }, rows) {
    const bindable = (value) => (typeof value === 'boolean' ? Number(value) : value);
    const run = (statement) => rows.forEach((row) => statement.run(...columns.map((name) => bindable(row[name]))));
    const slots = columns.map(() => '?');
    return this.raw(`insert into ${table} (${columnList}) values (${slots}) ${onConflict}`).options({ run });
  }

  // A writing transaction already has the whole database to itself.
  async holdLock() {}
}

/** `image` is a serialized database, with which a worker reads a copy of one that is in memory. */
export function sqliteSettings({ dataDir, image, readonly }) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const inMemory = image ? Buffer.from(image.buffer, image.byteOffset, image.byteLength) : ':memory:';
  const filename = dataDir ? databaseFile(dataDir) : inMemory;
  return { client: Client, connection: { filename, options: { readonly } }, useNullAsDefault: true };
}
