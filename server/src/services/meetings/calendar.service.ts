import type { CalendarFeed } from '@core/types/api/meetings';
import { notFound } from '@core/types/errors';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { meetingSpan } from '@core/utils/time/free-slots';
import { placeOf } from '@core/utils/time/meeting-place';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { inLocale } from '@core/utils/i18n/own-texts';
import { writeCalendar, type CalendarEntry } from '../../lib/files/calendar-file';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import { hashSecret, newSecret } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import { tokenExpiry } from '../../utils/account/token-expiry';
import { readTranslations } from '../../utils/db/translations-column';
import { type Reader, readerOf } from '../../utils/i18n/reader';
import { withRoomName } from '../../utils/programme/named-translations';
import { personLimits } from '../account/limits.service';
import { inTurn } from '../account/shares.service';
import { viewOf } from '../programme/visibility.service';
import { getForum } from '../forum/forum.service';
import { getPerson } from '../directory/persons.service';
import { localeOfAddress } from '../mail/mail.service';
import { deleteFeed, selectFeed, selectOwnSessions, upsertFeed } from './calendar.queries';
import { listMeetings } from './meetings.service';

type Owner = Pick<Actor, 'id' | 'email' | 'role'>;

async function sessionEntries(ctx: Context, owner: Owner, { translation }: Reader): Promise<CalendarEntry[]> {
  const view = await viewOf(ctx, owner);
  return (await selectOwnSessions(ctx.db, owner, view)).map((session) => {
    const { id, start, end, updatedAt } = session;
    const translations = withRoomName(
      readTranslations(session.translations),
      ['title', 'description'],
      readTranslations(session.roomTranslations),
      'place',
    );
    const { title, description, place } = inLocale({ ...session, translations }, translation);
    return {
      ...{ title, place, start, end, updatedAt },
      description: [...description].slice(0, MEETING_LIMITS.calendarDescription).join(''),
      uid: `session-${id}`,
      url: ctx.settings.publicUrl + appLinks.session(id),
      cancelled: session.cancelled === 1,
    };
  });
}

async function meetingEntries(
  ctx: Context,
  owner: Owner,
  { wording: { t, say } }: Reader,
): Promise<CalendarEntry[]> {
  const accepted = (await listMeetings(ctx, owner)).filter(({ state }) => state === 'accepted');
  return accepted.map((meeting) => ({
    uid: `meeting-${meeting.id}`,
    title: meeting.person
      ? t('savedFiles.meetingWith', { name: meeting.person.displayName })
      : t('savedFiles.meeting'),
    description: meeting.note ?? '',
    place: say(placeOf(meeting)),
    url: ctx.settings.publicUrl + appLinks.meetings(),
    ...meetingSpan(Date.parse(meeting.start), meeting.durationMin),
    updatedAt: Date.parse(meeting.updatedAt),
    cancelled: false,
  }));
}

export async function myCalendar(ctx: Context, owner: Owner): Promise<FileAnswer> {
  const forum = await getForum(ctx);
  const reader = readerOf(forum, await localeOfAddress(ctx.db, owner.email));
  const entries = [
    ...(await sessionEntries(ctx, owner, reader)),
    ...(await meetingEntries(ctx, owner, reader)),
  ];
  return { content: await writeCalendar(forum.name, entries), fileName: 'my-day.ics' };
}

/** A calendar feed URL expires when a token issued at the same time would. */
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
