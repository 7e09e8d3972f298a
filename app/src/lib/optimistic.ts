import { computed, type Signal, signal } from '@angular/core';

export interface Optimistic<Value> {
  value: Signal<Value>;
  /** Shows the value at once and saves it in turn, unless a later change to the same subject overtakes it. */
  change(value: Value, save: () => Promise<unknown>, subject?: string): void;
}

/**
 * A saved value under the user's changes to it. `save` must bring `saved` up to date before it resolves.
 * Until the last change is saved, word of an earlier one does not take the screen back to it.
 */
export function optimistic<Value>(saved: () => Value, failed: (error: unknown) => void): Optimistic<Value> {
  const unsaved = signal<{ value: Value } | undefined>(undefined);
  const lastOf = new Map<string, unknown>();
  let saving: Promise<unknown> = Promise.resolve();
  return {
    value: computed(() => (unsaved() ?? { value: saved() }).value),
    change(value, save, subject = ''): void {
      const latest = { value };
      unsaved.set(latest);
      lastOf.set(subject, latest);
      saving = saving
        .then(() => lastOf.get(subject) === latest && save())
        .catch(failed)
        .then(() => unsaved.update((shown) => (shown === latest ? undefined : shown)));
    },
  };
}
