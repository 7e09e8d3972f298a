import type { RowRemark } from '@core/types/api/participant-import';
import type { ListedPerson } from '../../types/participant-list';
import { personLabel } from './plan-list-entry';
import type { HandEdits } from '../collections/previews';

/**
 * A file's people under the addresses that the help desk gave them, less those whom it removed. `former` has the
 * present address for each one that was corrected, and `null` for each that was removed.
 */
export function followAddresses(
  listed: ListedPerson[],
  former: ReadonlyMap<string, string | null>,
  handEdits: HandEdits,
): { people: ListedPerson[]; skipped: RowRemark[] } {
  const taken = new Set(listed.map(({ email }) => email));
  const skipped: RowRemark[] = [];
  const people = listed.flatMap((person) => {
    const email = former.get(person.email);
    if (email === undefined) return person;
    const terms = email
      ? { field: 'Address', byHand: email, inFile: `${person.email}, registered as another person` }
      : { field: 'Registration', byHand: 'removed', inFile: 'registered again' };
    if (handEdits.replaces(person.email, { name: personLabel(person), ...terms })) return person;
    if (email && !taken.has(email)) {
      taken.add(email);
      return { ...person, email };
    }
    const reason = email
      ? `Corrected at the help desk to ${email}, who has another row.`
      : 'Removed at the help desk, and stays off the list.';
    skipped.push({ row: person.row, value: person.email, reason });
    return [];
  });
  return { people, skipped };
}
