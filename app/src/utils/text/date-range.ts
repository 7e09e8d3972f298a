import { dateLabel } from '@core/utils/time/forum-time';

/** Such as `Tue 4 May – Thu 6 May 2027`. */
export const dateRange = (first: string, last: string): string =>
  `${[...new Set([first, last])].map(dateLabel).join(' – ')} ${last.slice(0, 4)}`;
