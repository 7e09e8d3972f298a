import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Runs work on request: at once when idle, never overlapping, and once more for any number of requests
 * that came meanwhile. The work must not fail, and gives the milliseconds to rest after it.
 */
export class Pacer {
  private wanted = false;
  private running = false;
  private hurried = false;
  private wake: (() => void) | undefined;

  constructor(
    private readonly work: () => Promise<number> | number,
    private readonly onIdle?: () => void,
  ) {}

  request(): void {
    this.wanted = true;
    if (!this.running) void this.run();
  }

  /** Ends the rest, or skips the one that follows the work under way. */
  hurry(): void {
    this.hurried = true;
    this.wake?.();
  }

  private async rest(milliseconds: number): Promise<void> {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((wake) => {
      this.wake = wake;
      timer = setTimeout(wake, milliseconds).unref();
    });
    clearTimeout(timer);
  }

  private async run(): Promise<void> {
    this.running = true;
    while (this.wanted) {
      await nextTurn();
      this.wanted = this.hurried = false;
      const rest = await this.work();
      if (rest >= 1 && !this.hurried) await this.rest(rest);
    }
    this.running = false;
    this.onIdle?.();
  }
}
