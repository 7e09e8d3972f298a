import type { TaggedList } from '@core/types/api/sync';
import { contract } from '@core/types/contract';
import { isPersonalList, PERSONAL_LISTS, type PersonalListName } from '@core/types/personal-lists';
import { Gathering } from '../../lib/concurrency/gathering';
import { JsonAnswer } from '../../lib/http/answers';
import { perContext, type Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { changesSince } from './sync.service';

/** Longer changes are left to `/sync`, whose answer is compressed once for everyone. */
const LONGEST_CHANGES_BYTES = 8 * 1024;

type ListHandler = (ctx: Context, call: { actor: Actor }) => unknown;

/** The type keeps out an endpoint that needs input or a role, since a refresh checks neither. */
const declarationOf = (
  name: PersonalListName,
): { access: 'user'; query?: never; response: { parse(value: unknown): unknown } } =>
  contract[PERSONAL_LISTS[name]];

const refreshState = perContext((ctx) => ({
  gathering: new Gathering(),
  handlers: new Map(ctx.features.flatMap(({ routes = {} }) => Object.entries<unknown>(routes))),
}));

/** The list as its own endpoint answers, or nothing if that has the tag which the device knows. */
async function readIfChanged(
  ctx: Context,
  actor: Actor,
  name: PersonalListName,
  knownTag: string,
): Promise<[string, TaggedList] | undefined> {
  const handler = refreshState(ctx).handlers.get(PERSONAL_LISTS[name]) as ListHandler;
  const value = declarationOf(name).response.parse(await handler(ctx, { actor }));
  const { tag } = new JsonAnswer(value);
  return tag === knownTag ? undefined : [name, { tag, value }];
}

/** `known` has a cursor for each shared collection, and a tag for each personal list. */
export async function refresh(
  ctx: Context,
  actor: Actor,
  known: Record<string, string>,
): Promise<JsonAnswer> {
  await refreshState(ctx).gathering.join();
  const cursors = Object.fromEntries(Object.entries(known).filter(([name]) => !isPersonalList(name)));
  const [{ json: changes }, ...lists] = await Promise.all([
    changesSince(ctx, actor, cursors),
    ...Object.keys(known)
      .filter(isPersonalList)
      .map((name) => readIfChanged(ctx, actor, name, known[name] ?? '')),
  ]);
  const shared = changes.length > LONGEST_CHANGES_BYTES ? 'null' : String(changes);
  const personal = JSON.stringify(Object.fromEntries(lists.filter((list) => list !== undefined)));
  return new JsonAnswer(Buffer.from(`{"collections":${shared},"lists":${personal}}`), false);
}
