import type { DeskPerson } from '@core/types/api/help-desk';
import type { Role } from '@core/types/fields';

export const ROLE_CHOICES: { value: Role; label: string }[] = [
  { value: 'participant', label: 'Participant' },
  { value: 'speaker', label: 'Speaker' },
  { value: 'partner', label: 'Partner' },
  { value: 'organiser', label: 'Organiser' },
];

export const nameOf = ({ name, email }: Pick<DeskPerson, 'name' | 'email'>): string => name ?? email;

/** Why the desk cannot show this person a sign-in, as far as the app can tell. */
export function signInObstacle(person: DeskPerson, byOrganiser: boolean): string | undefined {
  if (person.suspended) return 'A suspended person cannot sign in.';
  if (person.storeReviewer) return 'A store reviewer signs in with the code that was issued.';
  if (person.role === 'organiser') return 'Organisers sign in by e-mail, never at the desk.';
  return person.doorVolunteer && !byOrganiser ? 'Only an organiser can sign in a door volunteer.' : undefined;
}
