import { MINUTE } from './common';

export const MEETING_HOURS = { opens: '08:00', closes: '20:00' } as const;
export const SLOT_STEP = 15 * MINUTE;

/** In minutes, shortest first. */
export const MEETING_LENGTHS = [15, 30] as const;
export type MeetingLength = (typeof MEETING_LENGTHS)[number];
export const LONGEST_MEETING = Math.max(...MEETING_LENGTHS) * MINUTE;

export const AREA_LIMITS = { areas: 30, tables: 1000, hosts: 30 } as const;

export const MEETING_LIMITS = {
  /** Requests that one person has sent, that await an answer and have not expired. */
  openRequests: 60,
  requestsPerDay: 200,
  /** Requests a day from one person to another that are pushed or mailed. */
  alertsPerPair: 5,
  /** How many of one sender's withdrawn requests stay in another person's list. */
  withdrawnKept: 5,
  /** How long news may stay unseen before it is mailed. */
  mailAfter: 5 * MINUTE,
  /** How much of a session's description a calendar holds. */
  calendarDescription: 1000,
  unavailableTimes: 200,
  /** Groups that one rule allows to send requests. */
  senderGroups: 500,
  /** Of one person. */
  assistants: 5,
  assistantsNamedPerDay: 20,
} as const;
