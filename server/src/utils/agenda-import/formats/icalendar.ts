import { decodeHTMLStrict } from 'entities';
import type ICAL from 'ical.js';
import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { badFile, Refusal } from '@core/types/errors';
import { DAY, SECOND } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import type { RawEntry, RawProgramme, Timing } from '../../../types/programme-file';
import { checkEntryCount } from './entry-count';
import { entryStatus } from './entry-status';
import { type CalendarParts, parseCalendars } from './icalendar-lines';
import { startsOf, type StepBudget } from './icalendar-recurrence';
import { type CalendarTime, calendarTime, CalendarZones, isAllDay, rawValues } from './icalendar-times';
import { excerpt, type TimeReader, unreadable } from './time-reader';

const DURATION =
  /^\+?P(?=.)(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,6})M)?(?:(\d{1,8})S)?)?$/;

function textOf(component: ICAL.Component, name: string): string {
  const property = component.getFirstProperty(name);
  return property ? String(rawValues(property)[0] ?? '').trim() : '';
}

function timeOf(event: ICAL.Component, name: string): CalendarTime | undefined {
  const property = event.getFirstProperty(name);
  return property ? calendarTime(property) : undefined;
}

/** Days are calendar days, which a clock change makes longer or shorter; hours are exact. */
function timingOf(event: ICAL.Component, zones: CalendarZones, occurrence?: CalendarTime): Timing {
  const first = timeOf(event, 'dtstart');
  if (!first || Number.isNaN(zones.moment(first))) return unreadable('start', first?.text ?? '');
  const { text, tzid } = occurrence ?? first;
  const start = zones.moment({ text, tzid });
  if (Number.isNaN(start)) return unreadable('start', text);
  const daysOn = (days: number): number =>
    zones.moment({ text: addDays(text.slice(0, 10), days) + text.slice(10), tzid });

  const last = timeOf(event, 'dtend');
  if (last) {
    const length = zones.moment(last) - zones.moment(first);
    if (Number.isNaN(length)) return unreadable('end', last.text);
    const wholeDays = isAllDay(first) && isAllDay(last) && length >= 0;
    return { start, end: wholeDays ? daysOn(Math.max(1, Math.round(length / DAY))) : start + length };
  }
  const duration = textOf(event, 'duration');
  if (!duration) return isAllDay(first) ? { start, end: daysOn(1) } : unreadable('end', '');
  const parts = DURATION.exec(duration)?.map((part) => Number(part ?? 0));
  if (!parts) return unreadable('length', duration);
  const [, weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = parts;
  return { start, end: daysOn(weeks * 7 + days) + ((hours * 60 + minutes) * 60 + seconds) * SECOND };
}

/** `CONFERENCE` is how to attend from afar (RFC 7986). An attachment that is embedded is no address, and is left out. */
const linksOf = (event: ICAL.Component): RawEntry['links'] =>
  Object.entries({ conference: 'stream', attach: 'web', url: 'web' }).flatMap(([name, kind]) =>
    event.getAllProperties(name).flatMap((property) => {
      const url = property.getFirstValue();
      return typeof url === 'string' ? { url, kind } : [];
    }),
  );

function entryOf(event: ICAL.Component, timing: Timing): RawEntry {
  const category = decodeHTMLStrict(textOf(event, 'categories'));
  const withheld =
    event.name === 'vevent' ? entryStatus(textOf(event, 'class')).withheld : phrase('agendaFile.notAnEvent');
  return {
    id: textOf(event, 'uid'),
    title: decodeHTMLStrict(textOf(event, 'summary')),
    texts: [textOf(event, 'description') || textOf(event, 'x-alt-desc')],
    kind: category,
    track: category,
    room: decodeHTMLStrict(textOf(event, 'location')),
    speakers: [],
    timing,
    links: linksOf(event),
    cancelled: entryStatus(textOf(event, 'status')).cancelled,
    withheld,
  };
}

function entriesOf(
  calendar: ICAL.Component,
  zones: CalendarZones,
  lastDate: string,
  budget: StepBudget,
): RawEntry[] {
  const events = calendar
    .getAllSubcomponents()
    .filter(({ name }) => ['vevent', 'vtodo', 'vjournal'].includes(name));
  checkEntryCount(events.length);
  // An event with a RECURRENCE-ID stands in for one occurrence of its series.
  const replaced = new Set(
    events.flatMap((event) => {
      const original = timeOf(event, 'recurrence-id');
      return original ? `${zones.moment(original)} ${textOf(event, 'uid')}` : [];
    }),
  );

  function occurrencesOf(event: ICAL.Component): RawEntry[] {
    const entry = entryOf(event, timingOf(event, zones));
    const first = timeOf(event, 'dtstart');
    if (event.getFirstProperty('recurrence-id')?.getParameter('range'))
      zones.notes.add(phrase('agendaFile.laterRepeats', { title: excerpt(entry.title) }));
    if (!first || 'problem' in entry.timing || event.hasProperty('recurrence-id')) return [entry];

    const starts = startsOf(event, first, { zones, budget, lastDate });
    if (starts.size === 0) return [{ ...entry, withheld: phrase('agendaFile.allExcluded') }];
    if (starts.size > AGENDA_IMPORT_LIMITS.occurrences)
      return [
        {
          ...entry,
          timing: {
            problem: phrase('agendaFile.tooManyRepeats', { most: AGENDA_IMPORT_LIMITS.occurrences }),
          },
        },
      ];
    return [...starts]
      .filter(([moment]) => !replaced.has(`${moment} ${entry.id}`))
      .map(([, time]) => ({ ...entry, timing: timingOf(event, zones, time) }));
  }

  let count = 0;
  return events.flatMap((event) => {
    const entries = orProblem(event, occurrencesOf);
    checkEntryCount((count += entries.length));
    return entries;
  });
}

/** ical.js throws plain errors at rules and zones that contradict themselves. */
function orProblem(event: ICAL.Component, read: (event: ICAL.Component) => RawEntry[]): RawEntry[] {
  try {
    return read(event);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return [entryOf(event, { problem: phrase('agendaFile.badRule') })];
  }
}

const damagedEntry = ({ uid, summary }: CalendarParts['damaged'][number]): RawEntry => ({
  id: uid,
  title: summary || uid,
  texts: [],
  kind: '',
  track: '',
  room: '',
  speakers: [],
  timing: { problem: phrase('agendaFile.eventDamaged') },
});

/** Unfolded iCalendar (RFC 5545). A repeating event becomes one session for each occurrence, all with its UID. */
export function readICalendar(text: string, lastDate: string, times: TimeReader): RawProgramme {
  const budget = { steps: AGENDA_IMPORT_LIMITS.recurrenceSteps };
  try {
    const parts = parseCalendars(text);
    const calendars = parts.calendars.map((calendar) => ({
      calendar,
      zones: new CalendarZones(calendar, times),
    }));
    const entries = calendars.flatMap(({ calendar, zones }) => entriesOf(calendar, zones, lastDate, budget));
    const names = calendars.flatMap(({ calendar }) =>
      ['x-wr-calname', 'name', 'x-wr-caldesc'].map((name) => textOf(calendar, name)),
    );
    return {
      format: 'icalendar',
      name: names.find(Boolean),
      entries: [...entries, ...parts.damaged.map(damagedEntry)],
      notes: [...parts.notes, ...calendars.flatMap(({ zones }) => zones.notes.all)],
    };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badFile(phrase('agendaFile.calendarDamaged', { detail: (error as Error).message.slice(0, 160) }));
  }
}
