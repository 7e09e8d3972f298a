import type { Announcement } from '@core/types/api/updates';
import { notFound } from '@core/types/errors';
import { toIso } from '@core/utils/time/forum-time';
import { withTranslations } from '@core/utils/i18n/translation-changes';
import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { imageUrl } from '../images/images.service';
import {
  selectAnnouncement,
  selectFeed,
  selectRestricted,
  selectSaved,
  selectScheduled,
  selectTitleUsingGroup,
  type AnnouncementRow,
} from './updates.queries';
import { readTranslations } from '../../utils/db/translations-column';
import { audienceOfGroups, isAdmitted } from '@core/guards/session-visibility';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import type { Db } from '../../types/database';
import type { WaitingPush } from '../../types/push';
import { readGroupIds } from '../../utils/db/group-ids-column';
import { admittedUsers, asMember } from '../groups/viewers.service';

export const toAnnouncement = ({ id, title, body, ...row }: AnnouncementRow): Announcement => ({
  ...{ id, title, body },
  imageUrl: imageUrl(row.imageId),
  pinned: row.pinned === 1,
  pushed: row.pushed === 1,
  mailed: row.mailed === 1,
  groupIds: readGroupIds(row.groupIds),
  publishedAt: toIso(row.publishedAt),
  scheduled: row.scheduled === 1,
  ...withTranslations(readTranslations(row.translations)),
});

export const listFeed = async (
  ctx: Context,
  actor: Actor,
  limit: number,
  offset = 0,
): Promise<Announcement[]> =>
  (await selectFeed(ctx.db, await asMember(ctx, actor), limit, offset)).map(toAnnouncement);

export const listScheduled = async (ctx: Context): Promise<Announcement[]> =>
  (await selectScheduled(ctx.db)).map(toAnnouncement);

/** One that has dropped out of the saved ones gives no row, so devices let it go. */
export async function listSaved(ctx: Context, ids: string[] | null): Promise<Announcement[]> {
  return (await selectSaved(ctx.db)).map(toAnnouncement).filter(({ id }) => ids?.includes(id) ?? true);
}

export async function getAnnouncement(ctx: Context, actor: Actor, id: string): Promise<Announcement> {
  const row = await selectAnnouncement(ctx.db, id);
  if (!row || (row.scheduled && !isOrganiser(actor))) throw notFound('announcement');
  if (!isAdmitted(await asMember(ctx, actor), audienceOfGroups(readGroupIds(row.groupIds))))
    throw notFound('announcement');
  return toAnnouncement(row);
}

export async function announcementUsing(db: Db, groupId: string): Promise<Phrase | undefined> {
  const title = await selectTitleUsingGroup(db, groupId);
  return title === undefined ? undefined : phrase('groupRefusal.usedByAnnouncement', { title });
}

export async function hiddenAnnouncementPushes(db: Db, waiting: WaitingPush[]): Promise<WaitingPush[]> {
  const paths = new Set(waiting.map(({ path }) => path));
  const readers = new Map<string, Set<string>>();
  for (const { id, groupIds } of await selectRestricted(db)) {
    const path = appLinks.announcement(id);
    if (paths.has(path)) readers.set(path, new Set(await admittedUsers(db, readGroupIds(groupIds))));
  }
  return waiting.filter(({ path, userId }) => readers.get(path)?.has(userId) === false);
}
