import { expect, it } from 'vitest';
import { bulkPatches } from './bulk-patches';

const session = (id: string, roomId: string): any => ({
  ...{ id, roomId },
  ...{ start: Date.parse('2027-03-27T09:00Z'), end: Date.parse('2027-03-27T10:00Z') },
});

it('keeps the time of day and the length on another day, also across a change of the clocks', () => {
  expect(bulkPatches([session('a', 'hall')], { day: '2027-03-28', minutes: -15 }, 'Europe/Brussels')).toEqual(
    [{ id: 'a', start: '2027-03-28T07:45:00.000Z', end: '2027-03-28T08:45:00.000Z' }],
  );
});

it('moves only the sessions of the dragged one’s room to the new room', () => {
  const edit = { roomId: 'dock', fromRoomId: 'hall' };
  expect(bulkPatches([session('a', 'hall'), session('b', 'café')], edit, 'UTC')).toEqual([
    { id: 'a', roomId: 'dock' },
    { id: 'b' },
  ]);
});
