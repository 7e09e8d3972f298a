import type { Me, SignedIn } from '@core/types/api/account';
import { requireRegistered } from '../../guards/registered';
import type { Context } from '../../lib/runtime/context';
import { hashSecret, newSecret } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { announcePeople, usersChanged } from './people-changes.service';
import { deleteLinks } from './links.queries';
import { deleteTokens, insertToken } from './tokens.queries';
import { ensureUser, selectMe, selectRegistration, selectUserIds, updateUser } from './users.queries';
import { onAccessRevoked, onAccountCreated } from './account.extension-points';

/** Signs a registered address in, and makes its account the first time. The caller has checked the proof. */
export async function issueToken(
  ctx: Context,
  tx: Tx,
  email: string,
  expiresAt: number | null = null,
  issuedAt: number = ctx.clock.now(),
): Promise<SignedIn> {
  const now = ctx.clock.now();
  const { id, created } = await ensureUser(tx, requireRegistered(await selectRegistration(tx, email)), now);
  const accessToken = newSecret();
  await insertToken(tx, { hash: hashSecret(accessToken), userId: id, issuedAt, expiresAt });
  if (created) {
    for (const handle of onAccountCreated.handlers(ctx)) await handle(ctx, tx, { id, email });
    await announcePeople(ctx, tx, { emails: [email], userIds: [id] });
  }
  return { accessToken, user: (await selectMe(tx, id)) as Me, firstSignIn: created };
}

/** Revokes all tokens, sockets, push subscriptions and unused sign-in links of an address. */
export async function revokeAccess(ctx: Context, tx: Tx, email: string): Promise<void> {
  await deleteLinks(tx, email);
  for (const userId of await selectUserIds(tx, [email])) {
    await deleteTokens(tx, userId);
    for (const handle of onAccessRevoked.handlers(ctx)) await handle(ctx, tx, userId);
    // Signed-out phones still hold the old push alias, so it must stop working.
    await updateUser(tx, userId, { pushAlias: newSecret() });
    await ctx.bus.publish(tx, usersChanged, [userId]);
  }
}

export function signOut(ctx: Context, actor: Actor, everywhere: boolean): Promise<void> {
  return ctx.write(async (tx) => {
    if (everywhere) return revokeAccess(ctx, tx, actor.email);
    await deleteTokens(tx, actor.id, actor.tokenHash);
    await ctx.bus.publish(tx, usersChanged, [actor.id]);
  });
}
