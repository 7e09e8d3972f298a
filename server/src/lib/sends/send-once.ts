import { hash } from 'node:crypto';
import { Refusal } from '@core/types/errors';
import type { Phrase } from '@core/types/messages/phrase';
import type { Tx } from '../../types/database';
import type { Context } from '../runtime/context';
import type { Upload } from '../runtime/feature-shape';
import { newId } from '../crypto/ids';
import {
  alreadySent,
  claimReceipts,
  CLOSED,
  receiptKey,
  selectReceipts,
  sendClosed,
  updateReceipt,
} from './receipts';

/** Call it in the transaction that stores what was sent. It writes the receipt, and gives the new row's id. */
export type Claim = (tx: Tx) => Promise<string>;

/** For what is made with no receipt. */
export const unclaimed: Claim = async () => newId();

type Resendable = { clientId?: string };

interface SendCall<Body extends Resendable> {
  actor: { id: string };
  body: Body;
  file?: Upload;
}

export type Send<Answer, Content> = {
  create(claim: Claim, content: Content, sentAt: number): Promise<Answer>;
  /** Answers the same content again, and makes nothing new. */
  repeat(id: string, sentAt: number): Promise<Answer>;
} & (
  | {
      /** Applies other content, or throws `alreadySent`. With `claim`, a new row can take the first one's place. */
      change(id: string, content: Content, claim: Claim): Promise<Answer>;
    }
  | {
      /** For what cannot be changed: a sentence that says what went out. */
      describe(id: string, sentAt: number): Promise<Phrase>;
    }
);

/** The parsed body has its keys in the schema's order, so equal content gives equal text. */
const digestOf = ({ body, file }: SendCall<Resendable>): string =>
  hash('sha256', JSON.stringify([body, file && hash('sha256', file.bytes)]), 'base64url');

/**
 * Runs a send once for each `clientId`, however often and however concurrently it arrives.
 * `scope` names the kind of send, and its session or recipient where it has one.
 */
export async function sendOnce<Answer, Body extends Resendable>(
  ctx: Context,
  scope: string,
  call: SendCall<Body>,
  send: Send<Answer, Omit<Body, 'clientId'>>,
): Promise<Answer> {
  const { clientId, ...body } = call.body;
  const createdAt = ctx.clock.now();
  if (!clientId) return send.create(unclaimed, body, createdAt);
  const key = receiptKey(call.actor.id, clientId, scope);
  const content = digestOf(call);

  let receipts = await selectReceipts(ctx.db, key);
  const isRelevant = (receipt: { scope: string }): boolean => [scope, CLOSED].includes(receipt.scope);
  if (!receipts.some(isRelevant)) {
    let madeId: string | undefined;
    try {
      return await send.create(
        async (tx) => {
          madeId = newId();
          const claimed = await claimReceipts(tx, [{ ...key, content, madeId, createdAt }]);
          if (claimed.size === 0) throw sendClosed();
          return madeId;
        },
        body,
        createdAt,
      );
    } catch (error) {
      // A copy of this request may have committed first, and be the reason for the refusal.
      receipts = await selectReceipts(ctx.db, key);
      const lostRace = receipts.some((receipt) => isRelevant(receipt) && receipt.madeId !== madeId);
      if (!(error instanceof Refusal && lostRace)) throw error;
    }
  }

  const first = receipts.find((receipt) => receipt.scope === scope);
  if (!first || receipts.some((receipt) => receipt.scope === CLOSED)) throw sendClosed();
  if (first.content === content) return send.repeat(first.madeId, first.createdAt);
  if ('describe' in send) throw alreadySent(await send.describe(first.madeId, first.createdAt));

  // Cleared before the change, so that no crash can leave a receipt for content that has been replaced.
  await ctx.write((tx) => updateReceipt(tx, key, { content: '' }));
  try {
    return await send.change(first.madeId, body, async (tx) => {
      const madeId = newId();
      await updateReceipt(tx, key, { madeId });
      return madeId;
    });
  } catch (error) {
    if (error instanceof Refusal) await ctx.write((tx) => updateReceipt(tx, key, { content: first.content }));
    throw error;
  }
}
