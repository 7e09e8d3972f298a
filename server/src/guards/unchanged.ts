import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@core/types/errors';
import type { Translatable, Translations, TranslationsPatch } from '@core/types/translations';
import { patchedTexts } from '@core/utils/i18n/translation-changes';
import { phrase } from '@core/types/messages/phrase';

type Fields = Record<string, unknown>;

/** A request's times have been read as milliseconds, and an answer's are ISO 8601. */
const isStored = (wanted: unknown, stored: unknown): boolean =>
  isDeepStrictEqual(
    wanted,
    typeof wanted === 'number' && typeof stored === 'string' ? Date.parse(stored) : stored,
  );

/** Each text of each language counts as a field of its own. */
function replacesUnseenTranslation({ translations }: Translatable, wanted: Fields, base: Fields): boolean {
  if (!('translations' in base)) return false;
  const seen = base['translations'] as Translations | null;
  return patchedTexts(translations, wanted['translations'] as TranslationsPatch).some(
    ([locale, field, text]) => {
      const stored = translations?.[locale]?.[field] ?? '';
      return stored !== text && stored !== (seen?.[locale]?.[field] ?? '');
    },
  );
}

/**
 * Refuses an edit that would replace a value that its sender has not seen. Asking for what is stored
 * already replaces nothing, so an edit can be sent twice.
 *
 * `current` is the thing as the API shows it, read in the edit's transaction and under its lock.
 */
export function requireUnchanged(current: object, patch: object, base: Fields = {}): void {
  const [stored, wanted] = [current as Fields, patch as Fields];
  const changed = Object.keys(wanted).filter(
    (field) =>
      field !== 'translations' &&
      field in base &&
      field in stored &&
      !isDeepStrictEqual(base[field], stored[field]) &&
      !isStored(wanted[field], stored[field]),
  );
  if (replacesUnseenTranslation(current, wanted, base)) changed.push('translations');
  if (changed.length === 0) return;
  throw new Refusal(409, 'edit_conflict', phrase('refusal.editConflict'), {
    current: Object.fromEntries(changed.map((field) => [field, field in stored ? stored[field] : {}])),
  });
}
