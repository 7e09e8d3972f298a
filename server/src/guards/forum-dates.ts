import { invalid } from '@core/types/errors';
import { DAY, SIZE_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';

export function requireForumDates({ startDate, endDate }: { startDate: string; endDate: string }): void {
  const days = (Date.parse(endDate) - Date.parse(startDate)) / DAY + 1;
  if (days < 1) throw invalid(phrase('refusal.lastDayFirst'), 'endDate');
  if (days > SIZE_LIMITS.forumDays)
    throw invalid(phrase('refusal.forumDays', { max: SIZE_LIMITS.forumDays }), 'endDate');
}
