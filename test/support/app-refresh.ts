import type { CollectionName } from '@core/types/collections';
import type { PersonalListName } from '@core/types/personal-lists';

/**
 * What a participant's app names in the one `GET /refresh` that follows a dropped connection. The benchmark
 * sends this, and `browser/refresh.spec.ts` checks that the app does too.
 */
export const APP_REFRESH: (CollectionName | PersonalListName)[] = [
  'announcements',
  'blocks',
  'bookmarks',
  'connections',
  'conversations',
  'duties',
  'essentials',
  'floors',
  'forum',
  'lost-bookmarks',
  'me',
  'meetings',
  'partners',
  'rooms',
  'seats',
  'sessionTexts',
  'sessions',
  'speakerTexts',
  'speakers',
];
