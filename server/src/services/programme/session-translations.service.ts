import type { Translations, TranslationsPatch } from '@core/types/translations';
import {
  patchTranslations,
  translationChanges,
  translationsOfFields,
} from '@core/utils/i18n/translation-changes';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import {
  saveSessionTranslations,
  saveTrackTranslations,
  selectSessionIdsInTracks,
} from './session-translations.queries';
import { selectSessions } from './sessions.queries';

export { selectTrackTranslations as readTrackTranslations } from './session-translations.queries';

/**
 * Applies a patch to each session's translations. That of `track` is stored once, for every session of the track.
 * A translation makes no new version, so bookmarkers see no "Changed".
 */
export async function translateSessions(
  ctx: Context,
  tx: Tx,
  patches: ReadonlyMap<string, TranslationsPatch>,
): Promise<void> {
  await lockAgenda(tx);
  const [titled, described] = [[], []] as [string[], string[]];
  const tracks = new Map<string, Translations | undefined>();
  for (const { id, track, translations: before } of await selectSessions(tx, [...patches.keys()])) {
    const after = patchTranslations(before, patches.get(id));
    const changes = (field: string): Translations | undefined =>
      translationChanges(translationsOfFields(before, [field]), translationsOfFields(after, [field]));
    const [title, description, ofTrack] = ['title', 'description', 'track'].map(changes);
    if (title) titled.push(id);
    if (description) described.push(id);
    if (title || description)
      await saveSessionTranslations(tx, id, translationsOfFields(after, ['title', 'description']));
    if (track && ofTrack) {
      const soFar = tracks.has(track) ? tracks.get(track) : translationsOfFields(before, ['track']);
      tracks.set(track, patchTranslations(soFar, ofTrack));
    }
  }
  for (const [track, translations] of tracks) await saveTrackTranslations(tx, track, translations);
  const inTracks = await selectSessionIdsInTracks(tx, [...tracks.keys()]);
  await recordChanges(ctx, tx, 'sessions', [...new Set([...titled, ...inTracks])]);
  await recordChanges(ctx, tx, 'sessionTexts', described);
}
