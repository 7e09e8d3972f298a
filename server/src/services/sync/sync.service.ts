import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { ANYONE, isAdmitted, rightsOf } from '@core/guards/session-visibility';
import { invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Audience, Viewer } from '@core/types/visibility';
import { perContext, type Context } from '../../lib/runtime/context';
import { keepMeta } from '../../lib/db/meta';
import type { CollectionSource } from '../../lib/runtime/feature-shape';
import { JsonAnswer } from '../../lib/http/answers';
import { newId } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import { chunks } from '../../utils/collections/chunks';
import { idsOf } from '../../utils/collections/patches';
import { selectChangedIds, selectHeads } from './sync.queries';

type Source = CollectionSource<Context, { id: string }>;

/** The changes to one collection that a device lacks. `since` is `null` where it must start afresh. */
interface Span {
  name: string;
  view: string;
  rev: number;
  since: number | null;
}

interface Wanted {
  span: Span;
  cursor: string;
  viewer: Viewer;
}

/** What a span holds for anyone, read and serialised once. */
interface Piece {
  /** The rows for everyone, with commas between. */
  common: Buffer;
  restricted: { id: string; audience: Audience; json: string }[];
  /** The changed ids that are not among the rows for everyone. */
  absent: string[];
}

const CACHE = { max: 200, maxSize: 16 * 1024 * 1024, ignoreFetchAbort: true };

const syncState = perContext((ctx) => ({
  epoch: '',
  sources: new Map(
    ctx.features.flatMap(({ collections = {} }) => Object.entries(collections) as [string, Source][]),
  ),
  pieces: new LRUCache<string, Piece, Span>({
    ...CACHE,
    sizeCalculation: ({ common, restricted, absent }) =>
      restricted.reduce((bytes, { json }) => bytes + json.length, 1 + common.length + absent.join().length),
    fetchMethod: (_key, _stale, { context }) => loadPiece(ctx, context),
  }),
  // A crowd asks the same question at the same moment, and shares one compressed answer.
  answers: new LRUCache<string, JsonAnswer, Wanted[]>({
    ...CACHE,
    sizeCalculation: ({ json }) => json.length,
    fetchMethod: async (_key, _stale, { context }) =>
      new JsonAnswer(Buffer.concat(await assemble(ctx, context))),
  }),
}));

/** The JSON of the answer, in parts. Every second part is a piece's `common`, which other answers share. */
async function assemble(ctx: Context, wanted: Wanted[]): Promise<Buffer[]> {
  const { pieces } = syncState(ctx);
  const loaded = await Promise.all(
    wanted.map(({ span }) => pieces.forceFetch(JSON.stringify(span), { context: span })),
  );
  const parts: Buffer[] = [];
  let text = '{';
  for (const [index, { span, cursor, viewer }] of wanted.entries()) {
    const { common, restricted, absent } = loaded[index] as Piece;
    const own = restricted.filter(({ audience }) => isAdmitted(viewer, audience));
    const ownIds = new Set(idsOf(own));
    const removed = absent.filter((id) => !ownIds.has(id));
    const fields = JSON.stringify({ cursor, rev: span.rev, full: span.since === null, removed });
    text += `${index > 0 ? ',' : ''}${JSON.stringify(span.name)}:${fields.slice(0, -1)},"rows":[`;
    parts.push(Buffer.from(text), common);
    text = `${common.length > 0 && own.length > 0 ? ',' : ''}${own.map(({ json }) => json).join()}]}`;
  }
  return [...parts, Buffer.from(`${text}}`)].filter(({ length }) => length > 0);
}

function sourceOf(ctx: Context, name: string): Source {
  const source = syncState(ctx).sources.get(name);
  if (!source) throw invalid(phrase('refusal.unknownCollection', { name }));
  return source;
}

async function loadPiece(ctx: Context, { name, view, since }: Span): Promise<Piece> {
  const source = sourceOf(ctx, name);
  const ids = since === null ? null : await selectChangedIds(ctx.db, name, since);
  const each = async <Row>(load: (chunk: string[] | null) => Promise<Row[]>): Promise<Row[]> =>
    ids ? (await Promise.all(chunks(ids).map(load))).flat() : load(null);
  const rows = await each((chunk) => source.load(ctx, chunk, view));
  const restricted = await each(async (chunk) => source.restricted?.load(ctx, chunk, view) ?? []);
  const present = new Set(idsOf(rows));
  return {
    common: Buffer.from(JSON.stringify(rows).slice(1, -1)),
    restricted: restricted
      .filter(({ row }) => !present.has(row.id))
      .map(({ row, audience }) => ({ id: row.id, audience, json: JSON.stringify(row) })),
    absent: ids?.filter((id) => !present.has(id)) ?? [],
  };
}

/** Cursors hold the epoch, which a restore renews: revisions from another history must not pass for these. */
export async function loadEpoch(ctx: Context): Promise<void> {
  syncState(ctx).epoch = await ctx.write((tx) => keepMeta(tx, 'syncEpoch', newId()));
}

/** Marks a cursor with the viewer's rights, so that a device starts afresh when its person joins or leaves a group. */
function markOf(viewer: Viewer): string {
  const rights = rightsOf(viewer);
  return rights && `~${hash('sha1', rights, 'base64url').slice(0, 12)}`;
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
    const source = sourceOf(ctx, name);
    const view = (await source.view?.(ctx, actor)) ?? '';
    const viewer = (await source.restricted?.viewer(ctx, actor)) ?? ANYONE;
    const rev = heads.get(name) ?? 0;
    const history = `${epoch}.${view}${markOf(viewer)}.`;
    const given = cursors[name]?.startsWith(history) ? Number(cursors[name].slice(history.length)) : NaN;
    const since = Number.isInteger(given) && given >= 0 && given <= rev ? given : null;
    if (since !== rev) wanted.push({ span: { name, view, rev, since }, cursor: history + rev, viewer });
  }
  // There may be as many sets of groups as people, so their answers are not kept.
  if (wanted.some(({ viewer }) => rightsOf(viewer))) return JsonAnswer.joining(await assemble(ctx, wanted));
  return answers.forceFetch(JSON.stringify(wanted), { context: wanted });
}
