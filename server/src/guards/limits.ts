import { tooSoon } from '@core/types/errors';
import { DAY, HOUR, SIGN_IN } from '@core/types/limits/common';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import type { Rate } from '../lib/db/rate-counters';
import type { Actor } from '../types/actor';

/** Whom a limit counts against: a line of the participant list, whatever its account and address. */
export type Holder = Pick<Actor, 'registrationId'>;

/** Limits past which a request is refused. A name is part of its counters' keys, so it must not change. */
const REFUSING = {
  photos: { limit: 30, window: HOUR, refusal: 'That was many photos. Try again later.' },
  exports: {
    limit: PEOPLE_LIMITS.exportsPerHour,
    window: HOUR,
    refusal: 'You have downloaded your data many times. Try again in an hour.',
  },
  'connection-requests': {
    limit: PEOPLE_LIMITS.requestsPerDay,
    window: DAY,
    refusal: 'That was many requests for one day. Try again tomorrow.',
  },
  'meeting-requests': {
    limit: MEETING_LIMITS.requestsPerDay,
    window: DAY,
    refusal: 'That was many meeting requests for one day. Try again tomorrow.',
  },
  /** Each send that is found not to have arrived stores a row. */
  'closed-sends': { limit: 500, window: DAY, refusal: 'That was many failed sends. Try again later.' },
  'person-reports': {
    limit: PEOPLE_LIMITS.reportsPerDay,
    window: DAY,
    refusal: 'That was many reports for one day. Please speak to an organiser.',
  },
  /** A door volunteer's actions: one every three seconds, all hour. */
  desk: {
    limit: 1200,
    window: HOUR,
    refusal: 'That was many people in one hour. Ask an organiser to take over.',
  },
  'device-codes': {
    limit: SIGN_IN.deviceCodesPerHour,
    window: HOUR,
    refusal: 'That was many codes. Try again later, or sign in by e-mail.',
  },
} satisfies Record<string, Rate & { refusal: string }>;

/** With the limits whose callers decide what happens past them. */
export const LIMITS = {
  ...REFUSING,
  mails: { limit: SIGN_IN.mailsPerWindow, window: SIGN_IN.mailWindow },
  'daily-mails': { limit: SIGN_IN.mailsPerDay, window: DAY },
  codes: { limit: SIGN_IN.wrongCodesPerDay, window: DAY },
  // The rest count for a pair of people. Withdrawing a request and sending it again must not keep ringing a phone.
  'connection-requested': { limit: 1, window: DAY },
  'connection-accepted': { limit: 1, window: DAY },
  'meeting-alerts': { limit: MEETING_LIMITS.alertsPerPair, window: DAY },
  /** The wait after a declined connection request. */
  declined: { limit: 1, window: PEOPLE_LIMITS.waitAfterDecline },
} satisfies Record<string, Rate>;

export type LimitName = keyof typeof LIMITS;
export type RefusingLimit = keyof typeof REFUSING;

export const limitKey = (name: LimitName | 'chat', ...holders: Holder[]): string =>
  [name, ...holders.map(({ registrationId }) => registrationId)].join(':');

export function requireWithinLimit(name: RefusingLimit, waitMs: number): void {
  if (waitMs > 0) throw tooSoon(REFUSING[name].refusal, waitMs);
}
