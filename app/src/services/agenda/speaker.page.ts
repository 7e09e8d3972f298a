import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { createOutline, personOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { IdentityComponent } from '../../lib/ui/identity.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RichTextComponent } from '../../lib/ui/rich-text.component';
import { RequestMeetingComponent } from '../meetings/request-meeting.component';
import { Agenda } from '../programme/agenda.service';
import { SessionRowComponent } from '../programme/session-row.component';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';

@Component({
  selector: 'app-speaker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    IdentityComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RequestMeetingComponent,
    RichTextComponent,
    SessionRowComponent,
    TPipe,
    TextLangPipe,
  ],
  template: `
    <app-page [heading]="'programme.speaker' | t" [refreshes]="[]">
      @if (credentials.isOrganiser() && speaker()) {
        <ion-button
          actions
          fill="clear"
          class="icon"
          [label]="'agenda.editSpeaker' | t"
          [appLink]="'edit-speaker/' + id()"
          ><app-icon [icon]="icons.createOutline"
        /></ion-button>
      }
      @if (speaker(); as speaker) {
        <app-identity class="banner" [person]="{ ...speaker, displayName: speaker.name }" />
        <div class="pad stack tight request">
          @if (!speaker.userId) {
            <ion-button
              fill="outline"
              expand="block"
              [disabled]="true"
              [description]="'agenda.speakerAbsent' | t: { name: speaker.name }"
            >
              {{ 'agenda.requestMeeting' | t }}
            </ion-button>
            <p class="meta">{{ 'agenda.speakerAbsentText' | t: { name: speaker.name } }}</p>
          } @else if (speaker.userId !== credentials.user()?.id) {
            <app-request-meeting
              [person]="{ id: speaker.userId, displayName: speaker.name }"
              [available]="profile.value()?.acceptsMeetings ?? true"
            />
            @if (!online()) {
              <p class="meta">{{ 'agenda.requestsOffline' | t }}</p>
            }
          }
        </div>
        @if (sessions().length > 0) {
          <h3 class="strip">
            {{ 'programme.sessions' | t }} <span class="aside">{{ zoneLabel() }}</span>
          </h3>
          @for (session of sessions(); track session.id) {
            <app-session-row dated [session]="session" />
          }
        }
        @if (bios.byId().get(speaker.id)?.bio; as bio) {
          <h3 class="strip">{{ 'agenda.about' | t }}</h3>
          <app-rich-text
            class="pad"
            [text]="bio"
            [attr.lang]="bios.byId().get(speaker.id) | textLang: 'bio'"
          />
        }
      } @else if (agenda.speakerSource.state() === 'ready') {
        <app-empty
          [heading]="'agenda.speakerGone' | t"
          [text]="'agenda.speakerGoneText' | t"
          [icon]="icons.personOutline"
        >
          <ion-button fill="outline" appLink="/agenda">{{ 'agenda.open' | t }}</ion-button>
        </app-empty>
      } @else {
        <app-load-state [source]="agenda.speakerSource" />
      }
    </app-page>
  `,
  styles: `
    .request:empty {
      display: none;
    }
  `,
})
export class SpeakerPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  protected readonly agenda = inject(Agenda);
  protected readonly credentials = inject(Credentials);
  protected readonly online = inject(Connectivity).online;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly bios = this.agenda.bios();
  protected readonly icons = { createOutline, personOutline };

  protected readonly speaker = inject(Navigation).keptWhileClosing(this.id, () =>
    this.agenda.speaker(this.id()),
  );
  private readonly userId = computed(() => this.speaker()?.userId);
  protected readonly profile = loader(async () => {
    const id = this.userId();
    return id ? this.api.call('GET /users/:id', { params: { id } }) : null;
  });
  protected readonly sessions = computed(() =>
    this.agenda.sessions().filter(({ speakerIds }) => speakerIds.includes(this.id())),
  );
}
