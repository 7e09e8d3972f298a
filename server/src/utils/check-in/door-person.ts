import type { DoorPerson } from '@core/types/api/check-in';
import type { Attendee } from '../../types/check-in';

/** Ticket shops and lists sometimes give an address as the name. */
export const withoutAddress = (text: string | null): string | null =>
  text
    ?.split(/\s+/)
    .filter((word) => !/.@.+\../.test(word))
    .join(' ') || null;

export const toDoorPerson = (person: Attendee, groupIds?: string[]): DoorPerson => ({
  id: person.id ?? '',
  name: withoutAddress(person.name),
  organisation: withoutAddress(person.organisation),
  ...(person.suspendedAt !== null && { suspended: true }),
  ...(groupIds?.length && { groupIds }),
});
