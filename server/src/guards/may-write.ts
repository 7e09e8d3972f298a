import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { BlocksBetween } from './not-blocked';

export interface WritingFacts extends BlocksBetween {
  /** They are connected, or have an accepted meeting. */
  acquainted: boolean;
  /** Both have an account, and neither is suspended. */
  present: boolean;
}

/** Why the message may not go, if it may not. A block, a suspension and an unknown id all look like a stranger. */
export function refusalToWrite({ acquainted, present, byMe, byThem }: WritingFacts): Refusal | undefined {
  if (byMe) return new Refusal(403, 'blocked', phrase('refusal.youBlocked'));
  if (acquainted && present && !byThem) return undefined;
  return new Refusal(403, 'not_connected', phrase('messageRefusal.notConnected'));
}
