import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import type { CancelledPerson, LinkedSource } from '@core/types/api/sources';
import { MINUTE } from '@core/types/limits/common';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';

/** People whose last ticket is cancelled. The organiser keeps some, and removes the rest. */
@Component({
  selector: 'app-cancelled-tickets',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, LoadStateComponent, RowDirective, SteadyPipe, TPipe],
  template: `
    <h2 class="strip">
      {{ 'sources.cancelled' | t }} <span>{{ wording().number(source().cancelled) }}</span>
    </h2>
    @if (people.value(); as list) {
      @for (person of list | steady; track person.id) {
        <div class="row wraps" [appRow]="person">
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
          <ion-button
            fill="outline"
            size="small"
            [label]="'sources.keepOne' | t: { name: person.name ?? person.email }"
            (click)="keep(person)"
          >
            {{ 'sources.keep' | t }}
          </ion-button>
        </div>
      }
      <div class="stack tight pad" appRow>
        <p class="meta">{{ 'sources.cancelledText' | t }}</p>
        <ion-button
          fill="outline"
          expand="block"
          class="danger"
          [disabled]="!list.length"
          (click)="remove(list)"
        >
          {{ 'participantImport.remove' | t: { count: list.length } }}
        </ion-button>
      </div>
    } @else {
      <app-load-state [source]="people" />
    }
  `,
  styles: `
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class CancelledTicketsComponent {
  readonly source = input.required<LinkedSource>();
  readonly changed = output();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly wording = wording;
  protected readonly people = loader(() => this.fetchPeople(), { keepPrevious: true });

  protected async keep({ id }: CancelledPerson): Promise<void> {
    const params = { id: this.source().id };
    await this.dialogs.attempt(
      this.api.call('POST /sources/:id/keep', { params, body: { ids: [id] } }),
      t('sources.kept'),
    );
    this.changed.emit();
  }

  protected async remove(shown: CancelledPerson[]): Promise<void> {
    const question = {
      heading: t('participantImport.removeQuestion', { count: shown.length }),
      text: t('participantImport.removeText'),
      confirm: t('common.remove'),
    };
    await this.dialogs.attemptIfSure(question, async () => {
      // Someone may have bought another ticket while the question was open.
      const listed = new Set((await this.fetchPeople()).map(({ id }) => id));
      const ids = shown.map(({ id }) => id).filter((id) => listed.has(id));
      if (ids.length) await this.api.call('POST /desk/removals', { body: { ids }, timeoutMs: 2 * MINUTE });
      this.dialogs.toast(t('participantImport.removed', { count: ids.length }));
    });
    this.changed.emit();
  }

  private fetchPeople(): Promise<CancelledPerson[]> {
    return this.api.call('GET /sources/:id/cancelled', { params: { id: this.source().id } });
  }
}
