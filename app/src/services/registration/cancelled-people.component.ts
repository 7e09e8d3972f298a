import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { countOf } from '@core/utils/text/count-of';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { ParticipantImport } from './participant-import.service';

const SHOWN_AT_ONCE = 200;

/** Registered people whose ticket is cancelled, and the offer to remove them. Only those in sight are removed. */
@Component({
  selector: 'app-cancelled-people',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IonCheckbox],
  template: `
    <h3 class="strip">
      Cancelled, but still on the list <span>{{ people().length.toLocaleString('en') }}</span>
    </h3>
    @for (person of shown(); track person.id) {
      <ion-checkbox
        class="row"
        [checked]="!kept().has(person.id)"
        (ionChange)="toggle(person.id)"
        labelPlacement="end"
      >
        <span class="row-main">
          <span class="row-title">{{ person.name ?? person.email }}</span>
          @if (person.name) {
            <span class="row-meta">{{ person.email }}</span>
          }
        </span>
      </ion-checkbox>
    }
    <div class="stack tight pad">
      <p class="meta">The import leaves them on the list, so they can still sign in.</p>
      @if (people().length > shown().length) {
        <ion-button fill="outline" expand="block" (click)="limit.set(people().length)">Show all</ion-button>
      }
      <ion-button
        fill="outline"
        expand="block"
        class="danger"
        [disabled]="!leaving().length || busy()"
        [busy]="busy()"
        (click)="remove()"
      >
        Remove {{ count() }}
      </ion-button>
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
