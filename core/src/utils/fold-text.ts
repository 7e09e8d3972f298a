/** Letters that Unicode does not decompose, and what people type for them. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Indic and Thai marks are letters' vowels, and stay.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;

/** Text as searches compare it: without case or accents, in any script. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN[letter] ?? letter);

/** The folded words of a search; a match holds them all. */
export const searchWords = (query: string): string[] => foldText(query).split(/\s+/).filter(Boolean);
