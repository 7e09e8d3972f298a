import type { BlockedPerson } from '@core/types/api/people-safety';
import { conflict, invalid, notFound } from '@core/types/errors';
import { PEOPLE_LIMITS } from '@core/types/people-limits';
import { toIso } from '@core/utils/forum-time';
import { notSignedIn } from '../../guards/access';
import { requireNotBlocked } from '../../guards/not-blocked';
import type { Context } from '../../lib/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { deleteBlock, insertBlock, selectBlocked, selectBlocksBetween } from './blocks.queries';
import { refreshConnections } from './connection-news.service';
import { deleteBetween } from './connections.queries';
import { selectPersons, type PersonRow } from './persons.queries';
import { lockPeople } from './persons.service';

/** Someone other than the actor, where both still have an account. */
async function getOther(db: Db, actorId: string, otherId: string): Promise<PersonRow> {
  if (otherId === actorId) throw invalid('Choose someone other than yourself.');
  const both = await selectPersons(db, [actorId, otherId]);
  const other = both.find(({ id }) => id === otherId);
  if (!other) throw notFound('person');
  if (both.length < 2) throw notSignedIn();
  return other;
}

/** The other person, locked together with the actor until the transaction ends. */
export async function lockOther(tx: Tx, actorId: string, otherId: string): Promise<PersonRow> {
  await lockPeople(tx, [actorId, otherId]);
  return getOther(tx, actorId, otherId);
}

/** The person to whom the actor may send a request: not suspended, and with no block either way. */
export async function getReachable(db: Db, actorId: string, otherId: string): Promise<PersonRow> {
  const other = await getOther(db, actorId, otherId);
  if (other.suspendedAt !== null) throw notFound('person');
  requireNotBlocked(await selectBlocksBetween(db, actorId, otherId));
  return other;
}

/** The same with both people locked, so that no block or deletion can slip in before the commit. */
export async function requireReachable(tx: Tx, actorId: string, otherId: string): Promise<PersonRow> {
  await lockPeople(tx, [actorId, otherId]);
  return getReachable(tx, actorId, otherId);
}

export const listBlocked = async (db: Db, userId: string): Promise<BlockedPerson[]> =>
  (await selectBlocked(db, userId)).map((person) => ({ ...person, createdAt: toIso(person.createdAt) }));

export function block(ctx: Context, actor: Actor, userId: string): Promise<void> {
  return ctx.write(async (tx) => {
    const { email } = await lockOther(tx, actor.id, userId);
    const blocked = await selectBlocked(tx, actor.id);
    if (blocked.some(({ id }) => id === userId)) return;
    if (blocked.length >= PEOPLE_LIMITS.blocks) {
      throw conflict('too_many_blocks', `You can block at most ${PEOPLE_LIMITS.blocks} people.`);
    }
    await insertBlock(tx, { blockerId: actor.id, blockedEmail: email, createdAt: ctx.clock.now() });
    if (await deleteBetween(tx, actor.id, userId)) refreshConnections(ctx, tx, [actor.id, userId]);
    for (const feature of ctx.features) await feature.onBlocked?.(ctx, tx, actor.id, userId);
    tx.afterCommit(() => ctx.realtime.toUsers([actor.id], 'blocks:changed'));
  });
}

export async function unblock(ctx: Context, actor: Actor, userId: string): Promise<void> {
  await ctx.write((tx) => deleteBlock(tx, actor.id, userId));
  ctx.realtime.toUsers([actor.id], 'blocks:changed');
}
