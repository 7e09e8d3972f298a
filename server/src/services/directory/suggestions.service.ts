import type { DirectoryFacets, Suggestion } from '@core/types/api/suggestions';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { NEIGHBOURS, suggest } from '../../utils/directory/suggestions';
import { facetsOf, kindOf, tagOf } from '../../utils/directory/tags';
import { getForum } from '../forum/forum.service';
import { viewOf } from '../programme/visibility.service';
import { loadCards } from './persons.service';
import { selectListedTags, selectNextWithTag, selectNotToSuggest, selectTagsInUse } from './tags.queries';

export async function listFacets(ctx: Context): Promise<DirectoryFacets> {
  return facetsOf(await selectTagsInUse(ctx.db), (await getForum(ctx)).interests);
}

/** Someone who is hidden shows nothing in the directory, and so gets no suggestions. */
export async function listSuggestions(ctx: Context, actor: Actor): Promise<Suggestion[]> {
  const { db } = ctx;
  const forum = await getForum(ctx);
  const offered = new Set(forum.interests.map((name) => tagOf('interest', name)));
  const shown = (await selectListedTags(db, [actor.id])).get(actor.id) ?? [];
  const tags = shown.filter((tag) => kindOf(tag) !== 'interest' || offered.has(tag));
  if (tags.length === 0) return [];

  const excluded = await selectNotToSuggest(db, actor);
  const nearest = await Promise.all(
    tags.map(async (tag) => {
      const ids = await selectNextWithTag(db, tag, actor.id, NEIGHBOURS + excluded.size);
      return ids.filter((id) => !excluded.has(id)).slice(0, NEIGHBOURS);
    }),
  );
  const people = await selectListedTags(db, [...new Set(nearest.flat())]);
  const chosen = suggest(
    { id: actor.id, tags },
    [...people].map(([id, tags]) => ({ id, tags })),
    excluded,
  );
  const cards = await loadCards(
    db,
    chosen.map(({ id }) => id),
    await viewOf(ctx, actor),
  );
  return chosen.flatMap(({ id, tags: shared }) => {
    const person = cards.get(id);
    const { interests, languages, countries } = facetsOf(shared, forum.interests);
    return person ? { person, inCommon: { interests, languages, country: countries[0] ?? null } } : [];
  });
}
