import { type Language, LANGUAGES, SOURCE_LANGUAGE } from '../../types/messages/languages';

/** The offered language that a BCP 47 tag belongs to, if any. */
export function languageOf(tag: string | null | undefined): Language | undefined {
  const [language = ''] = (tag ?? '').toLowerCase().split(/[-_]/);
  return Object.hasOwn(LANGUAGES, language) ? (language as Language) : undefined;
}

/** The first of a reader's tags whose language is offered, or else English. */
export const chooseLocale = (wanted: readonly (string | null | undefined)[]): string =>
  wanted.find((tag) => languageOf(tag)) ?? SOURCE_LANGUAGE;

/**
 * The tag that `Intl` is given: the language with the reader's region, which decides the order of a date and
 * 12 or 24 hours. Digits and the calendar are fixed, so that times match tickets and signs.
 */
export function formatLocale(tag: string): string {
  const language = languageOf(tag) ?? SOURCE_LANGUAGE;
  const named = languageOf(tag) && /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})(?:-|$)/i.exec(tag)?.[1];
  const region = named ? named.toUpperCase() : LANGUAGES[language].region;
  return `${language}${language === 'zh' ? '-Hans' : ''}-${region}-u-ca-gregory-nu-latn`;
}

/** The tag for a chosen language, with the region of the reader's device. */
export function localeFor(language: Language, deviceTags: readonly string[]): string {
  const region = deviceTags.map((tag) => /-([A-Z]{2}|\d{3})(?:-|$)/.exec(tag)?.[1]).find(Boolean);
  return region ? `${language}-${region}` : language;
}
