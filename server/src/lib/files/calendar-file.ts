import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, SECOND } from '@core/types/limits/common';

export interface CalendarEntry {
  /** The same in every copy, so that a calendar updates the entry and does not add a second. */
  uid: string;
  title: string;
  description: string;
  place: string | null;
  url: string;
  start: number;
  end: number;
  updatedAt: number;
  cancelled: boolean;
}

/** A sequence is a 32-bit number that grows with each change; seconds since this day last until 2088. */
const SEQUENCE_EPOCH = Date.UTC(2020, 0);

const LAST_LINE = 'END:VCALENDAR';

/** iCalendar text cannot hold control characters other than tabs and line breaks. */
const printable = (text: string): string => text.replace(/[^\P{Cc}\t\r\n]/gu, '');

/** Times are written in UTC, which every calendar reads alike. */
export async function writeCalendar(name: string, entries: CalendarEntry[]): Promise<string> {
  const { default: ical, foldLines, ICalEventStatus } = await import('ical-generator');
  const calendar = ical({
    // The library writes the name as it is, so a line break in it would start a new property.
    name: name.replace(/\p{Cc}+/gu, ' '),
    prodId: { company: 'conference-participant', product: 'my-day' },
    ttl: HOUR / SECOND,
  });
  const head = calendar.toString().slice(0, -LAST_LINE.length);
  const events: string[] = [];
  for (const entry of entries) {
    const event = calendar.createEvent({
      id: entry.uid,
      summary: printable(entry.title),
      description: printable(entry.description) || null,
      location: printable(entry.place ?? '') || null,
      url: entry.url,
      start: new Date(entry.start),
      end: new Date(entry.end),
      stamp: new Date(entry.updatedAt),
      sequence: Math.max(0, Math.floor((entry.updatedAt - SEQUENCE_EPOCH) / SECOND)),
      status: entry.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
    events.push(foldLines(event.toString()));
    // The library takes about a millisecond for each event, so a whole programme would hold up a live poll.
    await nextTurn();
  }
  return `${head}${events.join('')}${LAST_LINE}\r\n`;
}
