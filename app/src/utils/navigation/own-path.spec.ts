import { expect, test } from 'vitest';
import { ownPath } from './own-path';

test.each(['/live/room/abc', '/agenda?mine=1'])('%s is kept', (path) => {
  expect(ownPath(path)).toBe(path);
});

test.each([
  undefined,
  '',
  '//example.org',
  '/\\example.org',
  'https://example.org',
  '/api/me',
  '/sign-in#token=x',
])('%s leads to the agenda', (path) => {
  expect(ownPath(path)).toBe('/agenda');
});
