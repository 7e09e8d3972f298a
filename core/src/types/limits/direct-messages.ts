import { PEOPLE_LIMITS } from './people';

export const DIRECT_MESSAGE_LIMITS = {
  /** In characters. A report can quote a whole message. */
  text: PEOPLE_LIMITS.reportNote,
  perHour: 600,
  page: 50,
} as const;
