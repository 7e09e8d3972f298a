import { inChunks } from '../../lib/db/bulk';
import type { Db } from '../../types/database';
import { pairOf } from '../../utils/directory/pair';

export async function selectConnectedPairs(db: Db, pairs: string[]): Promise<string[]> {
  const rows = await inChunks(pairs, (chunk) =>
    db
      .selectFrom('connections')
      .select('pair')
      .where('pair', 'in', chunk)
      .where('state', '=', 'accepted')
      .execute(),
  );
  return rows.map(({ pair }) => pair);
}

/** The pairs with an accepted meeting that one of these people asked for. */
export async function selectMeetingPairs(db: Db, userIds: string[]): Promise<string[]> {
  const accepted = db
    .selectFrom('meetings')
    .select(['requesterId', 'inviteeId'])
    .where('state', '=', 'accepted');
  const rows = await inChunks(userIds, (chunk) => accepted.where('requesterId', 'in', chunk).execute());
  return rows.flatMap(({ requesterId, inviteeId }) =>
    requesterId && inviteeId ? pairOf(requesterId, inviteeId) : [],
  );
}

export const selectBlocksBy = (
  db: Db,
  emails: string[],
): Promise<{ blockerEmail: string; blockedEmail: string }[]> =>
  inChunks(emails, (chunk) =>
    db
      .selectFrom('blocks')
      .select(['blockerEmail', 'blockedEmail'])
      .where('blockerEmail', 'in', chunk)
      .execute(),
  );
