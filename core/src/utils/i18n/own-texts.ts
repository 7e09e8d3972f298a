import type { Translatable, Translated } from '../../types/translations';

const languagePart = (tag: string): string => tag.toLowerCase().split(/[-_]/)[0] ?? '';

/** The one of the forum's languages that a tag stands for: the same tag, or else the same language. */
export const matchLocale = (locales: readonly string[], tag: string): string | undefined =>
  locales.find((locale) => locale.toLowerCase() === tag.toLowerCase()) ??
  locales.find((locale) => languagePart(locale) === languagePart(tag));

/** The language whose translations a reader gets. Undefined where they read the plain fields. */
export function translationLocale(
  locales: readonly string[] | undefined,
  reader: string | null | undefined,
): string | undefined {
  const locale = matchLocale(locales ?? [], reader ?? '');
  return locale === locales?.[0] ? undefined : locale;
}

/**
 * Puts each translation in place of its plain field, for a `locale` from `translationLocale`.
 * Without one it gives the same object.
 */
export function inLocale<Row extends Translatable>(row: Row, locale: string | undefined): Row & Translated {
  const texts = Object.entries((locale && row.translations?.[locale]) || {}).filter(
    ([field]) => field in row,
  );
  if (texts.length === 0) return row;
  const untranslated = Object.fromEntries(texts.map(([field]) => [field, row[field as keyof Row]]));
  return { ...row, ...Object.fromEntries(texts), untranslated };
}

/** Undoes `inLocale`. */
export function asWritten<Row extends object>(row: Row): Row {
  const { untranslated, ...shown } = row as Row & Translated;
  return untranslated ? ({ ...shown, ...untranslated } as Row) : row;
}

/** These fields in every language, for a search that finds any of them. */
export function inEveryLocale<Row extends Translated>(
  row: Row | undefined,
  ...fields: (keyof Row & string)[]
): string {
  if (!row) return '';
  const versions: Record<string, unknown>[] = [
    { ...(row as object), ...row.untranslated },
    ...Object.values(row.translations ?? {}),
  ];
  return versions.flatMap((texts) => fields.flatMap((field) => texts[field] ?? [])).join(' ');
}
