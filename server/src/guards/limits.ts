import { tooSoon } from '@core/types/errors';
import { DAY, HOUR, SIGN_IN } from '@core/types/limits/common';
import { DIRECT_MESSAGE_LIMITS } from '@core/types/limits/direct-messages';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Rate } from '../lib/db/rate-counters';
import type { Actor } from '../types/actor';

/** Whom a limit counts against: a line of the participant list, whatever its account and address. */
export type Holder = Pick<Actor, 'registrationId'>;

/** Limits past which a request is refused. A name is part of its counters' keys, so it must not change. */
const REFUSING = {
  photos: { limit: 30, window: HOUR, refusal: phrase('refusal.manyPhotos') },
  /** A speaker's changes to links and files. */
  materials: { limit: 120, window: HOUR, refusal: phrase('refusal.manyMaterials') },
  exports: {
    limit: PEOPLE_LIMITS.exportsPerHour,
    window: HOUR,
    refusal: phrase('refusal.manyExports'),
  },
  'connection-requests': {
    limit: PEOPLE_LIMITS.requestsPerDay,
    window: DAY,
    refusal: phrase('refusal.manyConnections'),
  },
  'meeting-requests': {
    limit: MEETING_LIMITS.requestsPerDay,
    window: DAY,
    refusal: phrase('refusal.manyMeetings'),
  },
  assistants: {
    limit: MEETING_LIMITS.assistantsNamedPerDay,
    window: DAY,
    refusal: phrase('assistantNews.manyNamed'),
  },
  'direct-messages': {
    limit: DIRECT_MESSAGE_LIMITS.perHour,
    window: HOUR,
    refusal: phrase('messageRefusal.tooMany', { max: DIRECT_MESSAGE_LIMITS.perHour }),
  },
  /** Each send that is found not to have arrived stores a row. */
  'closed-sends': { limit: 500, window: DAY, refusal: phrase('refusal.manyFailedSends') },
  'person-reports': {
    limit: PEOPLE_LIMITS.reportsPerDay,
    window: DAY,
    refusal: phrase('refusal.manyReports'),
  },
  /** A door volunteer's actions: one every three seconds, all hour. */
  desk: {
    limit: 1200,
    window: HOUR,
    refusal: phrase('refusal.manyAtDesk'),
  },
  /** A phone may send a whole day's scans at once. */
  'door-scans': { limit: 20_000, window: HOUR, refusal: phrase('refusal.manyAtDesk') },
  'lead-scans': {
    limit: PARTNER_LIMITS.scansPerDay,
    window: DAY,
    refusal: phrase('partnerRefusal.manyScans'),
  },
  'device-codes': {
    limit: SIGN_IN.deviceCodesPerHour,
    window: HOUR,
    refusal: phrase('refusal.manyCodes'),
  },
} satisfies Record<string, Rate & { refusal: Phrase }>;

/** With the limits whose callers decide what happens past them. */
export const LIMITS = {
  ...REFUSING,
  mails: { limit: SIGN_IN.mailsPerWindow, window: SIGN_IN.mailWindow },
  'daily-mails': { limit: SIGN_IN.mailsPerDay, window: DAY },
  codes: { limit: SIGN_IN.wrongCodesPerDay, window: DAY },
  // The rest count for a pair of people. They stop repeated pushes when a request is withdrawn and sent again.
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
  if (waitMs > 0) throw overLimit(name, waitMs);
}

export const overLimit = (name: RefusingLimit, waitMs: number): ReturnType<typeof tooSoon> =>
  tooSoon(REFUSING[name].refusal, waitMs);
