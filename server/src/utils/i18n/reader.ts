import type { Forum } from '@core/types/api/forum';
import { chooseLocale } from '@core/utils/i18n/locale';
import { translationLocale } from '@core/utils/i18n/own-texts';
import type { Wording } from '@core/utils/i18n/wording';
import { wordingFor } from './wording-for';

export type ForumLanguages = Pick<Forum, 'locales' | 'timezone'>;

/** How text that leaves the app is written for one person. */
export interface Reader {
  wording: Wording;
  /** Which of the organisers' translations they get; undefined for the plain fields. */
  translation: string | undefined;
}

/** Someone with no locale, or with one that is not offered, reads the forum's first language that is offered. */
export const readerOf = (
  { locales, timezone }: ForumLanguages,
  locale: string | null | undefined,
): Reader => ({
  wording: wordingFor(chooseLocale([locale, ...locales]), timezone),
  translation: translationLocale(locales, locale),
});
