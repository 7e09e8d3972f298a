import type { Role } from '@core/types/fields';
import { hashSecret } from '../../lib/crypto/ids';
import type { Db } from '../../types/database';
import { batchedRead } from '../../lib/db/batched-read';
import type { Bit } from '../../types/tables/columns';
import type { View } from '../../types/visibility';
import { batchedReadInView } from '../programme/view-reads.service';
import { commonPartOf, visibleSpeakers } from '../programme/visibility.service';
import type { DetailsColumns } from '../../types/tables/account';

export interface PersonRow extends DetailsColumns {
  id: string;
  registrationId: string;
  email: string;
  displayName: string;
  title: string | null;
  organisation: string | null;
  bio: string | null;
  photoId: string | null;
  role: Role;
  directoryVisible: Bit;
  profileComplete: Bit;
  meetingsEnabled: Bit;
  shareContact: Bit;
  /** The linked speaker, even a hidden one. Pass the row through `asSeenIn` before returning it to a client. */
  speakerId: string | null;
  suspendedAt: number | null;
}

const readSpeakerLinks = batchedReadInView(
  (db, emails, view) =>
    visibleSpeakers(db, view).select(['email', 'id']).where('email', 'in', emails).orderBy('id').execute(),
  ({ email }) => [email],
);

/** The speaker in a view that each of these addresses is linked to. */
export async function selectSpeakerLinks(
  db: Db,
  emails: string[],
  view: View,
): Promise<Map<string | null, string>> {
  // Most speakers are seen by everyone, and that read is shared whatever groups the callers are in.
  const common = await readSpeakerLinks(db, emails, commonPartOf(view));
  const links = new Map(common.map(({ email, id }) => [email, id]));
  const others = emails.filter((email) => !links.has(email));
  for (const { email, id } of await readSpeakerLinks(db, others, view)) links.set(email, id);
  return links;
}

export const selectPersons = batchedRead<PersonRow>(
  (db, ids) =>
    db
      .selectFrom('users')
      .innerJoin('participants', 'participants.email', 'users.email')
      .leftJoin('suspensions', 'suspensions.email', 'users.email')
      .select([
        'users.id',
        'participants.registrationId',
        'users.email',
        'displayName',
        'users.title',
        'users.organisation',
        'bio',
        'photoId',
      ])
      .select(['role', 'directoryVisible', 'profileComplete', 'meetingsEnabled', 'shareContact'])
      .select(['users.country', 'users.languages', 'users.link', 'users.interests'])
      .select('suspensions.createdAt as suspendedAt')
      .select(({ selectFrom }) =>
        selectFrom('speakers')
          .select('speakers.id')
          .whereRef('speakers.email', '=', 'users.email')
          .limit(1)
          .as('speakerId'),
      )
      .where('users.id', 'in', ids)
      .execute(),
  ({ id }) => [id],
);

/** A registration, with the id of its present account if it has one. */
export interface AccountHolder {
  email: string;
  name: string | null;
  userId: string | null;
}

/** The registration that has this account, or had it. A deleted one is found by its old id or by that id's hash. */
export function selectHolderOf(db: Db, userId: string): Promise<AccountHolder | undefined> {
  const emails = db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .unionAll(
      db
        .selectFrom('deletedAccounts')
        .select('email')
        .where('id', 'in', [userId, hashSecret(userId)]),
    );
  return db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['participants.email', 'name', 'users.id as userId'])
    .where('participants.email', 'in', emails)
    .executeTakeFirst();
}

/** Organisers who have an account and are not suspended. */
export async function selectOrganiserIds(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('participants')
    .innerJoin('users', 'users.email', 'participants.email')
    .select('users.id')
    .where('role', '=', 'organiser')
    .where('users.email', 'not in', db.selectFrom('suspensions').select('suspensions.email'))
    .execute();
  return rows.map(({ id }) => id);
}
