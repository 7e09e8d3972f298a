import { computed, type Signal, signal, untracked } from '@angular/core';
import type { CollectionDelta } from '@core/types/api/sync';
import type { Translatable } from '@core/types/translations';
import { inLocale } from '@core/utils/i18n/own-texts';
import type { Loadable, LoadState } from '../../types/loadable';
import { type RowChange, withChanges } from '../../utils/lists/row-changes';
import { loadState } from './load-state';

export interface SavedCollection<Row> {
  cursor: string;
  rev: number;
  rows: readonly Row[];
}

export interface CollectionHost<Row> {
  online: Signal<boolean>;
  /** The language whose translations the reader gets. */
  textLocale?: () => string | undefined;
  refresh(): Promise<void>;
  save(saved: SavedCollection<Row>): void;
}

/** One refresh of one collection, from its request to its answer. */
export interface Refresh<Row, Done = void> {
  cursor: string;
  /** No delta means that nothing changed. */
  finish(delta: CollectionDelta<Row> | undefined): Done;
  fail(error: unknown): void;
}

/** A shared list: the rows that the last refresh confirmed, with later socket events laid over them. */
export class Collection<Row extends { id: string }> implements Loadable {
  private readonly confirmed = signal<SavedCollection<Row> | undefined>(undefined);
  private readonly pushed = signal<RowChange<Row>[]>([]);
  private readonly failure = signal<unknown>(undefined);
  private refreshing = false;

  /** The rows as the server gave them, in the forum's first language. */
  readonly written: Signal<ReadonlyMap<string, Row>> = computed(() =>
    withChanges(this.confirmed()?.rows ?? [], this.pushed()),
  );
  /** An unchanged row stays the same object for as long as the language does. */
  private readonly shown = computed(() => ({
    locale: this.host.textLocale?.(),
    rows: new WeakMap<Row, Row>(),
  }));
  /** In the reader's language. */
  readonly byId: Signal<ReadonlyMap<string, Row>> = computed(() => {
    const { locale, rows } = this.shown();
    if (!locale) return this.written();
    const translate = (row: Row): Row => {
      if (!rows.has(row)) rows.set(row, inLocale(row as Row & Translatable, locale));
      return rows.get(row) as Row;
    };
    return new Map([...this.written()].map(([id, row]) => [id, translate(row)]));
  });
  /** In no particular order. */
  readonly rows: Signal<readonly Row[]> = computed(() => [...this.byId().values()]);
  readonly error = this.failure.asReadonly();
  readonly state: Signal<LoadState>;

  constructor(private readonly host: CollectionHost<Row>) {
    this.state = loadState(() => this.confirmed() !== undefined, this.error, host.online);
  }

  /** Resolves once the rows hold every write that the server acknowledged before this call. */
  reload(): Promise<void> {
    this.failure.set(undefined);
    return this.host.refresh();
  }

  /** Takes the rows of a socket event. The cursor stays, since an earlier event may have been missed. */
  apply(rev: number, rows: readonly Row[], removed: readonly string[] = []): void {
    if (rev <= (untracked(this.confirmed)?.rev ?? -1)) return;
    this.pushed.update((changes) => [...changes, { rev, rows, removed }]);
    untracked(() => this.save());
  }

  restore(saved: SavedCollection<Row> | undefined): void {
    this.confirmed.set(saved);
  }

  /** For the collection's own requests, of which one is under way at a time. */
  beginRefresh(): Refresh<Row> {
    const { cursor, finish, fail } = this.prepareRefresh();
    this.refreshing = true;
    return {
      cursor,
      finish: (delta) => {
        this.refreshing = false;
        finish(delta);
      },
      fail: (error) => {
        this.refreshing = false;
        fail(error);
      },
    };
  }

  /**
   * For the refresh of all lists, which may overlap another. It is then unknown which answer is newer, so the
   * changes are asked for again. Gives nothing while the collection has never loaded.
   */
  joinRefresh(): Refresh<Row, Promise<void>> | undefined {
    const before = this.confirmed();
    if (!before) return undefined;
    const { cursor, finish, fail } = this.prepareRefresh();
    return {
      cursor,
      fail,
      finish: async (delta) => {
        if (!this.refreshing && this.confirmed() === before) finish(delta);
        else if (delta) await this.reload();
      },
    };
  }

  private prepareRefresh(): Refresh<Row> {
    const before = this.confirmed();
    const pushedBefore = new Set(this.pushed());
    return {
      cursor: before?.cursor ?? '',
      fail: (error) => this.failure.set(error),
      finish: (delta) => {
        this.failure.set(undefined);
        if (!delta) return this.confirmed.set(before ?? { cursor: '', rev: -1, rows: [] });

        const rows = delta.full ? delta.rows : [...withChanges(before?.rows ?? [], [delta]).values()];
        this.confirmed.set({ cursor: delta.cursor, rev: delta.rev, rows });
        // Only an event that overtook the answer can be newer than it.
        const newer = this.pushed().filter((change) => !pushedBefore.has(change) && change.rev > delta.rev);
        this.pushed.set(newer);
        this.save();
      },
    };
  }

  private save(): void {
    const confirmed = this.confirmed();
    if (confirmed) this.host.save({ ...confirmed, rows: [...this.written().values()] });
  }
}
