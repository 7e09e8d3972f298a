import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';

/** Whether participants see the agenda, and the button that changes it. */
@Component({
  selector: 'app-publishing',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button],
  host: { class: 'cluster' },
  template: `
    @if (forum.forum(); as current) {
      @let published = current.agendaPublished;
      <span class="badge" role="status" [class]="published ? 'go' : 'cue'">{{
        published ? ('planner.published' | t) : ('planner.heldBack' | t)
      }}</span>
      <ion-button
        [fill]="!published ? 'solid' : 'outline'"
        size="small"
        [busy]="busy()"
        (click)="publish(!published)"
      >
        {{ published ? ('planner.holdBack' | t) : ('planner.publish' | t) }}
      </ion-button>
    }
  `,
})
export class PublishingComponent {
  protected readonly forum = inject(CurrentForum);
  protected readonly busy = signal(false);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected async publish(agendaPublished: boolean): Promise<void> {
    const question = agendaPublished
      ? {
          heading: t('planner.publishQuestion'),
          text: t('planner.publishText'),
          confirm: t('planner.publish'),
        }
      : {
          heading: t('planner.holdQuestion'),
          text: t('planner.holdText'),
          confirm: t('planner.holdBack'),
          danger: true,
        };
    if (!(await this.dialogs.confirm(question))) return;
    this.busy.set(true);
    if (await this.dialogs.attempt(this.api.call('PATCH /forum', { body: { agendaPublished } })))
      await this.forum.reload();
    this.busy.set(false);
  }
}
