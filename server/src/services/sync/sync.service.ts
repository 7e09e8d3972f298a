import { LRUCache } from 'lru-cache';
import type { CollectionDelta } from '@core/types/api/sync';
import { invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { perContext, type Context } from '../../lib/runtime/context';
import { keepMeta } from '../../lib/db/meta';
import type { CollectionSource } from '../../lib/runtime/feature-shape';
import { JsonAnswer } from '../../lib/http/answers';
import { newId } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import { chunks } from '../../utils/collections/chunks';
import { selectChangedIds, selectHeads } from './sync.queries';

type Source = CollectionSource<Context, { id: string }>;

/** One collection that a device is behind on. `since` is `null` where it must start afresh. */
interface Wanted {
  name: string;
  view: string;
  rev: number;
  cursor: string;
  since: number | null;
}

const CACHE = { max: 200, maxSize: 16 * 1024 * 1024, ignoreFetchAbort: true };

const syncState = perContext((ctx) => ({
  epoch: '',
  sources: new Map(
    ctx.features.flatMap(({ collections = {} }) => Object.entries(collections) as [string, Source][]),
  ),
  // Each collection is read and serialised once, whichever others it is asked for with.
  pieces: new LRUCache<string, Buffer, Wanted>({
    ...CACHE,
    sizeCalculation: ({ length }) => length,
    fetchMethod: async (_key, _stale, { context }) =>
      Buffer.from(`${JSON.stringify(context.name)}:${JSON.stringify(await loadDelta(ctx, context))}`),
  }),
  // A crowd asks the same question at the same moment, and shares one compressed answer.
  answers: new LRUCache<string, JsonAnswer, Wanted[]>({
    ...CACHE,
    sizeCalculation: ({ json }) => json.length,
    fetchMethod: (_key, _stale, { context }) => assemble(ctx, context),
  }),
}));

async function assemble(ctx: Context, wanted: Wanted[]): Promise<JsonAnswer> {
  const { pieces } = syncState(ctx);
  const members = await Promise.all(
    wanted.map((one) => pieces.forceFetch(JSON.stringify(one), { context: one })),
  );
  const separated = members.flatMap((member) => [Buffer.from(','), member]).slice(1);
  return new JsonAnswer(Buffer.concat([Buffer.from('{'), ...separated, Buffer.from('}')]));
}

function sourceOf(ctx: Context, name: string): Source {
  const source = syncState(ctx).sources.get(name);
  if (!source) throw invalid(phrase('refusal.unknownCollection', { name }));
  return source;
}

async function loadDelta(
  ctx: Context,
  { name, view, rev, cursor, since }: Wanted,
): Promise<CollectionDelta<object>> {
  const source = sourceOf(ctx, name);
  if (since === null)
    return { cursor, rev, full: true, rows: await source.load(ctx, null, view), removed: [] };
  const ids = await selectChangedIds(ctx.db, name, since);
  const rows = (await Promise.all(chunks(ids).map((chunk) => source.load(ctx, chunk, view)))).flat();
  const present = new Set(rows.map(({ id }) => id));
  return { cursor, rev, full: false, rows, removed: ids.filter((id) => !present.has(id)) };
}

/** Cursors hold the epoch, which a restore renews: revisions from another history must not pass for these. */
export async function loadEpoch(ctx: Context): Promise<void> {
  syncState(ctx).epoch = await ctx.write((tx) => keepMeta(tx, 'syncEpoch', newId()));
}

/** Heads are read before rows, so a cursor never claims more than its rows hold. */
export async function changesSince(
  ctx: Context,
  actor: Actor,
  cursors: Record<string, string>,
): Promise<JsonAnswer> {
  const { epoch, answers } = syncState(ctx);
  const heads = await selectHeads(ctx.db);
  const wanted: Wanted[] = [];
  for (const name of Object.keys(cursors).sort()) {
    const view = (await sourceOf(ctx, name).view?.(ctx, actor)) ?? '';
    const rev = heads.get(name) ?? 0;
    const history = `${epoch}.${view}.`;
    const given = cursors[name]?.startsWith(history) ? Number(cursors[name].slice(history.length)) : NaN;
    const since = Number.isInteger(given) && given >= 0 && given <= rev ? given : null;
    if (since !== rev) wanted.push({ name, view, rev, since, cursor: history + rev });
  }
  return answers.forceFetch(JSON.stringify(wanted), { context: wanted });
}
