import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { matchLocale } from '@core/utils/i18n/own-texts';
import type { RawEntry, RawProgramme } from '../../../types/programme-file';
import { entryStatus } from './entry-status';
import {
  fieldOf,
  isObject,
  type JsonObject,
  linksOf,
  listOf,
  lookUpIn,
  objectOf,
  objectsOf,
  textOf,
} from './json-values';
import type { TimeReader } from './time-reader';

/** A room, track or type is its name, translations of it, an object that has a name, or the id of a listed one. */
function namesIn(list: unknown): (value: unknown) => unknown {
  const find = lookUpIn(list);
  return (value) => find(value)['name'] ?? (typeof value === 'number' ? '' : value);
}

/** One language of a multilingual field, such as `{"de": …, "en": …}`. */
function textIn(value: unknown, locale: string): string {
  const texts = objectOf(value);
  return textOf(texts[matchLocale(Object.keys(texts), locale) ?? '']);
}

/** The widget's talks carry their own times. The API's have one `slot`, or in later versions `slots`. */
function slotsOf(talk: JsonObject): JsonObject[] {
  const slots = listOf(talk['slots'] ?? talk['slot']);
  if (!slots.every(isObject)) throw badFile(phrase('agendaFile.pretalxNoTimes'));
  return slots.length ? slots : [talk];
}

/** pretalx's other JSON: an answer of its API (`results`), or the data behind its schedule widget (`talks`). */
export function readPretalxJson(root: JsonObject, times: TimeReader, locales: string[] = []): RawProgramme {
  if (root['next'] || root['previous']) throw badFile(phrase('agendaFile.pretalxOnePage'));

  const [first = SOURCE_LANGUAGE, ...others] = locales;
  const plain = (value: unknown): string => textIn(value, first) || textOf(value);
  const inOthers = <Texts>(read: (locale: string) => Texts): Record<string, Texts> =>
    Object.fromEntries(others.map((locale) => [locale, read(locale)]));
  const zone = times.knownZone(fieldOf(root, 'timezone'));
  const roomName = namesIn(root['rooms']);
  const trackName = namesIn(root['tracks']);
  const typeName = namesIn([]);
  const findSpeaker = lookUpIn(root['speakers'], 'code');

  const entries = objectsOf(root['results'] ?? root['talks']).flatMap((talk) => {
    const common = {
      id: fieldOf(talk, 'code'),
      title: plain(talk['title']),
      texts: [plain(talk['abstract']), plain(talk['description'])],
      kind: textOf(typeName(talk['submission_type'])),
      track: plain(trackName(talk['track'])),
      speakers: listOf(talk['speakers'])
        .map(findSpeaker)
        .map((person) => ({
          id: fieldOf(person, 'code'),
          name: fieldOf(person, 'name'),
          email: fieldOf(person, 'email'),
          bio: plain(person['biography']),
          photoUrl: fieldOf(person, 'avatar_url', 'avatar'),
          translations: inOthers((locale) => ({ bio: textIn(person['biography'], locale) })),
        })),
      links: linksOf(talk['resources']),
      ...entryStatus(fieldOf(talk, 'state')),
    };
    return slotsOf(talk).map((slot): RawEntry => ({
      ...common,
      room: plain(roomName(slot['room'])),
      translations: inOthers((locale) => ({
        title: textIn(talk['title'], locale),
        texts: [textIn(talk['abstract'], locale), textIn(talk['description'], locale)],
        track: textIn(trackName(talk['track']), locale),
        room: textIn(roomName(slot['room']), locale),
      })),
      timing: times.between(fieldOf(slot, 'start'), fieldOf(slot, 'end'), zone),
    }));
  });
  return { format: 'pretalx-json', entries };
}
