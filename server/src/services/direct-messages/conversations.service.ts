// Every read is keyed by the caller's own id, so no role can read another pair's messages.
import type { Conversation, DirectMessage } from '@core/types/api/direct-messages';
import type { PersonCard } from '@core/types/api/people';
import { DIRECT_MESSAGE_LIMITS } from '@core/types/limits/direct-messages';
import { toIso } from '@core/utils/time/forum-time';
import { refusalToWrite } from '../../guards/may-write';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { DirectMessageRow } from '../../types/tables/direct-messages';
import { pairOf } from '../../utils/directory/pair';
import { asSeenIn, privateCard, readPersons, toCard } from '../directory/persons.service';
import { visibleAmong } from '../directory/visibility.service';
import { viewOf } from '../programme/visibility.service';
import { raiseReadSeq, selectInbox, selectPage } from './direct-messages.queries';
import { writingFacts } from './writing-facts.service';

export const toMessage = (
  { id, seq, fromUserId, toUserId, text, clientId, createdAt }: DirectMessageRow,
  readerId: string,
): DirectMessage => ({
  ...{ id, seq, fromUserId, toUserId, text },
  clientId: readerId === fromUserId ? clientId : null,
  createdAt: toIso(createdAt),
});

/** Gives a placeholder for anyone whose profile the actor may not see. */
async function cardsOf(ctx: Context, actor: Actor, ids: string[]): Promise<(id: string) => PersonCard> {
  const people = await readPersons(ctx.db, ids);
  const visible = await visibleAmong(ctx, ctx.db, actor, people);
  const seen = await asSeenIn(
    ctx.db,
    await viewOf(ctx, actor),
    people.filter(({ id }) => visible.has(id)),
  );
  const cards = new Map(seen.map((person) => [person.id, toCard(person)]));
  return (id) => cards.get(id) ?? privateCard(id);
}

export async function listConversations(ctx: Context, actor: Actor): Promise<Conversation[]> {
  const rows = await selectInbox(ctx.db, [actor.id]);
  if (rows.length === 0) return [];
  const cardOf = await cardsOf(
    ctx,
    actor,
    rows.map(({ otherId }) => otherId),
  );
  return rows.map((row) => ({
    person: cardOf(row.otherId),
    last: toMessage(row, actor.id),
    unread: row.unread ?? 0,
  }));
}

export async function listMessages(
  ctx: Context,
  actor: Actor,
  { withUserId, cursor }: { withUserId: string; cursor?: number },
): Promise<{ items: DirectMessage[]; next: string | null; person: PersonCard; mayWrite: boolean }> {
  const rows = await selectPage(ctx.db, pairOf(actor.id, withUserId), cursor, DIRECT_MESSAGE_LIMITS.page);
  const oldest = rows.at(-1)?.seq ?? 1;
  const direction = { fromUserId: actor.id, toUserId: withUserId };
  return {
    items: rows.map((row) => toMessage(row, actor.id)),
    next: oldest > 1 ? String(oldest) : null,
    person: (await cardsOf(ctx, actor, [withUserId]))(withUserId),
    mayWrite: !refusalToWrite((await writingFacts(ctx.db, [direction]))(direction)),
  };
}

export async function markRead(ctx: Context, actor: Actor, otherId: string, upTo: number): Promise<void> {
  await ctx.write((tx) => raiseReadSeq(tx, actor.id, otherId, upTo));
  ctx.realtime.toUsers([actor.id], 'conversations:changed');
}

/** Makes the other people's apps drop their conversations with an account that is being deleted. */
export async function endConversationsOf(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const otherIds = (await selectInbox(tx, [userId])).map(({ otherId }) => otherId);
  tx.afterCommit(() => ctx.realtime.toUsers(otherIds, 'conversations:changed'));
}
