import { REMINDER_LEAD } from '@core/types/limits/common';
import { appLinks } from '@core/utils/access/app-links';
import type { Db, Tables, Tx } from '../../types/database';
import type { DueReminder } from '../../types/push';
import { chunks } from '../../utils/collections/chunks';

/** Sessions that start in the span, with the bookmarkers who have a browser and still await the reminder. */
export async function selectDueSessions(db: Db, from: number, to: number): Promise<DueReminder[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('bookmarks', 'bookmarks.sessionId', 'sessions.id')
    .innerJoin('pushDevices', 'pushDevices.userId', 'bookmarks.userId')
    .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
    .leftJoin('sentReminders as sent', (join) =>
      join
        .onRef('sent.userId', '=', 'bookmarks.userId')
        .onRef('sent.key', '=', 'sessions.id')
        .onRef('sent.start', '=', 'sessions.start'),
    )
    .select(['sessions.id', 'title', 'sessions.start', 'rooms.name as place', 'bookmarks.userId'])
    .where('sessions.start', '>', from)
    .where('sessions.start', '<=', to)
    .where('cancelled', '=', 0)
    .where('endpoint', 'is not', null)
    .where('sent.userId', 'is', null)
    // Someone who stars a session in its last minutes knows that it is about to start.
    .where((row) => row('bookmarks.createdAt', '<=', row('sessions.start', '-', REMINDER_LEAD)))
    .execute();
  const due = new Map<string, DueReminder>();
  for (const { id, userId, ...session } of rows) {
    if (due.get(id)?.userIds.push(userId)) continue;
    due.set(id, { ...session, key: id, path: appLinks.session(id), userIds: [userId] });
  }
  return [...due.values()];
}

/** Gives those that were not recorded before. Of nodes that race, one gets each. */
export async function claimReminders(
  tx: Tx,
  reminders: Tables['sentReminders'][],
): Promise<Tables['sentReminders'][]> {
  const claimed = [];
  for (const chunk of chunks(reminders)) {
    const insert = tx.insertInto('sentReminders').values(chunk);
    claimed.push(
      ...(await insert
        .onConflict((clash) => clash.doNothing())
        .returningAll()
        .execute()),
    );
  }
  return claimed;
}

export async function deleteSentReminders(tx: Tx, startedBefore: number): Promise<void> {
  await tx.deleteFrom('sentReminders').where('start', '<', startedBefore).execute();
}

export async function deleteEarlyReminders(tx: Tx, startingAfter: number): Promise<void> {
  await tx.deleteFrom('sentReminders').where('start', '>', startingAfter).execute();
}
