import type { RowRemark } from '@core/types/api/participant-import';
import type { Role } from '@core/types/fields';
import type { ParticipantColumns } from '@core/types/participant-columns';
import type { TableRow } from '@core/types/table';
import type { Text } from '@core/types/messages/phrase';
import type { ColumnFields } from './import-mapping';
import type { DetailsColumns } from './tables/account';
import type { DeskColumns } from './tables/registration';

/** A file as a table, before its rows are judged. */
export interface ParticipantTable {
  /** Empty when the file has no header. */
  headers: string[];
  fields: ColumnFields;
  /** The first column of each field. */
  columns: ParticipantColumns;
  rows: TableRow[];
}

/** A person as a file gives them. What is `null` was blank, and changes nothing. */
export interface ListedPerson {
  row: number;
  email: string;
  role: Role | null;
  name: string | null;
  organisation: string | null;
  title: string | null;
  details?: Partial<DetailsColumns>;
  /** Names from the groups and ticket type columns. */
  groups?: string[];
  ticketCodes?: string[];
}

/** What a list changes for a person besides their entry. */
export interface ListExtras {
  /** All the groups that the list names, if the person joins or leaves any. */
  groups?: string[];
  /** The groups that they join or leave. A preview's fingerprint covers them. */
  changedGroups?: string[];
  ticketCodes?: string[];
}

/** The API's `RowRemark`, before it is worded for the caller. */
export type ListRemark = Omit<RowRemark, 'reason'> & { reason: Text };

export interface ParticipantList {
  source: string | null;
  headers: { name: Text; example: string }[];
  columns: ParticipantColumns;
  people: ListedPerson[];
  /** One for each skipped row. */
  problems: ListRemark[];
  /** Rows that are imported, but not quite as written. */
  notes: ListRemark[];
  /** Addresses with a cancelled ticket and no other. */
  cancelled: string[];
}

/** What an import compares and writes. */
export type ListEntry = Pick<ListedPerson, 'email' | 'name' | 'organisation' | 'title'> & { role: Role };

export type ListField = Exclude<keyof ListEntry, 'email'>;

/** An entry with the fields that the help desk set. */
export type StoredEntry = ListEntry & Partial<DetailsColumns> & { byHand: ListField[] };

/** Someone on the list, with their account if they have one. */
export interface Registrant extends Pick<DeskColumns, 'deskId' | 'deskSignInBy' | 'invitation'> {
  email: string;
  role: Role;
  name: string | null;
  organisation: string | null;
  doorVolunteer: boolean;
  invitedAt: number | null;
  userId: string | null;
  suspended: boolean;
}
