import { ChangeDetectionStrategy, Component, computed, inject, linkedSignal, signal } from '@angular/core';
import { micOutline } from 'ionicons/icons';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { affiliation } from '../../utils/session-labels';
import { tally } from '../../utils/tally';
import { Agenda } from './agenda.service';
import { SpeakerSearch } from './speaker-search.service';

const PAGE = 60;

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
  ],
  styleUrl: './manage-table.css',
  template: `
    <app-page wide heading="Speakers">
      <a actions appNew="speaker" appLink="new-speaker"></a>
      <app-search toolbar label="Find a speaker" [(value)]="query" />
      @if (found().length > 0) {
        <table class="table">
          <thead>
            <tr>
              <th>Speaker</th>
              <th class="laptop-only">Title and organisation</th>
              <th class="laptop-only number">Sessions</th>
              <th>Account</th>
            </tr>
          </thead>
          <tbody>
            @for (speaker of found().slice(0, limit()); track speaker.id) {
              <tr>
                <td>
                  <span class="cluster">
                    <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="32" />
                    <a class="row-link grow" [appLink]="'edit-speaker/' + speaker.id">{{ speaker.name }}</a>
                  </span>
                </td>
                <td class="laptop-only muted">{{ affiliation(speaker) }}</td>
                <td class="laptop-only number">{{ sessionCounts().get(speaker.id) ?? 0 }}</td>
                <td>
                  <span class="badge" [class.go]="speaker.userId">{{
                    speaker.userId ? 'In the app' : 'None'
                  }}</span>
                </td>
              </tr>
            }
          </tbody>
        </table>
        @if (found().length > limit()) {
          <div class="pad">
            <button type="button" class="btn block" (click)="limit.set(limit() * 3)">
              Show more of {{ found().length }}
            </button>
          </div>
        }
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
          <a class="btn primary" appLink="import-agenda">Import a programme</a>
        </app-empty>
      }
    </app-page>
  `,
})
export class SpeakersManagePage {
  protected readonly agenda = inject(Agenda);
  private readonly search = inject(SpeakerSearch);

  protected readonly icons = { micOutline };
  protected readonly affiliation = affiliation;
  protected readonly query = signal('');
  protected readonly limit = linkedSignal({ source: this.query, computation: () => PAGE });
  protected readonly found = computed(() => this.search.find(this.query()));
  protected readonly sessionCounts = computed(() =>
    tally(this.agenda.sessions().flatMap(({ speakerIds }) => speakerIds)),
  );
}
