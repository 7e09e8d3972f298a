import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { calendarClearOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { CurrentForum } from '../../lib/data/current-forum';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { TYPE_LABELS } from '../../utils/programme/session-labels';
import { Agenda } from '../programme/agenda.service';
import { ProgrammeListComponent } from './programme-list.component';
import { SessionSearch } from '../programme/session-search.service';
import { AudienceBadgeComponent } from '../groups/audience-badge.component';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { SelectionBarComponent } from '../programme/selection-bar.component';
import { SessionSelection } from '../programme/session-selection.service';

@Component({
  selector: 'app-sessions-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AudienceBadgeComponent,
    ForumTimePipe,
    LinkDirective,
    OnOffDirective,
    ProgrammeListComponent,
    SelectionBarComponent,
    TPipe,
  ],
  providers: [SessionSelection],
  template: `
    <app-programme-list
      #list
      [heading]="'programme.sessions' | t"
      noun="session"
      [searchHint]="'programme.searchHint' | t"
      [emptyText]="'agenda.noSessionsText' | t"
      [eyebrow]="zoneLabel()"
      [icon]="icon"
      [source]="agenda.source"
      [search]="search"
    >
      @if (agenda.sessions().length > 0) {
        <app-selection-bar tools [offered]="list.found()" />
      }
      <table class="table" [class.linked]="!selection.active()">
        <thead>
          <tr>
            <th>{{ 'agenda.when' | t }}</th>
            <th>{{ 'programme.session' | t }}</th>
            <th class="if-wide room">{{ 'programme.room' | t }}</th>
            <th class="if-wide speakers">{{ 'programme.speakers' | t }}</th>
            <th class="if-wide track">{{ 'agenda.typeAndTrack' | t }}</th>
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
                @if (selection.active()) {
                  <ion-checkbox
                    labelPlacement="end"
                    [checked]="selection.has(session.id)"
                    (ionChange)="selection.set([session.id], $event.detail.checked)"
                    ><bdi>{{ session.title }}</bdi></ion-checkbox
                  >
                } @else {
                  <a class="row-link" [appLink]="'edit-session/' + session.id"
                    ><bdi>{{ session.title }}</bdi></a
                  >
                }
                <div class="meta if-narrow">
                  <bdi>{{ agenda.room(session.roomId)?.name }}</bdi>
                </div>
                @if (session.groupIds?.length) {
                  <div><app-audience-badge [groupIds]="session.groupIds" /></div>
                }
                @if (session.cancelled) {
                  <div>
                    <span class="badge danger">{{ 'programme.cancelled' | t }}</span>
                  </div>
                }
              </td>
              <td class="if-wide">
                <bdi>{{ agenda.room(session.roomId)?.name }}</bdi>
              </td>
              <td class="if-wide">
                <bdi>{{ agenda.billing(session) }}</bdi>
              </td>
              <td class="if-wide muted">
                <bdi>{{ session.typeName ?? (typeLabels[session.type] | t) }}</bdi>
                @if (session.track) {
                  · <bdi>{{ session.track }}</bdi>
                }
              </td>
            </tr>
          }
        </tbody>
      </table>
    </app-programme-list>
  `,
  styles: `
    app-selection-bar {
      padding: var(--s2) var(--s4);
      border-bottom: 1px solid var(--rule);
    }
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
  protected readonly selection = inject(SessionSelection);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly search = inject(SessionSearch);

  protected readonly icon = calendarClearOutline;
  protected readonly typeLabels = TYPE_LABELS;
}
