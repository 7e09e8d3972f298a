import type { Signal } from '@angular/core';

/** `ready` once there is something to show, even if a later refresh failed. */
export type LoadState = 'loading' | 'ready' | 'error' | 'offline';

export interface Loadable {
  state: Signal<LoadState>;
  /** Why the last load failed. */
  error: Signal<unknown>;
  /** Never rejects; a failure shows in `state` and `error`. */
  reload(): Promise<void>;
}
