import { wording } from './wording';

/** A language's name in the reader's language, such as "French". */
export function languageName(tag: string): string {
  const { locale } = wording();
  const name = new Intl.DisplayNames([locale], { type: 'language' }).of(tag) ?? tag;
  return name.charAt(0).toLocaleUpperCase(locale) + name.slice(1);
}
