import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';
import type { MeetingsTables } from '../../types/tables/meetings';

type ActionRow = MeetingsTables['assistedActions'];

/** What assistants did in these meetings, earliest first. */
export const selectAssistedActions = batchedRead<ActionRow & { name: string | null }>(
  (db, meetingIds) =>
    db
      .selectFrom('assistedActions')
      .leftJoin('users', 'users.id', 'assistantId')
      .selectAll('assistedActions')
      .select('displayName as name')
      .where('meetingId', 'in', meetingIds)
      .orderBy('at')
      .execute(),
  ({ meetingId }) => [meetingId],
);

export async function upsertAssistedAction(tx: Tx, row: ActionRow): Promise<void> {
  const { assistantId, side, at } = row;
  await tx
    .insertInto('assistedActions')
    .values(row)
    .onConflict((clash) => clash.columns(['meetingId', 'action']).doUpdateSet({ assistantId, side, at }))
    .execute();
}

export async function hasAssistant(db: Db, userId: string): Promise<boolean> {
  const row = await db
    .selectFrom('users')
    .innerJoin('assistants', 'assistants.personEmail', 'users.email')
    .select('assistants.id')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}
