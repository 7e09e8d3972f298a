import type { Role } from '../../types/fields';

export const worksDesk = (person: { role: Role; doorVolunteer: boolean }): boolean =>
  person.role === 'organiser' || person.doorVolunteer;
