import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { countOf } from '@core/utils/text/count-of';
import { micOutline } from 'ionicons/icons';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { affiliation } from '../../utils/programme/session-labels';
import { tally } from '../../utils/lists/tally';
import { Agenda } from '../programme/agenda.service';
import { ProgrammeListComponent } from './programme-list.component';
import { SpeakerSearch } from '../programme/speaker-search.service';

@Component({
  selector: 'app-speakers-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, LinkDirective, ProgrammeListComponent],
  template: `
    <app-programme-list
      #list
      heading="Speakers"
      noun="speaker"
      searchHint="Search by name or organisation."
      emptyText="An imported programme brings its speakers with it."
      [icon]="icon"
      [source]="agenda.speakerSource"
      [search]="search"
    >
      <table class="table linked">
        <thead>
          <tr>
            <th>Speaker</th>
            <th class="if-wide affiliation">Title and organisation</th>
            <th class="if-wide number">Sessions</th>
            <th class="if-wide account">Account</th>
          </tr>
        </thead>
        <tbody>
          @for (speaker of list.shown(); track speaker.id) {
            @let account = speaker.userId ? 'In the app' : 'Not in the app';
            <tr>
              <td>
                <span class="cluster">
                  <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="32" />
                  <span class="row-main"
                    ><a class="row-link" [appLink]="'edit-speaker/' + speaker.id">{{ speaker.name }}</a>
                    <span class="row-meta if-narrow"
                      >{{ countOf(sessionCounts().get(speaker.id) ?? 0, 'session') }} · {{ account }}</span
                    ></span
                  >
                </span>
              </td>
              <td class="if-wide muted">{{ affiliation(speaker) }}</td>
              <td class="if-wide number">{{ sessionCounts().get(speaker.id) ?? 0 }}</td>
              <td class="if-wide">
                <span class="badge" [class.go]="speaker.userId">{{ account }}</span>
              </td>
            </tr>
          }
        </tbody>
      </table>
    </app-programme-list>
  `,
  styles: `
    .affiliation {
      width: 40%;
    }
    .account {
      width: 16%;
    }
    th.number {
      width: 10%;
    }
  `,
})
export class SpeakersManagePage {
  protected readonly agenda = inject(Agenda);
  protected readonly search = inject(SpeakerSearch);

  protected readonly icon = micOutline;
  protected readonly countOf = countOf;
  protected readonly affiliation = affiliation;
  protected readonly sessionCounts = computed(() =>
    tally(this.agenda.sessions().flatMap(({ speakerIds }) => speakerIds)),
  );
}
