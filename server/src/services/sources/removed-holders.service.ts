// A removal keeps out the tickets that were valid at the time. Any other valid ticket ends it.
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { ShopTicket, SourceRow } from '../../types/sources';
import {
  forgetFormerAddresses,
  rememberFormerAddress,
  selectFormerAddresses,
} from '../registration/removal.service';
import { changeList } from '../registration/list-changes.service';
import { readFormerAddresses } from '../registration/list-plan.service';
import { selectTicketsOf } from './tickets.queries';

/** A ticket's row goes with its holder, so this key is stored among the removed addresses. It cannot equal an address. */
const keyOf = (sourceId: string, ticketId: string): string => `ticket ${sourceId} ${ticketId}`;

export async function barValidTickets(tx: Tx, emails: string[]): Promise<void> {
  for (const { sourceId, ticketId, email, state } of await selectTicketsOf(tx, emails)) {
    if (state !== 'valid') continue;
    await rememberFormerAddress(tx, email, null);
    await rememberFormerAddress(tx, keyOf(sourceId, ticketId), null);
  }
}

/** Lets removed people be registered again if they have a new ticket. No ticket is new in a shop's first run. */
export async function readmitBuyers(ctx: Context, source: SourceRow, tickets: ShopTicket[]): Promise<void> {
  const valid = tickets.flatMap(({ id, email, state }) =>
    email && state === 'valid' ? [{ email, key: keyOf(source.id, id) }] : [],
  );
  const former = await readFormerAddresses(
    ctx.db,
    valid.map(({ email }) => email),
  );
  const removed = valid.filter(({ email }) => former.get(email) === null);
  if (removed.length === 0) return;
  await changeList(ctx, async (tx) => {
    if (source.succeededAt === null)
      for (const { key } of removed) await rememberFormerAddress(tx, key, null);
    const barred = await selectFormerAddresses(
      tx,
      removed.map(({ key }) => key),
    );
    await forgetFormerAddresses(
      tx,
      removed.filter(({ key }) => !barred.has(key)).map(({ email }) => email),
    );
  });
}
