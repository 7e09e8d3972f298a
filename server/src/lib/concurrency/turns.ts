export interface TurnRules {
  /** How many calls of one key run at once. */
  atOnce: number;
  /** The pause after a call, as a multiple of the call's duration. */
  restFactor: number;
}

/** Caps the pause, since a long call may have spent its time waiting for a commit or another process. */
const LONGEST_REST_MILLISECONDS = 250;

interface Line {
  running: number;
  waiting: (() => void)[];
}

/**
 * A queue for each key, with a limit on concurrent calls. While all of a key's slots are in use, each slot
 * pauses after its call. This throttles a busy key and leaves time for the other keys.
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
