import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs work on request: at once when idle, never overlapping, and once more for any number of requests
 * that came meanwhile. The work must not fail, and gives the milliseconds to rest after it.
 */
export class Pacer {
  private wanted = false;
  private running = false;

  constructor(
    private readonly work: () => Promise<number> | number,
    private readonly onIdle?: () => void,
  ) {}

  request(): void {
    this.wanted = true;
    if (!this.running) void this.run();
  }

  private async run(): Promise<void> {
    this.running = true;
    while (this.wanted) {
      await nextTurn();
      this.wanted = false;
      const rest = await this.work();
      if (rest >= 1) await sleep(rest, undefined, { ref: false });
    }
    this.running = false;
    this.onIdle?.();
  }
}
