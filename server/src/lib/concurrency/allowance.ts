import { MINUTE } from '@core/types/limits/common';

/** A token bucket for each key, in this node's memory. A key whose bucket is full takes no memory. */
export class Allowance {
  /** When each bucket will be full again. */
  private readonly fullAt = new Map<string, number>();
  private readonly millisecondsEach: number;
  private readonly fillTime: number;
  private sweptAt = 0;
  private lastAt = 0;

  constructor({ atOnce, perMinute }: { atOnce: number; perMinute: number }) {
    this.millisecondsEach = MINUTE / perMinute;
    this.fillTime = atOnce * this.millisecondsEach;
  }

  /** Gives 0, or how long to wait if the bucket holds less than `amount`. A refusal takes nothing. */
  take(key: string, amount: number, now: number): number {
    // If the clock was set back, the bucket would otherwise seem emptier than it can be.
    if (now < this.lastAt) this.fullAt.clear();
    this.lastAt = now;
    if (Math.abs(now - this.sweptAt) >= MINUTE) this.sweep(now);
    const owed = Math.max(0, (this.fullAt.get(key) ?? now) - now);
    const cost = amount * this.millisecondsEach;
    const wait = Math.max(0, owed + cost - this.fillTime);
    if (wait === 0) this.fullAt.set(key, now + owed + cost);
    return wait;
  }

  private sweep(now: number): void {
    this.sweptAt = now;
    for (const [key, fullAt] of this.fullAt) if (fullAt <= now) this.fullAt.delete(key);
  }
}
