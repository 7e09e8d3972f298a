import type { Me, ProfilePatch } from '@core/types/api/account';
import type { Edit } from '@core/types/edit-base';
import { notSignedIn } from '../../guards/access';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { lockRow } from '../../lib/db/lock-row';
import { removePersonalRows } from '../../lib/db/personal-rows';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { toBit } from '../../utils/db/bits';
import { embedImage } from '../images/embedded-image.service';
import { deleteImage, encodePortrait, storeImage } from '../images/images.service';
import { spend } from './counters.service';
import { announcePeople } from './people-changes.service';
import { beforeAccountDeleted } from './personal-data.extension-points';
import { insertDeletedAccount, selectMe, updateUser } from './users.queries';
import { requireListedInterests } from '../../guards/listed-interests';
import { toDetailsColumns } from '../../utils/account/details-columns';
import { getForum } from '../forum/forum.service';

export async function getMe(db: Db, userId: string): Promise<Me> {
  const me = await selectMe(db, userId);
  if (!me) throw notSignedIn();
  return me;
}

export async function exportProfile(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  // The push alias is left out: it is a credential, and the export may be shared.
  const { pushAlias, ...profile } = await getMe(ctx.db, userId);
  return { profile: { ...profile, photo: await embedImage(ctx.db, profile.photoUrl) } };
}

async function publishProfile(ctx: Context, tx: Tx, { id, email }: Actor): Promise<Me> {
  await announcePeople(ctx, tx, { emails: [email], userIds: [id] });
  return getMe(tx, id);
}

export async function changeProfile(
  ctx: Context,
  actor: Actor,
  { base, conductAccepted, ...patch }: Edit<ProfilePatch>,
): Promise<Me> {
  const forum = await getForum(ctx);
  const { languages, interests, ...plain } = patch;
  return ctx.write(async (tx) => {
    await lockRow(tx, 'users', actor.id);
    const current = await getMe(tx, actor.id);
    requireUnchanged(current, patch, base);
    requireListedInterests(interests ?? [], forum.interests, current.interests);
    await updateUser(tx, actor.id, {
      ...toDetailsColumns({ languages, interests }),
      ...plain,
      directoryVisible: toBit(patch.directoryVisible),
      pushEnabled: toBit(patch.pushEnabled),
      meetingsEnabled: toBit(patch.meetingsEnabled),
      shareContact: toBit(patch.shareContact),
      profileComplete: patch.displayName ? 1 : undefined,
      conductAcceptedAt: conductAccepted && ctx.clock.now(),
    });
    return publishProfile(ctx, tx, actor);
  });
}

/** Sets the profile photo, or removes it when given `null`. */
export async function replacePhoto(ctx: Context, actor: Actor, bytes: Buffer | null): Promise<Me> {
  if (bytes) await ctx.write((tx) => spend(ctx, tx, 'photos', actor));
  const image = bytes && (await encodePortrait(bytes, 'participant'));
  return ctx.write(async (tx) => {
    await deleteImage(tx, (await updateUser(tx, actor.id, {}))?.photoId ?? null);
    if (image) await updateUser(tx, actor.id, { photoId: await storeImage(tx, image) });
    return publishProfile(ctx, tx, actor);
  });
}

/** Deletes an account with every feature's part of it. Its line in the participant list stays. */
export async function deleteAccount(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const user = await updateUser(tx, userId, {});
  if (!user) return;
  for (const handler of beforeAccountDeleted.handlers(ctx)) await handler(ctx, tx, userId);
  await removePersonalRows(tx, [user.email], 'account');
  await insertDeletedAccount(tx, userId, user.email, ctx.clock.now());
  await announcePeople(ctx, tx, { emails: [user.email], userIds: [userId] });
}
