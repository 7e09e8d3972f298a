import type { DayGrid, GridBlock, GridMove } from '../../types/grid';

export const STEP_MINUTES = 5;
/** How far above the grid's first hour a session can be moved at once. */
const OVERSHOOT = 120;

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

export const unmoved = (block: GridBlock, column: number): GridMove => ({
  block,
  from: column,
  to: column,
  minutes: 0,
});

/** The move to a column, by a whole number of steps, as far as the grid allows. */
export function movedTo(
  { columns, hours }: DayGrid,
  move: GridMove,
  column: number,
  minutes: number,
): GridMove {
  const { top } = move.block;
  const allowed = within(minutes, -top - OVERSHOOT, hours.length * 60 - top);
  return {
    ...move,
    to: within(column, 0, columns.length - 1),
    minutes: Math.round(allowed / STEP_MINUTES) * STEP_MINUTES || 0,
  };
}

export const isRealMove = ({ from, to, minutes }: GridMove): boolean => from !== to || minutes !== 0;
