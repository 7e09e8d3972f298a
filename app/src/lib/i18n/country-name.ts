import { wording } from './wording';

let names: { locale: string; display: Intl.DisplayNames } | undefined;

/** A country's name in the reader's language, from its ISO 3166 code. */
export function countryName(code: string): string {
  const { locale } = wording();
  if (names?.locale !== locale)
    names = { locale, display: new Intl.DisplayNames([locale], { type: 'region' }) };
  return names.display.of(code) ?? code;
}
