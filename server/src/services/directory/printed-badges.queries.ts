import { inChunks } from '../../lib/db/bulk';
import type { Db, Tables, Tx } from '../../types/database';

type Row = Tables['printedBadges'];

export const selectCurrentPrints = (db: Db, emails: string[]): Promise<Row[]> =>
  db
    .selectFrom('printedBadges')
    .selectAll()
    .where('email', 'in', emails)
    .where('state', '=', 'current')
    .execute();

export async function insertPrints(tx: Tx, rows: Row[]): Promise<void> {
  await inChunks(rows, (chunk) => tx.insertInto('printedBadges').values(chunk).execute());
}

export async function endPrints(tx: Tx, emails: string[]): Promise<void> {
  await tx.updateTable('printedBadges').set({ state: 'ended' }).where('email', 'in', emails).execute();
}

export async function limitPrintsToDoors(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('printedBadges')
    .set({ state: 'doors-only' })
    .where('email', 'in', tx.selectFrom('users').select('email').where('id', '=', userId))
    .where('state', '=', 'current')
    .execute();
}

/** `userId` is `null` until the person has signed in. */
export const selectWearer = (db: Db, code: string): Promise<{ userId: string | null } | undefined> =>
  db
    .selectFrom('printedBadges')
    .leftJoin('users', 'users.email', 'printedBadges.email')
    .select('users.id as userId')
    .where('code', '=', code)
    .where('state', '=', 'current')
    .executeTakeFirst();
