import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { Moderator } from '@core/types/api/moderation';
import { close, shieldCheckmarkOutline } from 'ionicons/icons';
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
    TPipe,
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
  ],
  template: `
    <app-page appKeepFocus heading="Moderators" [refreshes]="[moderators]">
      <app-new-button actions [label]="'common.newModerator' | t" data-landing (click)="assign()" />
      <p class="pad">
        A moderator runs a session's polls, questions and discussion from the Live tab, and has no other
        power. Organisers moderate every session, and linked speakers their own.
      </p>
      @if (moderators.value(); as list) {
        @if (list.length > 0) {
          <h2 class="strip">
            Assigned <span>{{ list.length }}</span>
          </h2>
        }
        @for (moderator of list | steady; track moderator.id) {
          @let name = moderator.name || moderator.email;
          @let duty = dutyOf(moderator);
          <div [appRow]="moderator" class="row">
            <app-avatar [name]="name" />
            <span class="row-main">
              <span class="row-title">{{ name }}</span>
              @if (moderator.name) {
                <span class="row-meta">{{ moderator.email }}</span>
              }
              <span class="two-lines"
                ><span class="badge">{{ duty.kind }}</span> {{ duty.name }}</span
              >
            </span>
            <ion-button
              fill="clear"
              class="icon"
              [label]="'Remove ' + name + ' from ' + duty.name"
              (click)="remove(moderator)"
            >
              <app-icon [icon]="icons.close" />
            </ion-button>
          </div>
        } @empty {
          <app-empty
            heading="No moderators yet"
            text="Give someone a session, a room or a track."
            [icon]="icons.shieldCheckmarkOutline"
          >
            <ion-button (click)="assign()">Add the first</ion-button>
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

  protected readonly icons = { close, shieldCheckmarkOutline };
  protected readonly moderators = loader(() => this.api.call('GET /moderators'));

  protected dutyOf({ sessionId, roomId, track }: Moderator): { kind: string; name: string } {
    if (sessionId) return { kind: 'Session', name: this.agenda.session(sessionId)?.title ?? '' };
    return track
      ? { kind: 'Track', name: track }
      : { kind: 'Room', name: this.agenda.room(roomId)?.name ?? '' };
  }

  protected async assign(): Promise<void> {
    if (await this.sheets.open<boolean>('New moderator', ModeratorFormSheet)) await this.moderators.reload();
  }

  protected async remove(moderator: Moderator): Promise<void> {
    const removed = await this.dialogs.attemptIfSure(
      {
        heading: `Remove ${moderator.name || moderator.email}?`,
        text: `They stop moderating ${this.dutyOf(moderator).name} at once.`,
        confirm: 'Remove',
      },
      () => this.api.call('DELETE /moderators/:id', { params: { id: moderator.id } }),
      'Moderator removed.',
    );
    if (removed) await this.moderators.reload();
  }
}
