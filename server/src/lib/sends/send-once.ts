import { hash } from 'node:crypto';
import { Refusal } from '@core/types/errors';
import type { Phrase } from '@core/types/messages/phrase';
import type { Tx } from '../../types/database';
import type { SendReceipt } from '../../types/tables/sends';
import { chunks } from '../../utils/collections/chunks';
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
export type Claim = ((tx: Tx) => Promise<string>) & {
  /** For `claimAll`: the receipt that a call would write. */
  receipt?: () => SendReceipt;
};

/** For what is made with no receipt. */
export const unclaimed: Claim = async () => newId();

/** The search for closed sends pairs every user with every key, so it is kept small. */
const CLAIMS_AT_ONCE = 50;

/** Makes many claims with few statements. Gives each one's id, or the refusal that it would have thrown. */
export async function claimAll(tx: Tx, claims: Claim[]): Promise<(string | Refusal)[]> {
  const receipts = claims.map((claim) => claim.receipt?.());
  // Of several copies of one send, only one is claimed.
  const distinct = new Map<string, SendReceipt>();
  for (const receipt of receipts) if (receipt) distinct.set(`${receipt.userId} ${receipt.key}`, receipt);
  const claimed = new Set<SendReceipt>();
  for (const chunk of chunks([...distinct.values()], CLAIMS_AT_ONCE))
    for (const receipt of await claimReceipts(tx, chunk)) claimed.add(receipt);

  const outcomes: (string | Refusal)[] = [];
  for (const [index, claim] of claims.entries()) {
    const receipt = receipts[index];
    if (receipt) outcomes.push(claimed.has(receipt) ? receipt.madeId : sendClosed());
    else outcomes.push(await claim(tx));
  }
  return outcomes;
}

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
    const receipt = (): SendReceipt => ({ ...key, content, madeId: (madeId = newId()), createdAt });
    const claim = async (tx: Tx): Promise<string> => {
      const [claimed] = await claimReceipts(tx, [receipt()]);
      if (!claimed) throw sendClosed();
      return claimed.madeId;
    };
    try {
      return await send.create(Object.assign(claim, { receipt }), body, createdAt);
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
