import { LRUCache } from 'lru-cache';
import { MINUTE } from '@core/types/limits/common';
import { signalsLost } from '../realtime/bus';
import type { Context } from '../runtime/context';

/**
 * A cache of reads by key, in which concurrent callers share one read. Dropping a key also forgets a read in
 * progress, so a caller who asks after a change never gets data from before it.
 */
export class SharedReads<Value> {
  private readonly reads: LRUCache<string, Promise<Value>>;

  constructor(
    ctx: Context,
    private readonly load: (key: string) => Promise<Value>,
    max = 500,
  ) {
    this.reads = new LRUCache({ max, ttl: MINUTE });
    ctx.bus.on(signalsLost, () => this.clear());
  }

  get(key: string): Promise<Value> {
    const shared = this.reads.get(key);
    if (shared) return shared;
    const read = this.load(key);
    this.reads.set(key, read);
    read.catch(() => this.reads.peek(key) === read && this.drop(key));
    return read;
  }

  drop(key: string): void {
    this.reads.delete(key);
  }

  /** Drops the keys that begin with `prefix`, or all. */
  clear(prefix = ''): void {
    for (const key of [...this.reads.keys()]) if (key.startsWith(prefix)) this.drop(key);
  }
}
