import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import Database from 'better-sqlite3';
import { readSettings } from './settings.js';
import { withDatabase } from './storedData.js';

function checkCopy(file) {
  const copy = new Database(file, { readonly: true });
  const verdict = copy.pragma('quick_check', { simple: true });
  const hasTables = copy.prepare(`select 1 from sqlite_schema where name = 'secrets'`).get();
  copy.close();
  if (verdict !== 'ok' || !hasTables)
    throw new Error(`The copy failed its check: ${hasTables ? verdict : 'it is empty'}`);
}

export default async function backUp(file) {
  const { storage } = readSettings();
  if (storage.databaseUrl) throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');

  const path = resolve(file);
  function checkNameIsFree() {
    if (existsSync(path)) throw new Error(`${path} already exists. Choose a new name.`);
  }

  await withDatabase(storage, async (db) => {
    checkNameIsFree();
    // It holds the signing secret, so it is private from its first byte. It takes its name only once it is whole.
    const partial = `${path}.partial-${process.pid}`;
    const handle = openSync(partial, 'wx', 0o600);
    try {
      await db.raw('vacuum into ?', [partial]);
      fsyncSync(handle);
      checkCopy(partial);
      checkNameIsFree();
      renameSync(partial, path);
    } finally {
      closeSync(handle);
      rmSync(partial, { force: true });
    }
  });
  console.log(`Backed up to ${path}`);
}
