import type { BlockedPerson } from '@core/types/api/people-safety';
import { conflict, invalid, notFound } from '@core/types/errors';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import { notSignedIn } from '../../guards/access';
import { requireNotBlocked } from '../../guards/not-blocked';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import {
  deleteBlock,
  insertBlock,
  selectBlocked,
  selectBlockersOfAny,
  selectBlocksBetween,
} from './blocks.queries';
import { refreshConnections } from './connection-news.service';
import { deleteBetween } from './connections.queries';
import { selectHolderOf, selectPersons, type AccountHolder, type PersonRow } from './persons.queries';
import { lockPeople } from './persons.service';
import { visibleAmong } from './visibility.service';
import { onBlocked } from './directory.extension-points';
import { STAND_IN_NAMES } from '@core/types/stand-in-names';
import { blockedEitherWay } from './directory.queries';

const notYourself = (): Error => invalid(phrase('refusal.yourself'));

/** Whoever has or had the account `userId`. Their present account is locked with the actor's until `tx` ends. */
export async function lockHolderOf(tx: Tx, actor: Actor, userId: string): Promise<AccountHolder> {
  const seen = await selectHolderOf(tx, userId);
  await lockPeople(tx, seen?.userId ? [actor.id, seen.userId] : [actor.id]);
  const holder = await selectHolderOf(tx, userId);
  if (!holder) throw notFound('person');
  if (holder.email === actor.email) throw notYourself();
  if ((await selectPersons(tx, [actor.id])).length === 0) throw notSignedIn();
  return holder;
}

/** The person to whom the actor may send a request: one whom they may see, with no block either way. */
export async function getReachable(
  ctx: Context,
  db: Db,
  actorId: string,
  otherId: string,
): Promise<PersonRow> {
  if (otherId === actorId) throw notYourself();
  const both = await selectPersons(db, [actorId, otherId]);
  const [me, other] = [actorId, otherId].map((wanted) => both.find(({ id }) => id === wanted));
  if (!other || other.suspendedAt !== null) throw notFound('person');
  if (!me) throw notSignedIn();
  const blocks = await selectBlocksBetween(db, me.email, other.email);
  // A hidden person gets the same 404 as an unknown id, whether or not they have blocked the actor.
  if (!blocks.byMe && !(await visibleAmong(ctx, db, me, [other])).has(otherId)) throw notFound('person');
  requireNotBlocked(blocks);
  return other;
}

export const requireNoBlockBetween = async (db: Db, mine: string, theirs: string): Promise<void> =>
  requireNotBlocked(await selectBlocksBetween(db, mine, theirs));
/** The ids of the users who blocked this person, or whom they blocked. */
export const blockedWith = async (db: Db, { email }: Pick<Actor, 'email'>): Promise<Set<string>> =>
  new Set((await blockedEitherWay(db, email).execute()).map(({ id }) => id));

export const listBlocked = async (db: Db, { email }: Pick<Actor, 'email'>): Promise<BlockedPerson[]> =>
  (await selectBlocked(db, email)).flatMap(({ id, displayName, createdAt }) =>
    id ? { id, displayName: displayName ?? STAND_IN_NAMES.deleted, createdAt: toIso(createdAt) } : [],
  );

export function block(ctx: Context, actor: Actor, anyAccountId: string): Promise<void> {
  return ctx.write(async (tx) => {
    const { email, userId } = await lockHolderOf(tx, actor, anyAccountId);
    const blocked = await selectBlocked(tx, actor.email);
    if (blocked.some((person) => person.email === email)) return;
    if (blocked.length >= PEOPLE_LIMITS.blocks) {
      throw conflict('too_many_blocks', phrase('refusal.manyBlocks', { max: PEOPLE_LIMITS.blocks }));
    }
    await insertBlock(tx, { blockerEmail: actor.email, blockedEmail: email, createdAt: ctx.clock.now() });
    tx.afterCommit(() => ctx.realtime.toUsers([actor.id], 'blocks:changed'));
    if (!userId) return;
    if (await deleteBetween(tx, actor.id, userId)) refreshConnections(ctx, tx, [actor.id, userId]);
    for (const handle of onBlocked.handlers(ctx)) await handle(ctx, tx, actor.id, userId);
  });
}

export async function unblock(ctx: Context, actor: Actor, anyAccountId: string): Promise<void> {
  await ctx.write(async (tx) => {
    const holder = await selectHolderOf(tx, anyAccountId);
    if (holder) await deleteBlock(tx, actor.email, holder.email);
  });
  ctx.realtime.toUsers([actor.id], 'blocks:changed');
}

/** A blocked person who signs up again has a new user id. Blockers' apps need it to hide that person's messages. */
export async function refreshBlockers(ctx: Context, tx: Tx, userIds: string[]): Promise<void> {
  const blockerIds = await selectBlockersOfAny(tx, userIds);
  if (blockerIds.length > 0) tx.afterCommit(() => ctx.realtime.toUsers(blockerIds, 'blocks:changed'));
}
