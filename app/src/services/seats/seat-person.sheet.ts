import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SearchComponent } from '../../lib/ui/search.component';

/** Finds someone who has signed in, and seats them. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LoadStateComponent, RowDirective, SearchComponent, TPipe],
  template: `
    <div class="stack tight pad">
      <app-search [label]="'seatAdmin.search' | t" [(value)]="query" />
      <p class="meta">{{ 'seatAdmin.addHint' | t }}</p>
    </div>
    @if (people.value(); as found) {
      @for (person of found.items; track person.id) {
        <div [appRow]="person">
          <button
            type="button"
            class="row"
            [disabled]="chosen().includes(person.email)"
            (click)="seat(person.email)"
          >
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ person.name ?? person.email }}</bdi></span
              >
              <span class="row-meta"
                ><bdi>{{ person.email }}</bdi></span
              >
            </span>
            @if (chosen().includes(person.email)) {
              <span class="badge go">{{ 'seatBadge.seated' | t }}</span>
            }
          </button>
        </div>
      } @empty {
        <p class="row muted">{{ 'people.noMatch' | t }}</p>
      }
    } @else {
      <app-load-state [source]="people" />
    }
  `,
})
export class SeatPersonSheet {
  readonly sessionId = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  /** Those seated from this sheet, which stays open for the next person. */
  protected readonly chosen = signal<readonly string[]>([]);
  protected readonly query = signal('');
  protected readonly people = loader(
    () => this.api.call('GET /desk/people', { query: { q: this.query().trim(), filter: 'signed-in' } }),
    { keepPrevious: true },
  );

  protected async seat(email: string): Promise<void> {
    if (this.chosen().includes(email)) return;
    this.chosen.update((emails) => [...emails, email]);
    const request = this.api.call('PUT /sessions/:id/seats/:email', {
      params: { id: this.sessionId(), email },
    });
    if (await this.dialogs.attempt(request, t('seatAdmin.added'))) return;
    this.chosen.update((emails) => emails.filter((other) => other !== email));
  }
}
