import type { EssentialInput, EssentialPage } from '@core/types/api/essentials';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import type { Edit } from '@core/types/edit-base';
import { notFound } from '@core/types/errors';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { arrange, nextPlace } from '../../lib/db/arranged';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import { recordChanges } from '../sync/changes.service';
import {
  deletePage,
  insertPage,
  selectPages,
  selectTitleUsingGroup,
  toPage,
  updatePage,
} from './essentials.queries';
import { patchTranslationsColumn } from '../../utils/db/translations-column';
import { audienceOfGroups, isAdmitted } from '@core/guards/session-visibility';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { groupIdsColumn } from '../../utils/db/group-ids-column';
import { requireGroups } from '../groups/groups.service';
import { asMember } from '../groups/viewers.service';

export async function listPages(ctx: Context, actor: Actor): Promise<EssentialPage[]> {
  const viewer = await asMember(ctx, actor);
  return (await selectPages(ctx.db, null)).filter(({ groupIds }) =>
    isAdmitted(viewer, audienceOfGroups(groupIds)),
  );
}

export async function pageUsing(db: Db, groupId: string): Promise<Phrase | undefined> {
  const title = await selectTitleUsingGroup(db, groupId);
  return title === undefined ? undefined : phrase('groupRefusal.usedByPage', { title });
}

export function addPage(
  ctx: Context,
  input: EssentialInput,
  claim: Claim = unclaimed,
): Promise<EssentialPage> {
  return ctx.write(async (tx) => {
    const last = await nextPlace(tx, 'essentials', CONTENT_LIMITS.essentialPages);
    const translations = patchTranslationsColumn(null, input.translations);
    await requireGroups(tx, input.groupIds);
    const groupIds = groupIdsColumn(input.groupIds);
    const page = { ...input, groupIds, translations, id: await claim(tx), order: input.order ?? last };
    await insertPage(tx, page);
    await recordChanges(ctx, tx, 'essentials', [page.id]);
    return toPage(page);
  });
}

export function changePage(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<Partial<EssentialInput>>,
): Promise<EssentialPage> {
  return ctx.write(async (tx) => {
    // An empty update takes the row's lock.
    const before = await updatePage(tx, id, {});
    if (before) requireUnchanged(toPage(before), patch, base);
    const translations = patchTranslationsColumn(before?.translations, patch.translations);
    await requireGroups(tx, patch.groupIds);
    const groupIds = patch.groupIds && groupIdsColumn(patch.groupIds);
    const page = await updatePage(tx, id, { ...patch, groupIds, translations });
    if (!page) throw notFound('page');
    await recordChanges(ctx, tx, 'essentials', [id]);
    return toPage(page);
  });
}

export function removePage(ctx: Context, id: string): Promise<unknown> {
  return ctx.write(async (tx) => {
    if (!(await deletePage(tx, id))) throw notFound('page');
    return recordChanges(ctx, tx, 'essentials', [id]);
  });
}

export function arrangePages(ctx: Context, ids: string[]): Promise<unknown> {
  return ctx.write(async (tx) => recordChanges(ctx, tx, 'essentials', await arrange(tx, 'essentials', ids)));
}
