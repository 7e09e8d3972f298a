import type { Translatable, Translations, TranslationsPatch } from '../../types/translations';

export type TranslatedText = [locale: string, field: string, text: string];

export const textsOf = (translations: TranslationsPatch | undefined): TranslatedText[] =>
  Object.entries(translations ?? {}).flatMap(([locale, texts]) =>
    Object.entries(texts ?? {}).flatMap(([field, text]): TranslatedText[] =>
      text === undefined ? [] : [[locale, field, text ?? '']],
    ),
  );

/** A later text replaces an earlier one. Keys are sorted, so that equal translations have equal JSON. */
export function fromTexts(texts: readonly TranslatedText[]): Translations {
  const translations: Translations = {};
  const keyOf = ([locale, field]: TranslatedText): string => `${locale} ${field}`;
  const sorted = [...texts].sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
  for (const [locale, field, text] of sorted) (translations[locale] ??= {})[field] = text;
  return translations;
}

/** Without empty texts, and undefined if none is left. */
function tidy(texts: TranslatedText[]): Translations | undefined {
  const filled = textsOf(fromTexts(texts)).filter(([, , text]) => text !== '');
  return filled.length > 0 ? fromTexts(filled) : undefined;
}

/** Each text that a patch sets. Those that it removes are empty. */
export const patchedTexts = (
  stored: Translations | undefined,
  patch: TranslationsPatch | undefined,
): TranslatedText[] => [
  ...textsOf(stored).flatMap(([locale, field]): TranslatedText[] =>
    patch?.[locale] === null ? [[locale, field, '']] : [],
  ),
  ...textsOf(patch),
];

export const patchTranslations = (
  stored: Translations | undefined,
  patch: TranslationsPatch | undefined,
): Translations | undefined => tidy([...textsOf(stored), ...patchedTexts(stored, patch)]);

/** The patch that turns `before` into `after`, if they differ. */
export function translationChanges(
  before: Translations | undefined,
  after: Translations | undefined,
): Translations | undefined {
  const cleared = textsOf(before).map(([locale, field]): TranslatedText => [locale, field, '']);
  const changes = textsOf(fromTexts([...cleared, ...textsOf(after)])).filter(
    ([locale, field, text]) => text !== (before?.[locale]?.[field] ?? ''),
  );
  return changes.length > 0 ? fromTexts(changes) : undefined;
}

export const translationsOfFields = (
  translations: Translations | undefined,
  fields: readonly string[],
): Translations | undefined => tidy(textsOf(translations).filter(([, field]) => fields.includes(field)));

/** To spread into a row, which has no such key while there are none. */
export const withTranslations = (translations: Translations | undefined): Translatable =>
  translations ? { translations } : {};
