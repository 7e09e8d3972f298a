import { isOnForumDay, meetingHoursFault } from '@core/guards/meeting-hours';
import type { Forum } from '@core/types/api/forum';
import { appLinks } from '@core/utils/access/app-links';
import { phrase } from '@core/types/messages/phrase';
import type { ForumDates } from '@core/utils/time/free-slots';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';
import { chunks } from '../../utils/collections/chunks';
import { groupBy } from '../../utils/collections/group-by';
import { strandedMail } from '../../utils/meetings/meeting-mail';
import { peopleIn } from '../../utils/meetings/meeting-sides';
import { idsOf } from '../../utils/collections/patches';
import { queueMail } from '../mail/mail.service';
import { readPersons } from '../directory/persons.service';
import { queueNotice } from '../push/push.service';
import { refreshSheets } from './area-sheets.service';
import { refreshMeetings } from './meeting-news.service';
import { updateMeetings } from './meetings.queries';
import { selectUpcoming } from './stranded-meetings.queries';

const PUSH = { title: phrase('push.meetingCancelled'), body: phrase('push.datesChanged') };

/** An accepted meeting is valid if it is on a forum day. A request is valid if it can still be accepted. */
async function strandedRows(db: Db, dates: ForumDates, now: number): Promise<MeetingRow[]> {
  return (await selectUpcoming(db, now)).filter((row) =>
    row.state === 'accepted' ? !isOnForumDay(dates, row.start) : meetingHoursFault(dates, row, now),
  );
}

export const strandedMeetings = async (
  db: Db,
  dates: ForumDates,
  now: number,
): Promise<{ id: string; start: number; accepted: boolean }[]> =>
  (await strandedRows(db, dates, now)).map(({ id, start, state }) => ({
    id,
    start,
    accepted: state === 'accepted',
  }));

/** Neither person chose this, so both get a push and a mail. */
export async function cancelStranded(ctx: Context, tx: Tx, before: Forum, dates: ForumDates): Promise<void> {
  const now = ctx.clock.now();
  const rows = await strandedRows(tx, dates, now);
  if (rows.length === 0) return;
  await updateMeetings(tx, idsOf(rows), {
    state: 'cancelled',
    endedBy: 'forum',
    unseenBy: null,
    mailDue: 0,
    updatedAt: now,
  });
  await refreshSheets(ctx, tx, rows);

  const lostBy = groupBy(
    rows.flatMap((row) => peopleIn(row).map((userId) => ({ userId, start: row.start }))),
    ({ userId }) => userId,
  );
  const userIds = [...lostBy.keys()];
  const path = appLinks.meetings();
  await refreshMeetings(ctx, tx, userIds, 'cancelled');
  await queueNotice(ctx, tx, { kind: 'personal', userIds, ...PUSH, path });
  for (const chunk of chunks(userIds)) {
    for (const { id, email } of await readPersons(tx, chunk)) {
      const mail = strandedMail(before, lostBy.get(id) ?? [], ctx.settings.publicUrl + path);
      await queueMail(ctx, tx, { to: email, ...mail });
    }
  }
}
