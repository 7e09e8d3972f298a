import { expect, it } from 'vitest';
import type { Session } from '../../types/agenda';
import type { GridColumn } from '../../types/grid';
import { blockBeside, dayGrid } from './grid-layout';

const at = (time: string) => Date.parse(`2027-05-04T${time}+02:00`);
const session = (id: string, start: string, end: string, roomId: string | null = 'hall') =>
  ({ id, start: at(start), end: at(end), roomId }) as Session;
const gridOf = (...sessions: Session[]) =>
  dayGrid(sessions, ['attic', 'empty', 'hall'], at('00:00'), 'Europe/Brussels');
const places = ({ blocks }: GridColumn) =>
  blocks.map(({ top, length, subcolumn, subcolumns }) => [top, length, subcolumn, subcolumns]);

it('gives sessions that overlap in a room a subcolumn each', () => {
  const grid = gridOf(
    session('a', '09:30', '11:00'),
    session('b', '10:00', '10:30'),
    session('c', '11:00', '11:10'),
  );
  expect(grid).toMatchObject({
    span: { start: at('09:00'), end: at('12:00') },
    hours: ['09:00', '10:00', '11:00'],
    shortest: 10,
  });
  expect(grid.columns.map(places)).toEqual([
    [
      [30, 90, 0, 2],
      [60, 30, 1, 2],
      [120, 10, 0, 1],
    ],
  ]);
});

it('draws a one-minute talk five minutes long, beside what it would cover', () => {
  const { columns } = gridOf(session('a', '09:00', '09:01'), session('b', '09:01', '09:30'));
  expect(columns.map(places)).toEqual([
    [
      [0, 5, 0, 2],
      [1, 29, 1, 2],
    ],
  ]);
});

it('has a column for each room in use, and a last one for the rest that widens with its subcolumns', () => {
  const rooms = ['hall', 'attic', null, null, null, 'deleted'];
  const { columns } = gridOf(...rooms.map((roomId, index) => session(`${index}`, '09:00', '10:00', roomId)));
  expect(columns.map(({ roomId, width }) => [roomId, width])).toEqual([
    ['attic', 10.5],
    ['hall', 10.5],
    [null, 21],
  ]);
});

it('steps along a room, and across to what runs at that time or else is nearest', () => {
  const { columns } = gridOf(
    session('long', '09:00', '11:00'),
    session('first', '10:50', '11:00', 'attic'),
    session('short', '11:00', '11:10'),
    session('last', '15:00', '16:00', 'attic'),
  );
  const [first, last] = columns[0]!.blocks;
  const steps = [
    [0, -1],
    [0, 1],
    [-1, 0],
    [1, 0],
  ] as const;
  const around = (from = first!) => steps.map((step) => blockBeside(columns, 0, from, step)?.session.id);
  expect(around(first)).toEqual([undefined, 'last', undefined, 'long']);
  expect(around(last)).toEqual(['first', undefined, undefined, 'short']);
});
