import { computed, effect, inject, type Signal, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { debounceTime } from 'rxjs';
import { messageOf } from './api-error';
import { loader, type Resource } from './resource';
import { Dialogs } from './ui/dialogs';

const TYPING_PAUSE = 150;

interface Page<Item, Cursor> {
  items: Item[];
  next: Cursor | null;
}

export interface PagedList<Item, Cursor> {
  source: Resource<Page<Item, Cursor>>;
  items: Signal<Item[] | undefined>;
  hasMore: Signal<boolean>;
  loadingMore: Signal<boolean>;
  loadMore(): Promise<void>;
}

/** Text as it stands when typing pauses. */
export const settled = (text: Signal<string>): Signal<string> =>
  toSignal(toObservable(text).pipe(debounceTime(TYPING_PAUSE)), { initialValue: text() });

/** A list that the server gives in pages. It starts afresh when a signal that `fetch` read changes. */
export function pagedList<Item extends { id: string }, Cursor>(
  fetch: (cursor?: Cursor) => Promise<Page<Item, Cursor>>,
): PagedList<Item, Cursor> {
  const dialogs = inject(Dialogs);
  const source = loader(() => fetch(), { keepPrevious: true });
  const loadingMore = signal(false);
  // The last search's results must not pass for those of one that failed.
  effect(() => {
    if (source.error()) source.show(undefined);
  });

  async function loadMore(): Promise<void> {
    const shown = source.value();
    if (!shown || shown.next === null || loadingMore() || source.busy()) return;
    loadingMore.set(true);
    try {
      const { items, next } = await fetch(shown.next);
      const ids = new Set(shown.items.map(({ id }) => id));
      if (source.value() === shown)
        source.show({ items: [...shown.items, ...items.filter(({ id }) => !ids.has(id))], next });
    } catch (error) {
      dialogs.toast(messageOf(error), { tone: 'error', action: { label: 'Retry', run: loadMore } });
    }
    loadingMore.set(false);
  }

  return {
    source,
    items: computed(() => source.value()?.items),
    hasMore: computed(() => (source.value()?.next ?? null) !== null),
    loadingMore,
    loadMore,
  };
}
