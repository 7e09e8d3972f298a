import type { Translations } from '@core/types/translations';
import { fromTexts, textsOf } from '@core/utils/i18n/translation-changes';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { TranslationWrite } from '../../types/import-plan';
import { patchTranslationsColumn } from '../../utils/db/translations-column';
import { changeRooms, readRooms } from '../programme/rooms.service';
import { translateSessions } from '../programme/session-translations.service';
import { changeSpeakers, readSpeakers } from '../programme/speakers.service';

type Patches = Map<string, Translations>;
type Row = { id: string; translations: string | null };

function patchesOf(writes: TranslationWrite[], wanted: TranslationWrite['kind']): Patches {
  const patches: Patches = new Map();
  for (const { kind, id, patch } of writes)
    if (kind === wanted) patches.set(id, fromTexts([...textsOf(patches.get(id)), ...textsOf(patch)]));
  return patches;
}

const patchedRows = (rows: Row[], patches: Patches): Row[] =>
  rows.map(({ id, translations }) => ({
    id,
    translations: patchTranslationsColumn(translations, patches.get(id)),
  }));

/** Call it once the plan's sessions, rooms and speakers exist. Those that were deleted by hand are passed over. */
export async function applyTranslations(ctx: Context, tx: Tx, writes: TranslationWrite[]): Promise<void> {
  if (writes.length === 0) return;
  const [rooms, speakers] = [patchesOf(writes, 'room'), patchesOf(writes, 'speaker')];
  await changeRooms(ctx, tx, { patch: patchedRows(await readRooms(tx, [...rooms.keys()]), rooms) });
  await changeSpeakers(ctx, tx, {
    patch: patchedRows(await readSpeakers(tx, [...speakers.keys()]), speakers),
  });
  await translateSessions(ctx, tx, patchesOf(writes, 'session'));
}
