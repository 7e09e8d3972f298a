import { inject } from '@angular/core';
import type { CanDeactivateFn } from '@angular/router';
import { Dialogs } from '../lib/ui/dialogs';
import type { HoldsUnsavedChanges } from '../types/unsaved';

export const unsavedChanges: CanDeactivateFn<HoldsUnsavedChanges | null> = (page) =>
  !page?.hasUnsavedChanges() || inject(Dialogs).mayLeave(page);
