import { expect, it } from 'vitest';
import { wordMatcher } from './held-words';

const holds = wordMatcher(['ass', 'free money', 'crypto*', 'Straße', '賭博', '🖕', '*', '.*']);

it.each([
  'You ASS!',
  'a\u200bss',
  'ａｓｓ',
  'free,  money',
  'cryptocurrency',
  'STRASSE',
  '这是賭博网站',
  'ok🖕🏽',
])('holds %s', (text) => {
  expect(holds(text)).toBe(true);
});

it.each(['A class assignment', 'free the money', 'encrypto', '博物館', '👍', '...'])(
  'lets %s through',
  (text) => {
    expect(holds(text)).toBe(false);
  },
);
