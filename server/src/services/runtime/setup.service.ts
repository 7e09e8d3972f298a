import type { SignedIn } from '@core/types/api/account';
import type { ForumSetup } from '@core/types/api/forum';
import { conflict, forbidden } from '@core/types/errors';
import { appLinks } from '@core/utils/access/app-links';
import { phrase } from '@core/types/messages/phrase';
import { requireForumDates } from '../../guards/forum-dates';
import type { Context } from '../../lib/runtime/context';
import { keepMeta, readMeta } from '../../lib/db/meta';
import { hashSecret, newSecret } from '../../lib/crypto/ids';
import type { Tx } from '../../types/database';
import { issueToken } from '../account/tokens.service';
import { insertForum } from '../forum/forum.service';
import { addRegistrants } from '../registration/registrants.service';

const setupKey = (token: string): string => `setup:${hashSecret(token)}`;

/** The link is only ever printed, so only the person who runs the server can claim the forum. */
export async function issueSetupLink(ctx: Context): Promise<string> {
  const token = newSecret();
  await ctx.write((tx) => keepMeta(tx, setupKey(token), 'open'));
  return ctx.settings.publicUrl + appLinks.setup(token);
}

export async function createForum(ctx: Context, tx: Tx, setup: ForumSetup): Promise<void> {
  requireForumDates(setup);
  if (!(await insertForum(tx, setup))) throw conflict('already_set_up', phrase('refusal.alreadySetUp'));
  await addRegistrants(tx, [{ email: setup.organiserEmail, role: 'organiser', importedAt: ctx.clock.now() }]);
}

export function claimForum(ctx: Context, token: string, setup: ForumSetup): Promise<SignedIn> {
  return ctx.write(async (tx) => {
    if (!(await readMeta(tx, setupKey(token)))) {
      throw forbidden(phrase('refusal.setupLink'));
    }
    await createForum(ctx, tx, setup);
    return issueToken(ctx, tx, setup.organiserEmail);
  });
}
