import type { Translatable, Translations, TranslationsPatch } from '@core/types/translations';
import { patchTranslations, withTranslations } from '@core/utils/i18n/translation-changes';

export const readTranslations = (column: string | null | undefined): Translations | undefined =>
  column ? (JSON.parse(column) as Translations) : undefined;

export const toTranslationsColumn = (translations: Translations | undefined): string | null =>
  translations ? JSON.stringify(translations) : null;

export const patchTranslationsColumn = (
  column: string | null | undefined,
  patch: TranslationsPatch | undefined,
): string | null => toTranslationsColumn(patchTranslations(readTranslations(column), patch));

/** A table's row with its `translations` as the API gives them. */
export const parseTranslations = <Row extends { translations: string | null }>({
  translations,
  ...row
}: Row): Omit<Row, 'translations'> & Translatable => ({
  ...row,
  ...withTranslations(readTranslations(translations)),
});
