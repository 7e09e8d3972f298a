import { effect, inject, type Signal } from '@angular/core';
import type { MyLive } from '@core/types/api/live';
import { t } from '../../lib/i18n/wording';
import { Dialogs } from '../../lib/ui/dialogs';

/** Tells the user when one of their messages is hidden while they are in the session. */
export function tellOfHiddenMessages(mine: Signal<MyLive | undefined>): void {
  const dialogs = inject(Dialogs);
  let known: Set<string> | undefined;
  effect(() => {
    const ids = mine()?.hiddenMessages.map(({ id }) => id);
    if (ids?.some((id) => known?.has(id) === false)) dialogs.toast(t('chat.yoursHidden'));
    known = ids && new Set(ids);
  });
}
