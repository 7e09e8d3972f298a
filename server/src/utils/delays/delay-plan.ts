import type { DelayInput } from '@core/types/api/schedule';
import { MINUTE } from '@core/types/limits/common';
import { addDays, wallTime } from '@core/utils/time/forum-time';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { ListedSession, Move } from '../../types/agenda';

type Lateness = Pick<DelayInput, 'mode' | 'minutes'>;

/** What starts before this hour belongs to the evening before. */
const DAY_BEGINS = '05:00';

function programmeDay(at: number, zone: string): string {
  const { date, time } = wallTime(at, zone);
  return time < DAY_BEGINS ? addDays(date, -1) : date;
}

/** The rest of a room's day is what starts there after the late session, on the day on which that starts. */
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
  const day = programmeDay(late.start, zone);
  const follows = ({ cancelled, start }: ListedSession): boolean =>
    !cancelled && start > late.start && programmeDay(start, zone) === day;
  const rest = mode === 'extend' ? [] : inRoom.filter(follows).sort((a, b) => a.start - b.start);
  return [move(late, mode === 'shift' ? by : 0), ...rest.map((session) => move(session, by))];
}

export function describeDelay(title: string, { mode, minutes }: Lateness, moved: number): Phrase {
  return moved > 1
    ? phrase('log.delayedWithRest', { title, mode, minutes, count: moved - 1 })
    : phrase('log.delayed', { title, mode, minutes });
}
