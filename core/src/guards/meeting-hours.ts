import { invalid } from '../types/errors';
import { MEETING_HOURS, SLOT_STEP } from '../types/meeting-limits';
import { wallTime } from '../utils/forum-time';
import { meetingHours, type ForumDates } from '../utils/free-slots';
import type { Interval } from '../types/interval';

export function requireMeetingHours(forum: ForumDates, { start, end }: Interval, now: number): void {
  const { date } = wallTime(start, forum.timezone);
  if (date < forum.startDate || date > forum.endDate) {
    throw invalid('Meetings take place on the days of the forum.', 'start');
  }
  const hours = meetingHours(date, forum.timezone);
  if (start < hours.start || end > hours.end) {
    throw invalid(
      `Meetings take place between ${MEETING_HOURS.opens} and ${MEETING_HOURS.closes}, forum time.`,
      'start',
    );
  }
  if ((start - hours.start) % SLOT_STEP !== 0) throw invalid('Meetings start on a quarter hour.', 'start');
  if (start <= now) throw invalid('This time has passed. Choose a later one.', 'start');
}
