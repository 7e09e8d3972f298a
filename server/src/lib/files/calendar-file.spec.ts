import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { writeCalendar } from './calendar-file';

const unit = fc.constantFrom(...'an N\\;,:"\n\té李🚢', '\r\n', '\u0007', '\nEND:VEVENT\n');
const text = fc.string({ unit, maxLength: 120, size: 'max' }).map((value) => `a${value}z`);
const kept = (value: string) => value.replaceAll('\r\n', '\n').replaceAll('\u0007', '');

it('keeps any text as text, in lines of at most 75 bytes', () =>
  fc.assert(
    fc.asyncProperty(text, text, text, text, async (name, title, description, place) => {
      const times = { start: 0, end: 60_000, updatedAt: 0 };
      const file = await writeCalendar(name, [
        { uid: 'one', title, description, place, url: 'https://example.org/', ...times, cancelled: false },
      ]);
      expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
      const events = new ICAL.Component(ICAL.parse(file))
        .getAllSubcomponents()
        .map((event) => new ICAL.Event(event));
      expect(events.map((event) => [event.summary, event.description, event.location])).toEqual([
        [title, description, place].map(kept),
      ]);
    }),
    { seed: 4, numRuns: 150 },
  ));
