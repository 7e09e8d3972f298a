import type { CalendarFeed } from '@core/types/api/meetings';
import { notFound } from '@core/types/errors';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { meetingSpan } from '@core/utils/time/free-slots';
import { writeCalendar, type CalendarEntry } from '../../lib/files/calendar-file';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import { hashSecret, newSecret } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import { tokenExpiry } from '../../utils/account/token-expiry';
import { personLimits } from '../account/limits.service';
import { inTurn } from '../account/shares.service';
import { viewOf } from '../programme/visibility.service';
import { getForum } from '../forum/forum.service';
import { getPerson } from '../directory/persons.service';
import { deleteFeed, selectFeed, selectOwnSessions, upsertFeed } from './calendar.queries';
import { listMeetings } from './meetings.service';

type Owner = Pick<Actor, 'id' | 'email' | 'role'>;

async function sessionEntries(ctx: Context, owner: Owner): Promise<CalendarEntry[]> {
  const view = await viewOf(ctx, owner);
  return (await selectOwnSessions(ctx.db, owner, view)).map(({ id, cancelled, ...session }) => ({
    ...session,
    uid: `session-${id}`,
    url: ctx.settings.publicUrl + appLinks.session(id),
    cancelled: cancelled === 1,
  }));
}

async function meetingEntries(ctx: Context, owner: Owner): Promise<CalendarEntry[]> {
  const accepted = (await listMeetings(ctx, owner)).filter(({ state }) => state === 'accepted');
  return accepted.map((meeting) => ({
    uid: `meeting-${meeting.id}`,
    title: meeting.person ? `Meeting with ${meeting.person.displayName}` : 'Meeting',
    description: meeting.note ?? '',
    place: meeting.meetingPoint,
    url: ctx.settings.publicUrl + appLinks.meetings(),
    ...meetingSpan(Date.parse(meeting.start), meeting.durationMin),
    updatedAt: Date.parse(meeting.updatedAt),
    cancelled: false,
  }));
}

export async function myCalendar(ctx: Context, owner: Owner): Promise<FileAnswer> {
  const entries = [...(await sessionEntries(ctx, owner)), ...(await meetingEntries(ctx, owner))];
  return { content: await writeCalendar((await getForum(ctx)).name, entries), fileName: 'my-day.ics' };
}

/** An address lasts as long as a sign-in made at the same time would. */
export async function followedCalendar(ctx: Context, secret: string): Promise<FileAnswer> {
  const feed = await selectFeed(ctx.db, 'hash', hashSecret(secret));
  if (!feed) throw notFound('calendar');
  const ends = tokenExpiry({ ...feed, signedInAt: feed.createdAt }, (await getForum(ctx)).endDate);
  const owner = await getPerson(ctx.db, feed.userId);
  if (ends <= ctx.clock.now() || owner.suspendedAt !== null) throw notFound('calendar');
  personLimits(ctx).requireRead(owner, { costly: true }, ctx.clock.now());
  return inTurn(ctx, owner, 'costly', () => myCalendar(ctx, owner));
}

export async function getFeed(ctx: Context, userId: string): Promise<CalendarFeed> {
  const feed = await selectFeed(ctx.db, 'userId', userId);
  return { createdAt: feed ? toIso(feed.createdAt) : null };
}

export async function renewFeed(ctx: Context, actor: Actor): Promise<CalendarFeed & { url: string }> {
  const secret = newSecret();
  const createdAt = ctx.clock.now();
  await ctx.write((tx) =>
    upsertFeed(tx, { userId: actor.id, hash: hashSecret(secret), createdAt, expiresAt: actor.expiresAt }),
  );
  return { createdAt: toIso(createdAt), url: `${ctx.settings.publicUrl}/api/calendars/${secret}/my-day.ics` };
}

export const endFeed = (ctx: Context, userId: string): Promise<void> =>
  ctx.write((tx) => deleteFeed(tx, userId));
