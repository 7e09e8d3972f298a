import type { Insertable } from 'kysely';
import type { Tables, Tx } from '../../types/database';

/** Gives the sample's registered people their accounts, as if they had signed in. */
export async function addSampleAccounts(tx: Tx, users: Insertable<Tables['users']>[]): Promise<void> {
  await tx.insertInto('users').values(users).execute();
}
