import { conflict, forbidden } from '@core/types/errors';
import type { Role } from '@core/types/fields';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import { isOrganiser } from './access';

const ALREADY_DECIDED = {
  question: 'refusal.questionDecided',
  message: 'refusal.messageDecided',
  poll: 'refusal.pollDecided',
  stage: 'refusal.stageDecided',
  report: 'refusal.reportDecided',
} as const;

/**
 * Refuses a decision that was made on an outdated screen. `seen` is what that screen showed, if the
 * caller says. A decision that is in force already passes, so that it can be sent again.
 */
export function requireAsSeen<Value>(
  thing: keyof typeof ALREADY_DECIDED,
  { seen, current, wanted }: { seen: Value | undefined; current: Value; wanted?: Value },
): void {
  if (seen === undefined || current === seen || current === wanted) return;
  throw conflict('already_decided', phrase(ALREADY_DECIDED[thing]));
}

/** Moderators cannot mute or unmute an organiser, each other or themselves. */
export function requireMayMute(
  actor: Actor,
  person: { email: string; role: Role },
  moderators: ReadonlySet<string>,
): void {
  if (!isOrganiser(actor) && (person.role === 'organiser' || moderators.has(person.email)))
    throw forbidden(phrase('refusal.muteStaff'));
}

/** A moderator cannot clear reports of their own message, or show it again once it is hidden. */
export function requireMayReview(
  actor: Actor,
  { userId, state, reportCount }: { userId: string | null; state: string; reportCount: number },
): void {
  if (!isOrganiser(actor) && userId === actor.id && (reportCount > 0 || state === 'hidden'))
    throw forbidden(phrase('refusal.reviewOwn'));
}
