import type { PersonCard } from '@core/types/api/people';
import { notFound } from '@core/types/errors';
import { lockRow } from '../../lib/db/lock-row';
import type { Db, Tx } from '../../types/database';
import type { View } from '../../types/visibility';
import { imageUrl } from '../images/images.service';
import { selectPersons, selectSpeakerLinks, type PersonRow } from './persons.queries';
import { STAND_IN_NAMES } from '@core/types/stand-in-names';

export type { PersonRow };
export { selectPersons as readPersons };

export const nameOf = (person: PersonRow): string => person.displayName || STAND_IN_NAMES.newcomer;

declare const seen: unique symbol;
/** A row whose `speakerId` is one that the viewer may see. */
export type SeenPerson = PersonRow & { [seen]: true };

/** A link to a speaker is part of the programme, so it is dropped where the view does not hold that speaker. */
export async function asSeenIn(db: Db, view: View, people: PersonRow[]): Promise<SeenPerson[]> {
  const linked = people.filter(({ speakerId }) => speakerId !== null).map(({ email }) => email);
  const links = await selectSpeakerLinks(db, linked, view);
  return people.map((person) => ({ ...person, speakerId: links.get(person.email) ?? null }) as SeenPerson);
}

export const isSpeaker = ({ role, speakerId }: PersonRow): boolean =>
  role === 'speaker' || speakerId !== null;

export const toCard = (person: SeenPerson): PersonCard => ({
  id: person.id,
  displayName: nameOf(person),
  title: person.title,
  organisation: person.organisation,
  photoUrl: imageUrl(person.photoId),
  role: person.role,
  speaker: isSpeaker(person),
});

/** A placeholder card for a person whom the caller may not see. */
export const privateCard = (id: string): PersonCard => ({
  id,
  displayName: STAND_IN_NAMES.private,
  title: null,
  organisation: null,
  photoUrl: null,
  role: 'participant',
  speaker: false,
});

/** Cards by id, with no visibility check. The caller must have checked that each may be shown. */
export async function loadCards(db: Db, ids: string[], view: View): Promise<Map<string, PersonCard>> {
  const people = await asSeenIn(db, view, await selectPersons(db, ids));
  return new Map(people.map((person) => [person.id, toCard(person)]));
}

export async function getPerson(db: Db, id: string): Promise<PersonRow> {
  const [person] = await selectPersons(db, [id]);
  if (!person) throw notFound('person');
  return person;
}

/** Locks these people's rows, so that changes between them are serialised. A fixed order avoids deadlocks. */
export async function lockPeople(tx: Tx, ids: string[]): Promise<void> {
  for (const id of [...ids].sort()) await lockRow(tx, 'users', id);
}
