import type { ChangedPeople } from '../account/account.extension-points';
import type { Db } from '../../types/database';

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
