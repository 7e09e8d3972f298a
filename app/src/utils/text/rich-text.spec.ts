import fc from 'fast-check';
import { expect, it } from 'vitest';
import { excerptOf, parseRichText } from './rich-text';

const links = (text: string) =>
  parseRichText(text).flatMap(({ items }) => items.flat().flatMap(({ href }) => href ?? []));

it('keeps paragraphs, line breaks and lists', () => {
  expect(parseRichText('One\ntwo\n\nBring:\n- a\n- b\n\n3. c\n\n4. d\n-5 degrees')).toEqual([
    { kind: 'paragraph', items: [[{ text: 'One\ntwo' }]] },
    { kind: 'paragraph', items: [[{ text: 'Bring:' }]] },
    { kind: 'bullets', items: [[{ text: 'a' }], [{ text: 'b' }]] },
    { kind: 'numbers', markers: ['3.', '4.'], items: [[{ text: 'c' }], [{ text: 'd' }]] },
    { kind: 'paragraph', items: [[{ text: '-5 degrees' }]] },
  ]);
});

it('finds links without the punctuation around them', () => {
  expect(
    links(
      'See https://a.org/x. Or (https://b.org), https://c.org/Go_(game) and [this](https://d.org/a_(b)).',
    ),
  ).toEqual(['https://a.org/x', 'https://b.org', 'https://c.org/Go_(game)', 'https://d.org/a_(b)']);
});

it('links to nothing but the web and mail, whatever the text', () => {
  const piece = fc.constantFrom(
    '[',
    ']',
    '(',
    ')',
    '](',
    'javascript:',
    'data:',
    'https://',
    'mailto:',
    'a',
    ' ',
    '\n',
    '<b>',
    '- ',
    '.',
  );
  const property = fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
    for (const href of links(pieces.join(''))) expect(href).toMatch(/^(https:\/\/|mailto:)/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('gives an excerpt with no markup, whose lines stay apart', () => {
  expect(
    excerptOf('Network: Forum\nPassword: tide\n\nSee [the map](https://example.org/map).\nBring:\n- a\n- b'),
  ).toBe('Network: Forum · Password: tide · See the map. Bring: a · b');
  expect(excerptOf('word '.repeat(500))).toHaveLength(240);
});

it('keeps the numbers that were typed, in the text and in its excerpt', () => {
  const text = '71) Harbour\n95) Old town\n\nDates:\n5. January\n7. January';
  expect(parseRichText(text).flatMap(({ markers }) => markers ?? [])).toEqual(['71)', '95)', '5.', '7.']);
  expect(excerptOf(text)).toBe('71) Harbour · 95) Old town · Dates: 5. January · 7. January');
});

it('links an address that starts with www', () => {
  expect(parseRichText('See www.example.org/map. Awww.')[0]!.items[0]).toEqual([
    { text: 'See ' },
    { text: 'www.example.org/map', href: 'https://www.example.org/map' },
    { text: '. Awww.' },
  ]);
});
