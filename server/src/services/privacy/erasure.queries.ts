import type { ChangedPeople } from '../account/account.extension-points';
import type { Db, Tx } from '../../types/database';
import type { ImportedSession } from '../../types/import-plan';
import { chunks } from '../../utils/collections/chunks';

export const countPeople = (db: Db): Promise<{ registered: number; accounts: number }> =>
  db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(({ fn }) => [fn.countAll<number>().as('registered'), fn.count<number>('users.id').as('accounts')])
    .executeTakeFirstOrThrow();

export async function selectEveryone(db: Db): Promise<ChangedPeople> {
  const rows = await db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['participants.email', 'users.id'])
    .execute();
  return { emails: rows.map(({ email }) => email), userIds: rows.flatMap(({ id }) => id ?? []) };
}

/** Mail, pushes and failures, all of which name people. */
export async function deleteOutgoing(tx: Tx): Promise<void> {
  await tx
    .deleteFrom('jobs')
    .where(({ eb, or }) => or([eb('lane', '!=', 'general'), eb('failedAt', 'is not', null)]))
    .execute();
}

/** Emptying a table in its own order is several times quicker than following each user into it. */
const LARGEST_PERSONAL_TABLES = [
  'bookmarks',
  'votes',
  'upvotes',
  'ratings',
  'connections',
  'tokens',
] as const;

/** All that belongs to a user or an address goes with it, by the tables' references. */
export async function deleteEveryone(tx: Tx): Promise<void> {
  await tx.deleteFrom('images').where('id', 'in', tx.selectFrom('users').select('photoId')).execute();
  for (const table of [
    ...LARGEST_PERSONAL_TABLES,
    'users',
    'participants',
    'suspensions',
    'invitationNotes',
    'rateCounters',
    'auditLog',
  ] as const) {
    await tx.deleteFrom(table).execute();
  }
}

/** Gives the ids of the speakers, and of the sessions that had one. */
export async function deleteSpeakers(tx: Tx): Promise<{ speakerIds: string[]; sessionIds: string[] }> {
  const sessions = await tx.selectFrom('sessionSpeakers').select('sessionId').distinct().execute();
  await tx.deleteFrom('images').where('id', 'in', tx.selectFrom('speakers').select('photoId')).execute();
  const speakers = await tx.deleteFrom('speakers').returning('id').execute();
  return { speakerIds: speakers.map(({ id }) => id), sessionIds: sessions.map(({ sessionId }) => sessionId) };
}

/** An imported session remembers the speakers that its file named. */
export async function forgetImportedSpeakers(tx: Tx): Promise<void> {
  for (const chunk of chunks(await tx.selectFrom('importedSessions').selectAll().execute())) {
    const rows = chunk.map((row) => {
      const imported: ImportedSession = {
        ...(JSON.parse(row.imported) as ImportedSession),
        speakers: [],
        speakerIds: [],
      };
      return { ...row, imported: JSON.stringify(imported) };
    });
    await tx
      .insertInto('importedSessions')
      .values(rows)
      .onConflict((clash) =>
        clash.column('sessionId').doUpdateSet(({ ref }) => ({ imported: ref('excluded.imported') })),
      )
      .execute();
  }
}
