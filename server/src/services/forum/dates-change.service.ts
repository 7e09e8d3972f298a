import type { DatesPreview, Forum } from '@core/types/api/forum';
import { toIso } from '@core/utils/time/forum-time';
import type { ForumDates } from '@core/utils/time/free-slots';
import { requireAsPreviewed } from '../../guards/as-previewed';
import { requireForumDates } from '../../guards/forum-dates';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import { fingerprintOf } from '../../utils/collections/previews';
import { onDatesChanged, strandedByDates } from './forum.extension-points';

/** `undefined` where the patch changes neither dates nor zone. */
function datesAfter(forum: Forum, patch: Partial<ForumDates>): ForumDates | undefined {
  const { timezone = forum.timezone, startDate = forum.startDate, endDate = forum.endDate } = patch;
  if (timezone === forum.timezone && startDate === forum.startDate && endDate === forum.endDate)
    return undefined;
  requireForumDates({ startDate, endDate });
  return { timezone, startDate, endDate };
}

export async function previewDates(
  ctx: Context,
  db: Db,
  forum: Forum,
  patch: Partial<ForumDates>,
): Promise<DatesPreview> {
  const dates = datesAfter(forum, patch);
  const stranded = [];
  if (dates) {
    for (const find of strandedByDates.handlers(ctx)) stranded.push(await find(db, dates, ctx.clock.now()));
  }
  return {
    fingerprint: fingerprintOf(stranded.flat()),
    meetings: stranded.flat().map(({ start, accepted }) => ({ start: toIso(start), accepted })),
  };
}

/** Calls off what the patch leaves no time for, provided that this is what its preview listed. */
export async function followDates(
  ctx: Context,
  tx: Tx,
  forum: Forum,
  patch: Partial<ForumDates>,
  previewed: string | undefined,
): Promise<void> {
  const dates = datesAfter(forum, patch);
  if (!dates) return;
  requireAsPreviewed(previewed, (await previewDates(ctx, tx, forum, patch)).fingerprint);
  for (const handle of onDatesChanged.handlers(ctx)) await handle(ctx, tx, forum, dates);
}
