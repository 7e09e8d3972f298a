import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { datesBetween, offsetLabel, wallTime } from './forum-time';
import { zonedInstant } from './zoned-instant';

const zone = fc.constantFrom(
  'UTC',
  'Europe/Brussels',
  'Asia/Kathmandu',
  'America/St_Johns',
  'Australia/Lord_Howe',
);
const moment = fc
  .integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2035, 0) / 60_000 })
  .map((m) => m * 60_000);

test('wall time agrees with Luxon, and leads back to a moment with the same wall time', () => {
  fc.assert(
    fc.property(moment, zone, (at, name) => {
      const wall = wallTime(at, name);
      expect(`${wall.date} ${wall.time}`).toBe(
        DateTime.fromMillis(at, { zone: name }).toFormat('yyyy-MM-dd HH:mm'),
      );
      expect(wallTime(zonedInstant(wall, name), name)).toEqual(wall);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the minutes on either side of a clock change', () => {
  expect(wallTime(Date.parse('2027-03-28T00:59:00Z'), 'Europe/Brussels').time).toBe('01:59');
  expect(wallTime(Date.parse('2027-03-28T01:00:00Z'), 'Europe/Brussels').time).toBe('03:00');
});

test('labels and ranges', () => {
  expect(offsetLabel(Date.UTC(2027, 0), 'Asia/Kolkata')).toBe('UTC+5:30');
  expect(offsetLabel(Date.UTC(2027, 0), 'America/Detroit')).toBe('UTC−5');
  expect(datesBetween('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});
