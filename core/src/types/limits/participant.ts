import { HOUR } from './common';

export const DESK_LIMITS = {
  page: 50,
  /** A door volunteer looks people up, and cannot page through the list. */
  volunteerSearchLetters: 2,
  volunteerResults: 20,
  searchWords: 8,
  removedAtOnce: 5000,
  reason: 300,
  logPage: 50,
  /** Nobody is invited again sooner than this. */
  invitationGap: 20 * HOUR,
  undeliveredShown: 500,
  reviewerPasses: 10,
  reviewerDays: 60,
  reviewerDefaultDays: 14,
} as const;
