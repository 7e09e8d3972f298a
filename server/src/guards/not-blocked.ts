import { Refusal } from '@core/types/errors';

export interface BlocksBetween {
  byMe: boolean;
  byThem: boolean;
}

/** A block stops requests both ways. The person who was blocked is not told that this is why. */
export function requireNotBlocked({ byMe, byThem }: BlocksBetween): void {
  if (byMe) throw new Refusal(403, 'blocked', 'You blocked this person. Unblock them to send a request.');
  if (byThem) throw new Refusal(403, 'not_available', 'This person is not taking requests.');
}
