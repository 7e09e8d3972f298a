import type { Translations } from '@core/types/translations';
import { inChunks, upsertRows } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import { idsOf } from '../../utils/collections/patches';
import { readTranslations, toTranslationsColumn } from '../../utils/db/translations-column';

/** By the track's name in the first language. */
export async function selectTrackTranslations(db: Db): Promise<Map<string, Translations | undefined>> {
  const rows = await db.selectFrom('tracks').selectAll().execute();
  return new Map(rows.map(({ id, translations }) => [id, readTranslations(translations)]));
}

export async function saveTrackTranslations(
  tx: Tx,
  track: string,
  translations: Translations | undefined,
): Promise<void> {
  const column = toTranslationsColumn(translations);
  if (column) await upsertRows(tx, 'tracks', [{ id: track, translations: column }]);
  else await tx.deleteFrom('tracks').where('id', '=', track).execute();
}

export async function saveSessionTranslations(
  tx: Tx,
  id: string,
  translations: Translations | undefined,
): Promise<void> {
  const column = toTranslationsColumn(translations);
  await tx.updateTable('sessions').set({ translations: column }).where('id', '=', id).execute();
}

export async function selectSessionIdsInTracks(db: Db, tracks: string[]): Promise<string[]> {
  return idsOf(
    await inChunks(tracks, (chunk) =>
      db.selectFrom('sessions').select('id').where('track', 'in', chunk).execute(),
    ),
  );
}
