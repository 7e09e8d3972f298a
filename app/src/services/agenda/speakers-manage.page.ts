import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { countOf } from '@core/utils/count-of';
import { micOutline } from 'ionicons/icons';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import { affiliation } from '../../utils/session-labels';
import { tally } from '../../utils/tally';
import { Agenda } from './agenda.service';
import { SpeakerSearch } from './speaker-search.service';

@Component({
  selector: 'app-speakers-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    SearchComponent,
    ShowMoreComponent,
  ],
  template: `
    <app-page wide heading="Speakers">
      <a actions appNew="speaker" appLink="new-speaker"></a>
      <app-search toolbar class="above-list" label="Find a speaker" [(value)]="query" />
      @if (found().length > 0) {
        <table class="table linked">
          <thead>
            <tr>
              <th>Speaker</th>
              <th class="laptop-only">Title and organisation</th>
              <th class="laptop-only number">Sessions</th>
              <th class="laptop-only">Account</th>
            </tr>
          </thead>
          <tbody>
            @for (speaker of found().slice(0, limit()); track speaker.id) {
              @let account = speaker.userId ? 'In the app' : 'Not in the app';
              <tr>
                <td>
                  <span class="cluster">
                    <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="32" />
                    <span class="row-main"
                      ><a class="row-link" [appLink]="'edit-speaker/' + speaker.id">{{ speaker.name }}</a>
                      <span class="row-meta phone-only"
                        >{{ countOf(sessionCounts().get(speaker.id) ?? 0, 'session') }} · {{ account }}</span
                      ></span
                    >
                  </span>
                </td>
                <td class="laptop-only muted">{{ affiliation(speaker) }}</td>
                <td class="laptop-only number">{{ sessionCounts().get(speaker.id) ?? 0 }}</td>
                <td class="laptop-only">
                  <span class="badge" [class.go]="speaker.userId">{{ account }}</span>
                </td>
              </tr>
            }
          </tbody>
        </table>
        <app-show-more [total]="found().length" [(limit)]="limit" />
      } @else if (agenda.speakerSource.state() !== 'ready') {
        <app-load-state [source]="agenda.speakerSource" />
      } @else if (query()) {
        <app-empty
          heading="No speaker matches"
          text="Search by name or organisation."
          [icon]="icons.micOutline"
        />
      } @else {
        <app-empty
          heading="No speakers yet"
          text="An imported programme brings its speakers with it."
          [icon]="icons.micOutline"
        >
          <a class="btn primary" appLink="import-agenda">Import agenda</a>
        </app-empty>
      }
    </app-page>
  `,
})
export class SpeakersManagePage {
  protected readonly agenda = inject(Agenda);
  private readonly search = inject(SpeakerSearch);

  protected readonly icons = { micOutline };
  protected readonly countOf = countOf;
  protected readonly affiliation = affiliation;
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);
  protected readonly found = computed(() => this.search.find(this.query()));
  protected readonly sessionCounts = computed(() =>
    tally(this.agenda.sessions().flatMap(({ speakerIds }) => speakerIds)),
  );
}
