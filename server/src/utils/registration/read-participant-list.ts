import { tooLarge } from '@core/types/errors';
import { type Role, ROLES } from '@core/types/fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '@core/types/limits/common';
import type { ParticipantColumns } from '@core/types/participant-columns';
import type { TableRow } from '@core/types/table';
import { phrase, type Text } from '@core/types/messages/phrase';
import { isReviewer } from './desk-text';
import { sourceOf } from './participant-headers';
import { readParticipantTable } from './participant-table';
import { parseAddress } from './read-addresses';
import { cellAt, headerKey } from '../tables/read-table';
import { oneLine, shortened } from '../text/storable-text';
import type {
  ListedPerson,
  ListRemark,
  ParticipantList,
  ParticipantTable,
} from '../../types/participant-list';
import { statusReader } from './ticket-status';

const QUOTED_LENGTH = 80;
const ROLE_WORDS = new Map<string, Role>([
  ...ROLES.map((role) => [role, role] as const),
  ['attendee', 'participant'],
  ['delegate', 'participant'],
  ['guest', 'participant'],
  ['presenter', 'speaker'],
  ['sponsor', 'partner'],
  ['exhibitor', 'partner'],
  ['organizer', 'organiser'],
]);

/** One line that a database can store, or `null` if blank. */
const fitted = (cell: string, max: number): string | null =>
  cell ? shortened(oneLine(cell), max) || null : null;

const remark = (row: number, value: string, reason: Text): ListRemark => ({
  row,
  value: fitted(value, QUOTED_LENGTH) ?? '',
  reason,
});

function nameIn(row: TableRow, columns: ParticipantColumns): string {
  const [name = '', first = '', last = ''] = [columns.name, columns.firstName, columns.lastName].map(
    (column) => cellAt(row, column),
  );
  // Beside "Vorname" alone, phrase('participantFile.name') is the family name.
  if (columns.lastName === null && !name.includes(first)) return `${first} ${name}`;
  return name || `${first} ${last}`.trim();
}

/** The role in a cell, and why it is not taken as written. */
function roleIn(cell: string, header: string): [Role | null, Text?] {
  if (!cell) return [null];
  const role = ROLE_WORDS.get(headerKey(cell).replace(/s$/, ''));
  if (!role) return [null, phrase('participantFile.notARole', { value: fitted(cell, QUOTED_LENGTH) ?? '' })];
  // In a registration form, people describe themselves.
  if (role === 'organiser' && header.toLowerCase() !== 'role') {
    return [null, phrase('participantFile.onlyRoleColumn')];
  }
  return [role];
}

/** A second ticket fills the blanks of the first, and may raise a plain participant's role. */
function fillBlanks(person: ListedPerson, repeat: ListedPerson): void {
  if (person.role === null || person.role === 'participant') person.role = repeat.role ?? person.role;
  person.name ??= repeat.name;
  person.organisation ??= repeat.organisation;
  person.title ??= repeat.title;
}

function describeColumns({ headers, rows }: ParticipantTable): ParticipantList['headers'] {
  const first = rows.slice(0, 20);
  const width = Math.max(
    ...[headers, ...first.map(({ cells }) => cells)].map((cells) => cells.findLastIndex(Boolean) + 1),
  );
  return Array.from({ length: width }, (_, column) => ({
    name:
      fitted(headers[column] ?? '', QUOTED_LENGTH) ??
      phrase('participantFile.column', { number: column + 1 }),
    example: fitted(first.map((row) => cellAt(row, column)).find(Boolean) ?? '', QUOTED_LENGTH) ?? '',
  }));
}

function judgeRows({
  headers,
  columns,
  rows,
}: ParticipantTable): Omit<ParticipantList, 'source' | 'headers' | 'columns'> {
  const statusOf = statusReader(headers[columns.status ?? -1] ?? '');
  const people = new Map<string, ListedPerson>();
  const [cancelled, waiting] = [new Set<string>(), new Set<string>()];
  const problems: ListRemark[] = [];
  const notes: ListRemark[] = [];

  for (const row of rows) {
    const written = cellAt(row, columns.email) || cellAt(row, columns.buyerEmail);
    const address = parseAddress(written);
    const name = nameIn(row, columns) || (address?.name ?? '');
    const skip = (reason: Text): number => problems.push(remark(row.number, written || name, reason));
    const status = statusOf(cellAt(row, columns.status));
    const statusWord = (): string => fitted(cellAt(row, columns.status), QUOTED_LENGTH) ?? '';

    if (status === 'cancelled' || status === 'unconfirmed') {
      if (address) (status === 'cancelled' ? cancelled : waiting).add(address.email);
      skip(
        phrase(
          status === 'cancelled' ? 'participantFile.ticketCancelled' : 'participantFile.ticketUnconfirmed',
          { status: statusWord() },
        ),
      );
      continue;
    }
    if (!address) {
      skip(written ? phrase('participantFile.notAnAddress') : phrase('participantFile.noAddress'));
      continue;
    }
    if (isReviewer(address.email)) {
      skip(phrase('participantFile.reviewer'));
      continue;
    }
    const [role, roleNote] = roleIn(cellAt(row, columns.role), headers[columns.role ?? -1] ?? '');
    const person: ListedPerson = {
      row: row.number,
      email: address.email,
      role,
      name: fitted(name, TEXT_LIMITS.name),
      organisation: fitted(cellAt(row, columns.organisation), TEXT_LIMITS.organisation),
      title: fitted(cellAt(row, columns.title), TEXT_LIMITS.jobTitle),
    };
    const earlier = people.get(person.email);
    if (earlier) {
      fillBlanks(earlier, person);
      skip(phrase('participantFile.repeated', { row: String(earlier.row) }));
      continue;
    }
    people.set(person.email, person);
    if (roleNote) notes.push(remark(row.number, written, roleNote));
    if (status === 'unknown')
      notes.push(
        remark(row.number, written, phrase('participantFile.takenAsValid', { status: statusWord() })),
      );
  }
  const gone = [...cancelled].filter((email) => !people.has(email) && !waiting.has(email));
  return { people: [...people.values()], problems, notes, cancelled: gone };
}

/** Reads CSV, xlsx or plain addresses. Every row becomes a person or a problem. */
export async function readParticipantList(
  bytes: Uint8Array,
  chosenColumns?: Partial<ParticipantColumns>,
): Promise<ParticipantList> {
  const table = await readParticipantTable(bytes, chosenColumns);
  if (table.rows.length > SIZE_LIMITS.importedParticipants) {
    throw tooLarge(phrase('participantFile.tooManyPeople', { most: SIZE_LIMITS.importedParticipants }));
  }
  return {
    source: sourceOf(table.headers),
    headers: describeColumns(table),
    columns: table.columns,
    ...judgeRows(table),
  };
}

/** The same, as a worker's task. */
export const readParticipantUpload = (upload: {
  bytes: Uint8Array;
  columns?: Partial<ParticipantColumns>;
}): Promise<ParticipantList> => readParticipantList(upload.bytes, upload.columns);
