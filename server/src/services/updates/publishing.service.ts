import type { Announcement, AnnouncementInput, AnnouncementPatch } from '@core/types/api/updates';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import type { Edit } from '@core/types/edit-base';
import { conflict, notFound } from '@core/types/errors';
import { appLinks } from '@core/utils/access/app-links';
import { phrase } from '@core/types/messages/phrase';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import { encodeImage } from '../../lib/images/images';
import { jobKind } from '../../lib/outbox/job';
import { alreadySent } from '../../lib/sends/receipts';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import type { Tx } from '../../types/database';
import type { EncodedImage } from '../../types/image';
import { toBit } from '../../utils/db/bits';
import { deleteImage, storeImage } from '../images/images.service';
import { queueNotice } from '../push/push.service';
import { recordChanges } from '../sync/changes.service';
import { toAnnouncement } from './feed.service';
import {
  countPinned,
  deleteAnnouncement,
  selectAnnouncement,
  selectLastPublishedAt,
  selectSavedIds,
  upsertAnnouncement,
  type AnnouncementRow,
} from './updates.queries';
import { patchTranslationsColumn } from '../../utils/db/translations-column';
import { groupIdsColumn, readGroupIds } from '../../utils/db/group-ids-column';
import { requireGroups } from '../groups/groups.service';
import { admittedUsers, usersInGroups } from '../groups/viewers.service';
import { queueMails } from './mailing.service';

export const publishJob = jobKind<string>('publish-announcement');

const encode = async (bytes: Buffer | null): Promise<EncodedImage | null> =>
  bytes && encodeImage(bytes, { maxEdge: 1400 });

/** Writes take turns, so that each sees which announcements it moves into or out of the saved ones. */
function inTurn<T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> {
  return ctx.write(async (tx) => {
    await takeLock(tx, 'announcements');
    return work(tx);
  });
}

async function existing(tx: Tx, id: string): Promise<AnnouncementRow> {
  const row = await selectAnnouncement(tx, id);
  if (!row) throw notFound('announcement');
  return row;
}

async function recordFeedChange(
  ctx: Context,
  tx: Tx,
  id: string,
  before: string[],
  quiet: boolean,
): Promise<number> {
  const after = await selectSavedIds(tx);
  const touched = [...before, ...after].filter(
    (other) => other === id || before.includes(other) !== after.includes(other),
  );
  return recordChanges(ctx, tx, 'announcements', touched, { quiet });
}

async function emitNew(ctx: Context, tx: Tx, event: Announcement & { rev: number }): Promise<void> {
  if (!event.groupIds?.length)
    return tx.afterCommit(() => ctx.realtime.toEveryone('announcement:new', event));
  const readers = await admittedUsers(tx, event.groupIds);
  tx.afterCommit(() => ctx.realtime.toUsers(readers, 'announcement:new', event));
}

/** Stores the next state of an announcement, and publishes, schedules or pushes it as that calls for. */
async function save(
  ctx: Context,
  tx: Tx,
  before: AnnouncementRow | null,
  next: AnnouncementRow,
): Promise<Announcement> {
  const { id, title, body } = next;
  const limit = CONTENT_LIMITS.pinnedAnnouncements;
  if (next.pinned && !before?.pinned && (await countPinned(tx)) >= limit) {
    throw conflict('too_many_pinned', phrase('refusal.manyPinned', { max: limit }));
  }
  const now = ctx.clock.now();
  const wasOut = before?.scheduled === 0;
  const goesOut = !wasOut && next.publishedAt <= now;
  const wasPushed = wasOut && before.pushed === 1;
  const wasMailed = wasOut && before.mailed === 1;
  const groupIds = readGroupIds(next.groupIds);
  await requireGroups(tx, groupIds);
  const row: AnnouncementRow = {
    ...next,
    mailed: wasMailed ? 1 : next.mailed,
    scheduled: toBit(!wasOut && !goesOut),
    pushed: wasPushed ? 1 : next.pushed,
    // No two share a time, so "unread" can mean "later than the last one read".
    publishedAt: goesOut ? Math.max(now, (await selectLastPublishedAt(tx)) + 1) : next.publishedAt,
  };
  const saved = await selectSavedIds(tx);
  await upsertAnnouncement(tx, row);
  const rev = await recordFeedChange(ctx, tx, id, saved, goesOut);

  const announcement = toAnnouncement(row);
  if (goesOut) await emitNew(ctx, tx, { ...announcement, rev });
  if (!row.scheduled && row.mailed && !wasMailed) await queueMails(ctx, tx, row);
  if (row.scheduled)
    await ctx.outbox.add(tx, publishJob, id, { key: id, dueAt: row.publishedAt, fixedTime: true });
  else if (row.pushed && !wasPushed)
    await queueNotice(ctx, tx, {
      kind: 'everyone',
      userIds: groupIds.length > 0 ? await usersInGroups(tx, groupIds) : undefined,
      title,
      body,
      translations: announcement.translations,
      path: appLinks.announcement(id),
    });
  return announcement;
}

/** A resend cannot take back a publication or a push. */
function requireAmendable(before: AnnouncementRow, input: AnnouncementInput, now: number): void {
  if (before.scheduled) return;
  if (before.pushed && !input.pushed)
    throw alreadySent(phrase('refusal.postPushed', { title: before.title }));
  if ((input.publishedAt ?? 0) > now || (before.mailed && !input.mailed))
    throw alreadySent(phrase('refusal.postPublished', { title: before.title }));
}

/** Makes an announcement, or with the id of one that was sent before, replaces that. */
export async function createAnnouncement(
  ctx: Context,
  input: AnnouncementInput,
  bytes: Buffer | null = null,
  target: Claim | string = unclaimed,
): Promise<Announcement> {
  const image = await encode(bytes);
  return inTurn(ctx, async (tx) => {
    const before = typeof target === 'string' ? await existing(tx, target) : null;
    if (before) requireAmendable(before, input, ctx.clock.now());
    await deleteImage(tx, before?.imageId ?? null);
    return save(ctx, tx, before, {
      id: typeof target === 'string' ? target : await target(tx),
      title: input.title,
      body: input.body ?? '',
      translations: patchTranslationsColumn(null, input.translations),
      imageId: image && (await storeImage(tx, image)),
      pinned: toBit(input.pinned ?? false),
      pushed: toBit(input.pushed ?? false),
      mailed: toBit(input.mailed ?? false),
      groupIds: input.groupIds ? groupIdsColumn(input.groupIds) : (before?.groupIds ?? null),
      publishedAt: before?.scheduled === 0 ? before.publishedAt : (input.publishedAt ?? 0),
      scheduled: 1,
    });
  });
}

export function changeAnnouncement(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<AnnouncementPatch>,
): Promise<Announcement> {
  const { pinned, pushed, mailed, groupIds, publishedAt, ...texts } = patch;
  return inTurn(ctx, async (tx) => {
    const row = await existing(tx, id);
    requireUnchanged(toAnnouncement(row), patch, base);
    if (!row.scheduled && (publishedAt ?? 0) > ctx.clock.now()) {
      throw conflict('already_published', phrase('refusal.postIsOut'));
    }
    return save(ctx, tx, row, {
      ...row,
      ...texts,
      translations: patchTranslationsColumn(row.translations, patch.translations),
      pinned: toBit(pinned) ?? row.pinned,
      pushed: toBit(pushed) ?? row.pushed,
      mailed: toBit(mailed) ?? row.mailed,
      groupIds: groupIds ? groupIdsColumn(groupIds) : row.groupIds,
      publishedAt: row.scheduled && publishedAt !== undefined ? (publishedAt ?? 0) : row.publishedAt,
    });
  });
}

/** With `null`, removes it. */
export async function replaceImage(ctx: Context, id: string, bytes: Buffer | null): Promise<Announcement> {
  const image = await encode(bytes);
  return inTurn(ctx, async (tx) => {
    const row = await existing(tx, id);
    await deleteImage(tx, row.imageId);
    return save(ctx, tx, row, { ...row, imageId: image && (await storeImage(tx, image)) });
  });
}

export function removeAnnouncement(ctx: Context, id: string): Promise<void> {
  return inTurn(ctx, async (tx) => {
    const { imageId } = await existing(tx, id);
    const saved = await selectSavedIds(tx);
    await deleteAnnouncement(tx, id);
    await deleteImage(tx, imageId);
    await recordFeedChange(ctx, tx, id, saved, false);
  });
}

export function publishIfDue(ctx: Context, id: string): Promise<void> {
  return inTurn(ctx, async (tx) => {
    const row = await selectAnnouncement(tx, id);
    if (row?.scheduled) await save(ctx, tx, row, row);
  });
}
