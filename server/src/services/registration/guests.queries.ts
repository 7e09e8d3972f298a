import type { PreparedGuest } from '@core/types/api/guests';
import type { Db } from '../../types/database';

export async function selectGuest(db: Db, email: string): Promise<Omit<PreparedGuest, 'id'>> {
  const row = await db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['name', 'participants.title', 'participants.organisation', 'users.id as userId'])
    .select(['directoryVisibleAtFirst', 'meetingsEnabledAtFirst'])
    .where('participants.email', '=', email)
    .executeTakeFirstOrThrow();
  return {
    ...{ email, name: row.name, title: row.title, organisation: row.organisation },
    directoryVisible: row.directoryVisibleAtFirst === 1,
    meetingsEnabled: row.meetingsEnabledAtFirst === 1,
    signedIn: row.userId !== null,
  };
}
