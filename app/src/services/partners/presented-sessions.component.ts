import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Partner } from '@core/types/api/partners';
import { close } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import type { Session } from '../../types/agenda';
import { Agenda } from '../programme/agenda.service';
import { Partners } from './partners.service';
import { SessionChoiceSheet } from './session-choice.sheet';

@Component({
  selector: 'app-presented-sessions',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, ForumTimePipe, IconComponent, RowDirective, SteadyPipe, TPipe],
  template: `
    <section>
      <h2 class="strip">{{ 'partners.presents' | t }}</h2>
      @for (session of sessions() | steady; track session.id) {
        <div class="row" [appRow]="session">
          <span class="row-main">
            <span class="row-title" dir="auto">{{ session.title }}</span>
            <span class="row-meta">{{ session.start | forumTime: 'moment' }}</span>
          </span>
          <ion-button
            fill="clear"
            class="icon"
            [label]="'partnersManage.remove' | t: { name: session.title }"
            (click)="change('DELETE', session)"
            ><app-icon [icon]="icon"
          /></ion-button>
        </div>
      }
      <div class="pad pair">
        <ion-button fill="outline" (click)="add()">{{ 'partnersManage.addSession' | t }}</ion-button>
      </div>
    </section>
  `,
})
export class PresentedSessionsComponent {
  readonly partner = input.required<Partner>();

  private readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly partners = inject(Partners);
  private readonly sheets = inject(Sheets);

  protected readonly icon = close;
  protected readonly sessions = computed(() =>
    this.agenda.sessions().filter(({ id }) => this.partner().sessionIds.includes(id)),
  );

  protected async add(): Promise<void> {
    const session = await this.sheets.open<Session>(t('partnersManage.addSession'), SessionChoiceSheet, {
      taken: this.partner().sessionIds,
    });
    if (session) await this.change('PUT', session);
  }

  protected async change(method: 'PUT' | 'DELETE', session: Session): Promise<void> {
    const params = { id: this.partner().id, sessionId: session.id };
    await this.dialogs.attempt(this.api.call(`${method} /partners/:id/sessions/:sessionId`, { params }));
    await this.partners.source.reload();
  }
}
