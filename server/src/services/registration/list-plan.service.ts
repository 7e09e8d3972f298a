import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ParticipantImportOptions } from '@core/types/api/participant-import';
import { phrase } from '@core/types/messages/phrase';
import type { Db } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { followAddresses } from '../../utils/registration/follow-addresses';
import { planListEntry, type PlannedEntry } from '../../utils/registration/plan-list-entry';
import { fingerprintOf, HandEdits } from '../../utils/collections/previews';
import type { ListedPerson, ListExtras, ListRemark } from '../../types/participant-list';
import type { FoundEdit } from '../../types/hand-edit';
import { selectFormerAddresses } from './corrections.queries';
import { planExtras } from './list-extras.service';
import { selectEntries } from './participant-import.queries';
import { selectSuspended } from './registrants.queries';

export type PlannedRow = PlannedEntry & ListExtras & { row: number };

/** The present address for each one that the help desk corrected, and `null` for each that it removed. */
export type FormerAddresses = Map<string, string | null>;

/** What the organiser agreed to. */
export interface Choices {
  confirmed: boolean;
  handEdits: HandEdits;
}

export interface ListPlan {
  rows: PlannedRow[];
  skipped: ListRemark[];
  handEdits: FoundEdit[];
  fingerprint: string;
}

export async function readFormerAddresses(db: Db, addresses: string[]): Promise<FormerAddresses> {
  const former: FormerAddresses = new Map();
  for (const chunk of chunks(addresses)) {
    await nextTurn();
    for (const [address, email] of await selectFormerAddresses(db, chunk)) former.set(address, email);
  }
  return former;
}

export async function planRows(
  db: Db,
  people: ListedPerson[],
  { confirmed, handEdits }: Choices,
): Promise<PlannedRow[]> {
  const emails = people.map(({ email }) => email);
  const stored = await selectEntries(db, emails);
  const suspended = await selectSuspended(db, emails);
  const extras = await planExtras(db, people);
  return people.map((person) => {
    const planned = planListEntry(person, stored.get(person.email), confirmed, handEdits);
    const gained = extras.get(person.email);
    return {
      row: person.row,
      ...planned,
      ...gained,
      outcome: gained && planned.outcome === 'unchanged' ? 'changed' : planned.outcome,
      ...(suspended.has(person.email) && { note: phrase('participantFile.staysSuspended') }),
    };
  });
}

/** Gives `step` a thousand people at a time, and lets other requests run between the batches. */
export async function goThrough(
  listed: ListedPerson[],
  former: FormerAddresses,
  { confirmOrganisers: confirmed = false, replaceEdits }: ParticipantImportOptions,
  step: (people: ListedPerson[], choices: Choices) => Promise<PlannedRow[]>,
  onProgress?: (progress: { done: number; total: number }) => void,
): Promise<ListPlan> {
  const handEdits = new HandEdits(replaceEdits);
  const { people, skipped } = followAddresses(listed, former, handEdits);
  const rows: PlannedRow[] = [];
  const parts: string[] = [];
  for (const chunk of chunks(people)) {
    await nextTurn();
    const planned = await step(chunk, { confirmed, handEdits });
    rows.push(...planned);
    parts.push(fingerprintOf(planned));
    onProgress?.({ done: rows.length, total: people.length });
  }
  const { found } = handEdits;
  return { rows, skipped, handEdits: found, fingerprint: fingerprintOf([parts, skipped, found]) };
}
