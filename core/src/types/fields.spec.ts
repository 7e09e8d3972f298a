import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCharacters } from './characters';
import { clearableText, requiredText, text } from './fields';
import { problem } from './messages/problem';

it.each(['\u200b', '\u2060 \u200d', '\u3164', '\u2800', '\ufe0f\n\u00ad'])('%j counts as empty', (blank) => {
  expect(requiredText(120).safeParse(blank).error?.issues).toMatchObject([
    { message: problem('validation.fillIn') },
  ]);
  expect(clearableText(120).parse(blank)).toBeNull();
});

it('counts characters as Unicode segments them', () => {
  const character = fc.constantFrom('a', ' ', 'e\u0301', '山', '😀', '👍🏽', '🇫🇷', '❤️', '👩‍👩‍👧', '1️⃣', '\n');
  const segmenter = new Intl.Segmenter('en');
  const property = fc.property(fc.array(character), (characters) => {
    const typed = characters.join('');
    expect(countCharacters(typed)).toBe([...segmenter.segment(typed)].length);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('takes as many emoji as letters, but no endless pile of accents', () => {
  const fits = (value) => text(280).safeParse(value).success;
  expect(['👍🏽'.repeat(280), '👍🏽'.repeat(281), 'e' + '\u0301'.repeat(5000)].map(fits)).toEqual([
    true,
    false,
    false,
  ]);
});

it('keeps every word of a short text on at most twelve lines, and leaves a page as it is', () => {
  expect(text(500).parse(`Top${'\n'.repeat(490)}End`)).toBe('Top\n\nEnd');
  const words = Array.from({ length: 56 }, (_, index) => String(index));
  const stored = text(280).parse(words.join('\n'));
  expect(stored.split('\n')).toHaveLength(12);
  expect(stored.split(/\s/)).toEqual(words);
  expect(text(20_000).parse(words.join('\n'))).toBe(words.join('\n'));
});
