import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { calendarClearOutline, searchOutline } from 'ionicons/icons';
import { CurrentForum } from '../../lib/current-forum';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import { TYPE_LABELS } from '../../utils/session-labels';
import { Agenda } from './agenda.service';
import { SessionSearch } from './session-search.service';

@Component({
  selector: 'app-sessions-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    ForumTimePipe,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    SearchComponent,
    ShowMoreComponent,
  ],
  template: `
    <app-page wide heading="Sessions" [eyebrow]="zoneLabel()">
      <a actions appNew="session" appLink="new-session"></a>
      <app-search toolbar class="above-list" label="Find a session" [(value)]="query" />
      @if (found().length > 0) {
        <table class="table linked">
          <thead>
            <tr>
              <th>When</th>
              <th>Session</th>
              <th class="laptop-only">Room</th>
              <th class="laptop-only">Speakers</th>
              <th class="laptop-only">Type and track</th>
            </tr>
          </thead>
          <tbody>
            @for (session of found().slice(0, limit()); track session.id) {
              <tr [style.--track]="agenda.colourOf(session)">
                <td class="when">
                  <div class="muted">{{ session.start | forumTime: 'date' }}</div>
                  {{ session.start | forumTime }}–{{ session.end | forumTime }}
                </td>
                <td>
                  <a class="row-link" [appLink]="'edit-session/' + session.id">{{ session.title }}</a>
                  <div class="meta phone-only">{{ agenda.room(session.roomId)?.name }}</div>
                  @if (session.cancelled) {
                    <div><span class="badge danger">Cancelled</span></div>
                  }
                </td>
                <td class="laptop-only">{{ agenda.room(session.roomId)?.name }}</td>
                <td class="laptop-only">{{ agenda.speakerNames(session) }}</td>
                <td class="laptop-only muted">
                  {{ typeLabels[session.type] }}{{ session.track ? ' · ' + session.track : '' }}
                </td>
              </tr>
            }
          </tbody>
        </table>
        <app-show-more [total]="found().length" [(limit)]="limit" />
      } @else if (!agenda.ready()) {
        <app-load-state [source]="agenda.source" />
      } @else if (agenda.sessions().length > 0) {
        <app-empty
          heading="No session matches"
          text="Search by title, speaker, room or track."
          [icon]="icons.searchOutline"
        />
      } @else {
        <app-empty
          heading="No sessions yet"
          text="Bring the programme that you already have, or add sessions one by one."
          [icon]="icons.calendarClearOutline"
        >
          <a class="btn primary" appLink="import-agenda">Import agenda</a>
        </app-empty>
      }
    </app-page>
  `,
})
export class SessionsManagePage {
  protected readonly agenda = inject(Agenda);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  private readonly search = inject(SessionSearch);

  protected readonly icons = { calendarClearOutline, searchOutline };
  protected readonly typeLabels = TYPE_LABELS;
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);
  protected readonly found = computed(() => this.search.find(this.query()));
}
