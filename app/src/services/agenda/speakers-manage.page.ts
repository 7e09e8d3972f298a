import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { micOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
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
  imports: [AvatarComponent, LinkDirective, ProgrammeListComponent, TPipe],
  template: `
    <app-programme-list
      #list
      [heading]="'programme.speakers' | t"
      noun="speaker"
      [searchHint]="'agenda.speakerSearchHint' | t"
      [emptyText]="'agenda.noSpeakersText' | t"
      [icon]="icon"
      [source]="agenda.speakerSource"
      [search]="search"
    >
      <table class="table linked">
        <thead>
          <tr>
            <th>{{ 'programme.speaker' | t }}</th>
            <th class="if-wide affiliation">{{ 'agenda.affiliation' | t }}</th>
            <th class="if-wide number">{{ 'programme.sessions' | t }}</th>
            <th class="if-wide account">{{ 'agenda.account' | t }}</th>
          </tr>
        </thead>
        <tbody>
          @for (speaker of list.shown(); track speaker.id) {
            @let account = speaker.userId ? ('agenda.inApp' | t) : ('agenda.notInApp' | t);
            <tr>
              <td>
                <span class="cluster">
                  <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="32" />
                  <span class="row-main"
                    ><a class="row-link" [appLink]="'edit-speaker/' + speaker.id"
                      ><bdi>{{ speaker.name }}</bdi></a
                    >
                    <span class="row-meta if-narrow"
                      >{{ 'agenda.count' | t: { count: sessionCounts().get(speaker.id) ?? 0 } }} ·
                      {{ account }}</span
                    ></span
                  >
                </span>
              </td>
              <td class="if-wide muted">
                <bdi>{{ affiliation(speaker) }}</bdi>
              </td>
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

  protected readonly affiliation = affiliation;
  protected readonly sessionCounts = computed(() =>
    tally(this.agenda.sessions().flatMap(({ speakerIds }) => speakerIds)),
  );
}
