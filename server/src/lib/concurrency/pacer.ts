import { setImmediate as nextIteration, setTimeout as sleep } from 'node:timers/promises';

/**
 * Throttles work. A request runs it at once when idle. Runs never overlap, and all requests made during a
 * run or its pause lead to one more run. The work must not throw, and returns the pause in milliseconds.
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
      await nextIteration();
      this.wanted = false;
      const pause = await this.work();
      if (pause >= 1) await sleep(pause, undefined, { ref: false });
    }
    this.running = false;
    this.onIdle?.();
  }
}
