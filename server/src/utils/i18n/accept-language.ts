import { chooseLocale } from '@core/utils/i18n/locale';

const MOST_RANGES = 30;

/** The most wanted tag of an `Accept-Language` header whose language is offered, or else English. */
export function acceptedLocale(header: string | undefined): string {
  const ranges = (header ?? '').split(',', MOST_RANGES).map((range) => {
    const [tag = '', weight = 'q=1'] = range.split(';').map((part) => part.trim());
    return { tag, quality: Number(/^q=(.*)$/i.exec(weight)?.[1]) };
  });
  const wanted = ranges.filter(({ quality }) => quality > 0).sort((a, b) => b.quality - a.quality);
  return chooseLocale(wanted.map(({ tag }) => tag));
}
