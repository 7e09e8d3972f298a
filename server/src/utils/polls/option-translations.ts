import { optionField } from '@core/types/limits/translations';
import type { Translations } from '@core/types/translations';
import { fromTexts, textsOf, type TranslatedText } from '@core/utils/i18n/translation-changes';

type Options = readonly { text: string }[];

/** A translation follows its option to a new place, stays with one that is reworded, and goes with one that is removed. */
export function followOptions(
  translations: Translations | undefined,
  before: Options,
  after: Options,
): Translations {
  const placeIn = (options: Options, text: string | undefined): number =>
    options.findIndex((option) => option.text === text);
  const moves = new Map([['question', 'question']]);
  for (const [index, { text }] of after.entries()) {
    const was = placeIn(before, text);
    if (was >= 0) moves.set(optionField(was), optionField(index));
    else if (placeIn(after, before[index]?.text) < 0) moves.set(optionField(index), optionField(index));
  }
  return fromTexts(
    textsOf(translations).flatMap(([locale, field, text]): TranslatedText[] => {
      const moved = moves.get(field);
      return moved ? [[locale, moved, text]] : [];
    }),
  );
}
