import { foldText } from '@core/utils/text/fold-text';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** Scripts written without spaces are matched letter by letter, and so are emoji. */
const STANDS_ALONE =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{Extended_Pictographic}]/gu;
const WORD = /[\p{L}\p{M}\p{N}\p{Extended_Pictographic}]+/gu;

const wordsOf = (text: string): string =>
  foldText(text.replace(INVISIBLE, '')).replace(STANDS_ALONE, ' $& ').match(WORD)?.join(' ') ?? '';

/** Tells whether a text holds one of the words or phrases, whole. A closing `*` stands for any ending. */
export function wordMatcher(entries: string[]): (text: string) => boolean {
  const needles = entries.flatMap((entry) => {
    const words = wordsOf(entry);
    return words ? [entry.endsWith('*') ? ` ${words}` : ` ${words} `] : [];
  });
  return (text) => {
    const haystack = needles.length > 0 ? ` ${wordsOf(text)} ` : '';
    return needles.some((needle) => haystack.includes(needle));
  };
}
