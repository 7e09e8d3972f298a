import { sql } from 'kysely';
import type { Translations } from '@core/types/translations';
import { batchedRead } from '../../lib/db/batched-read';
import { inChunks } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import type { Booking, HeldSeat, SeatKey } from '../../types/seats';
import type { SeatRow } from '../../types/tables/seats';
import { readTranslations } from '../../utils/db/translations-column';

/** In order of start. */
export async function selectBookings(db: Db, ids: string[]): Promise<Booking[]> {
  const bookings = db
    .selectFrom('sessions')
    .select(['id', 'title', 'start', 'end', 'cancelled', 'capacity', 'bookingOpensAt'])
    .select(({ selectFrom }) => {
      const seats = selectFrom('seats').whereRef('seats.sessionId', '=', 'sessions.id');
      const count = sql<number>`count(*)`.as('count');
      return [
        seats.select(count).where('state', '=', 'seated').$asScalar().$notNull().as('taken'),
        seats.select(count).where('state', '=', 'waiting').$asScalar().$notNull().as('waiting'),
        seats
          .select(sql<number>`coalesce(max(turn), 0)`.as('last'))
          .$asScalar()
          .$notNull()
          .as('lastTurn'),
      ];
    });
  const rows = await inChunks([...new Set(ids)], (chunk) => bookings.where('id', 'in', chunk).execute());
  return rows.sort((one, other) => one.start - other.start);
}

export async function selectTranslations(db: Db, sessionId: string): Promise<Translations | undefined> {
  const session = db.selectFrom('sessions').select('translations').where('id', '=', sessionId);
  return readTranslations((await session.executeTakeFirst())?.translations);
}

export const selectSeatsIn = (db: Db, sessionIds: string[]): Promise<SeatRow[]> =>
  inChunks(sessionIds, (chunk) =>
    db.selectFrom('seats').selectAll().where('sessionId', 'in', chunk).orderBy('turn').execute(),
  );

export const selectSeatsOf = (db: Db, userIds: string[]): Promise<SeatRow[]> =>
  inChunks(userIds, (chunk) => db.selectFrom('seats').selectAll().where('userId', 'in', chunk).execute());

/** Those in hidden sessions are among them. Everyone who asks at once shares the query. */
export const selectOwnSeats = batchedRead(
  (db, userIds) =>
    db.selectFrom('seats').selectAll().where('userId', 'in', userIds).orderBy('sessionId').execute(),
  ({ userId }) => [userId],
);

export async function selectSessionsWithWaitingList(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('seats')
          .select('turn')
          .whereRef('sessionId', '=', 'sessions.id')
          .where('state', '=', 'waiting'),
      ),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** The first people on the waiting list who are not seated elsewhere at the session's time. */
export const selectNextInLine = (db: Db, { id, start, end }: Booking, count: number): Promise<SeatRow[]> =>
  db
    .selectFrom('seats')
    .selectAll()
    .where('sessionId', '=', id)
    .where('state', '=', 'waiting')
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('seats as held')
            .innerJoin('sessions', 'sessions.id', 'held.sessionId')
            .select('held.turn')
            .whereRef('held.userId', '=', 'seats.userId')
            .where('held.state', '=', 'seated')
            .where('cancelled', '=', 0)
            .where('start', '<', end)
            .where('end', '>', start),
        ),
      ),
    )
    .orderBy('turn')
    .limit(count)
    .execute();

/** For each person seated in this session, their seats in other sessions at the same time. */
export const selectOverlaps = (
  db: Db,
  { id, start, end }: Pick<Booking, 'id' | 'start' | 'end'>,
): Promise<HeldSeat[]> =>
  db
    .selectFrom('seats as here')
    .innerJoin('seats as other', 'other.userId', 'here.userId')
    .innerJoin('sessions', 'sessions.id', 'other.sessionId')
    .select(['other.userId', 'other.sessionId', 'start', 'end'])
    .where('here.sessionId', '=', id)
    .where('here.state', '=', 'seated')
    .where('other.sessionId', '!=', id)
    .where('other.state', '=', 'seated')
    .where('cancelled', '=', 0)
    .where('start', '<', end)
    .where('end', '>', start)
    .execute();

export async function upsertSeats(tx: Tx, seats: SeatRow[]): Promise<void> {
  await inChunks(seats, (chunk) =>
    tx
      .insertInto('seats')
      .values(chunk)
      .onConflict((clash) =>
        clash.columns(['userId', 'sessionId']).doUpdateSet(({ ref }) => ({ state: ref('excluded.state') })),
      )
      .execute(),
  );
}

/** Gives the rows that were there. */
export const deleteSeats = (tx: Tx, sessionId: string, seats: SeatKey[]): Promise<SeatRow[]> =>
  inChunks(
    seats.map(({ userId }) => userId),
    (chunk) =>
      tx
        .deleteFrom('seats')
        .where('sessionId', '=', sessionId)
        .where('userId', 'in', chunk)
        .returningAll()
        .execute(),
  );
