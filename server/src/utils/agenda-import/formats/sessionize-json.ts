import type { RawEntry, RawProgramme, RawSpeaker } from '../../../types/programme-file';
import { entryStatus } from './entry-status';
import { fieldOf, type JsonObject, listOf, lookUpIn, objectOf, objectsOf, textOf } from './json-values';
import type { TimeReader } from './time-reader';

/** A chosen item of a category. Organisers name categories freely, often as a question. */
interface Choice {
  category: string;
  name: string;
}

const choicesIn = (categories: unknown): (Choice & { id: string })[] =>
  objectsOf(categories).flatMap((category) =>
    objectsOf(category['items'] ?? category['categoryItems']).map((item) => ({
      id: fieldOf(item, 'id'),
      category: fieldOf(category, 'title', 'name'),
      name: fieldOf(item, 'name'),
    })),
  );

const chosen = (choices: Choice[], ...categories: RegExp[]): string =>
  categories.map((pattern) => choices.find(({ category }) => pattern.test(category))?.name).find(Boolean) ??
  '';

const speakerOf = (person: JsonObject): RawSpeaker => ({
  id: fieldOf(person, 'id'),
  name:
    fieldOf(person, 'fullName', 'name') || `${fieldOf(person, 'firstName')} ${fieldOf(person, 'lastName')}`,
  email: fieldOf(person, 'email'),
  title: fieldOf(person, 'tagLine'),
  bio: fieldOf(person, 'bio'),
  photoUrl: fieldOf(person, 'profilePicture'),
});

/** The Sessions view lists a session in each of its groups, and GridSmart a plenary one in each room. */
function sessionsInGroups(groups: JsonObject[]): JsonObject[] {
  const listings = groups.flatMap((group) => [group, ...objectsOf(group['rooms'])]);
  const seen = new Map<string, JsonObject>();
  return listings.flatMap((listing) =>
    objectsOf(listing['sessions']).filter((session) => {
      const id = fieldOf(session, 'id');
      const key = [id, fieldOf(session, 'startsAt'), fieldOf(session, 'title')].join('\n');
      if (!seen.has(key)) seen.set(key, listing);
      return !id || seen.get(key) === listing;
    }),
  );
}

/** Sessionize's All view (an object), or its Sessions or GridSmart view (an array of groups or days). */
export function readSessionize(root: unknown, times: TimeReader): RawProgramme {
  const all = objectOf(root);
  const findSpeaker = lookUpIn(all['speakers']);
  const findRoom = lookUpIn(all['rooms']);
  const listedChoices = new Map(choicesIn(all['categories']).map((choice) => [choice.id, choice]));
  const sessions = Array.isArray(root) ? sessionsInGroups(objectsOf(root)) : objectsOf(all['sessions']);

  const entries = sessions.map((session): RawEntry => {
    const choices = [
      ...choicesIn(session['categories']),
      ...listOf(session['categoryItems']).flatMap((id) => listedChoices.get(textOf(id)) ?? []),
    ];
    return {
      id: fieldOf(session, 'id'),
      title: fieldOf(session, 'title'),
      texts: [fieldOf(session, 'description')],
      kind: session['isServiceSession'] === true ? 'service' : chosen(choices, /format|\btype\b/i),
      track: chosen(choices, /track/i, /topic|theme|stream|categor/i),
      room: fieldOf(session, 'room') || fieldOf(findRoom(session['roomId']), 'name'),
      speakers: listOf(session['speakers']).map(findSpeaker).map(speakerOf),
      links: [
        { kind: 'stream', url: fieldOf(session, 'liveUrl') },
        { kind: 'recording', url: fieldOf(session, 'recordingUrl') },
      ],
      timing: times.between(fieldOf(session, 'startsAt'), fieldOf(session, 'endsAt')),
      ...entryStatus(fieldOf(session, 'status')),
    };
  });
  return { format: 'sessionize', entries };
}
