import { type Role, ROLES } from '@core/types/fields';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { GROUP_LIMITS } from '@core/types/limits/groups';
import { LANGUAGES } from '@core/types/messages/languages';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { ParticipantField } from '@core/types/participant-columns';
import type { TableRow } from '@core/types/table';
import type { ListedPerson, ParticipantTable } from '../../types/participant-list';
import { toDetailsColumns } from '../account/details-columns';
import { wordingFor } from '../i18n/wording-for';
import { excerptOf } from '../mapping/describe-columns';
import { headerKey } from '../tables/header-key';
import { cellAt, columnsOf } from '../tables/read-table';
import { withoutAddress } from '../text/public-name';
import { oneLine, shortened } from '../text/storable-text';
import { FIELD_LABELS } from './participant-fields';
import { isHonorific, isOwnExport } from './participant-headers';
import { profileCellReader } from './read-profile-cells';

const ROLE_WORDS = new Map<string, Role>([
  ...Object.keys(LANGUAGES).flatMap((language) =>
    ROLES.map((role) => [headerKey(wordingFor(language).t('log.role', { role })), role] as const),
  ),
  ['attendee', 'participant'],
  ['delegate', 'participant'],
  ['guest', 'participant'],
  ['presenter', 'speaker'],
  ['sponsor', 'partner'],
  ['exhibitor', 'partner'],
  ['organizer', 'organiser'],
]);
/** Exports put an apostrophe before what a spreadsheet would take for a formula. */
const ESCAPED_FORMULA = /^'(?=\s*[=+\-@＝＋－＠])/;
const LONGEST_CODE = 2000;

/** One line that a database can store, or `null` if blank. */
const fitted = (cell: string, max: number): string | null =>
  cell ? shortened(oneLine(cell.replace(ESCAPED_FORMULA, '')), max) || null : null;

export function nameIn(row: TableRow, { columns }: ParticipantTable): string {
  const [name = '', first = '', last = ''] = [columns.name, columns.firstName, columns.lastName].map(
    (column) => cellAt(row, column),
  );
  // Beside "Vorname" alone, "Name" is the family name.
  if (columns.lastName === null && !name.includes(first)) return `${first} ${name}`;
  return name || `${first} ${last}`.trim();
}

/** The role in a cell, and why it is not taken as written. */
function roleIn(cell: string, makesOrganisers: boolean): [Role | null, Text?] {
  if (!cell) return [null];
  const role = ROLE_WORDS.get(headerKey(cell).replace(/s$/, ''));
  if (!role) return [null, phrase('participantFile.notARole', { value: excerptOf(cell) })];
  if (role === 'organiser' && !makesOrganisers) return [null, phrase('participantFile.onlyRoleColumn')];
  return [role];
}

type PersonReader = (
  row: TableRow,
  address: { email: string; name: string },
) => { person: ListedPerson; notes: Text[] };

/** Reads the people of one table. A profile value that is not understood is noted at its first row only. */
export function personReader(table: ParticipantTable, forumInterests: string[]): PersonReader {
  const { headers, columns, fields } = table;
  // In a registration form, people describe themselves.
  const makesOrganisers =
    headers[columns.role ?? -1]?.toLowerCase() === 'role' || (columns.role === 1 && isOwnExport(headers));
  const groupColumns = columnsOf(fields, 'groups');
  const readProfile = profileCellReader(forumInterests);
  const noted = new Set<string>();

  return (row, address) => {
    const cell = (field: ParticipantField): string => cellAt(row, columns[field]);
    const [role, roleNote] = roleIn(cell('role'), makesOrganisers);
    const notes = roleNote ? [roleNote] : [];
    const { name, address: inName } = withoutAddress(nameIn(row, table) || address.name);
    if (inName) notes.push(phrase('participantFile.addressAsName'));

    const { details, unread } = readProfile({
      country: cell('country'),
      languages: cell('languages'),
      link: cell('link'),
      interests: cell('interests'),
    });
    for (const { field, text } of unread) {
      if (noted.has(`${field} ${text}`)) continue;
      noted.add(`${field} ${text}`);
      notes.push(
        phrase('participantFile.unread', { field: phrase(FIELD_LABELS[field]), value: excerptOf(text) }),
      );
    }
    const groups = [
      ...groupColumns.flatMap((column) => cellAt(row, column).split(/[;\n]/)),
      cell('ticketType'),
    ]
      .flatMap((group) => fitted(group, GROUP_LIMITS.name) ?? [])
      .filter((group) => /[\p{L}\p{N}]/u.test(group));
    const code = fitted(cell('ticketCode'), LONGEST_CODE);

    const person: ListedPerson = {
      row: row.number,
      email: address.email,
      role,
      name: fitted(name, TEXT_LIMITS.name),
      organisation: fitted(cell('organisation'), TEXT_LIMITS.organisation),
      title: isHonorific(cell('title')) ? null : fitted(cell('title'), TEXT_LIMITS.jobTitle),
      ...(Object.keys(details).length > 0 && { details: toDetailsColumns(details) }),
      ...(groups.length > 0 && { groups }),
      ...(code && { ticketCodes: [code] }),
    };
    return { person, notes };
  };
}
