import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { toVcard } from './vcard';

const piece = fc.constantFrom('a', ' ', ',', '\\', ':', '"', 'é', '山', '🌊', '\n', '\nEND:VCARD\nTEL:1');
const text = fc.array(piece, { minLength: 1, maxLength: 60 }).map((pieces) => `x${pieces.join('')}x`);

it('writes any text so that a separate parser reads the same values, in lines of at most 75 bytes', () => {
  fc.assert(
    fc.property(text, text, text, (displayName, title, note) => {
      const written = toVcard({ displayName, title, organisation: 'A; B', email: 'a@example.org', note });
      const card = new ICAL.Component(ICAL.parse(written));
      expect(card.getAllProperties()).toHaveLength(7);
      expect(['fn', 'title', 'org', 'note'].map((name) => card.getFirstPropertyValue(name))).toEqual([
        displayName,
        title,
        'A; B',
        note,
      ]);
      for (const line of written.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    }),
    { seed: 4, numRuns: 200 },
  );
});
