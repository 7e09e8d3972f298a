import { phrase, type Text } from '@core/types/messages/phrase';
import type { ListedPerson, ListField, StoredEntry } from '../../types/participant-list';
import { DETAILS_COLUMNS } from '../account/details-columns';
import type { HandEdits } from '../collections/previews';

export interface PlannedEntry {
  entry: StoredEntry;
  outcome: 'added' | 'changed' | 'unchanged';
  /** The file makes an organiser of someone who is none. */
  asksOrganiser: boolean;
  note?: Text;
}

const LABELS: Record<ListField, Text> = {
  role: phrase('participantFile.role'),
  name: phrase('participantFile.name'),
  title: phrase('participantFile.jobTitle'),
  organisation: phrase('participantFile.organisation'),
};
const FIELDS = Object.keys(LABELS) as ListField[];

function shown(field: ListField, value: string | null): Text {
  if (value === null) return phrase('importPlan.none');
  return field === 'role' ? phrase('participantFile.roleName', { role: value }) : value;
}

/** An import never demotes an organiser, needs a confirmation to make one, and never makes one of someone whose role the desk set. */
function roleToTake(
  { role }: ListedPerson,
  stored: StoredEntry,
  confirmed: boolean,
): Pick<PlannedEntry, 'asksOrganiser' | 'note'> & Pick<ListedPerson, 'role'> {
  const concernsOrganiser = role && role !== stored.role && [role, stored.role].includes('organiser');
  if (!concernsOrganiser) return { role, asksOrganiser: false };
  if (stored.role === 'organiser' || stored.byHand.includes('role')) {
    return {
      role: null,
      asksOrganiser: false,
      note: phrase('participantFile.staysInRole', { role: stored.role }),
    };
  }
  if (confirmed) return { role, asksOrganiser: true };
  return {
    role: null,
    asksOrganiser: true,
    note: phrase('participantFile.untilConfirmed', { role: stored.role }),
  };
}

/** A blank cell changes nothing, and what the help desk set stays unless `handEdits` says otherwise. */
export function planListEntry(
  person: ListedPerson,
  stored: StoredEntry | undefined,
  organisersConfirmed: boolean,
  handEdits: HandEdits,
): PlannedEntry {
  const { email } = person;
  const before: StoredEntry = stored ?? {
    email,
    role: 'participant',
    name: null,
    title: null,
    organisation: null,
    byHand: [],
  };
  const { role, ...remarks } = roleToTake(person, before, organisersConfirmed);
  const entry: StoredEntry = { ...before };
  for (const field of FIELDS) {
    const inFile = field === 'role' ? role : person[field];
    if (inFile === null || inFile === before[field]) continue;
    const edit = {
      name: personLabel(before),
      field: LABELS[field],
      byHand: shown(field, before[field]),
      inFile: shown(field, inFile),
    };
    if (before.byHand.includes(field) && !handEdits.replaces(email, edit)) continue;
    Object.assign(entry, { [field]: inFile, byHand: entry.byHand.filter((other) => other !== field) });
  }
  for (const column of DETAILS_COLUMNS) if (person.details?.[column]) entry[column] = person.details[column];
  const changed = [...FIELDS, ...DETAILS_COLUMNS].some((field) => entry[field] !== before[field]);
  return { entry, outcome: stored ? (changed ? 'changed' : 'unchanged') : 'added', ...remarks };
}

export const personLabel = ({ name, email }: Pick<ListedPerson, 'name' | 'email'>): string =>
  name ? `${name} (${email})` : email;
