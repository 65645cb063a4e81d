// The folder that holds the SQLite database.
import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

const OWNER_ONLY = 0o600;

export const databaseFile = (dataDir) => path.resolve(dataDir, 'fuel-pump-monitoring.sqlite');

// An existing file is not opened, since closing it would drop the locks that SQLite holds on it in this process.
function createPrivately(file) {
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: OWNER_ONLY });
}

/** The database holds the signing secret. SQLite gives a new WAL the database's own permissions. */
function keepPrivate(file) {
  createPrivately(file);
  for (const part of [file, `${file}-wal`, `${file}-shm`]) {
    if (statSync(part, { throwIfNoEntry: false })?.mode & 0o077) chmodSync(part, OWNER_ONLY);
  }
}

/**
 * Readies the folder and takes it for this process. Gives the function that lets it go. The lock is the operating
 * system's, so it ends with the process however that ends.
 */
export function takeDataFolder(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lockFile = path.resolve(dataDir, 'server.lock');
  createPrivately(lockFile);
  const lock = new Database(lockFile, { timeout: 500 });
  try {
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
    keepPrivate(databaseFile(dataDir));
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`Another server is already running on ${dataDir}. Stop it first. Only PostgreSQL can be shared.`);
  }
  return () => void lock.close();
}
