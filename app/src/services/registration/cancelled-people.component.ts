import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { ParticipantImport } from './participant-import.service';

const SHOWN_AT_ONCE = 200;

/** Registered people whose ticket is cancelled, and the offer to remove them. Only those in sight are removed. */
@Component({
  selector: 'app-cancelled-people',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, OnOffDirective],
  template: `
    <h3 class="strip">
      {{ 'participantImport.cancelled' | t }} <span>{{ wording().number(people().length) }}</span>
    </h3>
    @for (person of shown(); track person.id) {
      <ion-checkbox
        class="row"
        [checked]="!kept().has(person.id)"
        (ionChange)="toggle(person.id)"
        labelPlacement="end"
      >
        <span class="row-main">
          <span class="row-title"
            ><bdi>{{ person.name ?? person.email }}</bdi></span
          >
          @if (person.name) {
            <span class="row-meta"
              ><bdi>{{ person.email }}</bdi></span
            >
          }
        </span>
      </ion-checkbox>
    }
    <div class="stack tight pad">
      <p class="meta">{{ 'participantImport.cancelledText' | t }}</p>
      @if (people().length > shown().length) {
        <ion-button fill="outline" expand="block" (click)="limit.set(people().length)">{{
          'participantImport.showAll' | t
        }}</ion-button>
      }
      <ion-button
        fill="outline"
        expand="block"
        class="danger"
        [disabled]="!leaving().length || busy()"
        [busy]="busy()"
        (click)="remove()"
      >
        {{ 'participantImport.remove' | t: { count: leaving().length } }}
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

  protected readonly wording = wording;
  protected readonly busy = signal(false);
  protected readonly limit = signal(SHOWN_AT_ONCE);
  protected readonly kept = signal(new Set<string>());
  protected readonly shown = computed(() => this.people().slice(0, this.limit()));
  protected readonly leaving = computed(() =>
    this.shown().flatMap(({ id }) => (this.kept().has(id) ? [] : id)),
  );

  protected toggle(id: string): void {
    const kept = new Set(this.kept());
    if (!kept.delete(id)) kept.add(id);
    this.kept.set(kept);
  }

  protected async remove(): Promise<void> {
    const ids = this.leaving();
    const count = ids.length;
    const text = t('participantImport.removeText');
    if (
      !(await this.dialogs.confirm({
        heading: t('participantImport.removeQuestion', { count }),
        text,
        confirm: t('common.remove'),
        danger: true,
      }))
    )
      return;
    this.busy.set(true);
    await this.dialogs.attempt(this.flow.removeCancelled(ids), t('participantImport.removed', { count }));
    this.busy.set(false);
  }
}
