import { expect, test } from 'vitest';
import { foldText, searchWords } from './fold-text';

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
