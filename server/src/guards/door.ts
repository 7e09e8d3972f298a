import { forbidden } from '@core/types/errors';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import type { Interval } from '@core/types/interval';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import { isOrganiser } from './access';

/** Someone who may not see a session learns of its door only around its time. */
export const mayKeepDoor = (seesSession: boolean, { start, end }: Interval, now: number): boolean =>
  seesSession || (start - DOOR_LIMITS.closedDoorLead <= now && now <= end + DOOR_LIMITS.doorGrace);

/** A printed code opens a hidden profile, so a volunteer gets codes one at a time, each in the log. */
export function requireMayPrint(actor: Actor, onePerson: boolean): void {
  if (!onePerson && !isOrganiser(actor)) throw forbidden(phrase('doorServer.oneBadge'));
}
