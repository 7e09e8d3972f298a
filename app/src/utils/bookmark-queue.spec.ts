import { expect, it } from 'vitest';
import { seenVersions, withIntent } from './bookmark-queue';

const confirmed = [{ sessionId: 'a', createdAt: '0', seenVersion: '2' }];

it('lays the last intent over what the server confirmed', () => {
  const starred = withIntent(withIntent({}, 'a', { kind: 'remove' }), 'b', { kind: 'add', seenVersion: '1' });
  expect([...seenVersions(confirmed, starred)]).toEqual([['b', '1']]);
  expect([...seenVersions(confirmed, withIntent(starred, 'a', { kind: 'add', seenVersion: '1' }))]).toEqual([
    ['a', '2'],
    ['b', '1'],
  ]);
});

it('keeps an unsent star when its session is seen, and stars nothing by seeing', () => {
  const queue = withIntent({ b: { kind: 'add', seenVersion: '1' } }, 'b', { kind: 'see', seenVersion: '3' });
  expect(queue).toEqual({ b: { kind: 'add', seenVersion: '3' } });
  expect(seenVersions([], withIntent({}, 'c', { kind: 'see', seenVersion: '3' })).size).toBe(0);
});
