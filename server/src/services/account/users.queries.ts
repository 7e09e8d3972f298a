import type { Updateable } from 'kysely';
import type { Me } from '@core/types/api/account';
import { toIso } from '@core/utils/time/forum-time';
import { hashSecret, newId, newSecret } from '../../lib/crypto/ids';
import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tables, Tx } from '../../types/database';
import type { Bit } from '../../types/tables/columns';
import { chunks } from '../../utils/collections/chunks';
import { imageUrl } from '../images/images.service';
import type { DetailsColumns } from '../../types/tables/account';
import { DETAILS_COLUMNS, readDetails } from '../../utils/account/details-columns';

export interface Registration extends DetailsColumns {
  registrationId: string;
  email: string;
  name: string | null;
  title: string | null;
  organisation: string | null;
  directoryVisibleAtFirst: Bit;
  meetingsEnabledAtFirst: Bit;
  suspendedAt: number | null;
}

export function selectRegistration(db: Db, email: string): Promise<Registration | undefined> {
  return db
    .selectFrom('participants')
    .leftJoin('suspensions', 'suspensions.email', 'participants.email')
    .select([
      'participants.email',
      'registrationId',
      'name',
      'title',
      'organisation',
      ...DETAILS_COLUMNS,
      'directoryVisibleAtFirst',
      'meetingsEnabledAtFirst',
      'suspensions.createdAt as suspendedAt',
    ])
    .where('participants.email', '=', email)
    .executeTakeFirst();
}

/** Creates the account, with what the participant list knows, unless there is one. */
export async function ensureUser(
  tx: Tx,
  person: Registration,
  now: number,
): Promise<{ id: string; created: boolean }> {
  const { email, name, title, organisation, country, languages, link, interests } = person;
  const fresh = newId();
  const { id } = await tx
    .insertInto('users')
    .values({
      id: fresh,
      email,
      displayName: name ?? '',
      title,
      organisation,
      ...{ country, languages, link, interests },
      directoryVisible: person.directoryVisibleAtFirst,
      meetingsEnabled: person.meetingsEnabledAtFirst,
      pushAlias: newSecret(),
      createdAt: now,
    })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, created: id === fresh };
}

const readProfiles = batchedRead(
  (db, userIds) =>
    db
      .selectFrom('users')
      .innerJoin('participants', 'participants.email', 'users.email')
      .selectAll('users')
      .select(['role', 'doorVolunteer'])
      .where('users.id', 'in', userIds)
      .execute(),
  ({ id }) => [id],
);

export async function selectMe(db: Db, userId: string): Promise<Me | undefined> {
  const [row] = await readProfiles(db, [userId]);
  if (!row) return undefined;
  const { photoId, conductAcceptedAt, ...same } = row;
  return {
    ...same,
    ...readDetails(row),
    photoUrl: imageUrl(photoId),
    doorVolunteer: row.doorVolunteer === 1,
    directoryVisible: row.directoryVisible === 1,
    pushEnabled: row.pushEnabled === 1,
    meetingsEnabled: row.meetingsEnabled === 1,
    shareContact: row.shareContact === 1,
    profileComplete: row.profileComplete === 1,
    conductAccepted: conductAcceptedAt !== null,
    createdAt: toIso(row.createdAt),
  };
}

/** Locks the row, and gives it as it is after the update. */
export function updateUser(
  tx: Tx,
  id: string,
  columns: Updateable<Tables['users']>,
): Promise<{ email: string; photoId: string | null } | undefined> {
  return tx
    .updateTable('users')
    .set((row) => ({ ...columns, createdAt: row.ref('createdAt') }))
    .where('id', '=', id)
    .returning(['email', 'photoId'])
    .executeTakeFirst();
}

export async function insertDeletedAccount(
  tx: Tx,
  id: string,
  email: string,
  deletedAt: number,
): Promise<void> {
  await tx
    .insertInto('deletedAccounts')
    .values({ id: hashSecret(id), email, deletedAt })
    .execute();
}

export async function selectUserIds(db: Db, emails: string[]): Promise<string[]> {
  const ids: string[] = [];
  for (const chunk of chunks(emails)) {
    const users = await db.selectFrom('users').select('id').where('email', 'in', chunk).execute();
    ids.push(...users.map(({ id }) => id));
  }
  return ids;
}
