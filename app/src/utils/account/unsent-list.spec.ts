import { expect, it } from 'vitest';
import { unsentList } from './unsent-list';

it('names six things, counts equal ones, and accounts for the rest', () => {
  expect(unsentList(['A', 'B', 'A'])).toBe('• A (2)\n• B');
  expect(unsentList([...'ABCDEFGGH'])).toBe('• A\n• B\n• C\n• D\n• E\n• F\nand 3 more');
});
