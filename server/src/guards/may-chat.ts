import { Refusal, tooSoon } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { MUTED_NOTICE } from '@core/types/limits/live';
import type { LiveSession } from '../types/live';
import { closed, refusalOutsideWindow } from './live-session';

export interface ChatFacts {
  session: LiveSession;
  paused: boolean;
  muted: boolean;
  /** When the sender's five seconds are over. */
  nextTurnAt: number;
}

export const notYourTurn = (waitMs: number): Refusal => tooSoon(phrase('refusal.chatTurn'), waitMs);

export const chatIsBusy = (waitMs: number): Refusal => tooSoon(phrase('refusal.chatBusy'), waitMs);

/** Why this person may not send a message now, or `null` if they may. */
export function refusalToChat(
  { session, paused, muted, nextTurnAt }: ChatFacts,
  now: number,
): Refusal | null {
  const outside = refusalOutsideWindow(session, now);
  if (outside) return outside;
  if (muted) return new Refusal(403, 'muted', MUTED_NOTICE);
  if (paused) return closed(phrase('refusal.chatPaused'));
  return nextTurnAt > now ? notYourTurn(nextTurnAt - now) : null;
}
