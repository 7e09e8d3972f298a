import { computed, effect, inject, type Signal, signal, untracked } from '@angular/core';
import { takeUntilDestroyed, toObservable, toSignal } from '@angular/core/rxjs-interop';
import { debounceTime } from 'rxjs';
import { messageOf } from '../net/api-error';
import { Connectivity } from '../net/connectivity';
import { Resource } from './resource';
import { Dialogs } from '../ui/dialogs';
import { t } from '../i18n/wording';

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

function joined<Item extends { id: string }, Cursor>(
  shown: Page<Item, Cursor>,
  { items, next }: Page<Item, Cursor>,
): Page<Item, Cursor> {
  const ids = new Set(shown.items.map(({ id }) => id));
  return { items: [...shown.items, ...items.filter(({ id }) => !ids.has(id))], next };
}

/**
 * A list that the server gives in pages. It starts afresh when a signal that `fetch` read changes.
 * `source.reload()` fetches as many pages as are shown, so that the reader keeps their place.
 */
export function pagedList<Item extends { id: string }, Cursor>(
  fetch: (cursor?: Cursor) => Promise<Page<Item, Cursor>>,
): PagedList<Item, Cursor> {
  const dialogs = inject(Dialogs);
  const loadingMore = signal(false);
  let pages = 1;
  const source = new Resource(async () => {
    let list = await fetch();
    for (let page = 1; page < pages && list.next !== null; page++)
      list = joined(list, await fetch(list.next));
    return list;
  });
  effect(() => {
    const request = fetch();
    pages = 1;
    untracked(() => void source.follow(request));
  });
  // The last search's results must not pass for those of one that failed.
  effect(() => {
    if (source.error() && pages === 1) source.show(undefined);
  });
  inject(Connectivity)
    .recovered.pipe(takeUntilDestroyed())
    .subscribe(() => void source.reload());

  async function loadMore(): Promise<void> {
    const shown = source.value();
    if (!shown || shown.next === null || loadingMore() || source.busy()) return;
    loadingMore.set(true);
    try {
      const page = await fetch(shown.next);
      if (source.value() === shown && !source.busy()) {
        pages++;
        source.show(joined(shown, page));
      }
    } catch (error) {
      dialogs.toast(messageOf(error), { tone: 'error', action: { label: t('common.retry'), run: loadMore } });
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
