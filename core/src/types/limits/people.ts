import { DAY } from './common';

export const PEOPLE_LIMITS = {
  page: 50,
  largestPage: 200,
  searchWords: 12,
  /** Connection requests that one person has sent and that await an answer. */
  openRequests: 200,
  requestsPerDay: 500,
  waitAfterDecline: DAY,
  blocks: 1000,
  reportNote: 1000,
  reportsPerDay: 20,
  /** How many handled reports organisers can look back on. */
  handledReports: 200,
  exportsPerHour: 10,
} as const;
