import { expect, test } from 'vitest';
import { foldText, searchableText, searchWords } from './fold-text';

test.each([
  ['Zoë MÜLLER', 'zoe muller'],
  ['Łukasz Søren Straße', 'lukasz soren strasse'],
  ['İSTANBUL Işık', 'istanbul isik'],
  ['ΟΔΥΣΣΕΎΣ', 'οδυσσευσ'],
  ['Ёлкин', 'елкин'],
  ['ＡＢＣ 山田', 'abc 山田'],
  ['किरण', 'किरण'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('a search is split on any white space', () => {
  expect(searchWords('  José\u3000Ruiz ')).toEqual(['jose', 'ruiz']);
});

test.each([
  ['obrien', 'Niamh O’Brien', true],
  ["o'brien", 'Niamh OBrien', true],
  ['riscv', 'Booting RISC-V boards', true],
  ['risc v', 'Booting RISC-V boards', true],
  ['nodejs', 'Node.js at scale', true],
  ['"open source"', 'Funding open source', true],
  ['“open source” funding', 'Funding open source', true],
  ['"open source"', 'The source is open', false],
  ['"open sou', 'Funding open source', true],
  ['c++', 'Modern C', false],
  ['ann@example.org', 'anna.lee@example.org', false],
  ['?', 'No question mark', false],
])('%s in %s: %s', (query, text, found) => {
  expect(searchWords(query).every((word) => searchableText(text).includes(word))).toBe(found);
});
