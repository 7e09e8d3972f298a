export interface TurnRules {
  /** How many calls of one key run at once. */
  atOnce: number;
  /** How many times as long as its call took a place rests. */
  restFactor: number;
}

/** A call that only waited, for a commit or a slow drawing, must not hold its place for as long again. */
const LONGEST_REST_MILLISECONDS = 250;

interface Line {
  running: number;
  waiting: (() => void)[];
}

/**
 * Runs each key's calls in order, a few at a time. While a key uses all its places, each place rests after
 * its call. So a key that keeps asking waits for itself, and leaves time for all other keys.
 */
export class Turns {
  private readonly lines = new Map<string, Line>();

  constructor(private readonly rules: TurnRules) {}

  async run<T>(key: string, work: () => T | PromiseLike<T>): Promise<T> {
    const line = this.lines.get(key) ?? { running: 0, waiting: [] };
    this.lines.set(key, line);
    if (line.running < this.rules.atOnce) line.running++;
    else await new Promise<void>((start) => line.waiting.push(start));

    const startedAt = performance.now();
    try {
      return await work();
    } finally {
      const rest = Math.min(
        (performance.now() - startedAt) * this.rules.restFactor,
        LONGEST_REST_MILLISECONDS,
      );
      if (line.running < this.rules.atOnce) this.passOn(key, line);
      else setTimeout(() => this.passOn(key, line), rest);
    }
  }

  private passOn(key: string, line: Line): void {
    const next = line.waiting.shift();
    if (next) next();
    else if (--line.running === 0) this.lines.delete(key);
  }
}
