import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { RawEntry, RawProgramme } from '../../../types/programme-file';
import { entryStatus } from './entry-status';
import { fieldOf, isObject, type JsonObject, listOf, lookUpIn, objectsOf, textOf } from './json-values';
import type { TimeReader } from './time-reader';

/** A room, track or type is its name, translations of it, an object that has a name, or the id of a listed one. */
function namesIn(list: unknown): (value: unknown) => string {
  const find = lookUpIn(list);
  return (value) => fieldOf(find(value), 'name') || (typeof value === 'number' ? '' : textOf(value));
}

/** The widget's talks carry their own times. The API's have one `slot`, or in later versions `slots`. */
function slotsOf(talk: JsonObject): JsonObject[] {
  const slots = listOf(talk['slots'] ?? talk['slot']);
  if (!slots.every(isObject)) throw badFile(phrase('agendaFile.pretalxNoTimes'));
  return slots.length ? slots : [talk];
}

/** pretalx's other JSON: an answer of its API (`results`), or the data behind its schedule widget (`talks`). */
export function readPretalxJson(root: JsonObject, times: TimeReader): RawProgramme {
  if (root['next'] || root['previous']) throw badFile(phrase('agendaFile.pretalxOnePage'));

  const zone = times.knownZone(fieldOf(root, 'timezone'));
  const roomName = namesIn(root['rooms']);
  const trackName = namesIn(root['tracks']);
  const typeName = namesIn([]);
  const findSpeaker = lookUpIn(root['speakers'], 'code');

  const entries = objectsOf(root['results'] ?? root['talks']).flatMap((talk) => {
    const common = {
      id: fieldOf(talk, 'code'),
      title: fieldOf(talk, 'title'),
      texts: [fieldOf(talk, 'abstract'), fieldOf(talk, 'description')],
      kind: typeName(talk['submission_type']),
      track: trackName(talk['track']),
      speakers: listOf(talk['speakers'])
        .map(findSpeaker)
        .map((person) => ({
          id: fieldOf(person, 'code'),
          name: fieldOf(person, 'name'),
          email: fieldOf(person, 'email'),
          bio: fieldOf(person, 'biography'),
        })),
      ...entryStatus(fieldOf(talk, 'state')),
    };
    return slotsOf(talk).map((slot): RawEntry => ({
      ...common,
      room: roomName(slot['room']),
      timing: times.between(fieldOf(slot, 'start'), fieldOf(slot, 'end'), zone),
    }));
  });
  return { format: 'pretalx-json', entries };
}
