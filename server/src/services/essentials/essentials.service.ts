import type { EssentialInput, EssentialPage } from '@core/types/api/essentials';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import type { Edit } from '@core/types/edit-base';
import { notFound } from '@core/types/errors';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { arrange, nextPlace } from '../../lib/db/arranged';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import { recordChanges } from '../sync/changes.service';
import { deletePage, insertPage, updatePage } from './essentials.queries';
import { parseTranslations, patchTranslationsColumn } from '../../utils/db/translations-column';

export function addPage(
  ctx: Context,
  input: EssentialInput,
  claim: Claim = unclaimed,
): Promise<EssentialPage> {
  return ctx.write(async (tx) => {
    const last = await nextPlace(tx, 'essentials', CONTENT_LIMITS.essentialPages);
    const translations = patchTranslationsColumn(null, input.translations);
    const page = { ...input, translations, id: await claim(tx), order: input.order ?? last };
    await insertPage(tx, page);
    await recordChanges(ctx, tx, 'essentials', [page.id]);
    return parseTranslations(page);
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
    if (before) requireUnchanged(parseTranslations(before), patch, base);
    const translations = patchTranslationsColumn(before?.translations, patch.translations);
    const page = await updatePage(tx, id, { ...patch, translations });
    if (!page) throw notFound('page');
    await recordChanges(ctx, tx, 'essentials', [id]);
    return parseTranslations(page);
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
