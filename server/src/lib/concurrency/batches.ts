import { Refusal } from '@core/types/errors';
import { isRace } from '../http/as-refusal';
import { Pacer } from './pacer';

/** As many rows of a dozen columns as fit one statement. */
const LARGEST = 2000;
/** Each is twice the one before, so that longer beats fall on shorter ones. */
const BEATS_MILLISECONDS = [10, 20, 40, 80, 160, 320];
/** One busy key slows this far. Only many busy keys, which share the node, slow further. */
const SLOWEST_FOR_ONE_KEY = 2;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Lane<Item, Result> {
  queue: Waiting<Item, Result>[];
  pacer: Pacer;
  /** The answer to the newest call. */
  last?: Promise<Result>;
}

/** Gives one outcome for each item, in their order. */
type Run<Item, Result> = (key: string, items: Item[]) => Promise<(Result | Refusal)[]>;

/**
 * Calls with the same key share their statements and their commit. A lone call runs at once; the longer
 * a key stays busy, the longer its calls gather. None is answered before its batch has run.
 */
export class Batches<Item, Result> {
  private readonly lanes = new Map<string, Lane<Item, Result>>();

  constructor(private readonly run: Run<Item, Result>) {}

  add(key: string, item: Item): Promise<Result> {
    const lane = this.lanes.get(key) ?? this.open(key);
    lane.pacer.request();
    lane.last = new Promise((resolve, reject) => lane.queue.push({ item, resolve, reject }));
    return lane.last;
  }

  /** Runs the calls that wait, without gathering more. Resolves once they are answered or refused. */
  async flush(key: string): Promise<void> {
    const lane = this.lanes.get(key);
    if (lane?.queue.length) lane.pacer.hurry();
    await Promise.allSettled([lane?.last]);
  }

  private open(key: string): Lane<Item, Result> {
    const queue: Waiting<Item, Result>[] = [];
    let runs = 0;
    const pacer: Pacer = new Pacer(
      async () => {
        const batch = queue.splice(0, LARGEST);
        if (queue.length > 0) pacer.request();
        // Calls that come one by one gain nothing from a longer wait.
        if (batch.length === 1) runs = 0;
        // Busy lanes keep to one beat, so that on SQLite they share a sync of the disk too.
        const beat = this.beatAfter(runs++);
        const nextBeat = Math.round(performance.now() / beat + 1) * beat;
        await this.settle(key, batch);
        return nextBeat - performance.now();
      },
      () => this.lanes.delete(key),
    );
    const lane = { queue, pacer };
    this.lanes.set(key, lane);
    return lane;
  }

  private beatAfter(runs: number): number {
    const step = Math.max(Math.min(runs, SLOWEST_FOR_ONE_KEY), Math.floor(Math.log2(this.lanes.size / 2)));
    return BEATS_MILLISECONDS[Math.min(step, BEATS_MILLISECONDS.length - 1)] as number;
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
      // One caller's account was deleted meanwhile, say. Halving finds them, and spares the rest.
      await this.settle(key, batch.slice(0, batch.length >> 1));
      await this.settle(key, batch.slice(batch.length >> 1));
    }
  }
}
