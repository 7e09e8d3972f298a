import { expect, it } from 'vitest';
import { linesToLinks, linksToLines } from './link-lines';
import { byTier } from './tiers';

it('lists tiers where their first partners stand, whatever their case, and no tier last', () => {
  const partners = [null, 'Gold', 'Silver', 'gold'].map((tier, id) => ({ id, tier }));
  const tiers = byTier(partners as never).map(({ name, partners }) => [name, partners.map(({ id }) => id)]);
  expect(tiers).toEqual([
    ['Gold', [1, 3]],
    ['Silver', [2]],
    [null, [0]],
  ]);
});

it('reads one link from each line, and writes them back', () => {
  const links = linesToLinks(' Our jobs  example.org/jobs\n\nhttps://example.org ');
  expect(links).toEqual([
    { title: 'Our jobs', url: 'example.org/jobs' },
    { title: '', url: 'https://example.org' },
  ]);
  expect(linesToLinks(linksToLines(links))).toEqual(links);
});
