import { effect, inject, type Signal } from '@angular/core';
import type { MyLive } from '@core/types/api/live';
import { Dialogs } from '../../lib/ui/dialogs';

/** Tells the user when one of their messages is hidden while they are in the session. */
export function tellOfHiddenMessages(mine: Signal<MyLive | undefined>): void {
  const dialogs = inject(Dialogs);
  let known: Set<string> | undefined;
  effect(() => {
    const ids = mine()?.hiddenMessages.map(({ id }) => id);
    if (ids?.some((id) => known?.has(id) === false))
      dialogs.toast('One of your messages was hidden from the discussion.');
    known = ids && new Set(ids);
  });
}
