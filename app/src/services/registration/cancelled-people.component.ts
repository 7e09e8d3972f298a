import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { countOf } from '@core/utils/text/count-of';
import { Dialogs } from '../../lib/ui/dialogs';
import { ParticipantImport } from './participant-import.service';

const SHOWN_AT_ONCE = 200;

/** Registered people whose ticket is cancelled, and the offer to remove them. Only those in sight are removed. */
@Component({
  selector: 'app-cancelled-people',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <h3 class="strip">
      Cancelled, but still on the list <span>{{ people().length.toLocaleString('en') }}</span>
    </h3>
    @for (person of shown(); track person.id) {
      <label class="row">
        <input type="checkbox" [checked]="!kept().has(person.id)" (change)="toggle(person.id)" />
        <span class="row-main">
          <span class="row-title">{{ person.name ?? person.email }}</span>
          @if (person.name) {
            <span class="row-meta">{{ person.email }}</span>
          }
        </span>
      </label>
    }
    <div class="stack tight pad">
      <p class="meta">The import leaves them on the list, so they can still sign in.</p>
      @if (people().length > shown().length) {
        <button type="button" class="btn block" (click)="limit.set(people().length)">Show all</button>
      }
      <button
        type="button"
        class="btn danger block"
        [disabled]="!leaving().length || busy()"
        [attr.aria-busy]="busy()"
        (click)="remove()"
      >
        Remove {{ count() }}
      </button>
    </div>
  `,
  styles: `
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class CancelledPeopleComponent {
  readonly people = input.required<ParticipantImportReport['cancelled']>();

  private readonly dialogs = inject(Dialogs);
  private readonly flow = inject(ParticipantImport);

  protected readonly busy = signal(false);
  protected readonly limit = signal(SHOWN_AT_ONCE);
  protected readonly kept = signal(new Set<string>());
  protected readonly shown = computed(() => this.people().slice(0, this.limit()));
  protected readonly leaving = computed(() =>
    this.shown().flatMap(({ id }) => (this.kept().has(id) ? [] : id)),
  );
  protected readonly count = computed(() => countOf(this.leaving().length, 'person', 'people'));

  protected toggle(id: string): void {
    const kept = new Set(this.kept());
    if (!kept.delete(id)) kept.add(id);
    this.kept.set(kept);
  }

  protected async remove(): Promise<void> {
    const [ids, count] = [this.leaving(), this.count()];
    const text =
      'Any accounts that they have are deleted, with their bookmarks, messages and meetings. This cannot be undone.';
    if (!(await this.dialogs.confirm({ heading: `Remove ${count}?`, text, confirm: 'Remove', danger: true })))
      return;
    this.busy.set(true);
    await this.dialogs.attempt(this.flow.removeCancelled(ids), `Removed ${count}.`);
    this.busy.set(false);
  }
}
