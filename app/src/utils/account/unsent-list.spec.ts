import { expect, it } from 'vitest';
import { unsentList } from './unsent-list';

it('names six things, counts equal ones, and accounts for the rest', () => {
  expect(unsentList(['A', 'B', 'A'])).toEqual(['• A (2)', '• B']);
  expect(unsentList([...'ABCDEFGGH'])).toEqual([
    '• A',
    '• B',
    '• C',
    '• D',
    '• E',
    '• F',
    { key: 'account.andMore', params: { count: 3 } },
  ]);
});
