import type { Mute } from '@core/types/api/chat';
import type { Role } from '@core/types/fields';
import { toIso } from '@core/utils/time/forum-time';
import type { Db, Tables, Tx } from '../../types/database';
import { authorName } from '../../utils/live/author-name';

export async function selectMuted(db: Db, sessionId: string, userIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('mutes')
    .innerJoin('users', 'users.email', 'mutes.email')
    .select('users.id as userId')
    .where('sessionId', '=', sessionId)
    .where('users.id', 'in', userIds)
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

/** Those of the messages whose author is muted in their session. */
export async function selectByMuted(db: Db, messageIds: string[]): Promise<Set<string>> {
  if (messageIds.length === 0) return new Set();
  const rows = await db
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'chatMessages.userId')
    .innerJoin('mutes', (join) =>
      join.onRef('mutes.email', '=', 'users.email').onRef('mutes.sessionId', '=', 'chatMessages.sessionId'),
    )
    .select('chatMessages.id')
    .where('chatMessages.id', 'in', messageIds)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export async function selectMutes(db: Db, sessionId: string): Promise<(Mute & { sessionId: string })[]> {
  const rows = await db
    .selectFrom('mutes')
    .innerJoin('users', 'users.email', 'mutes.email')
    .select(['sessionId', 'users.id as userId', 'displayName', 'mutes.createdAt'])
    .where('sessionId', '=', sessionId)
    .orderBy('mutes.createdAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    displayName: authorName(row.displayName),
    createdAt: toIso(row.createdAt),
  }));
}

export function selectPerson(db: Db, userId: string): Promise<{ email: string; role: Role } | undefined> {
  return db
    .selectFrom('users')
    .innerJoin('participants', 'participants.email', 'users.email')
    .select(['users.email', 'participants.role'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

export async function insertMute(tx: Tx, mute: Tables['mutes']): Promise<void> {
  await tx.insertInto('mutes').values(mute).execute();
}

export async function deleteMute(tx: Tx, sessionId: string, email: string): Promise<void> {
  await tx.deleteFrom('mutes').where('sessionId', '=', sessionId).where('email', '=', email).execute();
}

export async function selectHeldWords(db: Db): Promise<string[]> {
  return (await db.selectFrom('heldWords').select('word').orderBy('position').execute()).map(
    ({ word }) => word,
  );
}

export async function replaceHeldWords(tx: Tx, words: string[]): Promise<void> {
  await tx.deleteFrom('heldWords').execute();
  if (words.length === 0) return;
  await tx
    .insertInto('heldWords')
    .values(words.map((word, position) => ({ word, position })))
    .execute();
}
