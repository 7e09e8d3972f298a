import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { micOutline, searchOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import { affiliation } from '../../utils/programme/session-labels';
import { Agenda } from '../programme/agenda.service';
import { SpeakerSearch } from '../programme/speaker-search.service';

/** Every speaker that this person may see, whether or not they have signed in. */
@Component({
  selector: 'app-line-up',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    SearchComponent,
    ShowMoreComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'programme.speakers' | t" [refreshes]="[]">
      <app-search toolbar class="above-list" [label]="'lineUp.find' | t" [(value)]="query" />
      <p class="sr-only" role="status">{{ query() && ('lineUp.found' | t: { count: found().length }) }}</p>
      @if (found().length > 0) {
        <ul class="rows">
          @for (speaker of found().slice(0, limit()); track speaker.id) {
            <li>
              <a class="row" [appLink]="'speaker/' + speaker.id">
                <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="64" />
                <span class="row-main">
                  <span class="row-title"
                    ><bdi>{{ speaker.name }}</bdi></span
                  >
                  <span class="row-meta two-lines"
                    ><bdi>{{ affiliation(speaker) }}</bdi></span
                  >
                  @if (firstTitles().get(speaker.id); as title) {
                    <span class="row-meta talk truncate"
                      ><bdi>{{ title }}</bdi></span
                    >
                  }
                </span>
              </a>
            </li>
          }
        </ul>
        <app-show-more endless [total]="found().length" [(limit)]="limit" />
      } @else if (agenda.speakerSource.state() !== 'ready') {
        <app-load-state [source]="agenda.speakerSource" />
      } @else if (query()) {
        <app-empty
          [heading]="'lineUp.noMatch' | t"
          [text]="'lineUp.noMatchText' | t"
          [icon]="icons.searchOutline"
        />
      } @else {
        <app-empty [heading]="'lineUp.empty' | t" [text]="'lineUp.emptyText' | t" [icon]="icons.micOutline" />
      }
    </app-page>
  `,
  styles: `
    .talk {
      color: var(--ink);
    }
  `,
})
export class LineUpPage {
  protected readonly agenda = inject(Agenda);
  private readonly search = inject(SpeakerSearch);

  protected readonly icons = { micOutline, searchOutline };
  protected readonly affiliation = affiliation;
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);
  protected readonly found = computed(() => this.search.find(this.query()));
  /** The title of each speaker's first session that takes place. */
  protected readonly firstTitles = computed(() => {
    const titles = new Map<string, string>();
    for (const { title, speakerIds, cancelled } of this.agenda.sessions())
      for (const id of speakerIds) if (!cancelled && !titles.has(id)) titles.set(id, title);
    return titles;
  });
}
