import { DestroyRef, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { startWith } from 'rxjs';
import { resumed } from './resumed';

/** Keeps the display on while the component lives, where the browser allows it. */
export function stayAwake(): void {
  if (!('wakeLock' in navigator)) return;
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // The browser lets go whenever the page is hidden.
  resumed.pipe(startWith(undefined), takeUntilDestroyed()).subscribe(() => {
    lock = navigator.wakeLock.request().catch(() => undefined);
  });
  inject(DestroyRef).onDestroy(() => void lock?.then((held) => held?.release()));
}
