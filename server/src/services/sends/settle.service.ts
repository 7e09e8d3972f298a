import type { Context } from '../../lib/runtime/context';
import { awaitClaims, claimReceipts, CLOSED, receiptKey, selectReceipts } from '../../lib/sends/receipts';
import type { Actor } from '../../types/actor';
import { spend } from '../account/counters.service';

/** Whether a send arrived. One that has not is closed, so that it cannot arrive after its sender was told so. */
export function settleSend(ctx: Context, sender: Actor, clientId: string): Promise<boolean> {
  const key = receiptKey(sender.id, clientId, CLOSED);
  return ctx.write(async (tx) => {
    await awaitClaims(tx, ctx.store.dialect, sender.id);
    const receipts = await selectReceipts(tx, key);
    if (receipts.length > 0) return receipts.every(({ scope }) => scope !== CLOSED);

    await spend(ctx, tx, 'closed-sends', sender);
    await claimReceipts(tx, [{ ...key, content: '', madeId: '', createdAt: ctx.clock.now() }]);
    return false;
  });
}
