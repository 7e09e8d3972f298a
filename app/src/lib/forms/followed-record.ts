import { computed, ElementRef, inject, linkedSignal, type Signal, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { SECOND } from '@core/types/limits/common';
import { filter, interval, merge } from 'rxjs';
import { hasCode } from '../net/api-error';
import { resumed } from '../device/resumed';

const REFETCH_MS = 5 * SECOND;

/** The newest known version of what a form edits. It stays known after it has been deleted. */
export class FollowedRecord<Stored> {
  private readonly source = computed(() => this.given());
  private readonly latest = linkedSignal<Stored | undefined, Stored | undefined>({
    source: this.source,
    computation: (record, previous) => record ?? previous?.value,
  });
  private readonly missing = signal(false);
  private turn = 0;

  readonly value: Signal<Stored | undefined> = this.latest;
  readonly gone = computed(() => this.latest() !== undefined && (this.missing() || !this.source()));

  constructor(
    private readonly given: () => Stored | undefined,
    private readonly fetch?: () => Promise<Stored>,
  ) {
    if (!fetch) return;
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    // Ionic keeps a page alive, hidden, under the next one.
    const inView = (): boolean => !document.hidden && host.getClientRects().length > 0;
    merge(interval(REFETCH_MS), resumed)
      .pipe(filter(inView), takeUntilDestroyed())
      .subscribe(() => void this.refetch());
  }

  /** Takes what a write answered with, which a fetch in flight may predate. */
  set(record: Stored): void {
    this.turn++;
    this.latest.set(record);
  }

  async refetch(): Promise<void> {
    if (!this.fetch || this.latest() === undefined) return;
    const turn = ++this.turn;
    try {
      const record = await this.fetch();
      if (turn !== this.turn) return;
      this.latest.set(record);
      this.missing.set(false);
    } catch (failure) {
      if (hasCode(failure, 'not_found')) this.missing.set(true);
    }
  }
}
