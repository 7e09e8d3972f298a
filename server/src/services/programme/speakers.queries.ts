import type { Speaker } from '@core/types/api/agenda';
import type { Collections } from '@core/types/collections';
import { translationsOfFields, withTranslations } from '@core/utils/i18n/translation-changes';
import { inChunks, withIds } from '../../lib/db/bulk';
import type { StoredSpeaker } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { idsOf } from '../../utils/collections/patches';
import { imageUrl } from '../images/images.service';
import type { View } from '../../types/visibility';
import { visibleSpeakers } from './visibility.queries';
import { readTranslations } from '../../utils/db/translations-column';

/** Each speaker beside the linked person's account, unless that is suspended. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the joined tables.
const withAccounts = (db: Db, view: View) =>
  visibleSpeakers(db, view)
    .leftJoin('suspensions', 'suspensions.email', 'speakers.email')
    .leftJoin('users', (join) =>
      join.onRef('users.email', '=', 'speakers.email').on('suspensions.email', 'is', null),
    );

export async function selectSpeakers(db: Db, ids: string[] | null, view: View): Promise<Speaker[]> {
  const all = withAccounts(db, view)
    .select(({ fn }) => [
      'speakers.id',
      'speakers.name',
      'speakers.translations',
      fn.coalesce('speakers.title', 'users.title').as('title'),
      fn.coalesce('speakers.organisation', 'users.organisation').as('organisation'),
      fn.coalesce('users.photoId', 'speakers.photoId').as('photoId'),
      'users.id as userId',
    ])
    .orderBy('speakers.name')
    .orderBy('speakers.id');
  const rows = await withIds(ids, all, (chunk) => all.where('speakers.id', 'in', chunk));
  return rows.map(({ photoId, translations, ...speaker }) => ({
    ...speaker,
    photoUrl: imageUrl(photoId),
    ...withTranslations(
      translationsOfFields(readTranslations(translations), ['name', 'title', 'organisation']),
    ),
  }));
}

export async function selectBios(
  db: Db,
  ids: string[] | null,
  view: View,
): Promise<Collections['speakerTexts'][]> {
  const all = withAccounts(db, view).select([
    'speakers.id',
    'speakers.bio',
    'speakers.translations',
    'users.bio as ownBio',
  ]);
  const rows = await withIds(ids, all, (chunk) => all.where('speakers.id', 'in', chunk));
  return rows.flatMap(({ id, bio, ownBio, translations }) => {
    // The organisers' translations are of the bio that the person's own replaces.
    if (ownBio) return { id, bio: ownBio };
    const translated = translationsOfFields(readTranslations(translations), ['bio']);
    return bio || translated ? { id, bio, ...withTranslations(translated) } : [];
  });
}

export function selectStoredSpeakers(db: Db, ids: string[] | null): Promise<StoredSpeaker[]> {
  const all = db.selectFrom('speakers').selectAll();
  return withIds(ids, all, (chunk) => all.where('id', 'in', chunk));
}

export async function countSpeakers(db: Db, ids: string[]): Promise<number> {
  return (
    await inChunks(ids, (chunk) => db.selectFrom('speakers').select('id').where('id', 'in', chunk).execute())
  ).length;
}

export async function selectSpeakerIdsByEmail(db: Db, emails: string[]): Promise<string[]> {
  return idsOf(
    await inChunks(emails, (chunk) =>
      db.selectFrom('speakers').select('id').where('email', 'in', chunk).execute(),
    ),
  );
}

export async function selectRegistered(db: Db, emails: string[]): Promise<Set<string>> {
  const rows = await inChunks(emails, (chunk) =>
    db.selectFrom('participants').select('email').where('email', 'in', chunk).execute(),
  );
  return new Set(rows.map(({ email }) => email));
}

export async function selectLinkedSpeakerIds(db: Db): Promise<string[]> {
  return idsOf(await db.selectFrom('speakers').select('id').where('email', 'is not', null).execute());
}

export async function deleteSpeakerRow(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('speakers').where('id', '=', id).execute();
}
