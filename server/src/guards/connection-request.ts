import { conflict, tooSoon } from '@core/types/errors';
import { HOUR } from '@core/types/limits/common';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import { phrase } from '@core/types/messages/phrase';
import type { ConnectionRow } from '../types/tables/directory';

export function requireNoOpenConnection(existing: ConnectionRow | undefined): void {
  if (existing?.state === 'accepted') throw conflict('already_connected', phrase('refusal.alreadyConnected'));
  if (existing?.state === 'pending') {
    throw conflict('already_requested', phrase('refusal.alreadyRequested'));
  }
}

export function requireCooldownOver(waitMs: number): void {
  if (waitMs <= 0) return;
  const hours = Math.ceil(waitMs / HOUR);
  throw tooSoon(phrase('refusal.cooldown', { hours }), waitMs, 'cooldown');
}

export function requireUnderRequestLimit(openRequests: number): void {
  if (openRequests >= PEOPLE_LIMITS.openRequests) {
    throw conflict(
      'too_many_requests',
      phrase('refusal.openRequests', { count: PEOPLE_LIMITS.openRequests }),
    );
  }
}
