import { whyClosed } from '@core/guards/live-window';
import { conflict, forbidden, type Refusal } from '@core/types/errors';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import type { LiveSession } from '../types/live';
import { isOrganiser } from './access';

export const closed = (reason: Phrase): Refusal => conflict('closed', reason);

/** The refusal of a vote, question or message outside the live window, or `null` within it. */
export function refusalOutsideWindow(session: LiveSession, now: number): Refusal | null {
  const reason = whyClosed(session, now);
  return reason ? closed(reason) : null;
}

export function requireLiveWindow(session: LiveSession, now: number): void {
  const refusal = refusalOutsideWindow(session, now);
  if (refusal) throw refusal;
}

/** `moderators` are the addresses assigned to the session, its room or its track, and those of its speakers. */
export const moderates = (actor: Actor, moderators: ReadonlySet<string>): boolean =>
  isOrganiser(actor) || moderators.has(actor.email);

export function requireModerator(actor: Actor, moderators: ReadonlySet<string>): void {
  if (!moderates(actor, moderators)) throw forbidden(phrase('refusal.moderatorsOnly'));
}
