import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';

export interface BlocksBetween {
  byMe: boolean;
  byThem: boolean;
}

/** A block stops requests both ways. The person who was blocked is not told that this is why. */
export function requireNotBlocked({ byMe, byThem }: BlocksBetween): void {
  if (byMe) throw new Refusal(403, 'blocked', phrase('refusal.youBlocked'));
  if (byThem) throw new Refusal(403, 'not_available', phrase('refusal.noRequests'));
}
