// The organisers' list of who is seated and who waits.
import type { Seat, SeatHolder } from '@core/types/api/seats';
import { conflict, notFound, Refusal } from '@core/types/errors';
import { email as address } from '@core/types/fields';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import type { FileAnswer } from '../../lib/http/answers';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { Booking } from '../../types/seats';
import { wordingFor } from '../../utils/i18n/wording-for';
import { writeCsv } from '../../utils/tables/write-csv';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { lockAgenda } from '../programme/agenda-access.service';
import { selectHolders, selectUserId } from './holders.queries';
import { takeSeats } from './reservations.service';
import { tellOfSeat } from './seat-news.service';
import { selectBookings } from './seats.queries';
import { releaseSeats, usersOf } from './waiting-list.service';

interface Target {
  id: string;
  email: string;
}

async function getBooking(db: Db, id: string): Promise<Booking> {
  const [booking] = await selectBookings(db, [id]);
  if (!booking) throw notFound('session');
  return booking;
}

async function findAccount(db: Db, typed: string): Promise<{ email: string; userId: string } | undefined> {
  const email = address.safeParse(typed).data;
  const userId = email && (await selectUserId(db, email));
  return email && userId ? { email, userId } : undefined;
}

export async function listHolders(ctx: Context, sessionId: string): Promise<SeatHolder[]> {
  await getBooking(ctx.db, sessionId);
  let waiting = 0;
  return (await selectHolders(ctx.db, sessionId)).map((row) => ({
    ...row,
    position: row.state === 'waiting' ? ++waiting : null,
    createdAt: toIso(row.createdAt),
  }));
}

export async function exportHolders(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  delimiter: string,
  locale: string,
): Promise<FileAnswer> {
  const { title } = await getBooking(ctx.db, sessionId);
  const { t } = wordingFor(locale, (await getForum(ctx)).timezone);
  const head = [t('csv.name'), t('csv.email'), t('csv.organisation'), t('csv.state'), t('seatList.position')];
  const rows = (await listHolders(ctx, sessionId)).map(
    ({ displayName, email, organisation, state, position }) => [
      ...[displayName, email, organisation],
      ...[t('seatList.state', { state }), position],
    ],
  );
  await ctx.write((tx) =>
    recordAction(ctx, tx, actor, 'export.downloaded', phrase('seatList.logExported', { title })),
  );
  return {
    content: [...writeCsv(head, rows.length > 0 ? [rows] : [], delimiter)].join(''),
    fileName: 'seats.csv',
  };
}

export async function seatPerson(
  ctx: Context,
  actor: Actor,
  { id: sessionId, email: typed }: Target,
): Promise<Seat> {
  const { timezone } = await getForum(ctx);
  return ctx.write(async (tx) => {
    const booking = await getBooking(tx, sessionId);
    const account = await findAccount(tx, typed);
    if (!account) throw new Refusal(404, 'not_found', phrase('seatRefusal.noAccount'));
    const { email, userId } = account;
    const [outcome] = await takeSeats(ctx, tx, [{ sessionId, userId, byOrganiser: true }], timezone);
    if (outcome instanceof Refusal)
      throw outcome.status === 404 ? conflict('not_admitted', phrase('seatRefusal.notAdmitted')) : outcome;
    if (outcome?.changed) {
      await tellOfSeat(ctx, tx, 'added', booking, [userId]);
      await recordAction(
        ctx,
        tx,
        actor,
        'seat.added',
        phrase('seatList.logAdded', { email, title: booking.title }),
      );
    }
    return { sessionId, state: 'seated', position: null };
  });
}

export function unseatPerson(
  ctx: Context,
  actor: Actor,
  { id: sessionId, email: typed }: Target,
): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const booking = await getBooking(tx, sessionId);
    const account = await findAccount(tx, typed);
    const released = account ? await releaseSeats(ctx, tx, [{ sessionId, userId: account.userId }]) : [];
    if (!account || released.length === 0) return;
    await tellOfSeat(ctx, tx, 'removed', booking, usersOf(released));
    const detail = phrase('seatList.logRemoved', { email: account.email, title: booking.title });
    await recordAction(ctx, tx, actor, 'seat.removed', detail);
  });
}
