import { defer, filter, fromEvent, type Observable } from 'rxjs';

/** The app came back to the front. Native web views report it as browsers do. */
export const resumed: Observable<unknown> = defer(() => fromEvent(document, 'visibilitychange')).pipe(
  filter(() => !document.hidden),
);
