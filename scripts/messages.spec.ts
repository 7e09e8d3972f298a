import { expect, test } from 'vitest';
import { checkCatalogue } from './messages/check';
import { isolated, pseudo } from './messages/syntax';

const entry = (message: string, key = 'a.b') => ({ key, bundle: 'app' as const, message, file: 'a.json' });
const source = [entry('{name} has {count, plural, one {# seat} other {# seats}}')];

test.each([
  ['fr', [], 'fr: a.b is missing'],
  [
    'fr',
    [entry("{count, plural, one {#} other {#}} de l'{name} d'ici")],
    'has the parameters (count) and needs (count, name)',
  ],
  ['ar', [entry('{name} {count, plural, one {#} other {#}}')], 'lacks the plural forms few, many, two, zero'],
  ['de', [entry('{name} {count, plural, one {#}')], 'a.json: a.b: '],
  [
    'zh',
    [entry('{name} {count, plural, other {#}}'), entry('x', 'a.old')],
    'a.old is not in this file in English',
  ],
] as const)('a faulty %s catalogue is refused: %#', (language, entries, problem) => {
  expect(checkCatalogue(language, [...entries], source)).toEqual([expect.stringContaining(problem)]);
});

test('a complete catalogue passes', () => {
  expect(
    checkCatalogue('es', [entry('{name}: {count, plural, one {# plaza} other {# plazas}}')], source),
  ).toEqual([]);
});

test('rewriting a message keeps its parameters and plurals', () => {
  expect(pseudo(source[0]!.message)).toBe('{name} ĥášš {count, plural, one {# šéáţţţ} other {# šéáţššš}}');
  expect(isolated('{n, plural, one {one} other {# {name}}}')).toBe(
    '{n, plural, one {one} other {# \u2068{name}\u2069}}',
  );
});
