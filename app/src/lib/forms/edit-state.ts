import type { Signal } from '@angular/core';

/** A field that both the user and someone else changed, with both versions in words. */
export interface Conflict {
  field: string;
  label: string;
  mine: string;
  theirs: string;
}

/** What a form's button has to say beside a failure. */
export interface EditState {
  /** Empty until the user tries to save. */
  conflicts: Signal<Conflict[]>;
  restored: Signal<boolean>;
  gone: Signal<boolean>;
  /** Once it is gone, a save adds it again. */
  recreates: boolean;
  choose(field: string, version: 'mine' | 'theirs'): void;
  discard(): void;
}
