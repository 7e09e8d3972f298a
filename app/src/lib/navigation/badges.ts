import { Injectable, signal } from '@angular/core';

/** Counts on tabs and menu entries, and which optional entries show. */
@Injectable({ providedIn: 'root' })
export class Badges {
  private readonly sources = signal<{ path: string; count: () => number }[]>([]);
  private readonly offers = signal<Record<string, () => boolean>>({});

  /** Shows an optional menu entry, such as `more/partners`, while `inUse` is true. */
  offer(path: string, inUse: () => boolean): void {
    this.offers.update((offers) => ({ ...offers, [path]: inUse }));
  }

  isOffered(path: string): boolean {
    return this.offers()[path]?.() ?? false;
  }

  /** `path` is a tab, such as `updates`, or a menu entry, such as `more/meetings`, which counts for its tab too. */
  add(path: string, count: () => number): void {
    this.sources.update((sources) => [...sources, { path, count }]);
  }

  count(path: string): number {
    return this.sources()
      .filter((source) => `${source.path}/`.startsWith(`${path}/`))
      .reduce((sum, source) => sum + source.count(), 0);
  }
}
