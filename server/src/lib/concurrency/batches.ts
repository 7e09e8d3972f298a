import { Refusal } from '@core/types/errors';
import { isRace } from '../http/as-refusal';
import { Pacer } from './pacer';

/** As many rows of a dozen columns as fit in one statement. */
const LARGEST_BATCH = 2000;
/** Milliseconds between a key's batches. Each doubles the one before, so their multiples coincide. */
const INTERVALS = [10, 20, 40, 80, 160, 320];
/** The index of the longest interval that one busy key reaches. Longer ones need many busy keys. */
const LONGEST_FOR_ONE_KEY = 2;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Queue<Item, Result> {
  waiting: Waiting<Item, Result>[];
  pacer: Pacer;
}

/** Returns one outcome for each item, in the same order. */
type Run<Item, Result> = (key: string, items: Item[]) => Promise<(Result | Refusal)[]>;

/**
 * Batches calls by key, so that they share their statements and their commit. A single call runs at once.
 * While a key stays busy, the interval between its batches grows. A call resolves after its batch has run.
 */
export class Batches<Item, Result> {
  private readonly queues = new Map<string, Queue<Item, Result>>();

  constructor(private readonly run: Run<Item, Result>) {}

  add(key: string, item: Item): Promise<Result> {
    const { waiting, pacer } = this.queues.get(key) ?? this.open(key);
    pacer.request();
    return new Promise((resolve, reject) => waiting.push({ item, resolve, reject }));
  }

  private open(key: string): Queue<Item, Result> {
    const waiting: Waiting<Item, Result>[] = [];
    let runs = 0;
    const pacer: Pacer = new Pacer(
      async () => {
        const batch = waiting.splice(0, LARGEST_BATCH);
        if (waiting.length > 0) pacer.request();
        // Calls that arrive one at a time gain nothing from a longer interval.
        if (batch.length === 1) runs = 0;
        // Batches start at multiples of the interval, so on SQLite different keys share one fsync.
        const interval = this.intervalAfter(runs++);
        const nextStart = Math.round(performance.now() / interval + 1) * interval;
        await this.settle(key, batch);
        return nextStart - performance.now();
      },
      () => this.queues.delete(key),
    );
    const queue = { waiting, pacer };
    this.queues.set(key, queue);
    return queue;
  }

  private intervalAfter(runs: number): number {
    const step = Math.max(Math.min(runs, LONGEST_FOR_ONE_KEY), Math.floor(Math.log2(this.queues.size / 2)));
    return INTERVALS[Math.min(step, INTERVALS.length - 1)] as number;
  }

  private async settle(key: string, batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const items = batch.map(({ item }) => item);
      const outcomes = await this.run(key, items);
      batch.forEach(({ resolve, reject }, index) => {
        const outcome = outcomes[index];
        if (outcome instanceof Refusal) reject(outcome);
        else resolve(outcome as Result);
      });
    } catch (error) {
      if (batch.length === 1 || !isRace(error)) return batch.forEach(({ reject }) => reject(error));
      // One item broke a constraint, for example because its account was just deleted.
      // Retrying each half finds that item, and lets the others succeed.
      await this.settle(key, batch.slice(0, batch.length >> 1));
      await this.settle(key, batch.slice(batch.length >> 1));
    }
  }
}
