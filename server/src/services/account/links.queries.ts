import type { Insertable, Selectable } from 'kysely';
import type { Db, Tables, Tx } from '../../types/database';

export type LinkRow = Selectable<Tables['signInLinks']>;

export async function insertLink(tx: Tx, link: Insertable<Tables['signInLinks']>): Promise<void> {
  await tx.insertInto('signInLinks').values(link).execute();
}

export const selectLink = (db: Db, hash: string): Promise<LinkRow | undefined> =>
  db.selectFrom('signInLinks').selectAll().where('hash', '=', hash).executeTakeFirst();

/** The address's unspent links, expired ones too. Locking them makes racing guesses count one after another. */
export const lockLinks = (tx: Tx, email: string): Promise<LinkRow[]> =>
  tx
    .updateTable('signInLinks')
    .set((row) => ({ triesLeft: row.ref('triesLeft') }))
    .where('email', '=', email)
    .where('spent', '=', 0)
    .returningAll()
    .execute();

export async function takeTries(tx: Tx, links: LinkRow[]): Promise<void> {
  const hashes = links.map(({ hash }) => hash);
  await tx
    .updateTable('signInLinks')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('hash', 'in', hashes)
    .execute();
}

/** If several calls race, exactly one returns `true`. */
export async function spendLink(tx: Tx, hash: string): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('signInLinks')
    .set({ spent: 1, newest: 0 })
    .where('hash', '=', hash)
    .where('spent', '=', 0)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Marks one link as the newest that was mailed to the address. With `null`, none is. */
export async function markNewest(tx: Tx, email: string, hash: string | null): Promise<void> {
  const unspent = tx.updateTable('signInLinks').where('email', '=', email).where('spent', '=', 0);
  await unspent.set({ newest: 0 }).where('newest', '=', 1).execute();
  if (hash) await unspent.set({ newest: 1 }).where('hash', '=', hash).execute();
}

export async function hasNewest(db: Db, email: string): Promise<boolean> {
  const links = db.selectFrom('signInLinks').select('hash').where('email', '=', email);
  return (await links.where('newest', '=', 1).executeTakeFirst()) !== undefined;
}

export const selectIssuer = (
  db: Db,
  tokenHash: string,
): Promise<Pick<Tables['tokens'], 'issuedAt' | 'expiresAt'> | undefined> =>
  db.selectFrom('tokens').select(['issuedAt', 'expiresAt']).where('hash', '=', tokenHash).executeTakeFirst();

export async function deleteLinksIssuedBy(tx: Tx, tokenHash: string): Promise<void> {
  await tx.deleteFrom('signInLinks').where('issuerTokenHash', '=', tokenHash).execute();
}

export async function deleteLinks(tx: Tx, email: string): Promise<void> {
  await tx.deleteFrom('signInLinks').where('email', '=', email).execute();
}

export async function deleteLinksExpiredBy(tx: Tx, time: number): Promise<void> {
  await tx.deleteFrom('signInLinks').where('expiresAt', '<=', time).execute();
}

export async function deleteLinksIssuedAfter(tx: Tx, time: number): Promise<void> {
  await tx.deleteFrom('signInLinks').where('issuedAt', '>', time).execute();
}
