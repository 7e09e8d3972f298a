import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accentTokens, contrast, readableOn } from './accent';

const colour = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('contrast follows WCAG', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test('any accent can be read on every ground of its theme', () => {
  const grounds = {
    '--accent-on-light': ['#ffffff', '#eef1f4'],
    '--accent-on-dark': ['#07090c', '#11151b', '#14181f', '#1a2029'],
  };
  fc.assert(
    fc.property(colour, (accent) => {
      const tokens = accentTokens(accent);
      for (const [token, list] of Object.entries(grounds)) {
        for (const ground of list) expect(contrast(tokens[token]!, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a colour that can be read already is left alone', () => {
  expect(readableOn('#12693f', '#ffffff')).toBe('#12693f');
});

test('a pale colour darkens to a full one, and a grey stays grey', () => {
  expect(readableOn('#ffe98a', '#ffffff')).toMatch(/^#[89].[67].0.$/);
  expect(readableOn('#dddddd', '#ffffff')).toMatch(/^#(..)\1\1$/);
});
