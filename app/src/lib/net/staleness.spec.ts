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
  const link = { online: true };
  const socket = { connects, dialled, connected: () => link.online };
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
  return { connects, recovered, link, refreshesAfter };
}

test('refreshes once when the network and then the socket come back', () => {
  const { connects, recovered, refreshesAfter } = setUp();
  recovered.next();
  expect(refreshesAfter(15 * SECOND)).toBe(0);
  connects.next();
  expect([refreshesAfter(100), refreshesAfter(60 * SECOND)]).toEqual([1, 1]);
});

test.each([
  [true, 20 * SECOND],
  [false, 100],
])('refreshes without a socket (dialled: %s) after %i ms', (dialled, wait) => {
  const { recovered, refreshesAfter } = setUp({ dialled });
  recovered.next();
  expect([refreshesAfter(wait - 1), refreshesAfter(1)]).toEqual([0, 1]);
});

test('refreshes once when the socket comes back before the app knows that it is online', () => {
  const { connects, recovered, link, refreshesAfter } = setUp();
  link.online = false;
  connects.next();
  expect(refreshesAfter(SECOND)).toBe(0);
  link.online = true;
  recovered.next();
  connects.next();
  expect([refreshesAfter(100), refreshesAfter(60 * SECOND)]).toEqual([1, 1]);
});

test('does not wait for the socket when the person comes back to the app', () => {
  const { recovered, refreshesAfter } = setUp();
  recovered.next();
  document.dispatchEvent(new Event('visibilitychange'));
  expect([refreshesAfter(100), refreshesAfter(60 * SECOND)]).toEqual([1, 1]);
});
