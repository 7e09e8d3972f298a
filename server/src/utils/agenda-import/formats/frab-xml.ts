import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { RawEntry, RawLink, RawProgramme, RawSpeaker } from '../../../types/programme-file';
import { type FrabDay, frabTiming } from './frab-timing';
import type { TimeReader } from './time-reader';
import { childOf, childrenOf, parseXml, textIn, type XmlElement } from './xml-tree';

interface Placed {
  event: XmlElement;
  day: XmlElement | undefined;
  room: string;
}

/** Events at any depth, so that one outside a day or a room is still accounted for. */
function placedEvents(element: XmlElement, day?: XmlElement, room = ''): Placed[] {
  if (element.name === 'event') return [{ event: element, day, room }];
  const innerDay = element.name === 'day' ? element : day;
  const innerRoom = element.name === 'room' ? (element.attributes['name'] ?? '') : room;
  return element.children.flatMap((child) => placedEvents(child, innerDay, innerRoom));
}

/** HTML is usually escaped, but some exports nest it as elements. */
function markupIn(xml: string, element: XmlElement | undefined, name: string): string {
  const child = childOf(element, name);
  if (!child?.children.length) return child?.text ?? '';
  return xml.slice(xml.indexOf('>', child.from) + 1, xml.lastIndexOf('<', child.to - 1));
}

const personId = ({ attributes }: XmlElement): string => attributes['guid'] || attributes['id'] || '';

function speakerOf(xml: string, person: XmlElement): RawSpeaker {
  const biography = markupIn(xml, person, 'biography');
  const extended = markupIn(xml, person, 'extended_biography');
  return {
    id: personId(person),
    name: textIn(person, 'name') || textIn(person, 'public_name') || person.text,
    email: textIn(person, 'email') || person.attributes['email'],
    bio: extended.includes(biography.trim()) ? extended : `${biography}\n\n${extended}`,
  };
}

function linksOf(event: XmlElement): RawLink[] {
  const listed = ['attachment', 'link'].flatMap((name) => childrenOf(childOf(event, `${name}s`), name));
  const recording = childOf(event, 'recording');
  const recordings = [
    textIn(recording, 'link'),
    textIn(recording, 'url'),
    textIn(event, 'video_download_url'),
  ];
  return [
    ...recordings.map((url) => ({ url, kind: 'recording' })),
    ...listed.map(({ attributes, text }) => ({
      url: attributes['href'] ?? '',
      title: text,
      kind: attributes['type'],
    })),
  ];
}

/** The schedule XML that Pentabarf began, and that frab, pretalx, wafer and others write. */
export function readFrabXml(xml: string, times: TimeReader): RawProgramme {
  const schedule = parseXml(xml);
  if (schedule?.name !== 'schedule') throw badFile(phrase('agendaFile.unknownXml'));

  const conference = childOf(schedule, 'conference');
  const zone = times.knownZone(textIn(conference, 'time_zone_name'));
  const dayChange = textIn(conference, 'day_change');
  // FOSDEM lists biographies once, apart from the events.
  const listed = new Map(
    childrenOf(childOf(schedule, 'persons'), 'person')
      .filter(personId)
      .map((person) => [personId(person), speakerOf(xml, person)]),
  );

  const dayOf = (day: XmlElement | undefined): FrabDay => ({
    date: day?.attributes['date']?.trim() ?? '',
    changesAt: dayChange || (day?.attributes['start'] ?? ''),
    zone,
  });

  const entries = placedEvents(schedule).map(({ event, day, room }): RawEntry => {
    const field = (name: string): string => textIn(event, name);
    return {
      id: event.attributes['guid'] || event.attributes['id'] || '',
      title: field('title'),
      texts: ['subtitle', 'abstract', 'description'].map((name) => markupIn(xml, event, name)),
      kind: field('type'),
      track: field('track'),
      room: field('room') || room,
      speakers: childrenOf(childOf(event, 'persons'), 'person').map(
        (person) => listed.get(personId(person)) ?? speakerOf(xml, person),
      ),
      links: linksOf(event),
      timing: frabTiming(field, dayOf(day), times),
    };
  });

  return {
    format: 'frab-xml',
    code: textIn(conference, 'acronym'),
    name: textIn(conference, 'title'),
    baseUrl: textIn(conference, 'base_url'),
    entries,
  };
}
