import { conflict, Refusal } from '@core/types/errors';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Db, Dialect, Tx } from '../../types/database';
import type { SendReceipt } from '../../types/tables/sends';
import { hashSecret } from '../crypto/ids';

/** The scope of the receipt that closes a `clientId` which never arrived. */
export const CLOSED = '';

export type ReceiptKey = Pick<SendReceipt, 'userId' | 'key' | 'scope'>;

export const receiptKey = (userId: string, clientId: string, scope: string): ReceiptKey => ({
  userId,
  key: hashSecret(clientId),
  scope,
});

/** `wentOut` is a sentence that says what the first send did. */
export const alreadySent = (wentOut: Phrase, zone?: string): Refusal =>
  new Refusal(409, 'already_sent', wentOut, { zone });

export const sendClosed = (): Refusal => conflict('send_closed', phrase('refusal.sendClosed'));

/** The receipts of one `clientId`, in any scope. */
export const selectReceipts = (db: Db, { userId, key }: ReceiptKey): Promise<SendReceipt[]> =>
  db.selectFrom('sendReceipts').selectAll().where('userId', '=', userId).where('key', '=', key).execute();

export async function updateReceipt(
  tx: Tx,
  receipt: ReceiptKey,
  change: Partial<SendReceipt>,
): Promise<void> {
  await tx
    .updateTable('sendReceipts')
    .set(change)
    .where('userId', '=', receipt.userId)
    .where('key', '=', receipt.key)
    .where('scope', '=', receipt.scope)
    .execute();
}

/**
 * Waits for this person's sends in progress, by locking the row that their receipts refer to. SQLite has only
 * one writer anyway.
 */
export async function awaitClaims(tx: Tx, dialect: Dialect, userId: string): Promise<void> {
  if (dialect === 'postgres')
    await tx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}

/**
 * Stores receipts, and gives those whose `clientId` was neither used nor closed. On PostgreSQL the insert
 * waits for the lock of `awaitClaims`, so the read after it sees every closing.
 */
export async function claimReceipts(tx: Tx, receipts: SendReceipt[]): Promise<Set<SendReceipt>> {
  if (receipts.length === 0) return new Set();
  const nameOf = ({ userId, key }: Pick<SendReceipt, 'userId' | 'key'>): string => `${userId} ${key}`;
  const inserted = await tx
    .insertInto('sendReceipts')
    .values(receipts)
    .onConflict((clash) => clash.doNothing())
    .returning(['userId', 'key'])
    .execute();
  const closed = await tx
    .selectFrom('sendReceipts')
    .select(['userId', 'key'])
    .where(
      'userId',
      'in',
      receipts.map(({ userId }) => userId),
    )
    .where(
      'key',
      'in',
      receipts.map(({ key }) => key),
    )
    .where('scope', '=', CLOSED)
    .execute();
  const fresh = new Set(inserted.map(nameOf));
  for (const receipt of closed) fresh.delete(nameOf(receipt));
  return new Set(receipts.filter((receipt) => fresh.has(nameOf(receipt))));
}
