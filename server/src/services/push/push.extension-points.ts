import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { DueReminder, WaitingPush } from '../../types/push';
import type { Db } from '../../types/database';

/** Gives what starts after `from` and by `to`, for the reminders that the server sends to browsers. */
export const dueReminders = new ExtensionPoint<
  (ctx: Context, span: { from: number; to: number }) => Promise<DueReminder[]>
>();

/** Gives those of the waiting pushes that are about something which their person may no longer see. */
export const withdrawnPushes = new ExtensionPoint<
  (db: Db, waiting: WaitingPush[]) => Promise<WaitingPush[]>
>();
