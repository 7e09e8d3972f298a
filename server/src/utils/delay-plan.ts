import type { DelayInput } from '@core/types/api/schedule';
import { MINUTE } from '@core/types/limits';
import { countOf } from '@core/utils/count-of';
import { wallTime } from '@core/utils/forum-time';
import type { ListedSession, Move } from '../types/agenda';

type Lateness = Pick<DelayInput, 'mode' | 'minutes'>;

/** The rest of a room's day is what starts there after the late session, until the end of the day on which that ends. */
export function planDelay(
  late: ListedSession,
  inRoom: ListedSession[],
  { mode, minutes }: Lateness,
  zone: string,
): Move[] {
  const by = minutes * MINUTE;
  const move = ({ id, start, end }: ListedSession, startBy: number): Move => ({
    sessionId: id,
    from: { start, end },
    to: { start: start + startBy, end: end + by },
  });
  const lastDay = wallTime(late.end, zone).date;
  const follows = ({ cancelled, start }: ListedSession): boolean =>
    !cancelled && start > late.start && wallTime(start, zone).date <= lastDay;
  const rest = mode === 'extend' ? [] : inRoom.filter(follows).sort((a, b) => a.start - b.start);
  return [move(late, mode === 'shift' ? by : 0), ...rest.map((session) => move(session, by))];
}

export function describeDelay(title: string, { mode, minutes }: Lateness, moved: number): string {
  const rest = moved > 1 ? `, with ${countOf(moved - 1, 'session')} after it` : '';
  return `“${title}” ${mode === 'shift' ? 'starts' : 'ends'} ${minutes} min later${rest}.`;
}
