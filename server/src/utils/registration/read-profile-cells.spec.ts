import { expect, it } from 'vitest';
import { profileCellReader } from './read-profile-cells';

const read = profileCellReader(['Ports, rivers', 'Énergie', 'Housing']);

it('reads names and codes, and reports what it leaves out', () => {
  expect(
    read({
      country: 'Allemagne',
      languages: 'English; Deutsch, pt-BR / Elvish',
      link: 'example.org/me',
      interests: 'energie, Golf; ports, rivers',
    }),
  ).toEqual({
    details: {
      country: 'DE',
      languages: ['en', 'de', 'pt'],
      link: 'https://example.org/me',
      interests: ['Ports, rivers', 'Énergie'],
    },
    unread: [
      { field: 'languages', text: 'Elvish' },
      { field: 'interests', text: 'Golf' },
    ],
  });
  const countries = ['no', 'U.S.A.', 'the Netherlands', 'Trinidad and Tobago', 'Côte d’Ivoire', 'Atlantis'];
  expect(countries.map((country) => read({ country }).details.country)).toEqual([
    'NO',
    'US',
    'NL',
    'TT',
    'CI',
    undefined,
  ]);
  expect(read({ country: ' ', link: '' })).toEqual({ details: {}, unread: [] });
});
