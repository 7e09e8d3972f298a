// Reads, deletes and erases people's rows as the table classes say, so that a new table needs no code here.
import { sql, type Expression, type Kysely, type SqlBool } from 'kysely';
import type { Row } from '../../types/backup';
import type { Db, Tx } from '../../types/database';
import type { Identity, PersonalTable, PersonLink } from '../../types/personal-data';
import { TABLE_CLASSES } from '../../utils/privacy/table-classes';
import { hashSecret } from '../crypto/ids';

/** These go last, since emptying a table directly is several times quicker than cascading into it. */
const REFERRED_TO = ['users', 'participants'];

export const PERSONAL_TABLES = Object.entries<'impersonal' | PersonalTable<string>>(TABLE_CLASSES)
  .flatMap(([table, tableClass]) => (tableClass === 'impersonal' ? [] : [{ table, ...tableClass }]))
  .sort((a, b) => REFERRED_TO.indexOf(a.table) - REFERRED_TO.indexOf(b.table));

export type TableLink = PersonLink<string> & { table: string };

export const PERSON_LINKS: TableLink[] = PERSONAL_TABLES.flatMap(({ table, links }) =>
  links.map((link) => ({ table, ...link })),
);

const untyped = (db: Db): Kysely<Record<string, Row>> => db as unknown as Kysely<Record<string, Row>>;

export async function selectIdentities(db: Db, emails: string[]): Promise<Identity[]> {
  const rows = await db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['participants.email', 'registrationId', 'users.id as userId', 'photoId'])
    .where('participants.email', 'in', emails)
    .execute();
  return rows.map((row) => ({
    ...row,
    emailDigest: hashSecret(row.email),
    userDigest: row.userId && hashSecret(row.userId),
  }));
}

const valuesOf = ({ holds }: TableLink, people: Identity[]): string[] =>
  people.flatMap((person) => person[holds] ?? []);

function namesAnyOf({ column, inside }: TableLink, values: string[]): Expression<SqlBool> {
  const ref = sql.ref(column);
  if (!inside) return sql`${ref} in (${sql.join(values)})`;
  const parts = inside === 'json' ? values.map((value) => JSON.stringify(value)) : values;
  const tests = parts.map((part) => sql`replace(${ref}, ${part}, '') <> ${ref}`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

/** The rows that name this person through one link. */
export async function selectLinkedRows(db: Db, link: TableLink, person: Identity): Promise<Row[]> {
  const values = valuesOf(link, [person]);
  if (values.length === 0) return [];
  return untyped(db).selectFrom(link.table).selectAll().where(namesAnyOf(link, values)).execute();
}

/** Removes what lasts as long as the accounts at these addresses, or also what lasts as long as their registrations. */
export async function removePersonalRows(
  tx: Tx,
  emails: string[],
  ending: 'account' | 'registration',
): Promise<void> {
  const people = await selectIdentities(tx, emails);
  for (const link of PERSON_LINKS) {
    const values = valuesOf(link, people);
    if ((link.until !== 'account' && link.until !== ending) || values.length === 0) continue;
    const named = namesAnyOf(link, values);
    if (link.removal === 'delete') await untyped(tx).deleteFrom(link.table).where(named).execute();
    else await untyped(tx).updateTable(link.table).set(link.column, null).where(named).execute();
  }
}

async function eraseTable(tx: Tx, table: string, { links, erasure }: PersonalTable<string>): Promise<void> {
  const deletion = untyped(tx).deleteFrom(table);
  if (erasure === 'empty') {
    await deletion.execute();
  } else if (erasure === 'unlink') {
    const cleared = Object.fromEntries(links.map(({ column }) => [column, null]));
    await untyped(tx).updateTable(table).set(cleared).execute();
  } else if (erasure === 'photos') {
    const photos = tx.selectFrom('users').select('photoId');
    for (const { column } of links) await deletion.where(column, 'in', photos).execute();
  } else {
    const kept = Object.entries(erasure.emptyExcept).map(([column, values]) =>
      values ? sql`${sql.ref(column)} in (${sql.join(values)})` : sql`${sql.ref(column)} is null`,
    );
    await deletion.where(sql<SqlBool>`(${sql.join(kept, sql` and `)}) is not true`).execute();
  }
}

export async function erasePersonalRows(tx: Tx): Promise<void> {
  for (const { table, ...tableClass } of PERSONAL_TABLES) await eraseTable(tx, table, tableClass);
}
