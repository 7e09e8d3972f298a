import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CommandError } from '../../types/command-error';

/**
 * Locks a data folder until the returned function is called. It uses the operating system's lock on an empty
 * database file, so the lock ends with the process and cannot go stale.
 */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // The wait covers a restart whose old process is just ending.
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 500 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new CommandError(
      `Another server is already using DATA_DIR (${dataDir}). Stop it first. Several nodes need PostgreSQL, set by DATABASE_URL.`,
    );
  }
  return () => void lock.close();
}
