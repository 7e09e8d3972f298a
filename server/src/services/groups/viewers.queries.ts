import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Viewer } from '@core/types/visibility';
import { contains } from '../../lib/db/contains';
import type { Db } from '../../types/database';
import { idsOf } from '../../utils/collections/patches';

/** Whether a column of group ids names this group. */
export const namesGroup = (column: string, groupId: string): Expression<SqlBool> =>
  contains(sql.ref(column), JSON.stringify(groupId));

/** `isAdmitted` in SQL, for a table with a `groupIds` column. */
export const admits = ({ organiser, groupIds }: Viewer): Expression<SqlBool> =>
  organiser
    ? sql.lit(true)
    : expressionBuilder().or([
        sql<SqlBool>`"groupIds" is null`,
        ...groupIds.map((id) => namesGroup('groupIds', id)),
      ]);

export async function selectOrganiserIds(db: Db): Promise<string[]> {
  return idsOf(
    await db
      .selectFrom('participants')
      .innerJoin('users', 'users.email', 'participants.email')
      .select('users.id')
      .where('role', '=', 'organiser')
      .execute(),
  );
}
