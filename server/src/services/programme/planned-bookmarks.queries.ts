import { inChunks } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { readGroupIds } from '../../utils/db/group-ids-column';
import { namesGroup } from '../groups/viewers.service';
import { visibleSessions, WHOLE_PROGRAMME } from './visibility.queries';

export interface PlannedSession {
  id: string;
  updatedAt: number;
  plannedGroupIds: string[];
}

interface Pair {
  sessionId: string;
  userId: string;
}

/** The sessions that organisers put into some group's My day. */
export async function selectPlannedSessions(db: Db): Promise<PlannedSession[]> {
  const rows = await visibleSessions(db, WHOLE_PROGRAMME)
    .select(['id', 'updatedAt', 'plannedGroupIds'])
    .where('plannedGroupIds', 'is not', null)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, plannedGroupIds: readGroupIds(row.plannedGroupIds) }));
}

export async function selectTitleUsingGroup(db: Db, groupId: string): Promise<string | undefined> {
  const session = await visibleSessions(db, WHOLE_PROGRAMME)
    .select('title')
    .where((row) => row.or([namesGroup('groupIds', groupId), namesGroup('plannedGroupIds', groupId)]))
    .orderBy('start')
    .limit(1)
    .executeTakeFirst();
  return session?.title;
}

/** Leaves the bookmarks that people made themselves. */
export async function deletePlannedBookmarks(tx: Tx, pairs: Pair[]): Promise<void> {
  for (const [sessionId, people] of groupBy(pairs, (pair) => pair.sessionId)) {
    await inChunks(people, (chunk) =>
      tx
        .deleteFrom('bookmarks')
        .where('sessionId', '=', sessionId)
        .where('planned', '=', 1)
        .where(
          'userId',
          'in',
          chunk.map(({ userId }) => userId),
        )
        .execute(),
    );
  }
}
