import { expect, it } from 'vitest';
import type { BookmarkIntent } from '../../types/agenda';
import { seenIntent, seenVersions } from './bookmark-intents';

const confirmed = [{ sessionId: 'a', createdAt: '0', seenVersion: '2' }];
const seen = (intents: Record<string, BookmarkIntent>) =>
  Object.fromEntries(seenVersions(confirmed, new Map(Object.entries(intents))));
const add: BookmarkIntent = { kind: 'add', seenVersion: '1' };

it('lays the last intent over what the server confirmed', () => {
  expect(seen({ a: { kind: 'remove' }, b: add })).toEqual({ b: '1' });
  expect(seen({ a: add, b: add })).toEqual({ a: '2', b: '1' });
});

it('keeps an unsent star when its session is seen, and stars nothing by seeing', () => {
  expect(seenIntent(add, '3')).toEqual({ kind: 'add', seenVersion: '3' });
  expect(seen({ c: seenIntent(undefined, '3') })).toEqual({ a: '2' });
});
