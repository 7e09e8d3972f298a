import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { DueReminder } from '../../types/push';

/** Gives what starts after `from` and by `to`, for the reminders that the server sends to browsers. */
export const dueReminders = new ExtensionPoint<
  (ctx: Context, span: { from: number; to: number }) => Promise<DueReminder[]>
>();
