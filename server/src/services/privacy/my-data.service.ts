import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import { spend } from '../account/counters.service';
import { deleteAccount } from '../account/profile.service';
import { getForum } from '../forum/forum.service';
import { requireMayLeave } from '../registration/list-changes.service';
import { exportedSections } from './export-sections.service';

export async function exportMyData(ctx: Context, actor: Actor): Promise<FileAnswer> {
  const now = ctx.clock.now();
  await ctx.write((tx) => spend(ctx, tx, 'exports', actor));
  const data = {
    forum: (await getForum(ctx)).name,
    exportedAt: toIso(now),
    ...(await exportedSections(ctx, actor)),
  };
  return { content: Buffer.from(JSON.stringify(data, null, 2)), fileName: 'my-data.json' };
}

export function deleteMyAccount(ctx: Context, actor: Actor): Promise<void> {
  return ctx.write(async (tx) => {
    await requireMayLeave(tx, actor.email);
    await deleteAccount(ctx, tx, actor.id);
  });
}
