import type { Badge } from '@core/types/api/people';
import { Refusal } from '@core/types/errors';
import { appLinks } from '@core/utils/access/app-links';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { deleteBadge, insertScan, keepCode, selectCode, selectOwner } from './badges.queries';
import { limitPrintsToDoors, selectWearer } from './printed-badges.queries';
import { lockPeople } from './persons.service';

/** A badge holds a secret of its own, not the person's id, since showing it is what opens a hidden profile. */
const toBadge = (ctx: Context, code: string): Badge => ({
  link: ctx.settings.publicUrl + appLinks.badge(code),
});

export async function getBadge(ctx: Context, { id }: Actor): Promise<Badge> {
  const code = (await selectCode(ctx.db, id)) ?? (await ctx.write((tx) => keepCode(tx, id, newId())));
  return toBadge(ctx, code);
}

export function renewBadge(ctx: Context, { id }: Actor): Promise<Badge> {
  return ctx.write(async (tx) => {
    await lockPeople(tx, [id]);
    await deleteBadge(tx, id);
    await limitPrintsToDoors(tx, id);
    return toBadge(ctx, await keepCode(tx, id, newId()));
  });
}

/** The id of the user whose badge, in the app or printed, has this code. */
export async function requireBadgeOwner(db: Db, code: string): Promise<string> {
  const userId = (await selectOwner(db, code)) ?? (await selectWearer(db, code))?.userId;
  if (userId === null) throw new Refusal(404, 'not_signed_in', phrase('refusal.badgeNotSignedIn'));
  if (!userId) throw new Refusal(404, 'not_found', phrase('refusal.badge'));
  return userId;
}

export function scanBadge(ctx: Context, actor: Actor, code: string): Promise<{ userId: string }> {
  return ctx.write(async (tx) => {
    await lockPeople(tx, [await requireBadgeOwner(tx, code)]);
    // Read again under the lock: the badge may have been renewed meanwhile.
    const userId = await requireBadgeOwner(tx, code);
    await insertScan(tx, actor.id, userId);
    return { userId };
  });
}
