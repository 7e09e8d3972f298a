import type { Insertable, Updateable } from 'kysely';
import type { DeskFilter } from '@core/types/api/help-desk';
import type { Role } from '@core/types/fields';
import { searchWords } from '@core/utils/text/fold-text';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { contains } from '../../lib/db/contains';
import type { Db, Tables, Tx } from '../../types/database';
import type { Registrant } from '../../types/participant-list';
import { chunks } from '../../utils/collections/chunks';

export interface Search {
  text: string;
  /** Whether part of an address matches, or only the whole of one. */
  inAddresses: boolean;
  filter?: DeskFilter;
  offset: number;
  limit: number;
}

export async function selectRegistrants(db: Db, emails: string[]): Promise<Registrant[]> {
  const found = new Map<string, Registrant>();
  for (const chunk of chunks(emails)) {
    const rows = await db
      .selectFrom('participants')
      .leftJoin('users', 'users.email', 'participants.email')
      .leftJoin('suspensions', 'suspensions.email', 'participants.email')
      .select([
        'participants.email',
        'role',
        'doorVolunteer',
        'invitedAt',
        'invitation',
        'deskId',
        'deskSignInBy',
        'name',
        'displayName',
      ])
      .select(['users.id as userId', 'suspensions.email as suspension'])
      .select(({ fn }) => fn.coalesce('users.organisation', 'participants.organisation').as('organisation'))
      .where('participants.email', 'in', chunk)
      .execute();
    for (const { displayName, suspension, ...row } of rows) {
      // The registered name comes first: it is the one on the ticket, and its owner cannot change it.
      const name = row.name ?? (displayName || null);
      found.set(row.email, {
        ...row,
        name,
        doorVolunteer: row.doorVolunteer === 1,
        suspended: suspension !== null,
      });
    }
  }
  return emails.flatMap((email) => found.get(email) ?? []);
}

/** The addresses behind desk ids or user ids. */
export async function selectEmailsByIds(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('participants')
    .select('email')
    .where('deskId', 'in', ids)
    .union(db.selectFrom('users').select('email').where('id', 'in', ids))
    .execute();
  return rows.map(({ email }) => email);
}

export async function searchEmails(
  db: Db,
  { text, inAddresses, filter, offset, limit }: Search,
): Promise<string[]> {
  const words = searchWords(text).slice(0, DESK_LIMITS.searchWords);
  let query = db
    .selectFrom('participants')
    .select('email')
    .where(({ eb, and, or, ref }) => {
      const holds = (word: string): ReturnType<typeof or> =>
        or([contains(ref('searchText'), word), ...(inAddresses ? [contains(ref('email'), word)] : [])]);
      return or([and(words.map(holds)), eb('email', '=', text.toLowerCase())]);
    });
  if (filter === 'volunteer') query = query.where('doorVolunteer', '=', 1);
  else if (filter === 'suspended')
    query = query.where('email', 'in', db.selectFrom('suspensions').select('email'));
  else if (filter === 'signed-in') query = query.where('email', 'in', db.selectFrom('users').select('email'));
  else if (filter === 'not-signed-in')
    query = query.where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('users').select('id').whereRef('users.email', '=', 'participants.email'))),
    );
  else if (filter) query = query.where('role', '=', filter);
  const rows = await query.orderBy('searchText').orderBy('email').limit(limit).offset(offset).execute();
  return rows.map(({ email }) => email);
}

export const selectRoles = (db: Db): Promise<{ email: string; role: Role }[]> =>
  db.selectFrom('participants').select(['email', 'role']).orderBy('email').execute();

export async function selectActiveOrganisers(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('participants')
    .select('email')
    .where('role', '=', 'organiser')
    .where('email', 'not in', db.selectFrom('suspensions').select('email'))
    .execute();
  return rows.map(({ email }) => email);
}

export async function insertRegistrant(tx: Tx, row: Insertable<Tables['participants']>): Promise<void> {
  await tx.insertInto('participants').values(row).execute();
}

export async function updateRegistrant(
  tx: Tx,
  email: string,
  columns: Updateable<Tables['participants']>,
): Promise<void> {
  await tx.updateTable('participants').set(columns).where('email', '=', email).execute();
}

export async function selectSuspended(db: Db, emails: string[]): Promise<Set<string>> {
  const rows = await db.selectFrom('suspensions').select('email').where('email', 'in', emails).execute();
  return new Set(rows.map(({ email }) => email));
}

export async function insertSuspension(tx: Tx, email: string, createdAt: number): Promise<void> {
  await tx.insertInto('suspensions').values({ email, createdAt }).execute();
}

export async function deleteSuspension(tx: Tx, email: string): Promise<void> {
  await tx.deleteFrom('suspensions').where('email', '=', email).execute();
}
