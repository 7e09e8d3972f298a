import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { settled } from '../../lib/data/paged-list';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { Sheets } from '../../lib/ui/sheets';

const SHOWN = 8;

/** Searches the directory, and closes with the `PersonCard` that the user chose. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, LoadStateComponent, SearchComponent, TPipe],
  template: `
    <app-search class="pad" focused [label]="'assistants.search' | t" [(value)]="text" />
    @if (found.value(); as page) {
      @for (person of people(); track person.id) {
        <button type="button" class="row" (click)="sheets.close(person)">
          <app-avatar [name]="person.displayName" [photoUrl]="person.photoUrl" [size]="36" />
          <span class="row-main">
            <span class="row-title"
              ><bdi>{{ person.displayName }}</bdi></span
            >
            @if (person.organisation) {
              <span class="row-meta"
                ><bdi>{{ person.organisation }}</bdi></span
              >
            }
          </span>
        </button>
      } @empty {
        <p class="row muted">{{ 'assistants.nobodyFound' | t }}</p>
      }
      @if (page.next) {
        <p class="meta pad">{{ 'assistants.typeMore' | t }}</p>
      }
    } @else {
      <app-load-state [source]="found" />
    }
  `,
  styles: `
    :host {
      display: block;
      min-block-size: 60vh;
    }
  `,
})
export class PersonChoiceSheet {
  /** The id of someone who cannot be chosen. */
  readonly except = input.required<string>();

  private readonly api = inject(Api);
  protected readonly sheets = inject(Sheets);
  protected readonly text = signal('');
  private readonly query = settled(computed(() => this.text().trim()));
  protected readonly found = loader(
    () => this.api.call('GET /users', { query: { q: this.query(), limit: SHOWN } }),
    {
      keepPrevious: true,
    },
  );
  protected readonly people = computed(() =>
    (this.found.value()?.items ?? []).filter(({ id }) => id !== this.except()),
  );
}
