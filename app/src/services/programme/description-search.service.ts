import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { Collections } from '@core/types/collections';
import { inEveryLocale } from '@core/utils/i18n/own-texts';
import { searchableProse } from '@core/utils/text/fold-text';
import { Agenda } from './agenda.service';

type Row = Collections['sessionTexts'];

/** The work yields after this long, so that taps are answered meanwhile. */
const SLICE_MS = 8;

/** The saved descriptions, in every language, prepared for searching. Nothing is done before `prepare`. */
@Injectable({ providedIn: 'root' })
export class DescriptionSearch {
  private readonly agenda = inject(Agenda);
  private readonly wanted = signal(false);
  /** An unchanged row stays the same object, so a refresh prepares only what changed. */
  private readonly prepared = new WeakMap<Row, string>();
  private readonly index = signal<ReadonlyMap<string, string>>(new Map());

  /** By session id. */
  readonly texts = this.index.asReadonly();

  constructor() {
    effect((onCleanup) => {
      if (!this.wanted()) return;
      const rows = untracked(() => this.agenda.descriptions()).rows();
      const texts = new Map<string, string>();
      let next = 0;
      const work = (): void => {
        const until = performance.now() + SLICE_MS;
        for (let row; (row = rows[next]) && performance.now() < until; next++)
          texts.set(row.id, this.textOf(row));
        if (next < rows.length) timer = setTimeout(work);
        else this.index.set(texts);
      };
      let timer = setTimeout(work);
      onCleanup(() => clearTimeout(timer));
    });
  }

  prepare(): void {
    this.wanted.set(true);
  }

  private textOf(row: Row): string {
    const text = this.prepared.get(row) ?? searchableProse(inEveryLocale(row, 'description'));
    this.prepared.set(row, text);
    return text;
  }
}
