import type { CollectionDelta } from '@core/types/api/sync';
import { MINUTE } from '@core/types/limits/common';
import { delay } from '../net/delay';
import type { Api } from '../net/api';
import { ApiError, hasCode } from '../net/api-error';
import type { Collection } from './collection';
import { Retry } from '../net/retry';

export interface AnyRow {
  id: string;
}

/** Collections that share requests. One is in flight at a time, so answers cannot overtake each other. */
export class CollectionRequests {
  private readonly due = new Map<string, Collection<AnyRow>>();
  private readonly retry = new Retry();
  private last: Promise<void> = Promise.resolve();
  private next?: Promise<void>;
  /** An answer to a cursor can be a whole programme too, as when it is first published. */
  private timedOut = false;

  constructor(private readonly api: Api) {
    this.retry.due.subscribe(() => void this.sendSoon());
  }

  refresh(name: string, collection: Collection<AnyRow>): Promise<void> {
    this.due.set(name, collection);
    return this.sendSoon();
  }

  private sendSoon(): Promise<void> {
    return (this.next ??= this.last = this.last.then(() => delay(0)).then(() => this.send()));
  }

  private async send(): Promise<void> {
    const asked = [...this.due];
    const batch = asked.map(([name, collection]) => ({ name, ...collection.beginRefresh() }));
    this.due.clear();
    this.next = undefined;
    try {
      const query = Object.fromEntries(batch.map(({ name, cursor }) => [name, cursor]));
      const timeoutMs = this.timedOut || batch.some(({ cursor }) => !cursor) ? MINUTE : undefined;
      const deltas = await this.retry.watch(this.api.call('GET /sync', { query, timeoutMs }));
      this.timedOut = false;
      for (const { name, finish } of batch) finish(deltas[name] as CollectionDelta<AnyRow> | undefined);
    } catch (error) {
      this.timedOut ||= hasCode(error, 'timeout');
      if (error instanceof ApiError && error.temporary)
        for (const [name, collection] of asked) this.due.set(name, collection);
      for (const { fail } of batch) fail(error);
    }
  }
}
