import type { DirectoryPage, DirectoryQuery } from '@core/types/api/people';
import { PEOPLE_LIMITS } from '@core/types/people-limits';
import type { Context } from '../../lib/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { decodePlace, encodePlace, queryWords, type DirectoryPlace } from '../../utils/directory-text';
import { selectMatches, writeEntries } from './directory.queries';
import { loadCards } from './persons.service';

/** The database does the searching, so it costs no start-up time or memory, and every node agrees. */
export async function searchDirectory(
  ctx: Context,
  viewer: Actor,
  { q = '', filter = 'all', after, limit = PEOPLE_LIMITS.page }: DirectoryQuery,
): Promise<DirectoryPage> {
  const search = { viewer, filter, words: queryWords(q) };
  const start: DirectoryPlace = after ? decodePlace(after) : { run: 'name', sortKey: '' };
  const runs = [start];
  if (start.run === 'name' && search.words.length > 0) runs.push({ run: 'other', sortKey: '' });

  // One more than a page shows whether another follows.
  const matches: (DirectoryPlace & { userId: string })[] = [];
  for (const place of runs) {
    if (matches.length > limit) break;
    const found = await selectMatches(ctx.db, search, place, limit + 1 - matches.length);
    matches.push(...found.map((match) => ({ ...match, run: place.run })));
  }
  const ids = matches.slice(0, limit).map(({ userId }) => userId);
  const cards = await loadCards(ctx.db, ids);
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return { items: ids.flatMap((id) => cards.get(id) ?? []), next: last ? encodePlace(last) : null };
}

export const indexPeople = (ctx: Context, tx: Tx, userIds: string[]): Promise<void> =>
  writeEntries(tx, ctx.store.dialect, userIds);
