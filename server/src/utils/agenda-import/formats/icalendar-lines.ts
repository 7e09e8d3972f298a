import ICAL from 'ical.js';
import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { badFile, tooLarge } from '@core/types/errors';
import { phrase, type Text } from '@core/types/messages/phrase';
import { excerpt } from './time-reader';

/** A carriage return alone ends a line only before a property. Elsewhere it was left inside a text. */
const LINE_BREAK = /\n|\r(?=[A-Z][A-Z-]{1,40}[:;])/;
const ENTRY_BEGINS = /^BEGIN:V(?:EVENT|TODO|JOURNAL)$/i;
const ENTRY_ENDS = /^END:V(?:EVENT|TODO|JOURNAL)$/i;
const CALENDAR_ENDS = /^END:VCALENDAR$/i;
const PROPERTY = /^[\w-]+[:;]/;
const BEGIN_OR_END = /^(?:BEGIN|END):/i;
const MOST_NOTES = 100;

export interface CalendarParts {
  calendars: ICAL.Component[];
  /** Events that cannot be parsed, with what their lines still tell. */
  damaged: { uid: string; summary: string }[];
  notes: Text[];
}

/** The result of `parse`, or nothing where ical.js throws at its input. */
function parsed<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch {
    return undefined;
  }
}

const isProperty = (line: string): boolean =>
  PROPERTY.test(line) && parsed((): unknown => ICAL.parse.property(line)) !== undefined;

const componentOf = (lines: string[]): ICAL.Component =>
  new ICAL.Component(ICAL.parse(lines.join('\r\n')) as unknown[]);

const valueOf = (lines: string[], name: RegExp): string =>
  lines.find((line) => name.test(line))?.replace(/^[^:]*:/, '') ?? '';

/** Parses each event of an unfolded calendar by itself, so that a fault in one costs no other. */
export function parseCalendars(text: string): CalendarParts {
  const lines = text.split(LINE_BREAK, AGENDA_IMPORT_LIMITS.nodes);
  if (lines.length === AGENDA_IMPORT_LIMITS.nodes) throw tooLarge(phrase('agendaFile.calendarTooLong'));
  const parts: CalendarParts = { calendars: [], damaged: [], notes: [] };
  let outside: string[] = [];
  let events: ICAL.Component[] = [];
  let open: string[] | undefined;

  function closeEvent(): void {
    const own = open;
    open = undefined;
    if (!own) return;
    const event = ENTRY_ENDS.test(own.at(-1) ?? '') ? parsed(() => componentOf(own)) : undefined;
    if (event) events.push(event);
    else parts.damaged.push({ uid: valueOf(own, /^UID[:;]/i), summary: valueOf(own, /^SUMMARY[:;]/i) });
  }

  function closeCalendar(): void {
    const calendar = componentOf(outside);
    for (const event of events) calendar.addSubcomponent(event);
    parts.calendars.push(calendar);
    [outside, events] = [[], []];
  }

  for (const written of lines) {
    const line = written
      .replace(/\r(?!\\n|$)/g, ' ')
      .replaceAll('\r', '')
      .trim();
    if (!line) continue;
    if (ENTRY_BEGINS.test(line) || CALENDAR_ENDS.test(line)) closeEvent();
    if (ENTRY_BEGINS.test(line)) open = [];
    const isReadable = open ? PROPERTY.test(line) : BEGIN_OR_END.test(line) || isProperty(line);
    if (!isReadable || (!open && ENTRY_ENDS.test(line))) {
      if (parts.notes.length < MOST_NOTES)
        parts.notes.push(phrase('agendaFile.badLine', { line: excerpt(line) }));
      continue;
    }
    (open ?? outside).push(line);
    if (ENTRY_ENDS.test(line)) closeEvent();
    if (CALENDAR_ENDS.test(line)) closeCalendar();
  }
  // A download that was cut short would cancel the rest of the programme.
  if (open || events.length > 0 || parts.calendars.length === 0)
    throw badFile(phrase('agendaFile.calendarCutShort'));
  return parts;
}
