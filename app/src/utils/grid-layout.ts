import { DAY, HOUR, MINUTE } from '@core/types/limits';
import { wallTime } from '@core/utils/forum-time';
import type { Interval } from '@core/types/interval';
import type { Session } from '../types/agenda';

/** Minutes from the top of the grid. Sessions that overlap in a room share its width as lanes. */
export interface GridBlock {
  session: Session;
  top: number;
  length: number;
  lane: number;
  lanes: number;
}

/** From the whole hour before the first start to the last end, and at most a day. */
export function gridSpan(sessions: readonly Session[], midnight: number, zone: string): Interval {
  const first = Math.max(
    midnight,
    sessions.reduce((least, { start }) => Math.min(least, start), Infinity),
  );
  const start = Math.floor(first / MINUTE - Number(wallTime(first, zone).time.slice(3))) * MINUTE;
  const last = sessions.reduce((most, { end }) => Math.max(most, end), start + HOUR);
  return { start, end: start + Math.min(DAY + HOUR, Math.ceil((last - start) / HOUR) * HOUR) };
}

/** One room's sessions, sorted by start. */
export function gridBlocks(sessions: readonly Session[], span: Interval): GridBlock[] {
  const blocks: GridBlock[] = [];
  let cluster: GridBlock[] = [];
  let laneEnds: number[] = [];
  const closeCluster = (): void => {
    for (const block of cluster) blocks.push({ ...block, lanes: laneEnds.length });
    [cluster, laneEnds] = [[], []];
  };
  for (const session of sessions) {
    if (laneEnds.every((end) => end <= session.start)) closeCluster();
    const free = laneEnds.findIndex((end) => end <= session.start);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = session.end;
    const [start, end] = [Math.max(session.start, span.start), Math.min(session.end, span.end)];
    cluster.push({
      session,
      lane,
      lanes: 1,
      top: (start - span.start) / MINUTE,
      length: (end - start) / MINUTE,
    });
  }
  closeCluster();
  return blocks;
}
