import type { SeatNews } from '@core/types/api/seats';
import { phrase, type Phrase, type PlainKey } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { plainMail } from '../mail/mail.service';
import { notifiable } from '../programme/audience.service';
import { queueNotice } from '../push/push.service';
import { selectAddresses } from './holders.queries';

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

/** By socket, push and mail, since someone who misses a notice comes to a full room or leaves a seat empty. */
async function tell(
  ctx: Context,
  tx: Tx,
  news: SeatNews,
  userIds: string[],
  body: Phrase,
  path: string,
): Promise<void> {
  if (userIds.length === 0) return;
  const title = phrase(HEADINGS[news]);
  refreshSeats(ctx, tx, userIds, news);
  if (!NOT_PUSHED.includes(news))
    await queueNotice(ctx, tx, { kind: 'personal', userIds, title, body, path });
  const text = news === 'suspended' ? [body] : [body, ctx.settings.publicUrl + path];
  const mails = (await selectAddresses(tx, userIds)).map(({ email }) => ({
    to: email,
    subject: title,
    text,
  }));
  await ctx.outbox.addMany(tx, plainMail, mails);
}

/** Tells those of `userIds` who may hear of the session. */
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
  const path = news === 'cancelled' ? appLinks.myAgenda() : appLinks.session(sessionId);
  await tell(
    ctx,
    tx,
    news,
    told.map(({ userId }) => userId),
    phrase(BODIES[news], { title }),
    path,
  );
}

/** Names no session, because these people may no longer see it. */
export function tellOfLoss(
  ctx: Context,
  tx: Tx,
  news: 'lostAccess' | 'suspended',
  userIds: string[],
): Promise<void> {
  const body = phrase(news === 'suspended' ? 'seatNews.suspendedBody' : 'seatNews.lostAccessBody');
  return tell(ctx, tx, news, [...new Set(userIds)], body, appLinks.myAgenda());
}
