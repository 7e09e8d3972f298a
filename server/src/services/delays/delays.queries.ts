import type { Selectable } from 'kysely';
import type { Delay } from '@core/types/api/schedule';
import { toIso } from '@core/utils/time/forum-time';
import type { Text } from '@core/types/messages/phrase';
import { inChunks } from '../../lib/db/bulk';
import type { Move } from '../../types/agenda';
import type { Db, Tables, Tx } from '../../types/database';
import { storedText } from '../../utils/i18n/stored-text';
import { english, wordingFor } from '../../utils/i18n/wording-for';

const LISTED = 10;

export type StoredDelay = Omit<Delay, 'at' | 'summary'> & { at: number; summary: Text; moves: Move[] };

export interface PresentingUser {
  sessionId: string;
  userId: string;
  email: string;
}

const fromRow = ({ phrase, ...row }: Selectable<Tables['delays']>): StoredDelay => ({
  ...row,
  summary: storedText(phrase, row.summary),
  moves: JSON.parse(row.moves) as Move[],
  leftAlone: JSON.parse(row.leftAlone) as string[],
  undone: row.undone === 1,
});

export const toDelay = (delay: StoredDelay, locale: string): Delay => ({
  ...delay,
  summary: wordingFor(locale).say(delay.summary),
  at: toIso(delay.at),
});

export async function insertDelay(tx: Tx, delay: Omit<StoredDelay, 'undone' | 'leftAlone'>): Promise<void> {
  await tx
    .insertInto('delays')
    .values({
      ...delay,
      summary: english.say(delay.summary),
      phrase: JSON.stringify(delay.summary),
      moves: JSON.stringify(delay.moves),
    })
    .execute();
}

export async function selectDelay(db: Db, id: string): Promise<StoredDelay | undefined> {
  const row = await db.selectFrom('delays').selectAll().where('id', '=', id).executeTakeFirst();
  return row && fromRow(row);
}

/** Those made from `since` on and not undone, oldest first. */
export async function selectStandingDelays(db: Db, since: number): Promise<StoredDelay[]> {
  const standing = db.selectFrom('delays').selectAll().where('at', '>=', since).where('undone', '=', 0);
  return (await standing.orderBy('at').orderBy('id').execute()).map(fromRow);
}

export async function selectLatestDelays(db: Db, locale: string): Promise<Delay[]> {
  const rows = await db.selectFrom('delays').selectAll().orderBy('at', 'desc').limit(LISTED).execute();
  return rows.map((row) => toDelay(fromRow(row), locale));
}

export async function markUndone(tx: Tx, id: string, leftAlone: string[]): Promise<void> {
  await tx
    .updateTable('delays')
    .set({ undone: 1, leftAlone: JSON.stringify(leftAlone) })
    .where('id', '=', id)
    .execute();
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
