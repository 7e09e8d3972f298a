import { conflict, forbidden } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import type { Registrant } from '../types/participant-list';
import { isReviewer } from '../utils/registration/desk-text';
import { isOrganiser } from './access';

export function requireOrdinaryAddress(email: string): void {
  if (isReviewer(email)) throw forbidden(phrase('refusal.reviewerOnly'));
}

/** Whoever is shown a sign-in can use it, so it must not be worth more than their own, nor count as an organiser's fresh one. */
export function requireMaySignIn(actor: Actor, person: Registrant, moderates: boolean): void {
  requireOrdinaryAddress(person.email);
  if (person.role === 'organiser') throw forbidden(phrase('refusal.organiserAtDesk'));
  if (!isOrganiser(actor) && (person.doorVolunteer || moderates)) {
    throw forbidden(phrase('refusal.helperAtDesk'));
  }
}

/** `active` holds the organisers who are not suspended. */
export function requireAnotherOrganiser(active: string[], leaving: string): void {
  if (active.includes(leaving) && active.length === 1) {
    throw conflict('last_organiser', phrase('refusal.lastOrganiser'));
  }
}
