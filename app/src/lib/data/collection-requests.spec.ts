import { signal } from '@angular/core';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Api } from '../net/api';
import { ApiError, timeoutError } from '../net/api-error';
import { Collection } from './collection';
import { CollectionRequests } from './collection-requests';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const busy = new ApiError(503, { error: 'server', message: '' });
const changed = { sessions: { cursor: 'c2', rev: 2, full: false, rows: [{ id: 'new' }], removed: [] } };

function setUp() {
  const call = vi.fn();
  const requests = new CollectionRequests({ call } as unknown as Api);
  const open = (name: string) => {
    const collection: Collection<{ id: string }> = new Collection({
      online: signal(true),
      refresh: () => requests.refresh(name, collection),
      save: () => undefined,
    });
    collection.restore({ cursor: 'c1', rev: 1, rows: [] });
    void collection.reload();
    return collection;
  };
  return { call, open };
}

test('a refresh that timed out is repeated with more time, and then no more', async () => {
  const { call, open } = setUp();
  call.mockRejectedValueOnce(timeoutError()).mockResolvedValue(changed);
  const sessions = open('sessions');
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(sessions.rows()).toEqual([{ id: 'new' }]);
  expect(call.mock.calls.map(([, { timeoutMs }]) => timeoutMs)).toEqual([undefined, MINUTE]);
});

test('a failed list travels with the next request for another', async () => {
  const { call, open } = setUp();
  call.mockRejectedValueOnce(busy).mockResolvedValue(changed);
  const sessions = open('sessions');
  await vi.advanceTimersByTimeAsync(SECOND);
  open('rooms');
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(sessions.rows()).toEqual([{ id: 'new' }]);
});

test('a server that keeps failing is asked at most once a minute', async () => {
  const { call, open } = setUp();
  call.mockRejectedValue(busy);
  open('sessions');
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  call.mockClear();
  await vi.advanceTimersByTimeAsync(10 * MINUTE);
  expect(call.mock.calls.length).toBeGreaterThanOrEqual(3);
  expect(call.mock.calls.length).toBeLessThanOrEqual(10);
});

test('a refresh of all lists that overlapped the collection’s own request asks again', async () => {
  const { call, open } = setUp();
  call.mockResolvedValueOnce(changed).mockResolvedValue({});
  const sessions = open('sessions');
  const overlapping = sessions.joinRefresh();
  await vi.advanceTimersByTimeAsync(SECOND);
  void overlapping?.finish({ cursor: 'older', rev: 1, full: true, rows: [], removed: [] });
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(sessions.rows()).toEqual([{ id: 'new' }]);
  expect(call.mock.calls.map(([, { query }]) => query)).toEqual([{ sessions: 'c1' }, { sessions: 'c2' }]);
});
