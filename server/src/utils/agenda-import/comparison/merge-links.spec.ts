import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeLinks } from './merge-links';

const link = fc.record({
  kind: fc.constant('web' as const),
  title: fc.constantFrom('A', 'B'),
  url: fc.constantFrom(...[1, 2, 3, 4, 5].map((page) => `https://example.org/${page}`)),
});
const links = fc.uniqueArray(link, { selector: ({ url }) => url, maxLength: 5 });

it('follows the file where no hand did anything, keeps hand edits, and settles after one import', () => {
  fc.assert(
    fc.property(links, links, links, (current, base, inFile) => {
      expect(new Set(mergeLinks(base, base, inFile))).toEqual(new Set(inFile));
      expect(mergeLinks(current, base, base)).toEqual(current);
      const merged = mergeLinks(current, base, inFile);
      expect(mergeLinks(merged, inFile, inFile)).toEqual(merged);
      expect(new Set(merged.map(({ url }) => url)).size).toBe(merged.length);
    }),
    { seed: 1 },
  );
});
