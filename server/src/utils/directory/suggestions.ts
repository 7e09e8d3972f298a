import { PROFILE_LIMITS } from '@core/types/limits/profiles';
import { kindOf, type TagKind } from './tags';

/** Someone in the directory, with the tags that they show there. */
export interface Tagged {
  id: string;
  tags: string[];
}

/** How many people each of the viewer's tags puts forward. */
export const NEIGHBOURS = 8;

/** One shared interest outweighs a shared country and a few languages. */
const WEIGHTS: Record<TagKind, number> = { interest: 5, language: 1, country: 1 };

/**
 * Chooses people to meet, each with the tags that they share with the viewer.
 *
 * Everyone stands on a ring in the order of their random ids. Each of the viewer's tags puts forward only the
 * next `NEIGHBOURS` people who share it, and the best matches among those are chosen. So a person is put forward
 * to about `NEIGHBOURS` others for each tag, however well they match everyone. `people` need hold no others.
 */
export function suggest(viewer: Tagged, people: Tagged[], excluded: ReadonlySet<string>): Tagged[] {
  const others = people
    .filter(({ id }) => id !== viewer.id && !excluded.has(id))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const ring = [...others.filter(({ id }) => id > viewer.id), ...others.filter(({ id }) => id < viewer.id)];
  const forward = new Set(
    viewer.tags.flatMap((tag) => ring.filter(({ tags }) => tags.includes(tag)).slice(0, NEIGHBOURS)),
  );
  const score = ({ tags }: Tagged): number => tags.reduce((sum, tag) => sum + WEIGHTS[kindOf(tag)], 0);
  return ring
    .filter((person) => forward.has(person))
    .map(({ id, tags }) => ({ id, tags: viewer.tags.filter((tag) => tags.includes(tag)) }))
    .sort((a, b) => score(b) - score(a))
    .slice(0, PROFILE_LIMITS.suggestions);
}
