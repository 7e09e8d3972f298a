import { invalid } from '../types/errors';
import { MEETING_HOURS, SLOT_STEP } from '../types/limits/meeting';
import { wallTime } from '../utils/time/forum-time';
import { meetingHours, type ForumDates } from '../utils/time/free-slots';
import type { Interval } from '../types/interval';
import { phrase, type Phrase } from '../types/messages/phrase';

export function isOnForumDay(forum: ForumDates, at: number): boolean {
  const { date } = wallTime(at, forum.timezone);
  return date >= forum.startDate && date <= forum.endDate;
}

/** Why no meeting can be agreed for this time, if none can. */
export function meetingHoursFault(
  forum: ForumDates,
  { start, end }: Interval,
  now: number,
): Phrase | undefined {
  if (!isOnForumDay(forum, start)) return phrase('refusal.meetingDays');
  const hours = meetingHours(wallTime(start, forum.timezone).date, forum.timezone);
  if (start < hours.start || end > hours.end)
    return phrase('refusal.meetingHours', { opens: MEETING_HOURS.opens, closes: MEETING_HOURS.closes });
  if ((start - hours.start) % SLOT_STEP !== 0) return phrase('refusal.quarterHour');
  return start <= now ? phrase('refusal.timePassed') : undefined;
}

export function requireMeetingHours(forum: ForumDates, time: Interval, now: number): void {
  const fault = meetingHoursFault(forum, time, now);
  if (fault) throw invalid(fault, 'start');
}
