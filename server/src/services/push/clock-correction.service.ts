import { REMINDER_LEAD, SECOND } from '@core/types/limits/common';
import { repeat, type Context } from '../../lib/runtime/context';
import { rescheduleHeld } from './dispatch.service';
import { deleteEarlyReminders } from './reminders.queries';

/**
 * A clock that ran fast leaves waiting pushes due too late, and reminders noted as sent before their time.
 * This mends both when the clock goes back, and after a start, since it may have gone back meanwhile.
 */
export function followClockCorrections(ctx: Context): void {
  let lastSeen = Infinity;
  repeat(ctx, SECOND, async () => {
    const now = ctx.clock.now();
    if (now < lastSeen) {
      await ctx.write(async (tx) => {
        await rescheduleHeld(ctx, tx);
        // The margin allows for another node's clock being a little ahead.
        await deleteEarlyReminders(tx, now + 1.5 * REMINDER_LEAD);
      });
    }
    lastSeen = now;
  });
}
