import type { Access } from '@core/types/endpoint';
import { forbidden, Refusal } from '@core/types/errors';
import { SIGN_IN } from '@core/types/limits/common';
import { worksDesk } from '@core/utils/access/roles';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';

export const needsToken = (access: Access): boolean => access !== 'public' && access !== 'link';

export const isOrganiser = (actor: Pick<Actor, 'role'>): boolean => actor.role === 'organiser';

export const notSignedIn = (): Refusal => new Refusal(401, 'unauthorized', phrase('refusal.signIn'));

/** The part of access that a role settles. Owners and moderators are checked where the object is known. */
export function requireAccess(access: Access, actor: Actor | null): Actor {
  if (!actor) throw notSignedIn();
  if (access === 'organiser' && !isOrganiser(actor)) throw forbidden(phrase('refusal.organisersOnly'));
  if (access === 'desk' && !worksDesk(actor)) {
    throw forbidden(phrase('refusal.deskOnly'));
  }
  return actor;
}

export function requireFreshSignIn(actor: Actor, now: number): void {
  if (now - actor.signedInAt > SIGN_IN.freshFor) {
    throw new Refusal(403, 'sign_in_again', phrase('refusal.signInAgain'));
  }
}
