import { forbidden, invalid, Refusal } from '@core/types/errors';
import { id } from '@core/types/fields';
import { phrase } from '@core/types/messages/phrase';
import type { Actor } from '../types/actor';
import { isOrganiser } from './access';

/** An organiser as a plain member of one group, for reading only. They stay themselves, with fewer rights. */
export function viewingAs(actor: Actor, method: string, groupId: unknown): Actor {
  if (!isOrganiser(actor)) throw forbidden(phrase('refusal.organisersOnly'));
  if (method !== 'GET') throw new Refusal(403, 'viewing_as_group', phrase('groupView.readOnly'));
  const { data } = id.safeParse(groupId);
  if (!data) throw invalid(phrase('groupRefusal.unknown'));
  return { ...actor, role: 'participant', doorVolunteer: false, viewingAs: data };
}
