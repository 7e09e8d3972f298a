import { conflict, forbidden } from '@core/types/errors';
import type { Role } from '@core/types/fields';
import type { Actor } from '../types/actor';
import { isOrganiser } from './access';

/**
 * Refuses a decision that was made on an outdated screen. `seen` is what that screen showed, if the
 * caller says. A decision that is in force already passes, so that it can be sent again.
 */
export function requireAsSeen<Value>(
  thing: 'question' | 'message' | 'poll' | 'stage' | 'report',
  { seen, current, wanted }: { seen: Value | undefined; current: Value; wanted?: Value },
): void {
  if (seen === undefined || current === seen || current === wanted) return;
  throw conflict('already_decided', `Someone else changed the ${thing} first, so nothing was done.`);
}

/** Moderators cannot mute or unmute an organiser, each other or themselves. */
export function requireMayMute(
  actor: Actor,
  person: { email: string; role: Role },
  moderators: ReadonlySet<string>,
): void {
  if (!isOrganiser(actor) && (person.role === 'organiser' || moderators.has(person.email)))
    throw forbidden('Only an organiser can mute or unmute an organiser or a moderator.');
}

/** A moderator cannot clear reports of their own message, or show it again once it is hidden. */
export function requireMayReview(
  actor: Actor,
  { userId, state, reportCount }: { userId: string | null; state: string; reportCount: number },
): void {
  if (!isOrganiser(actor) && userId === actor.id && (reportCount > 0 || state === 'hidden'))
    throw forbidden('This is your own message, so another moderator or an organiser decides on it.');
}
