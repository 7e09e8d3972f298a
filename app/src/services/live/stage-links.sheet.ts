import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { Api } from '../../lib/api';
import { loader } from '../../lib/resource';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { Decisions } from './decisions.service';

@Component({
  selector: 'app-stage-links',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ForumTimePipe, LoadStateComponent],
  template: `
    <div class="stack pad">
      <p>
        Open a stage link on the projector's computer. It needs no sign-in, and shows only this session's
        poll, its approved questions and a QR code to join.
      </p>
      @if (made(); as link) {
        <label class="field">
          <span class="label">New link, shown only this once</span>
          <input #address readonly [value]="link.url" (focus)="address.select()" />
        </label>
        <div class="pair">
          <button type="button" class="btn primary" (click)="copy(link.url)">Copy link</button>
          <a class="btn" target="_blank" rel="noopener" [href]="link.url">Open</a>
        </div>
      } @else {
        <button type="button" class="btn primary block" [attr.aria-busy]="busy()" (click)="create()">
          Create a stage link
        </button>
      }
    </div>
    @if (links.value(); as list) {
      @if (list.length > 0) {
        <h3 class="strip">Links that work</h3>
      }
      @for (link of list; track link.id) {
        <div class="row">
          <span class="row-main">Made {{ link.createdAt | forumTime: 'moment' }}</span>
          <button type="button" class="btn small danger" (click)="revoke(link.id)">Revoke</button>
        </div>
      }
    } @else if (links.state() !== 'loading') {
      <app-load-state [source]="links" />
    }
  `,
  styles: `
    .field {
      gap: 6px;
    }
  `,
})
export class StageLinksSheet {
  readonly sessionId = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly decisions = inject(Decisions);

  protected readonly busy = signal(false);
  protected readonly made = signal<{ id: string; url: string } | undefined>(undefined);
  protected readonly links = loader(() =>
    this.api.call('GET /live/:sessionId/stage-links', { params: { sessionId: this.sessionId() } }),
  );

  protected async create(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    const request = this.api.call('POST /live/:sessionId/stage-links', {
      params: { sessionId: this.sessionId() },
    });
    if (await this.decisions.attempt(request)) this.made.set(await request);
    this.busy.set(false);
    await this.links.reload();
  }

  protected async revoke(id: string): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: 'Revoke this link?',
      text: 'Every screen that uses it goes blank at once.',
      confirm: 'Revoke',
      danger: true,
    });
    if (
      !sure ||
      !(await this.decisions.attempt(this.api.call('DELETE /stage-links/:id', { params: { id } })))
    )
      return;
    this.made.update((link) => (link?.id === id ? undefined : link));
    await this.links.reload();
  }

  protected copy(url: string): void {
    navigator.clipboard.writeText(url).then(
      () => this.dialogs.toast('Link copied'),
      () => this.dialogs.toast('Could not copy. Select the link and copy it by hand.', { tone: 'error' }),
    );
  }
}
