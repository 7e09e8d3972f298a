import { invalid } from '@core/types/errors';
import { DAY, SIZE_LIMITS } from '@core/types/limits/common';

export function requireForumDates({ startDate, endDate }: { startDate: string; endDate: string }): void {
  const days = (Date.parse(endDate) - Date.parse(startDate)) / DAY + 1;
  if (days < 1) throw invalid('The last day cannot be before the first.', 'endDate');
  if (days > SIZE_LIMITS.forumDays)
    throw invalid(`A forum lasts at most ${SIZE_LIMITS.forumDays} days.`, 'endDate');
}
