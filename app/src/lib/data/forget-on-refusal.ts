import { effect, untracked } from '@angular/core';
import { ApiError } from '../net/api-error';
import type { Resource } from './resource';

/** Stops showing a value once the server says that it is gone, or no longer the user's to see. */
export function forgetOnRefusal<Value>(resource: Resource<Value>): void {
  effect(() => {
    const error = resource.error();
    if (error instanceof ApiError && [403, 404].includes(error.status))
      untracked(() => resource.show(undefined));
  });
}
