import type { LinkedSource, SourceInput } from '@core/types/api/sources';
import { conflict, invalid, notFound, Refusal } from '@core/types/errors';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { fetchRule } from '../../guards/fetch-address';
import { newId } from '../../lib/crypto/ids';
import { takeLock } from '../../lib/db/meta';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { SourceRow } from '../../types/sources';
import { toBit } from '../../utils/db/bits';
import { storedText } from '../../utils/i18n/stored-text';
import { wordingFor } from '../../utils/i18n/wording-for';
import { hostOf, sourceAddress } from '../../utils/sources/source-address';
import { stateOf } from '../../utils/sources/source-status';
import { recordAction } from '../audit/audit.service';
import {
  deleteSource,
  insertSource,
  selectRuns,
  selectSource,
  selectSources,
  updateSource,
} from './sources.queries';
import { selectCancelled } from './tickets.queries';

export async function getSource(db: Db, id: string): Promise<SourceRow> {
  const source = await selectSource(db, id);
  if (!source) throw notFound('source');
  return source;
}

/** Each field is named, so that the token is never among them. */
export async function listSources(db: Db, locale: string): Promise<LinkedSource[]> {
  const sources = await selectSources(db);
  if (sources.length === 0) return [];
  const [runs, cancelled] = [await selectRuns(db), await selectCancelled(db)];
  const worded = (stored: string): string => wordingFor(locale).say(storedText(stored, '…'));
  return sources.map((source) => ({
    id: source.id,
    kind: source.kind,
    url: source.url,
    host: hostOf(source),
    hasToken: source.token !== null,
    onCancel: source.onCancel,
    state: stateOf(source),
    lastCheckAt: source.checkedAt === null ? null : toIso(source.checkedAt),
    lastSuccessAt: source.succeededAt === null ? null : toIso(source.succeededAt),
    error: source.error && worded(source.error),
    review: source.review && worded(source.review),
    importId: source.importId,
    cancelled: cancelled.filter(({ sourceId }) => sourceId === source.id).length,
    runs: runs
      .filter(({ sourceId }) => sourceId === source.id)
      .map(({ id, at, outcome, text }) => ({ id, at: toIso(at), outcome, text: worded(text) })),
  }));
}

export async function describeSource(db: Db, id: string, locale: string): Promise<LinkedSource> {
  const source = (await listSources(db, locale)).find((each) => each.id === id);
  if (!source) throw notFound('source');
  return source;
}

function checkedAddress(ctx: Context, { kind, url }: SourceInput): string {
  const address = sourceAddress(kind, url);
  try {
    fetchRule(ctx.settings).requireUrl(address);
  } catch (error) {
    throw error instanceof Refusal ? invalid(error.text, 'url') : error;
  }
  return address.href;
}

/** Linking an address again changes its token or options. A stored token never moves to another address. */
export function linkSource(ctx: Context, actor: Actor, input: SourceInput): Promise<string> {
  const { kind, onCancel } = input;
  const [url, token] = [checkedAddress(ctx, input), input.token || undefined];
  const host = hostOf({ url });
  return ctx.write(async (tx) => {
    await takeLock(tx, 'linked-sources');
    const [sources, now] = [await selectSources(tx), ctx.clock.now()];
    const linked = sources.find((source) => source.kind === kind && source.url === url);
    if (linked) {
      await updateSource(tx, linked.id, { token, onCancel, dueAt: now, ...(token && { retryAt: null }) });
      await recordAction(ctx, tx, actor, 'source.changed', phrase('sourceRuns.logChanged', { host }));
      return linked.id;
    }
    if (kind !== 'programme' && !token) throw invalid(phrase('sourceRuns.needsToken'), 'token');
    if (sources.length >= SOURCE_LIMITS.sources)
      throw conflict('too_many_sources', phrase('sourceRuns.manySources', { most: SOURCE_LIMITS.sources }));
    const id = newId();
    await insertSource(tx, {
      id,
      kind,
      url,
      token,
      onCancel: onCancel ?? 'list',
      createdAt: now,
      dueAt: now,
    });
    await recordAction(ctx, tx, actor, 'source.linked', phrase('sourceRuns.logLinked', { host }));
    return id;
  });
}

export const unlinkSource = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  ctx.write(async (tx) => {
    const source = await deleteSource(tx, id);
    if (!source) throw notFound('source');
    const detail = phrase('sourceRuns.logUnlinked', { host: hostOf(source) });
    await recordAction(ctx, tx, actor, 'source.unlinked', detail);
  });

export const pauseSource = (ctx: Context, actor: Actor, id: string, paused: boolean): Promise<void> =>
  ctx.write(async (tx) => {
    const source = await getSource(tx, id);
    if (source.paused === toBit(paused)) return;
    await updateSource(tx, id, { paused: toBit(paused) });
    const detail = phrase(paused ? 'sourceRuns.logPaused' : 'sourceRuns.logResumed', {
      host: hostOf(source),
    });
    await recordAction(ctx, tx, actor, 'source.changed', detail);
  });
