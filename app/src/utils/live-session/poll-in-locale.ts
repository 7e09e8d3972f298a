import type { Poll } from '@core/types/api/polls';
import { optionField } from '@core/types/limits/translations';
import { inLocale } from '@core/utils/i18n/own-texts';

/** Like `inLocale`, with the options too. */
export function pollInLocale<Shown extends Poll>(poll: Shown, locale: string | undefined): Shown {
  const texts = locale && poll.translations?.[locale];
  if (!texts) return poll;
  const options = poll.options.map(({ id, text }, index) => ({
    id,
    text: texts[optionField(index)] ?? text,
  }));
  return { ...inLocale(poll, locale), options };
}
