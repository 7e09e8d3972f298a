import type { MeetingNews } from '@core/types/api/meetings';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { appLinks } from '@core/utils/access/app-links';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { jobKind } from '../../lib/outbox/job';
import type { Tx } from '../../types/database';
import type { MeetingRow } from '../../types/tables/meetings';
import { meetingMail } from '../../utils/meetings/meeting-mail';
import { partnerOf, sideOf } from '../../utils/meetings/meeting-sides';
import { getForum } from '../forum/forum.service';
import { queueMail } from '../mail/mail.service';
import { lockPeople, readPersons } from '../directory/persons.service';
import { hasPush, queueNotice } from '../push/push.service';
import { onMeetingsChanged } from './meetings.extension-points';
import { selectMeetingsOf, updateMeetings } from './meetings.queries';

/** What one of the two people can cause. */
type PartnerNews = Exclude<MeetingNews, 'reseated'>;

// Pushes pass through a vendor and show on locked screens, so they name nobody and no place.
const PUSHES: Record<PartnerNews, { title: Phrase; body: Phrase }> = {
  requested: { title: phrase('push.meetingRequested'), body: phrase('push.meetingRequestedBody') },
  proposed: { title: phrase('push.meetingProposed'), body: phrase('push.meetingProposedBody') },
  accepted: { title: phrase('push.meetingAccepted'), body: phrase('push.meetingAcceptedBody') },
  declined: { title: phrase('push.meetingDeclined'), body: phrase('push.meetingSeeWhich') },
  unmoved: { title: phrase('push.meetingUnmoved'), body: phrase('push.meetingUnmovedBody') },
  withdrawn: { title: phrase('push.meetingWithdrawn'), body: phrase('push.meetingWithdrawnBody') },
  cancelled: { title: phrase('push.meetingCancelled'), body: phrase('push.meetingSeeWhich') },
};

interface UnseenNews {
  meetingId: string;
  userId: string;
}

export const unseenNewsJob = jobKind<UnseenNews>('meeting-unseen');

/** Makes these people's open apps reload their meetings. */
export async function refreshMeetings(
  ctx: Context,
  tx: Tx,
  userIds: string[],
  news: MeetingNews | null = null,
  senderId?: string,
): Promise<void> {
  if (userIds.length === 0) return;
  tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'meetings:changed', { news }));
  for (const handle of onMeetingsChanged.handlers(ctx)) await handle(ctx, tx, userIds, news, senderId);
}

/** Tells the other person in each meeting what `actorId` did: by socket, by push and, where it is due, by mail. */
export async function tellPartners(
  ctx: Context,
  tx: Tx,
  news: PartnerNews,
  actorId: string,
  meetings: MeetingRow[],
): Promise<void> {
  const userIds = [...new Set(meetings.flatMap((row) => partnerOf(row, actorId) ?? []))];
  if (userIds.length === 0) return;
  await refreshMeetings(ctx, tx, userIds, news, actorId);
  await queueNotice(ctx, tx, {
    kind: 'personal',
    userIds,
    senderId: actorId,
    ...PUSHES[news],
    path: appLinks.meetings(),
  });

  const now = ctx.clock.now();
  const { mailAfter } = MEETING_LIMITS;
  for (const [soon, dueAt] of [
    [true, now],
    [false, now + mailAfter],
  ] as const) {
    // The mail is not delayed if the meeting starts soon.
    const jobs = meetings
      .filter(({ mailDue, start }) => mailDue && start - now <= 3 * mailAfter === soon)
      .map((row) => ({ meetingId: row.id, userId: partnerOf(row, actorId) as string }));
    if (jobs.length > 0) await ctx.outbox.addMany(tx, unseenNewsJob, jobs, { dueAt });
  }
}

/** One mail covers all that is unseen by then, so the jobs of the later changes find nothing to send. */
export async function mailUnseenNews(ctx: Context, { meetingId, userId }: UnseenNews): Promise<void> {
  if (await hasPush(ctx, userId)) return;
  const forum = await getForum(ctx);
  await ctx.write(async (tx) => {
    await lockPeople(tx, [userId]);
    const unseen = (await selectMeetingsOf(tx, userId)).filter(
      (row) =>
        row.mailDue &&
        row.unseenBy === sideOf(row, userId) &&
        (row.state === 'pending' ? row.start : row.end) > ctx.clock.now(),
    );
    const ids = unseen.map(({ id }) => id);
    const [person] = ids.includes(meetingId) ? await readPersons(tx, [userId]) : [];
    if (!person || person.suspendedAt !== null) return;
    await updateMeetings(tx, ids, { mailDue: 0 });
    const link = ctx.settings.publicUrl + appLinks.meetings();
    await queueMail(ctx, tx, { to: person.email, ...meetingMail(forum, unseen, link) });
  });
}
