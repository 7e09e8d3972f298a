import type { Selectable, Updateable } from 'kysely';
import { LIVE_GRACE } from '@core/types/limits/common';
import type { Db, Tables, Tx } from '../../types/database';
import type { LiveSession } from '../../types/live';
import { chunks } from '../../utils/collections/chunks';

export type LiveSettingsRow = Selectable<Tables['liveRooms']>;

export async function selectLiveSessions(db: Db, ids: string[]): Promise<LiveSession[]> {
  const rows = await Promise.all(
    chunks(ids).map((chunk) =>
      db
        .selectFrom('sessions')
        .select(['id', 'title', 'start', 'end', 'cancelled', 'liveEnabled'])
        .where('id', 'in', chunk)
        .execute(),
    ),
  );
  return rows.flat().map((row) => ({ ...row, cancelled: !!row.cancelled, liveEnabled: !!row.liveEnabled }));
}

/** Sessions that have started and whose last quarter of an hour is not over. */
export async function selectRecentSessionIds(db: Db, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('start', '<=', now)
    .where('end', '>=', now - LIVE_GRACE)
    .execute();
  return rows.map(({ id }) => id);
}

export const selectLiveSettings = (db: Db, sessionId: string): Promise<LiveSettingsRow | undefined> =>
  db.selectFrom('liveRooms').selectAll().where('sessionId', '=', sessionId).executeTakeFirst();

export function upsertLiveSettings(
  tx: Tx,
  sessionId: string,
  columns: Updateable<LiveSettingsRow> = {},
): Promise<LiveSettingsRow> {
  return tx
    .insertInto('liveRooms')
    .values({ ...columns, sessionId })
    .onConflict((clash) =>
      clash
        .column('sessionId')
        .doUpdateSet({ ...columns, chatRev: columns.chatRev ?? ((row) => row.ref('liveRooms.chatRev')) }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
