import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function execute(sql) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database: `location` holds its settings for `startServer`, and `remove` deletes it. */
export async function scratchDatabase() {
  if (!onPostgres) {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'fuel-test-'));
    return { location: { dataDir }, remove: () => rm(dataDir, { recursive: true }) };
  }
  const schema = `test_${randomBytes(8).toString('hex')}`;
  await execute(`create schema ${schema}`);
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schema}`);
  return { location: { databaseUrl: url.href }, remove: () => execute(`drop schema ${schema} cascade`) };
}
