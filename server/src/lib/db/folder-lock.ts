import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { conflict } from '@core/types/errors';

/**
 * Claims a data folder until the function that it gives is called. The claim is the system's lock on an
 * empty database, so it ends with the process however that ends, and never goes stale.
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
    throw conflict(
      'folder_in_use',
      `Another server is already using DATA_DIR (${dataDir}). Stop it first. Several nodes need PostgreSQL, set by DATABASE_URL.`,
    );
  }
  return () => void lock.close();
}
