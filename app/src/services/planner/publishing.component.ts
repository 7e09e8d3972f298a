import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';

/** Whether participants see the agenda, and the button that changes it. */
@Component({
  selector: 'app-publishing',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button],
  host: { class: 'cluster' },
  template: `
    @if (forum.forum(); as current) {
      @let published = current.agendaPublished;
      <span class="badge" role="status" [class]="published ? 'go' : 'cue'">{{
        published ? 'Published' : 'Held back'
      }}</span>
      <ion-button
        [fill]="!published ? 'solid' : 'outline'"
        size="small"
        [busy]="busy()"
        (click)="publish(!published)"
      >
        {{ published ? 'Hold back' : 'Publish' }}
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
          heading: 'Publish the agenda?',
          text: 'Every participant will see its sessions and speakers.',
          confirm: 'Publish',
        }
      : {
          heading: 'Hold the agenda back?',
          text: 'Only organisers will see sessions and speakers, and changes tell nobody. Bookmarks are kept.',
          confirm: 'Hold back',
          danger: true,
        };
    if (!(await this.dialogs.confirm(question))) return;
    this.busy.set(true);
    if (await this.dialogs.attempt(this.api.call('PATCH /forum', { body: { agendaPublished } })))
      await this.forum.reload();
    this.busy.set(false);
  }
}
