import type { Tx } from '../../types/database';
import type { SampleForum } from '../../types/sample';
import { toDetailsColumns } from '../../utils/account/details-columns';
import { updateUser } from './users.queries';

const ORIGINS = [
  ['NO', 'no'],
  ['NG', 'yo'],
  ['FR', 'fr'],
  ['JP', 'ja'],
  ['ES', 'es'],
  ['DE', 'de'],
  ['MA', 'ar'],
] as const;

/** Gives everyone a country, two languages, a link and a few of the forum's interests. */
export async function addSampleDetails(tx: Tx, { people, forum }: SampleForum): Promise<void> {
  for (const [index, { id }] of people.entries()) {
    const [country, language] = ORIGINS[index % ORIGINS.length] ?? ORIGINS[0];
    const picks = [index, index * 3 + 1, Math.floor(index / 5)].map((pick) => pick % forum.interests.length);
    const interests = forum.interests.filter((_, at) => picks.includes(at));
    const link = `https://example.org/people/${index + 1}`;
    await updateUser(tx, id, toDetailsColumns({ country, languages: [language, 'en'], link, interests }));
  }
}
