// Angular compiles an injectable at run time where no build has.
import '@angular/compiler';
import { Injector } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { Subject } from 'rxjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Connectivity } from './connectivity';
import { Socket } from './socket';
import { Staleness } from './staleness';

vi.hoisted(() => vi.stubGlobal('SERVER_URL', ''));

function setUp({ dialled = true } = {}) {
  vi.useFakeTimers();
  vi.stubGlobal('document', new EventTarget());
  const [connects, recovered] = [new Subject<void>(), new Subject<void>()];
  const waits = new Subject<{ waitMs: number }>();
  const socket = { connects, dialled, on: () => waits, connected: () => true };
  const providers = [
    { provide: Staleness, useFactory: () => new Staleness() },
    { provide: Socket, useValue: socket },
    { provide: Connectivity, useValue: { recovered } },
  ];
  const refresh = vi.fn();
  const following = Injector.create({ providers }).get(Staleness).suspected.subscribe(refresh);
  onTestFinished(() => {
    following.unsubscribe();
    vi.useRealTimers().unstubAllGlobals();
  });
  const refreshesAfter = (milliseconds: number): number => {
    vi.advanceTimersByTime(milliseconds);
    return refresh.mock.calls.length;
  };
  return { connects, recovered, waits, refreshesAfter };
}

test('refreshes once when the network and then the socket come back', () => {
  const { connects, recovered, refreshesAfter } = setUp();
  recovered.next();
  expect(refreshesAfter(SECOND)).toBe(0);
  connects.next();
  expect([refreshesAfter(100), refreshesAfter(60 * SECOND)]).toEqual([1, 1]);
});

test.each([
  [true, 5 * SECOND],
  [false, 100],
])('refreshes without a socket (dialled: %s) after %i ms', (dialled, wait) => {
  const { recovered, refreshesAfter } = setUp({ dialled });
  recovered.next();
  expect([refreshesAfter(wait - 1), refreshesAfter(1)]).toEqual([0, 1]);
});

test('waits for its turn in a crowd, unless the person comes back to the app', () => {
  const { connects, waits, refreshesAfter } = setUp();
  connects.next();
  waits.next({ waitMs: 30 * SECOND });
  expect([refreshesAfter(29 * SECOND), refreshesAfter(2 * SECOND)]).toEqual([0, 1]);

  connects.next();
  waits.next({ waitMs: 30 * SECOND });
  document.dispatchEvent(new Event('visibilitychange'));
  expect([refreshesAfter(100), refreshesAfter(60 * SECOND)]).toEqual([2, 2]);
});
