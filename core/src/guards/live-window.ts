import { LIVE_GRACE } from '../types/limits/common';
import type { LivePhase } from '../types/live-phase';
import type { SessionTiming } from '../utils/live/session-status';
import { phrase, type Phrase } from '../types/messages/phrase';

export interface LiveTiming extends SessionTiming {
  liveEnabled: boolean;
}

export function livePhaseAt({ start, end, cancelled, liveEnabled }: LiveTiming, now: number): LivePhase {
  if (cancelled) return 'cancelled';
  if (!liveEnabled) return 'off';
  if (now < start) return 'early';
  if (now < end) return 'live';
  return now <= end + LIVE_GRACE ? 'grace' : 'over';
}

const REASONS: Partial<Record<LivePhase, Phrase>> = {
  cancelled: phrase('refusal.sessionCancelled'),
  off: phrase('refusal.liveOff'),
  early: phrase('refusal.notStarted'),
  over: phrase('refusal.ended'),
};

/** Why votes, questions and messages are refused now, or `null` if they are accepted. */
export const whyClosed = (session: LiveTiming, now: number): Phrase | null =>
  REASONS[livePhaseAt(session, now)] ?? null;

export const inLiveWindow = (session: LiveTiming, now: number): boolean => whyClosed(session, now) === null;
