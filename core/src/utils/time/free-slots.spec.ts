import fc from 'fast-check';
import { expect, it } from 'vitest';
import { requireMeetingHours } from '../../guards/meeting-hours';
import { DAY, MINUTE } from '../../types/limits/common';
import { addDays } from './forum-time';
import { freeSlots, meetingSpan } from './free-slots';

/** Three days around each date. All but the first three hold a clock change. */
const FORUMS = [
  ['Asia/Kolkata', '2027-05-04'],
  ['Asia/Kathmandu', '2027-05-04'],
  ['Pacific/Kiritimati', '2027-12-31'],
  ['Europe/Brussels', '2027-03-28'],
  ['America/Los_Angeles', '2027-11-07'],
  ['America/St_Johns', '2027-03-14'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-09-05'],
].map(([timezone, date]) => {
  const forum = { timezone: timezone!, startDate: addDays(date!, -1), endDate: addDays(date!, 1) };
  // The model reads every quarter hour of five days off the zone's clock, with none of the code under test.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const from = Date.parse(date!) - 2 * DAY;
  const quarters = Array.from({ length: 5 * 96 }, (_, index) => {
    const start = from + index * 15 * MINUTE;
    const [day, time] = clock.format(start).split(' ') as [string, string];
    const open = day >= forum.startDate && day <= forum.endDate && time >= '08:00' && time < '20:00';
    return { start, day, open };
  });
  return { forum, from, quarters };
});

const minute = fc.integer({ min: 0, max: 5 * 24 * 12 }).map((step) => step * 5);

it.each(FORUMS)('gives 48 starts a day in $forum.timezone', ({ forum }) => {
  expect(freeSlots(forum, [], 0).map(({ slots }) => slots.length)).toEqual([48, 48, 48]);
});

it('offers exactly the future quarter hours of the meeting hours that nothing overlaps', () => {
  const taken = fc.array(fc.tuple(minute, fc.integer({ min: 1, max: 200 })), { maxLength: 25 });
  fc.assert(
    fc.property(fc.constantFrom(...FORUMS), taken, minute, ({ forum, from, quarters }, spans, passed) => {
      const now = from + passed * MINUTE;
      const busy = spans.map(([start, length]) => meetingSpan(from + start * MINUTE, length));
      const free = quarters.map(
        ({ start, open }) =>
          open && busy.every((span) => span.end <= start || span.start >= start + 15 * MINUTE),
      );
      const expected = quarters.flatMap(({ start, day }, index) =>
        free[index] && start > now ? { day, start, longestMin: free[index + 1] ? 30 : 15 } : [],
      );
      const days = freeSlots(forum, busy, now);
      expect(days.flatMap(({ date, slots }) => slots.map((slot) => ({ day: date, ...slot })))).toEqual(
        expected,
      );
    }),
    { seed: 9, numRuns: 200 },
  );
});

it('lets a request through exactly where an empty diary offers a slot', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FORUMS),
      minute,
      minute,
      fc.constantFrom(15, 30),
      ({ forum, from }, offset, passed, length) => {
        const [start, now] = [from + offset * MINUTE, from + (passed / 5) * MINUTE];
        const offered = freeSlots(forum, [], now).some(({ slots }) =>
          slots.some((slot) => slot.start === start && slot.longestMin >= length),
        );
        const request = expect(() => requireMeetingHours(forum, meetingSpan(start, length), now));
        if (offered) request.not.toThrow();
        else request.toThrow();
      },
    ),
    { seed: 9, numRuns: 600 },
  );
});
