import type { PersonCard } from '@core/types/api/people';
import { notFound } from '@core/types/errors';
import type { Db, Tx } from '../../types/database';
import { imageUrl } from '../images/images.service';
import { lockUser, selectPersons, type PersonRow } from './persons.queries';

export type { PersonRow };
export { selectPersons as readPersons };

export const nameOf = (person: PersonRow): string => person.displayName || 'New participant';

/** A link to a speaker is part of the agenda, so it gives no badge to a viewer who cannot see that. */
export const toCard = (person: PersonRow, seesSpeakers: boolean): PersonCard => ({
  id: person.id,
  displayName: nameOf(person),
  title: person.title,
  organisation: person.organisation,
  photoUrl: imageUrl(person.photoId),
  role: person.role,
  speaker: person.role === 'speaker' || (seesSpeakers && person.speakerId !== null),
});

/** Stands for someone whom the caller asked by id, but may not see. */
export const privateCard = (id: string): PersonCard => ({
  id,
  displayName: 'Private profile',
  title: null,
  organisation: null,
  photoUrl: null,
  role: 'participant',
  speaker: false,
});

/** Cards by id, whatever their visibility: the caller has a reason to show each. */
export async function loadCards(
  db: Db,
  ids: string[],
  seesSpeakers: boolean,
): Promise<Map<string, PersonCard>> {
  return new Map((await selectPersons(db, ids)).map((person) => [person.id, toCard(person, seesSpeakers)]));
}

export async function getPerson(db: Db, id: string): Promise<PersonRow> {
  const [person] = await selectPersons(db, [id]);
  if (!person) throw notFound('person');
  return person;
}

/** Changes between the same people then run one after another. A fixed order avoids deadlocks. */
export async function lockPeople(tx: Tx, ids: string[]): Promise<void> {
  for (const id of [...ids].sort()) await lockUser(tx, id);
}
