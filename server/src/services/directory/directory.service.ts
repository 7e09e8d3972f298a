import type { DirectoryPage, DirectoryQuery } from '@core/types/api/people';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { DirectoryTables } from '../../types/tables/directory';
import { toBit } from '../../utils/db/bits';
import { chunks } from '../../utils/collections/chunks';
import {
  decodePlace,
  directoryText,
  encodePlace,
  queryWords,
  type DirectoryPlace,
} from '../../utils/directory/directory-text';
import { viewOf } from '../programme/visibility.service';
import { lockProfiles, replaceEntries, selectMatches } from './directory.queries';
import { selectPersons, type PersonRow } from './persons.queries';
import { isSpeaker, loadCards } from './persons.service';
import { isListed } from './visibility.service';
import { readDetails } from '../../utils/account/details-columns';
import { tagsOf } from '../../utils/directory/tags';
import { replaceTags } from './tags.queries';

/** The database does the searching, so it costs no start-up time or memory, and every node agrees. */
export async function searchDirectory(
  ctx: Context,
  viewer: Actor,
  { q = '', filter = 'all', after, limit = PEOPLE_LIMITS.page, country, language, interest }: DirectoryQuery,
): Promise<DirectoryPage> {
  const view = await viewOf(ctx, viewer);
  const tags = tagsOf({
    country: country ?? null,
    languages: language ? [language] : [],
    interests: interest ? [interest] : [],
  });
  const search = { viewer, view, filter, tags, words: queryWords(q) };
  const start: DirectoryPlace = after ? decodePlace(after) : { run: 'name', sortKey: '' };
  const runs = [start];
  if (start.run === 'name' && search.words.length > 0) runs.push({ run: 'other', sortKey: '' });

  // One extra row is fetched to tell whether there is another page.
  const matches: (DirectoryPlace & { userId: string })[] = [];
  for (const place of runs) {
    if (matches.length > limit) break;
    const found = await selectMatches(ctx.db, search, place, limit + 1 - matches.length);
    matches.push(...found.map((match) => ({ ...match, run: place.run })));
  }
  const ids = matches.slice(0, limit).map(({ userId }) => userId);
  const cards = await loadCards(ctx.db, ids, view);
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return { items: ids.flatMap((id) => cards.get(id) ?? []), next: last ? encodePlace(last) : null };
}

const entryOf = (person: PersonRow): DirectoryTables['directory'] => ({
  ...directoryText(person),
  userId: person.id,
  listed: toBit(isListed(person)),
  speaker: toBit(isSpeaker(person)),
  partner: toBit(person.role === 'partner'),
});

const tagRowsOf = (person: PersonRow): DirectoryTables['directoryTags'][] =>
  tagsOf(readDetails(person)).map((tag) => ({
    userId: person.id,
    place: person.id,
    tag,
    listed: toBit(isListed(person)),
  }));

/** Runs in the transaction that changed these people, so a search never finds someone who has just hidden. */
export async function indexPeople(ctx: Context, tx: Tx, userIds: string[]): Promise<void> {
  for (const ids of chunks(userIds)) {
    // Without the lock, a change made meanwhile could be overwritten here by older facts.
    if (ctx.store.dialect === 'postgres') await lockProfiles(tx, ids);
    const people = (await selectPersons(tx, ids)).filter(({ suspendedAt }) => suspendedAt === null);
    await replaceEntries(tx, ids, people.map(entryOf));
    await replaceTags(tx, ids, people.flatMap(tagRowsOf));
  }
}
