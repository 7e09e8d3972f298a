import type { RawEntry, RawProgramme, RawSpeaker } from '../../../types/programme-file';
import { type FrabDay, frabTiming } from './frab-timing';
import {
  fieldOf,
  isObject,
  type JsonObject,
  linksOf,
  listOf,
  objectOf,
  objectsOf,
  textOf,
} from './json-values';
import type { TimeReader } from './time-reader';

function speakerOf(person: unknown): RawSpeaker {
  if (!isObject(person)) return { name: textOf(person) };
  return {
    id: fieldOf(person, 'guid', 'id', 'code'),
    name: fieldOf(person, 'public_name', 'name', 'full_public_name'),
    email: fieldOf(person, 'email'),
    bio: fieldOf(person, 'biography', 'abstract', 'description'),
    photoUrl: fieldOf(person, 'avatar', 'avatar_url'),
  };
}

function entryOf(event: JsonObject, room: string, day: FrabDay, times: TimeReader): RawEntry {
  const field = (...names: string[]): string => fieldOf(event, ...names);
  return {
    id: field('guid', 'id'),
    title: field('title'),
    texts: [field('subtitle'), field('abstract'), field('description')],
    kind: field('type'),
    track: field('track'),
    room: field('room') || room,
    speakers: listOf(event['persons']).map(speakerOf),
    links: [...linksOf(event['attachments']), ...linksOf(event['links'])],
    timing: frabTiming(field, day, times),
  };
}

/** The `schedule.json` of frab, pretalx and the tools that follow the C3VOC schema. */
export function readFrabJson(schedule: JsonObject, times: TimeReader): RawProgramme {
  const conference = objectOf(schedule['conference']);
  const zone = times.knownZone(fieldOf(conference, 'time_zone_name'));
  const entries = objectsOf(conference['days']).flatMap((listed) => {
    const day = { date: fieldOf(listed, 'date'), changesAt: fieldOf(listed, 'day_start'), zone };
    return Object.entries(objectOf(listed['rooms'])).flatMap(([room, events]) =>
      objectsOf(events).map((event) => entryOf(event, room, day, times)),
    );
  });
  return {
    format: 'frab-json',
    code: fieldOf(conference, 'acronym'),
    name: fieldOf(conference, 'title'),
    baseUrl: fieldOf(schedule, 'base_url'),
    entries,
  };
}
