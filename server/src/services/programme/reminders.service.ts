import { appLinks } from '@core/utils/access/app-links';
import type { Context } from '../../lib/runtime/context';
import type { DueReminder } from '../../types/push';
import { readTranslations } from '../../utils/db/translations-column';
import { withRoomName } from '../../utils/programme/named-translations';
import { notifiable } from './audience.service';
import { selectDueBookmarks } from './reminders.queries';

/** Starred and reserved sessions that start after `from` and by `to`, with the people to remind. */
export async function dueSessions(
  ctx: Context,
  { from, to }: { from: number; to: number },
): Promise<DueReminder[]> {
  const bookmarks = await notifiable(ctx.db, await selectDueBookmarks(ctx.db, from, to));
  const due = new Map<string, DueReminder>();
  for (const { sessionId, userId, translations, roomTranslations, ...session } of bookmarks) {
    if (due.get(sessionId)?.userIds.push(userId)) continue;
    due.set(sessionId, {
      ...session,
      translations: withRoomName(
        readTranslations(translations),
        ['title'],
        readTranslations(roomTranslations),
        'place',
      ),
      key: sessionId,
      path: appLinks.session(sessionId),
      userIds: [userId],
    });
  }
  return [...due.values()];
}
