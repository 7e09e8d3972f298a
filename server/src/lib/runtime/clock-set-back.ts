import { SECOND } from '@core/types/limits/common';
import { repeat, type Context } from './context';

/** Runs work within a second of the clock going back, and after a start, since it may have gone back meanwhile. */
export function onClockSetBack(ctx: Context, work: (now: number) => Promise<unknown>): void {
  let lastSeen = Infinity;
  repeat(ctx, SECOND, async () => {
    const now = ctx.clock.now();
    if (now < lastSeen) await work(now);
    lastSeen = now;
  });
}
