import { invalid } from '../types/errors';
import { MEETING_HOURS, SLOT_STEP } from '../types/limits/meeting';
import { wallTime } from '../utils/time/forum-time';
import { meetingHours, type ForumDates } from '../utils/time/free-slots';
import type { Interval } from '../types/interval';

export function isOnForumDay(forum: ForumDates, at: number): boolean {
  const { date } = wallTime(at, forum.timezone);
  return date >= forum.startDate && date <= forum.endDate;
}

/** Why no meeting can be agreed for this time, if none can. */
export function meetingHoursFault(
  forum: ForumDates,
  { start, end }: Interval,
  now: number,
): string | undefined {
  if (!isOnForumDay(forum, start)) return 'Meetings take place on the days of the forum.';
  const hours = meetingHours(wallTime(start, forum.timezone).date, forum.timezone);
  if (start < hours.start || end > hours.end)
    return `Meetings take place between ${MEETING_HOURS.opens} and ${MEETING_HOURS.closes}, forum time.`;
  if ((start - hours.start) % SLOT_STEP !== 0) return 'Meetings start on a quarter hour.';
  return start <= now ? 'This time has passed. Choose a later one.' : undefined;
}

export function requireMeetingHours(forum: ForumDates, time: Interval, now: number): void {
  const fault = meetingHoursFault(forum, time, now);
  if (fault) throw invalid(fault, 'start');
}
