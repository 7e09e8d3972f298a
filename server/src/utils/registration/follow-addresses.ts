import { phrase } from '@core/types/messages/phrase';
import { personLabel } from './plan-list-entry';
import type { HandEdits } from '../collections/previews';
import type { ListedPerson, ListRemark } from '../../types/participant-list';

/**
 * A file's people under the addresses that the help desk gave them, less those whom it removed. `former` has the
 * present address for each one that was corrected, and `null` for each that was removed.
 */
export function followAddresses(
  listed: ListedPerson[],
  former: ReadonlyMap<string, string | null>,
  handEdits: HandEdits,
): { people: ListedPerson[]; skipped: ListRemark[] } {
  const taken = new Set(listed.map(({ email }) => email));
  const skipped: ListRemark[] = [];
  const people = listed.flatMap((person) => {
    const email = former.get(person.email);
    if (email === undefined) return person;
    const terms = email
      ? {
          field: phrase('participantFile.address'),
          byHand: email,
          inFile: phrase('participantFile.asAnother', { email: person.email }),
        }
      : {
          field: phrase('participantFile.registration'),
          byHand: phrase('participantFile.removed'),
          inFile: phrase('participantFile.registeredAgain'),
        };
    if (handEdits.replaces(person.email, { name: personLabel(person), ...terms })) return person;
    if (email && !taken.has(email)) {
      taken.add(email);
      return { ...person, email };
    }
    const reason = email
      ? phrase('participantFile.corrected', { email })
      : phrase('participantFile.staysRemoved');
    skipped.push({ row: person.row, value: person.email, reason });
    return [];
  });
  return { people, skipped };
}
