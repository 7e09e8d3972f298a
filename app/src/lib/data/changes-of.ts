import { computed } from '@angular/core';
import { toObservable } from '@angular/core/rxjs-interop';
import { filter, type Observable, skip } from 'rxjs';

/** Emits when what `read` gives has changed, from its first known value on. Call it in an injection context. */
export const changesOf = (read: () => unknown): Observable<unknown> =>
  toObservable(computed(read)).pipe(
    filter((value) => value !== undefined),
    skip(1),
  );
