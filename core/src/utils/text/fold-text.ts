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

/** Punctuation that people leave out when they search, as in O'Brien, RISC-V and Node.js. */
const PUNCTUATION = /[\p{Pd}'‘.,;:!?()/"“”„«»]+/gu;
const PHRASE = /["“”„«»]([^"“”„«»]+)["“”„«»]/g;

/** The words of a folded text that have punctuation inside, each written without it. */
export function joinedWords(folded: string): string[] {
  const pieces = folded.split(/\s+/).map((word) => word.split(PUNCTUATION).filter(Boolean));
  return pieces.filter(({ length }) => length > 1).map((parts) => parts.join(''));
}

/** A text prepared for `searchWords` to be found in. */
export function searchableText(text: string): string {
  const folded = foldText(text);
  return [folded, ...joinedWords(folded)].join(' ');
}

/** The same for long text. It takes more memory, and a fraction of the time. */
export function searchableProse(text: string): string {
  const folded = foldText(text).replaceAll('\n', ' ');
  return `${folded}\n${folded.replace(/[-'.]/g, '')}`;
}

function piecesOf(word: string): string[] {
  const pieces = word.split(PUNCTUATION).filter(Boolean);
  const isAddress = word.includes('@');
  return isAddress || pieces.length === 0 ? [word] : pieces;
}

/** The folded words and quoted phrases of a search; a match holds them all. */
export function searchWords(query: string): string[] {
  const folded = foldText(query);
  const phrases = [...folded.matchAll(PHRASE)].map(([, phrase = '']) => phrase.trim().replace(/\s+/g, ' '));
  const words = folded.replace(PHRASE, ' ').split(/\s+/).flatMap(piecesOf);
  return [...phrases, ...words].filter(Boolean);
}
