import { REMINDER_LEAD } from '@core/types/limits/common';
import { onClockSetBack } from '../../lib/runtime/clock-set-back';
import type { Context } from '../../lib/runtime/context';
import { findForum } from '../forum/forum.service';
import { rescheduleHeld } from './dispatch.service';
import { deleteEarlyReminders } from './reminders.queries';

/** A clock that ran fast leaves waiting pushes due too late, and reminders noted as sent before their time. */
export function followClockCorrections(ctx: Context): void {
  onClockSetBack(ctx, async (now) => {
    const forum = await findForum(ctx);
    if (!forum) return;
    await ctx.write(async (tx) => {
      await rescheduleHeld(ctx, tx, forum);
      // The margin allows for another node's clock being a little ahead.
      await deleteEarlyReminders(tx, now + 1.5 * REMINDER_LEAD);
    });
  });
}
