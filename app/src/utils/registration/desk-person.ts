import type { DeskPerson } from '@core/types/api/help-desk';
import type { Role } from '@core/types/fields';
import type { PlainKey } from '@core/types/messages/phrase';

export const ROLE_LABELS: Record<Role, PlainKey> = {
  participant: 'helpDesk.participant',
  speaker: 'helpDesk.speaker',
  partner: 'helpDesk.partner',
  organiser: 'helpDesk.organiser',
};

export const ROLE_CHOICES = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

export const nameOf = ({ name, email }: Pick<DeskPerson, 'name' | 'email'>): string => name ?? email;

/** Why the desk cannot show this person a sign-in, as far as the app can tell. */
export function signInObstacle(person: DeskPerson, byOrganiser: boolean): PlainKey | undefined {
  if (person.suspended) return 'helpDesk.isSuspended';
  if (person.storeReviewer) return 'helpDesk.isReviewer';
  if (person.role === 'organiser') return 'helpDesk.isOrganiser';
  return person.doorVolunteer && !byOrganiser ? 'helpDesk.isVolunteer' : undefined;
}
