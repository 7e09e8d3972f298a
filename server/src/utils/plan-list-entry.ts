import type { ListedPerson, ListEntry } from '../types/participant-list';

export interface PlannedEntry {
  entry: ListEntry;
  outcome: 'added' | 'changed' | 'unchanged';
  /** The file makes an organiser of someone who is none. */
  asksOrganiser: boolean;
  note?: string;
}

const COMPARED = ['role', 'name', 'title', 'organisation'] as const;

/** A blank cell changes nothing, an organiser is never demoted, and a new one needs a confirmation. */
export function planListEntry(
  person: ListedPerson,
  stored: ListEntry | undefined,
  organisersConfirmed: boolean,
): PlannedEntry {
  const isOrganiser = stored?.role === 'organiser';
  const asksOrganiser = person.role === 'organiser' && !isOrganiser;
  const unconfirmed = asksOrganiser && !organisersConfirmed;
  const entry: ListEntry = {
    email: person.email,
    role: (isOrganiser || unconfirmed ? null : person.role) ?? stored?.role ?? 'participant',
    name: person.name ?? stored?.name ?? null,
    title: person.title ?? stored?.title ?? null,
    organisation: person.organisation ?? stored?.organisation ?? null,
  };
  const outcome = !stored
    ? 'added'
    : COMPARED.some((key) => entry[key] !== stored[key])
      ? 'changed'
      : 'unchanged';
  const planned = { entry, outcome, asksOrganiser } as const;
  if (unconfirmed) return { ...planned, note: `A ${entry.role} until you confirm the organiser role.` };
  if (isOrganiser && person.role && person.role !== 'organiser') {
    return { ...planned, note: 'Stays an organiser. Change this role at the help desk.' };
  }
  return planned;
}
