/** Accents, skin tones, variation selectors and flag tags, which all belong to the character before them. */
const ATTACHED = String.raw`[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}]*`;

// Intl.Segmenter would do this, but on Node 20 its time grows with the square of the text's length.
const CHARACTER = new RegExp(
  String.raw`\p{Regional_Indicator}{2}|.${ATTACHED}(?:\u200d\p{Extended_Pictographic}${ATTACHED})*`,
  'gsu',
);

/** The length of a text as its reader counts it: an emoji, or a letter with its accents, is one character. */
export const countCharacters = (text: string): number => text.match(CHARACTER)?.length ?? 0;

const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Whether a text shows nothing, such as one that holds only zero-width spaces. */
export const isBlank = (text: string): boolean => !VISIBLE.test(text);

/** Keeps one blank line of each run, and joins the lines after the `most`th to it with spaces. */
export function withFewLines(text: string, most: number): string {
  const lines = text
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => (isBlank(line) ? '' : line))
    .filter((line, index, all) => line || all[index - 1]);
  const rest = lines.splice(most - 1).filter(Boolean);
  return [...lines, rest.join(' ')].join('\n').trim();
}
