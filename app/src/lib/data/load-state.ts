import { computed, type Signal } from '@angular/core';
import type { LoadState } from '../../types/loadable';

export const loadState = (
  hasValue: () => boolean,
  error: Signal<unknown>,
  online: Signal<boolean>,
): Signal<LoadState> =>
  computed(() => {
    if (hasValue()) return 'ready';
    if (!online()) return 'offline';
    return error() ? 'error' : 'loading';
  });
