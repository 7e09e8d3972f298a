import { conflict, tooSoon } from '@core/types/errors';
import { HOUR } from '@core/types/limits/common';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import type { ConnectionRow } from '../types/tables/directory';

export function requireNoOpenConnection(existing: ConnectionRow | undefined): void {
  if (existing?.state === 'accepted') throw conflict('already_connected', 'You are already connected.');
  if (existing?.state === 'pending') {
    throw conflict('already_requested', 'Your request is already waiting for an answer.');
  }
}

export function requireCooldownOver(waitMs: number): void {
  if (waitMs <= 0) return;
  const hours = Math.ceil(waitMs / HOUR);
  const when = hours === 1 ? 'within the hour' : `in ${hours} hours`;
  throw tooSoon(`Your last request was declined. You can ask again ${when}.`, waitMs, 'cooldown');
}

export function requireUnderRequestLimit(openRequests: number): void {
  if (openRequests >= PEOPLE_LIMITS.openRequests) {
    throw conflict(
      'too_many_requests',
      `${PEOPLE_LIMITS.openRequests} of your requests await an answer. Withdraw some before you send more.`,
    );
  }
}
