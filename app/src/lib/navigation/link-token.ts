import { inject, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute } from '@angular/router';
import { map } from 'rxjs';

/** The secret of a link such as `/sign-in#token=…`. In the fragment, it reaches no server's log. */
export const linkToken = (): Signal<string | null> =>
  toSignal(
    inject(ActivatedRoute).fragment.pipe(map((fragment) => new URLSearchParams(fragment ?? '').get('token'))),
    { initialValue: null },
  );
