import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { calendarClearOutline } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { TYPE_LABELS } from '../../utils/programme/session-labels';
import { Agenda } from '../programme/agenda.service';
import { ProgrammeListComponent } from './programme-list.component';
import { SessionSearch } from '../programme/session-search.service';

@Component({
  selector: 'app-sessions-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ForumTimePipe, LinkDirective, ProgrammeListComponent],
  template: `
    <app-programme-list
      #list
      heading="Sessions"
      noun="session"
      searchHint="Search by title, speaker, room or track."
      emptyText="Bring the programme that you already have, or add sessions one by one."
      [eyebrow]="zoneLabel()"
      [icon]="icon"
      [source]="agenda.source"
      [search]="search"
    >
      <table class="table linked">
        <thead>
          <tr>
            <th>When</th>
            <th>Session</th>
            <th class="if-wide room">Room</th>
            <th class="if-wide speakers">Speakers</th>
            <th class="if-wide track">Type and track</th>
          </tr>
        </thead>
        <tbody>
          @for (session of list.shown(); track session.id) {
            <tr [style.--track]="agenda.colourOf(session)">
              <td class="when">
                <div class="muted">{{ session.start | forumTime: 'date' }}</div>
                {{ session.start | forumTime }}–{{ session.end | forumTime }}
              </td>
              <td>
                <a class="row-link" [appLink]="'edit-session/' + session.id">{{ session.title }}</a>
                <div class="meta if-narrow">{{ agenda.room(session.roomId)?.name }}</div>
                @if (session.cancelled) {
                  <div><span class="badge danger">Cancelled</span></div>
                }
              </td>
              <td class="if-wide">{{ agenda.room(session.roomId)?.name }}</td>
              <td class="if-wide">{{ agenda.speakerNames(session) }}</td>
              <td class="if-wide muted">
                {{ typeLabels[session.type] }}{{ session.track ? ' · ' + session.track : '' }}
              </td>
            </tr>
          }
        </tbody>
      </table>
    </app-programme-list>
  `,
  styles: `
    .room {
      width: 15%;
    }
    .speakers,
    .track {
      width: 20%;
    }
  `,
})
export class SessionsManagePage {
  protected readonly agenda = inject(Agenda);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly search = inject(SessionSearch);

  protected readonly icon = calendarClearOutline;
  protected readonly typeLabels = TYPE_LABELS;
}
