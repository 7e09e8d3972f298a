import type { Interval } from '@core/types/interval';
import { DAY, HOUR, MINUTE } from '@core/types/limits/common';
import { wallTime } from '@core/utils/time/forum-time';
import type { Session } from '../../types/agenda';
import type { DayGrid, GridBlock, GridColumn } from '../../types/grid';

/** Anything shorter is drawn this long, so that it can be read and tapped. */
const SHORTEST_DRAWN = 5 * MINUTE;
/** In rem. It holds two subcolumns, and a column widens for more. */
export const ROOM_WIDTH = 10.5;

/** From the whole hour before the first start to the last end, and at most a day. */
function gridSpan(sessions: readonly Session[], midnight: number, zone: string): Interval {
  const first = Math.max(
    midnight,
    sessions.reduce((least, { start }) => Math.min(least, start), Infinity),
  );
  const start = Math.floor(first / MINUTE - Number(wallTime(first, zone).time.slice(3))) * MINUTE;
  const last = sessions.reduce((most, { end }) => Math.max(most, end), start + HOUR);
  return { start, end: start + Math.min(DAY + HOUR, Math.ceil((last - start) / HOUR) * HOUR) };
}

function gridColumn(roomId: string | null, sessions: readonly Session[], span: Interval): GridColumn {
  const blocks: GridBlock[] = [];
  let cluster: GridBlock[] = [];
  let subcolumnEnds: number[] = [];
  let widest = 2;
  const closeCluster = (): void => {
    for (const block of cluster) blocks.push({ ...block, subcolumns: subcolumnEnds.length });
    widest = Math.max(widest, subcolumnEnds.length);
    [cluster, subcolumnEnds] = [[], []];
  };
  for (const session of sessions) {
    const start = Math.max(session.start, span.start);
    const end = Math.max(Math.min(session.end, span.end), start + SHORTEST_DRAWN);
    if (subcolumnEnds.every((subcolumnEnd) => subcolumnEnd <= start)) closeCluster();
    const free = subcolumnEnds.findIndex((subcolumnEnd) => subcolumnEnd <= start);
    const subcolumn = free < 0 ? subcolumnEnds.length : free;
    subcolumnEnds[subcolumn] = end;
    cluster.push({
      session,
      subcolumn,
      subcolumns: 1,
      top: (start - span.start) / MINUTE,
      length: (end - start) / MINUTE,
    });
  }
  closeCluster();
  return { roomId, width: (widest * ROOM_WIDTH) / 2, blocks };
}

/** Lays out a day's sessions, sorted by start, under rooms in the given order. The rest share a last column. */
export function dayGrid(
  sessions: readonly Session[],
  roomIds: readonly string[],
  midnight: number,
  zone: string,
): DayGrid {
  const span = gridSpan(sessions, midnight, zone);
  const byRoom = new Map<string | null, Session[]>([...roomIds, null].map((id) => [id, []]));
  for (const session of sessions) (byRoom.get(session.roomId) ?? byRoom.get(null))?.push(session);
  const columns = [...byRoom]
    .filter(([, held]) => held.length > 0)
    .map(([id, held]) => gridColumn(id, held, span));
  return {
    span,
    hours: Array.from(
      { length: (span.end - span.start) / HOUR },
      (_, hour) => wallTime(span.start + hour * HOUR, zone).time,
    ),
    shortest: columns
      .flatMap(({ blocks }) => blocks)
      .reduce((least, { length }) => Math.min(least, length), 60),
    columns,
  };
}

/** Where a day opens, so that a session is in view: on one that is on now, or else on the next, or on the last. */
export function openingPlace(
  columns: readonly GridColumn[],
  now = -1,
): { column: number; minute: number } | undefined {
  const places = columns.flatMap(({ blocks }, column) =>
    blocks.map(({ top, length }) => ({ column, minute: Math.max(top, now), end: top + length, top })),
  );
  const [next] = places.filter(({ end }) => end > now).sort((a, b) => a.minute - b.minute);
  if (next) return { column: next.column, minute: next.minute };
  const [last] = places.sort((a, b) => b.end - a.end);
  return last && { column: last.column, minute: last.top };
}

/** Where an arrow key leads: to the room's next block, or to the one nearest in time in the next room. */
export function blockBeside(
  columns: readonly GridColumn[],
  column: number,
  from: GridBlock,
  [x, y]: readonly [number, number],
): GridBlock | undefined {
  const blocks = columns[column + x]?.blocks ?? [];
  if (x === 0) return blocks[blocks.indexOf(from) + y];
  const running = blocks.find(({ top, length }) => top <= from.top && from.top < top + length);
  const distance = ({ top }: GridBlock): number => Math.abs(top - from.top);
  return running ?? [...blocks].sort((a, b) => distance(a) - distance(b))[0];
}
