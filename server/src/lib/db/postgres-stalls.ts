import type pg from 'pg';
import { newId } from '../crypto/ids';

/** Every node's connections carry this and an id of the node, as their `application_name`. */
const NODE_PREFIX = 'conference node ';
/** A write that may compute for seconds between statements takes this name, and is left alone. */
export const LONG_WRITE_NAME = 'conference long write';

const CHECK_EVERY_MILLISECONDS = 300;

/** Ends every transaction of an unresponsive node that holds a lock which this node is waiting for. */
const END_STALLED_NODES = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where xact_start is not null and application_name in (
    select holder.application_name
    from pg_stat_activity waiter, pg_stat_activity holder
    where waiter.application_name = $1 and waiter.wait_event_type = 'Lock'
      and holder.pid = any(pg_blocking_pids(waiter.pid))
      and holder.application_name like '${NODE_PREFIX}%' and holder.application_name <> $1
      and holder.wait_event = 'ClientRead' and holder.state_change < now() - interval '1.5 seconds'
  )`;

/**
 * A node that is paused or cut off inside a transaction keeps its locks. A node that waits for them ends
 * that transaction, which has not been acknowledged to anyone. A slow one that blocks nobody is left alone.
 */
export class StallWatch {
  readonly nodeName = NODE_PREFIX + newId();
  private checking = false;

  constructor(private readonly report: (error: unknown) => void) {}

  /** Watches for as long as `write` takes. `pool` must be one that writes cannot use up. */
  async during<T>(pool: pg.Pool, write: Promise<T>): Promise<T> {
    const timer = setInterval(() => void this.check(pool), CHECK_EVERY_MILLISECONDS);
    try {
      return await write;
    } finally {
      clearInterval(timer);
    }
  }

  private async check(pool: pg.Pool): Promise<void> {
    if (this.checking || pool.ending) return;
    this.checking = true;
    await pool.query(END_STALLED_NODES, [this.nodeName]).catch(this.report);
    setTimeout(() => (this.checking = false), CHECK_EVERY_MILLISECONDS / 2).unref();
  }
}
