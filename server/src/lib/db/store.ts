import type pg from 'pg';
import type { Db, Dialect, Tx, Write } from '../../types/database';

/** An open database. Reads and writes have separate connections, so a read never waits for a write. */
export interface Store {
  dialect: Dialect;
  db: Db;
  /** For reads of whole tables. They start more slowly than on `db`, but never block the event loop. */
  scans: Db;
  write: Write;
  /** For a write that takes seconds. On SQLite other writes wait for it, but reads and the event loop do not. */
  longWrite: Write;
  /**
   * Rewrites the database's files, in which deleted rows otherwise stay readable. Writes wait meanwhile.
   * Gives `false` if a reader, such as a backup, still holds the old rows; try again later.
   */
  scrub(): Promise<boolean>;
  /** PostgreSQL's connections for listening and notifying. */
  pool: pg.Pool | null;
  close(): Promise<void>;
}

/** Wraps `db` as a transaction, and returns it with the list of its after-commit actions. */
export function asTransaction(db: Db): { tx: Tx; actions: (() => void)[] } {
  const actions: (() => void)[] = [];
  return {
    tx: Object.assign(db, { afterCommit: (action: () => void) => void actions.push(action) }),
    actions,
  };
}

/** The write is durable by now, so an action that fails is reported and does not fail it. */
export function runAfterCommit(actions: (() => void)[], report: (error: unknown) => void): void {
  for (const action of actions) {
    try {
      action();
    } catch (error) {
      report(error);
    }
  }
}
