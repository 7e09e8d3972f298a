import { ElementRef, inject, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { SECOND } from '@core/types/limits';
import { fromEvent, map, merge, of, startWith, switchMap, timer } from 'rxjs';

const RESTS_AFTER = 2.5 * SECOND;
const EVENTS = ['touchstart', 'touchend', 'touchcancel', 'mousemove', 'mousedown', 'wheel', 'keydown'];

/** True while a finger is on the component, and for a moment after a finger, the mouse or a key was. */
export function handsOn(): Signal<boolean> {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const resting = timer(RESTS_AFTER).pipe(
    map(() => false),
    startWith(true),
  );
  return toSignal(
    merge(...EVENTS.map((name) => fromEvent(host, name, { passive: true }))).pipe(
      switchMap(({ type }) => (type === 'touchstart' ? of(true) : resting)),
    ),
    { initialValue: false },
  );
}
