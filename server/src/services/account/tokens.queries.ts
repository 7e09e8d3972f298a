import type { Actor } from '../../types/actor';
import type { Db, Tables, Tx } from '../../types/database';

export async function selectActors(db: Db, tokenHashes: string[]): Promise<Actor[]> {
  const rows = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .innerJoin('participants', 'participants.email', 'users.email')
    .leftJoin('suspensions', 'suspensions.email', 'users.email')
    .select([
      'users.id',
      'users.email',
      'participants.registrationId',
      'role',
      'doorVolunteer',
      'hash as tokenHash',
      'issuedAt as signedInAt',
      'expiresAt',
    ])
    .where('hash', 'in', tokenHashes)
    .where('suspensions.email', 'is', null)
    .execute();
  return rows.map((row) => ({ ...row, doorVolunteer: row.doorVolunteer === 1 }));
}

export async function insertToken(tx: Tx, token: Tables['tokens']): Promise<void> {
  await tx.insertInto('tokens').values(token).execute();
}

/** One token of the user, or all of them. */
export async function deleteTokens(tx: Tx, userId: string, hash?: string): Promise<void> {
  const theirs = tx.deleteFrom('tokens').where('userId', '=', userId);
  await (hash ? theirs.where('hash', '=', hash) : theirs).execute();
}
