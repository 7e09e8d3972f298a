import { expect, test } from 'vitest';
import { SERVER_CATALOGUES } from './generated/server-catalogues';
import { chooseLocale, languageOf } from './locale';
import { Wording } from './wording';

const wording = (locale) =>
  new Wording({ locale, zone: 'Europe/Brussels', messages: SERVER_CATALOGUES[languageOf(locale)!] });
const at = Date.parse('2027-05-04T13:30:00Z');
const plain = (text) => text.replace(/\s/g, ' ').replace(/[\u2068\u2069\u200f]/g, '');

test.each([
  ['en', 'Tue 4 May, 15:30'],
  ['en-US', 'Tue, May 4, 3:30 PM'],
  ['fr-FR', 'mar. 4 mai, 15:30'],
  ['de-AT', 'Di., 4. Mai, 15:30'],
  ['ar-SA', 'الثلاثاء، 4 مايو، 3:30 م'],
  ['zh-Hans', '5月4日周二 15:30'],
])("%s reads a moment, in the forum's zone, as %s", (locale, text) => {
  expect(plain(wording(locale).say({ moment: at }))).toBe(text);
});

test('lists, numbers and order follow the language', () => {
  expect(wording('de').say({ all: ['A', 'B', 'C'] })).toBe('A, B und C');
  expect(wording('es').say({ oneOf: ['A', 'B'] })).toBe('A o B');
  expect(wording('de').number(12_345)).toBe('12.345');
  expect(['Raum 10', 'Zelt', 'Äther', 'Raum 2'].sort(wording('de').compare)).toEqual([
    'Äther',
    'Raum 2',
    'Raum 10',
    'Zelt',
  ]);
});

test('right-to-left text is isolated in a left-to-right sentence', () => {
  expect(wording('en').t('time.moment', { date: 'قاعة', time: '9' })).toBe('\u2068قاعة\u2069, 9');
});

test('a reader gets the first of their languages that is offered', () => {
  expect([['pl', 'fr-CA', 'en'], ['constructor', null], []].map(chooseLocale)).toEqual(['fr-CA', 'en', 'en']);
});
