import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { idsOf } from '../../utils/collections/patches';
import { deleteImage } from '../images/images.service';
import { recordChanges } from '../sync/changes.service';
import { deleteAllSpeakers } from './speaker-erasure.queries';
import { selectLinkedSpeakerIds } from './speakers.queries';
import { publishSpeakers } from './speakers.service';

/** Kept speakers are unlinked from participants, and that change is synced to devices too. */
export async function eraseSpeakers(
  ctx: Context,
  tx: Tx,
  { keepSpeakers }: { keepSpeakers: boolean },
): Promise<void> {
  if (keepSpeakers) return publishSpeakers(ctx, tx, await selectLinkedSpeakerIds(tx));
  const { speakers, sessionIds } = await deleteAllSpeakers(tx);
  for (const { photoId } of speakers) await deleteImage(tx, photoId);
  await publishSpeakers(ctx, tx, idsOf(speakers));
  await recordChanges(ctx, tx, 'sessions', sessionIds);
}
