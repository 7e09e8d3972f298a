import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { Moderator } from '@core/types/api/moderation';
import { close, shieldCheckmarkOutline } from 'ionicons/icons';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { loader } from '../../lib/data/resource';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { Agenda } from '../programme/agenda.service';
import { ModeratorFormSheet } from './moderator-form.sheet';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-moderators',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    Button,
    EmptyComponent,
    IconComponent,
    KeepFocusDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page appKeepFocus [heading]="'moderators.title' | t" [refreshes]="[moderators]">
      <app-new-button actions [label]="'common.newModerator' | t" data-landing (click)="assign()" />
      <p class="pad">
        {{ 'moderators.intro' | t }}
      </p>
      @if (moderators.value(); as list) {
        @if (list.length > 0) {
          <h2 class="strip">
            {{ 'moderators.assigned' | t }} <span>{{ wording().number(list.length) }}</span>
          </h2>
        }
        @for (moderator of list | steady; track moderator.id) {
          @let name = moderator.name || moderator.email;
          @let duty = dutyOf(moderator);
          <div [appRow]="moderator" class="row">
            <app-avatar [name]="name" />
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ name }}</bdi></span
              >
              @if (moderator.name) {
                <span class="row-meta">{{ moderator.email }}</span>
              }
              <span class="two-lines"
                ><span class="badge">{{ duty.kind }}</span> <bdi>{{ duty.name }}</bdi></span
              >
            </span>
            <ion-button
              fill="clear"
              class="icon"
              [label]="'moderators.removeFrom' | t: { name, duty: duty.name }"
              (click)="remove(moderator)"
            >
              <app-icon [icon]="icons.close" />
            </ion-button>
          </div>
        } @empty {
          <app-empty
            [heading]="'moderators.none' | t"
            [text]="'moderators.noneText' | t"
            [icon]="icons.shieldCheckmarkOutline"
          >
            <ion-button (click)="assign()">{{ 'moderators.addFirst' | t }}</ion-button>
          </app-empty>
        }
      } @else {
        <app-load-state [source]="moderators" />
      }
    </app-page>
  `,
})
export class ModeratorsPage {
  private readonly api = inject(Api);
  private readonly agenda = inject(Agenda);
  private readonly sheets = inject(Sheets);
  private readonly dialogs = inject(Dialogs);

  protected readonly wording = wording;
  protected readonly icons = { close, shieldCheckmarkOutline };
  protected readonly moderators = loader(() => this.api.call('GET /moderators'));

  protected dutyOf({ sessionId, roomId, track }: Moderator): { kind: string; name: string } {
    if (sessionId)
      return { kind: t('moderation.session'), name: this.agenda.session(sessionId)?.title ?? '' };
    return track
      ? { kind: t('moderators.trackScope'), name: track }
      : { kind: t('moderators.room'), name: this.agenda.room(roomId)?.name ?? '' };
  }

  protected async assign(): Promise<void> {
    if (await this.sheets.open<boolean>(t('moderators.new'), ModeratorFormSheet))
      await this.moderators.reload();
  }

  protected async remove(moderator: Moderator): Promise<void> {
    const removed = await this.dialogs.attemptIfSure(
      {
        heading: t('moderators.removeSure', { name: moderator.name || moderator.email }),
        text: t('moderators.removeText', { duty: this.dutyOf(moderator).name }),
        confirm: t('moderators.remove'),
      },
      () => this.api.call('DELETE /moderators/:id', { params: { id: moderator.id } }),
      t('moderators.removed'),
    );
    if (removed) await this.moderators.reload();
  }
}
