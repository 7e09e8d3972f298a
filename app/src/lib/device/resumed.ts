import type { Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { defer, filter, fromEvent, map, type Observable } from 'rxjs';

// Native web views report this as browsers do.
const isInFront = defer(() => fromEvent(document, 'visibilitychange')).pipe(map(() => !document.hidden));

/** The app came back to the front. */
export const resumed: Observable<unknown> = isInFront.pipe(filter(Boolean));

/** Whether someone can see the app. Nothing counts as seen or read while this is false. */
export const inFront = (): Signal<boolean> => toSignal(isInFront, { initialValue: !document.hidden });
