import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isMuch } from '../../guards/unattended';
import type { ShopTicket, TicketRow } from '../../types/sources';
import { sourceAddress } from './source-address';
import { planTicket } from './ticket-plan';
import { withoutExportTime } from './without-export-time';

const PRETIX = 'https://shop.example/api/v1/organizers/river/events/forum/';
const EVENTBRITE = 'https://www.eventbriteapi.com/v3/events/123/';

it.each([
  ['programme', 'webcal://example.org/a.ics?key=1#top', 'https://example.org/a.ics?key=1'],
  ['pretix', PRETIX.slice(0, -1), PRETIX],
  ['pretix', `${PRETIX}orders/?page=2`, PRETIX],
  ['pretix', 'https://shop.example/control/event/river/forum/orders/', PRETIX],
  ['eventbrite', 'https://www.eventbrite.co.uk/e/forum-2027-tickets-123?aff=x', EVENTBRITE],
  ['eventbrite', `${EVENTBRITE}attendees/`, EVENTBRITE],
] as const)('reads the %s address %s', (kind, pasted, address) =>
  expect(sourceAddress(kind, pasted).href).toBe(address),
);

it.each([
  [1, 1, true],
  [2, 4, false],
  [3, 10, true],
  [20, 100, false],
  [26, 1000, true],
  [0, 0, false],
])('%i of %i is much: %s', (count, of, much) => expect(isMuch(count, of)).toBe(much));

it('leaves a ticket valid for its present holder alone, and writes nothing when it is read again', () => {
  const states = fc.constantFrom<ShopTicket['state']>('valid', 'unpaid', 'cancelled');
  const step = fc.record({
    state: states,
    email: fc.constantFrom('a', 'b', null),
    type: fc.constantFrom('x', 'y'),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const rows = new Map<string, TicketRow>();
      for (const now of steps) {
        const ticket = { id: '1', name: null, organisation: null, title: null, code: null, ...now };
        const plan = () => planTicket('shop', ticket, now.email, [...rows.values()]);
        for (const row of plan()) rows.set(row.email, row);
        const valid = [...rows.values()].filter(({ state }) => state === 'valid');
        expect(valid).toMatchObject(now.state === 'valid' && now.email ? [now] : []);
        expect(plan()).toEqual([]);
      }
    }),
    { seed: 1 },
  );
});

it.each([
  ['<a><!-- Made at 10:00 --><b>Été</b></a>', '<a><b>Été</b></a>'],
  ['BEGIN:VCALENDAR\r\nDTSTAMP:20270504T100000Z\r\nDTSTART:1', 'BEGIN:VCALENDAR\r\n\r\nDTSTART:1'],
  ['Title\nOn <!-- comments -->', 'Title\nOn <!-- comments -->'],
])('leaves only the time of export out of %j', (file, rest) =>
  expect(withoutExportTime(Buffer.from(file)).toString()).toBe(rest),
);
