import type { Delay } from '@core/types/api/schedule';
import { toIso } from '@core/utils/forum-time';
import { inChunks } from '../../lib/db/bulk';
import type { Move } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';

const LISTED = 10;

export interface StoredDelay {
  id: string;
  at: number;
  summary: string;
  moves: Move[];
}

export interface PresentingUser {
  sessionId: string;
  userId: string;
  email: string;
}

export async function insertDelay(tx: Tx, delay: StoredDelay): Promise<void> {
  await tx
    .insertInto('delays')
    .values({ ...delay, moves: JSON.stringify(delay.moves) })
    .execute();
}

export async function selectDelay(
  db: Db,
  id: string,
): Promise<(StoredDelay & { undone: boolean }) | undefined> {
  const row = await db.selectFrom('delays').selectAll().where('id', '=', id).executeTakeFirst();
  return row && { ...row, moves: JSON.parse(row.moves) as Move[], undone: row.undone === 1 };
}

export async function selectLatestDelays(db: Db): Promise<Delay[]> {
  const rows = await db
    .selectFrom('delays')
    .select(['id', 'at', 'summary', 'undone'])
    .orderBy('at', 'desc')
    .limit(LISTED)
    .execute();
  return rows.map((row) => ({ ...row, at: toIso(row.at), undone: row.undone === 1 }));
}

export async function markUndone(tx: Tx, id: string): Promise<void> {
  await tx.updateTable('delays').set({ undone: 1 }).where('id', '=', id).execute();
}

export function selectPresentingUsers(db: Db, sessionIds: string[]): Promise<PresentingUser[]> {
  return inChunks(sessionIds, (chunk) =>
    db
      .selectFrom('sessionSpeakers')
      .innerJoin('speakers', 'speakers.id', 'sessionSpeakers.speakerId')
      .innerJoin('users', 'users.email', 'speakers.email')
      .select(['sessionId', 'users.id as userId', 'users.email'])
      .where('sessionId', 'in', chunk)
      .execute(),
  );
}
