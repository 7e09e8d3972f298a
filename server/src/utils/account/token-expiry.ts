import { DAY, SIGN_IN } from '@core/types/limits/common';
import type { Actor } from '../../types/actor';

/** Follows the forum's present last day, so that moving the forum keeps people signed in. */
export function tokenExpiry(
  { signedInAt, expiresAt }: Pick<Actor, 'signedInAt' | 'expiresAt'>,
  endDate: string,
): number {
  const usual = Math.max(signedInAt, Date.parse(endDate) + DAY) + SIGN_IN.tokenOutlivesForumBy;
  return Math.min(usual, expiresAt ?? Infinity);
}
