import Database from 'better-sqlite3';

export default function checkpoint(file) {
  const connection = new Database(file, { fileMustExist: true });
  try {
    connection.pragma('wal_checkpoint(PASSIVE)');
  } finally {
    connection.close();
  }
}
