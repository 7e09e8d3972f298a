import { expect, test } from 'vitest';
import { initials } from './initials';

test.each([
  ['ada king lovelace', 'AL'],
  ['  Zoë  ', 'Z'],
  ['"Émile" (Ødegård)', 'ÉØ'],
  ['𠮷田 🎉', '𠮷'],
  ['', ''],
])('the initials of %j are %j', (name, letters) => {
  expect(initials(name)).toBe(letters);
});
