import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { languageOf } from '@core/utils/i18n/locale';

const MOST_RANGES = 30;

/** The most wanted tag of an `Accept-Language` header whose language is offered, if any. */
export function askedLocale(header: string | undefined): string | undefined {
  const ranges = (header ?? '').split(',', MOST_RANGES).map((range) => {
    const [tag = '', weight = 'q=1'] = range.split(';').map((part) => part.trim());
    return { tag, quality: Number(/^q=(.*)$/i.exec(weight)?.[1]) };
  });
  const wanted = ranges.filter(({ quality }) => quality > 0).sort((a, b) => b.quality - a.quality);
  return wanted.find(({ tag }) => languageOf(tag))?.tag;
}

/** The same, or else English. */
export const acceptedLocale = (header: string | undefined): string => askedLocale(header) ?? SOURCE_LANGUAGE;
