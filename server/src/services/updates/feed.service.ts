import type { Announcement } from '@core/types/api/updates';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import { notFound } from '@core/types/errors';
import { toIso } from '@core/utils/time/forum-time';
import { withTranslations } from '@core/utils/i18n/translation-changes';
import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { imageUrl } from '../images/images.service';
import { selectAnnouncement, selectFeed, selectScheduled, type AnnouncementRow } from './updates.queries';
import { readTranslations } from '../../utils/db/translations-column';

export const toAnnouncement = ({ id, title, body, ...row }: AnnouncementRow): Announcement => ({
  ...{ id, title, body },
  imageUrl: imageUrl(row.imageId),
  pinned: row.pinned === 1,
  pushed: row.pushed === 1,
  publishedAt: toIso(row.publishedAt),
  scheduled: row.scheduled === 1,
  ...withTranslations(readTranslations(row.translations)),
});

export const listFeed = async (ctx: Context, limit: number, offset = 0): Promise<Announcement[]> =>
  (await selectFeed(ctx.db, limit, offset)).map(toAnnouncement);

export const listScheduled = async (ctx: Context): Promise<Announcement[]> =>
  (await selectScheduled(ctx.db)).map(toAnnouncement);

/** One that has dropped out of the saved ones gives no row, so devices let it go. */
export async function listSaved(ctx: Context, ids: string[] | null): Promise<Announcement[]> {
  return (await listFeed(ctx, CONTENT_LIMITS.savedAnnouncements)).filter(
    ({ id }) => ids?.includes(id) ?? true,
  );
}

export async function getAnnouncement(ctx: Context, actor: Actor, id: string): Promise<Announcement> {
  const row = await selectAnnouncement(ctx.db, id);
  if (!row || (row.scheduled && !isOrganiser(actor))) throw notFound('announcement');
  return toAnnouncement(row);
}
