import { HOUR, REMINDER_LEAD, SECOND } from '@core/types/limits/common';
import { translationLocale } from '@core/utils/i18n/own-texts';
import { repeat, type Context } from '../../lib/runtime/context';
import type { DueReminder } from '../../types/push';
import { reminderDraft } from '../../utils/push/push-messages';
import { NAMED_MESSAGES } from '../../utils/push/push-queue';
import { pushWorder } from '../../utils/push/word-push';
import { findForum } from '../forum/forum.service';
import { queueDeliveries, type Delivery } from './delivery.service';
import { selectRecipients } from './devices.queries';
import { claimReminders, deleteSentReminders } from './reminders.queries';
import { dueReminders } from './push.extension-points';

const LOOK_EVERY = 10 * SECOND;

async function findDue(ctx: Context): Promise<DueReminder[]> {
  const from = ctx.clock.now();
  const span = { from, to: from + REMINDER_LEAD };
  const lists = await Promise.all(dueReminders.handlers(ctx).map((find) => find(ctx, span)));
  return lists.flat();
}

/**
 * Reminds browsers of what starts within ten minutes; the native apps set their own alarms. It reads the
 * agenda as it stands, so moves and cancellations need no bookkeeping. What is due together is one push.
 */
export async function sendDueReminders(ctx: Context): Promise<void> {
  const forum = await findForum(ctx);
  const due = forum ? await findDue(ctx) : [];
  const concerned = await selectRecipients(ctx.db, [...new Set(due.flatMap(({ userIds }) => userIds))]);
  const people = new Map(concerned.filter(({ browsers }) => browsers.length > 0).map((to) => [to.id, to]));
  if (!forum || people.size === 0) return;

  const reminders = new Map(due.map((reminder) => [reminder.key, reminder]));
  const word = pushWorder(forum);
  const wanted = due.flatMap(({ key, start, userIds }) =>
    userIds.filter((userId) => people.has(userId)).map((userId) => ({ userId, key, start })),
  );
  await ctx.write(async (tx) => {
    const byUser = new Map<string, DueReminder[]>();
    for (const { userId, key } of await claimReminders(tx, wanted)) {
      const reminder = reminders.get(key) as DueReminder;
      if (!byUser.get(userId)?.push(reminder)) byUser.set(userId, [reminder]);
    }
    const deliveries = [...people.values()].flatMap((to): Delivery[] => {
      const theirs = byUser.get(to.id);
      if (!theirs) return [];
      const translation = translationLocale(forum.locales, to.locale);
      const latest = theirs.slice(0, NAMED_MESSAGES).map((reminder) => reminderDraft(reminder, translation));
      return [{ to, message: word(to.locale, { kind: 'reminders', latest, count: theirs.length }) }];
    });
    await queueDeliveries(ctx, tx, deliveries, { native: false });
  });
}

export function startReminders(ctx: Context): void {
  repeat(ctx, LOOK_EVERY, () => sendDueReminders(ctx));
  repeat(ctx, HOUR, () => ctx.write((tx) => deleteSentReminders(tx, ctx.clock.now() - HOUR)));
}
