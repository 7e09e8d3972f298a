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

export async function insertLink(tx: Tx, link: Tables['signInLinks']): Promise<void> {
  await tx.insertInto('signInLinks').values(link).execute();
}

/** Gives the address that the link was for. Of several racing calls, one gets it. */
export async function spendLink(tx: Tx, hash: string, now: number): Promise<string | undefined> {
  const link = await tx
    .deleteFrom('signInLinks')
    .where('hash', '=', hash)
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return link?.email;
}

/** Takes one try from each live code of the address, and gives those codes. */
export function tryCodes(tx: Tx, email: string, now: number): Promise<{ hash: string; codeHash: string }[]> {
  return tx
    .updateTable('signInLinks')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('email', '=', email)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now)
    .returning(['hash', 'codeHash'])
    .execute();
}

export async function deleteLinks(tx: Tx, email: string): Promise<void> {
  await tx.deleteFrom('signInLinks').where('email', '=', email).execute();
}

export async function deleteExpiredLinks(tx: Tx, now: number): Promise<void> {
  await tx.deleteFrom('signInLinks').where('expiresAt', '<=', now).execute();
}
