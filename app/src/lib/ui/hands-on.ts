import { ElementRef, inject, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { SECOND } from '@core/types/limits/common';
import { fromEvent, map, merge, type Observable, of, startWith, switchMap, take, timer } from 'rxjs';

const RESTS_AFTER = 2.5 * SECOND;

const eventsOn = (target: EventTarget, ...names: string[]): Observable<Event> =>
  merge(...names.map((name) => fromEvent(target, name, { passive: true })));

const hostElement = (): HTMLElement => inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

/** A touch ends on the element where it began, which by then may have left the page. */
const touches = (host: HTMLElement): Observable<boolean> =>
  eventsOn(host, 'touchstart').pipe(
    switchMap(({ target }) =>
      eventsOn(target ?? host, 'touchend', 'touchcancel').pipe(
        take(1),
        map(() => false),
        startWith(true),
      ),
    ),
  );

/** True while a finger is on the component, and for a moment after a finger, the mouse or a key was. */
export function handsOn(): Signal<boolean> {
  const host = hostElement();
  const passing = eventsOn(host, 'mousemove', 'mousedown', 'wheel', 'keydown').pipe(map(() => false));
  const resting = timer(RESTS_AFTER).pipe(
    map(() => false),
    startWith(true),
  );
  return toSignal(merge(touches(host), passing).pipe(switchMap((down) => (down ? of(true) : resting))), {
    initialValue: false,
  });
}
