import { tooLarge } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { PARTICIPANT_FIELDS, type ParticipantColumns } from '@core/types/participant-columns';
import type { TableRow } from '@core/types/table';
import { phrase, type Text } from '@core/types/messages/phrase';
import { isReviewer } from './desk-text';
import { sourceOf } from './participant-headers';
import { readParticipantTables } from './participant-table';
import { parseAddress } from './read-addresses';
import { nameIn, personReader } from './read-person';
import { excerptOf, widthOf } from '../mapping/describe-columns';
import { MappingStep } from '../mapping/mapping-step';
import { readMapped, withSameLayout } from '../mapping/read-mapped';
import { cellAt, columnsOf } from '../tables/read-table';
import type { MappingRequest, RememberedMapping, Understood } from '../../types/import-mapping';
import type {
  ListedPerson,
  ListRemark,
  ParticipantList,
  ParticipantTable,
} from '../../types/participant-list';
import { statusReader, type TicketStatus } from './ticket-status';

const WORST_FIRST: TicketStatus[] = ['cancelled', 'unconfirmed', 'unknown', 'valid'];

const NO_LIST: ParticipantList = {
  source: null,
  headers: [],
  columns: Object.fromEntries(PARTICIPANT_FIELDS.map((field) => [field, null])) as ParticipantColumns,
  people: [],
  problems: [],
  notes: [],
  cancelled: [],
};

const remark = (row: number, value: string, reason: Text): ListRemark => ({
  row,
  value: excerptOf(value),
  reason,
});

/** A second ticket fills the blanks of the first, adds its groups and code, and may raise a plain participant's role. */
function addRepeat(person: ListedPerson, repeat: ListedPerson): void {
  if (person.role === null || person.role === 'participant') person.role = repeat.role ?? person.role;
  person.name ??= repeat.name;
  person.organisation ??= repeat.organisation;
  person.title ??= repeat.title;
  if (repeat.details) person.details ??= repeat.details;
  if (repeat.groups) (person.groups ??= []).push(...repeat.groups);
  if (repeat.ticketCodes) (person.ticketCodes ??= []).push(...repeat.ticketCodes);
}

function describeColumns({ headers, rows }: ParticipantTable): ParticipantList['headers'] {
  const first = rows.slice(0, 20);
  return Array.from({ length: widthOf(headers, first) }, (_, column) => ({
    name: excerptOf(headers[column] ?? '') || phrase('participantFile.column', { number: column + 1 }),
    example: excerptOf(first.map((row) => cellAt(row, column)).find(Boolean) ?? ''),
  }));
}

/** Where several columns hold a status, the worst counts. */
function rowStatusReader({ headers, fields }: ParticipantTable): (row: TableRow) => [TicketStatus, string] {
  const readers = columnsOf(fields, 'status').map((column) => ({
    column,
    read: statusReader(headers[column] ?? ''),
  }));
  return (row) =>
    readers
      .map(({ column, read }): [TicketStatus, string] => [read(cellAt(row, column)), cellAt(row, column)])
      .sort(([a], [b]) => WORST_FIRST.indexOf(a) - WORST_FIRST.indexOf(b))[0] ?? ['valid', ''];
}

function judgeRows(
  tables: ParticipantTable[],
  interests: string[],
): Omit<ParticipantList, 'source' | 'headers' | 'columns'> {
  const people = new Map<string, ListedPerson>();
  const [cancelled, waiting] = [new Set<string>(), new Set<string>()];
  const problems: ListRemark[] = [];
  const notes: ListRemark[] = [];

  for (const table of tables) {
    const statusOf = rowStatusReader(table);
    const readPerson = personReader(table, interests);
    for (const row of table.rows) {
      const written = cellAt(row, table.columns.email) || cellAt(row, table.columns.buyerEmail);
      const address = parseAddress(written);
      const skip = (reason: Text): number =>
        problems.push(remark(row.number, written || nameIn(row, table), reason));
      const [status, word] = statusOf(row);

      if (row.broken) skip(phrase('tableFile.brokenRow'));
      else if (status === 'cancelled') {
        if (address) cancelled.add(address.email);
        skip(phrase('participantFile.ticketCancelled', { status: excerptOf(word) }));
      } else if (status === 'unconfirmed') {
        if (address) waiting.add(address.email);
        skip(phrase('participantFile.ticketUnconfirmed', { status: excerptOf(word) }));
      } else if (!address)
        skip(written ? phrase('participantFile.notAnAddress') : phrase('participantFile.noAddress'));
      else if (isReviewer(address.email)) skip(phrase('participantFile.reviewer'));
      else {
        const { person, notes: own } = readPerson(row, address);
        const earlier = people.get(person.email);
        if (earlier) {
          addRepeat(earlier, person);
          skip(phrase('participantFile.repeated', { row: String(earlier.row) }));
          continue;
        }
        people.set(person.email, person);
        if (status === 'unknown')
          own.push(phrase('participantFile.takenAsValid', { status: excerptOf(word) }));
        notes.push(...own.map((note) => remark(row.number, written, note)));
      }
    }
  }
  const gone = [...cancelled].filter((email) => !people.has(email) && !waiting.has(email));
  return { people: [...people.values()], problems, notes, cancelled: gone };
}

/** Reads CSV, xlsx or plain addresses. Every row becomes a person or a problem. */
export async function readParticipantList(
  bytes: Uint8Array,
  chosenColumns?: Partial<ParticipantColumns>,
  step = new MappingStep(),
  forumInterests: string[] = [],
): Promise<ParticipantList> {
  const tables = await readParticipantTables(bytes, step, chosenColumns);
  if (tables.reduce((sum, { rows }) => sum + rows.length, 0) > SIZE_LIMITS.importedParticipants) {
    throw tooLarge(phrase('participantFile.tooManyPeople', { most: SIZE_LIMITS.importedParticipants }));
  }
  const [first] = tables;
  return {
    source: sourceOf(first.headers),
    headers: describeColumns(first),
    columns: first.columns,
    ...judgeRows(tables, forumInterests),
  };
}

interface ListUpload extends MappingRequest {
  bytes: Uint8Array;
  columns?: Partial<ParticipantColumns>;
  interests: string[];
  /** Newest first. A list's source is told by its headers. */
  remembered: RememberedMapping[];
}

/** The same with the choices made for the list's source, as a worker's task. */
export async function readParticipantUpload(
  upload: ListUpload,
): Promise<ParticipantList & { understood: Understood; remember: RememberedMapping | null }> {
  const { result = NO_LIST, ...mapped } = await readMapped(
    (step) => readParticipantList(upload.bytes, upload.columns, step, upload.interests),
    upload,
    (headers) => Promise.resolve(withSameLayout(upload.remembered, headers)?.mapping),
  );
  return { ...result, ...mapped };
}
