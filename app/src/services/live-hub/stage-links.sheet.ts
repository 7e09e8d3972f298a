import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { Api } from '../../lib/net/api';
import { FieldComponent } from '../../lib/forms/field.component';
import { loader } from '../../lib/data/resource';
import { SendNoticeComponent } from '../../lib/sends/send-notice.component';
import { Sender } from '../../lib/sends/sender';
import { Button } from '../../lib/ui/button.directive';
import { Copier } from '../../lib/ui/copier';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';

@Component({
  selector: 'app-stage-links',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    ForumTimePipe,
    LoadStateComponent,
    RowDirective,
    SendNoticeComponent,
    SteadyPipe,
  ],
  hostDirectives: [KeepFocusDirective],
  template: `
    <div class="stack pad">
      <p>
        Open a stage link on the projector's computer. It needs no sign-in, and shows only this session's
        poll, its approved questions and a QR code to join.
      </p>
      @if (made(); as link) {
        <app-field label="New link" hint="It is shown only this once.">
          <input #address data-landing readonly [value]="link.url" (focus)="address.select()" />
        </app-field>
        <div class="pair">
          <ion-button (click)="copier.copy(link.url)">Copy link</ion-button>
          <ion-button fill="outline" target="_blank" rel="noopener" [attr.href]="link.url">Open</ion-button>
        </div>
      } @else {
        <app-send-notice [of]="sender.notice()" />
        <ion-button expand="block" data-landing [busy]="busy()" (click)="create()">
          Create a stage link
        </ion-button>
      }
    </div>
    @if (links.value(); as list) {
      @if (list.length > 0) {
        <h3 class="strip">Links that work</h3>
      }
      @for (link of list | steady; track link.id) {
        <div [appRow]="link" class="row wraps">
          <span class="row-main">Made {{ link.createdAt | forumTime: 'moment' }}</span>
          <ion-button fill="outline" size="small" class="danger" (click)="revoke(link.id)">Revoke</ion-button>
        </div>
      }
    } @else if (links.state() !== 'loading') {
      <app-load-state [source]="links" />
    }
  `,
})
export class StageLinksSheet {
  readonly sessionId = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly sender = new Sender({
    key: () => `stage-link:${this.sessionId()}`,
    content: () => null,
    onArrived: () => void this.links.reload(),
  });
  protected readonly copier = inject(Copier);
  protected readonly busy = signal(false);
  protected readonly made = signal<{ id: string; url: string } | undefined>(undefined);
  protected readonly links = loader(() =>
    this.api.call('GET /live/:sessionId/stage-links', { params: { sessionId: this.sessionId() } }),
  );

  protected async create(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    const params = { sessionId: this.sessionId() };
    await this.dialogs.attempt(
      this.sender.run(async (clientId) =>
        this.made.set(
          await this.api.call('POST /live/:sessionId/stage-links', { params, body: { clientId } }),
        ),
      ),
    );
    this.busy.set(false);
    await this.links.reload();
  }

  protected async revoke(id: string): Promise<void> {
    const text = 'Every screen that uses it goes blank at once.';
    const revoked = await this.dialogs.attemptIfSure(
      { heading: 'Revoke this link?', text, confirm: 'Revoke' },
      () => this.api.call('DELETE /stage-links/:id', { params: { id } }),
      'Link revoked.',
    );
    if (!revoked) return;
    this.made.update((link) => (link?.id === id ? undefined : link));
    await this.links.reload();
  }
}
