import { ChangeDetectionStrategy, Component, computed, input, signal } from '@angular/core';
import { searchOutline } from 'ionicons/icons';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import type { Loadable } from '../../types/loadable';
import { TPipe } from '../../lib/i18n/t.pipe';

const LABELS = {
  session: {
    add: 'common.newSession',
    find: 'agenda.findSession',
    found: 'agenda.sessionsFound',
    noMatch: 'programme.noMatch',
    empty: 'agenda.noSessions',
  },
  speaker: {
    add: 'common.newSpeaker',
    find: 'agenda.findSpeaker',
    found: 'agenda.speakersFound',
    noMatch: 'agenda.noSpeakerMatch',
    empty: 'agenda.noSpeakers',
  },
} as const;

/** A Manage screen that searches one list of the programme. Its content is the table of `shown()`. */
@Component({
  selector: 'app-programme-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    SearchComponent,
    ShowMoreComponent,
  ],
  template: `
    <app-page wide [heading]="heading()" [eyebrow]="eyebrow()" [refreshes]="[source()]">
      <app-new-button actions [label]="labels().add | t" [link]="'new-' + noun()" />
      <app-search toolbar class="above-list" [label]="labels().find | t" [(value)]="query" />
      <ng-content select="[tools]" ngProjectAs="[toolbar]" />
      <p class="sr-only" role="status">{{ query() && (labels().found | t: { count: found().length }) }}</p>
      @if (found().length > 0) {
        <ng-content />
        <app-show-more endless [total]="found().length" [(limit)]="limit" />
      } @else if (source().state() !== 'ready') {
        <app-load-state [source]="source()" />
      } @else if (query()) {
        <app-empty [heading]="labels().noMatch | t" [text]="searchHint()" [icon]="searchIcon" />
      } @else {
        <app-empty [heading]="labels().empty | t" [text]="emptyText()" [icon]="icon()">
          <ion-button appLink="import-agenda">{{ 'agenda.import' | t }}</ion-button>
        </app-empty>
      }
    </app-page>
  `,
})
export class ProgrammeListComponent<Row> {
  readonly heading = input.required<string>();
  readonly eyebrow = input<string>();
  readonly noun = input.required<'session' | 'speaker'>();
  readonly source = input.required<Loadable>();
  readonly search = input.required<{ find(query: string): readonly Row[] }>();
  readonly searchHint = input.required<string>();
  readonly emptyText = input.required<string>();
  readonly icon = input.required<string>();

  protected readonly labels = computed(() => LABELS[this.noun()]);
  protected readonly searchIcon = searchOutline;
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);

  readonly found = computed(() => this.search().find(this.query()));
  readonly shown = computed(() => this.found().slice(0, this.limit()));
}
