import type { SeatNews } from '@core/types/api/seats';
import { phrase, type Phrase, type PlainKey } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { inLocale, translationLocale } from '@core/utils/i18n/own-texts';
import { jobKind } from '../../lib/outbox/job';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { MailDraft } from '../../types/notices';
import type { SeatAddressee, SeatKey } from '../../types/seats';
import { groupBy } from '../../utils/collections/group-by';
import { idsOf } from '../../utils/collections/patches';
import { readForum } from '../forum/forum.service';
import { sendMail } from '../mail/mail.service';
import { admitted, notifiable } from '../programme/audience.service';
import { queueNotice } from '../push/push.service';
import { selectAddressees } from './holders.queries';
import { selectTranslations } from './seats.queries';

type SessionNews = Exclude<SeatNews, 'lostAccess' | 'suspended'>;

const HEADINGS: Record<SeatNews, PlainKey> = {
  promoted: 'seatNews.seated',
  added: 'seatNews.seated',
  removed: 'seatNews.released',
  lostAccess: 'seatNews.released',
  suspended: 'seatNews.released',
  cancelled: 'seatNews.cancelled',
  overlap: 'seatNews.overlap',
};

const BODIES = {
  promoted: 'seatNews.promotedBody',
  added: 'seatNews.addedBody',
  removed: 'seatNews.removedBody',
  cancelled: 'seatNews.cancelledBody',
  overlap: 'seatNews.overlapBody',
} as const;

/** A cancellation has the session's own push, and a suspended person gets none. */
const NOT_PUSHED: SeatNews[] = ['cancelled', 'suspended'];

/** Makes these people's open apps fetch their seats again. */
export const refreshSeats = (ctx: Context, tx: Tx, userIds: string[], news: SeatNews | null = null): void =>
  tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'seats:changed', { news }));

/** A mail about a seat. It names the session of `about`, if there is one. */
interface SeatLetter extends MailDraft {
  about?: SeatKey;
}

export const seatMail = jobKind<SeatLetter>('seat-mail', { queue: 'mail', priority: 3 });

/** A mail can wait, so it is dropped if its session is no longer for its recipient. */
export async function mailSeatNews(ctx: Context, { about, ...draft }: SeatLetter): Promise<void> {
  if (!about || (await admitted(ctx.db, [about])).length > 0) await sendMail(ctx, draft);
}

/** By socket, push and mail, since someone who misses a notice comes to a full room or leaves a seat empty. */
async function tell(
  ctx: Context,
  tx: Tx,
  news: SeatNews,
  people: SeatAddressee[],
  { body, path, sessionId }: { body: Phrase; path: string; sessionId?: string },
): Promise<void> {
  if (people.length === 0) return;
  const [title, userIds] = [phrase(HEADINGS[news]), idsOf(people)];
  refreshSeats(ctx, tx, userIds, news);
  if (!NOT_PUSHED.includes(news))
    await queueNotice(ctx, tx, { kind: 'personal', userIds, title, body, path });
  const text = news === 'suspended' ? [body] : [body, ctx.settings.publicUrl + path];
  const mails = people.map(({ id: userId, email }) => ({
    to: email,
    subject: title,
    text,
    about: sessionId ? { sessionId, userId } : undefined,
  }));
  await ctx.outbox.addMany(tx, seatMail, mails);
}

/** Tells those of `userIds` who may hear of the session, each with its title in their language. */
export async function tellOfSeat(
  ctx: Context,
  tx: Tx,
  news: SessionNews,
  { id: sessionId, title }: { id: string; title: string },
  userIds: string[],
): Promise<void> {
  const told = await notifiable(
    tx,
    userIds.map((userId) => ({ sessionId, userId })),
  );
  if (told.length === 0) return;
  const path = news === 'cancelled' ? appLinks.myAgenda() : appLinks.session(sessionId);
  const session = { title, translations: await selectTranslations(tx, sessionId) };
  const locales = session.translations && (await readForum(tx))?.locales;
  const people = await selectAddressees(
    tx,
    told.map(({ userId }) => userId),
  );
  const byTitle = groupBy(
    people,
    ({ locale }) => inLocale(session, translationLocale(locales, locale)).title,
  );
  for (const [translated, readers] of byTitle)
    await tell(ctx, tx, news, readers, {
      body: phrase(BODIES[news], { title: translated }),
      path,
      sessionId,
    });
}

/** Names no session, because these people may no longer see it. */
export async function tellOfLoss(
  ctx: Context,
  tx: Tx,
  news: 'lostAccess' | 'suspended',
  userIds: string[],
): Promise<void> {
  const body = phrase(news === 'suspended' ? 'seatNews.suspendedBody' : 'seatNews.lostAccessBody');
  const people = await selectAddressees(tx, [...new Set(userIds)]);
  await tell(ctx, tx, news, people, { body, path: appLinks.myAgenda() });
}
