import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { LANGUAGES } from '@core/types/messages/languages';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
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
    TPipe,
  ],
  hostDirectives: [KeepFocusDirective],
  template: `
    <div class="stack pad">
      <p>
        {{ 'stage.linkIntro' | t }}
      </p>
      @if (made()) {
        <app-field [label]="'stage.newLink' | t" [hint]="'stage.shownOnce' | t">
          <input #address dir="ltr" data-landing readonly [value]="url()" (focus)="address.select()" />
        </app-field>
        <app-field [label]="'stage.language' | t"
          ><select #choice (change)="language.set(choice.value)">
            <option value="">{{ 'stage.forumLanguage' | t }}</option>
            @for (entry of languages; track entry[0]) {
              <option [value]="entry[0]" [selected]="entry[0] === language()">{{ entry[1].name }}</option>
            }
          </select></app-field
        >
        <div class="pair">
          <ion-button (click)="copier.copy(url())">{{ 'stage.copyLink' | t }}</ion-button>
          <ion-button fill="outline" target="_blank" rel="noopener" [attr.href]="url()">{{
            'stage.open' | t
          }}</ion-button>
        </div>
      } @else {
        <app-send-notice [of]="sender.notice()" />
        <ion-button expand="block" data-landing [busy]="busy()" (click)="create()">
          {{ 'stage.createLink' | t }}
        </ion-button>
      }
    </div>
    @if (links.value(); as list) {
      @if (list.length > 0) {
        <h3 class="strip">{{ 'stage.links' | t }}</h3>
      }
      @for (link of list | steady; track link.id) {
        <div [appRow]="link" class="row wraps">
          <span class="row-main">{{ 'stage.made' | t: { time: link.createdAt | forumTime: 'moment' } }}</span>
          <ion-button fill="outline" size="small" class="danger" (click)="revoke(link.id)">{{
            'stage.revoke' | t
          }}</ion-button>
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
  protected readonly languages = Object.entries(LANGUAGES);
  protected readonly language = signal('');
  protected readonly url = computed(() => {
    const url = this.made()?.url ?? '';
    return this.language() ? url.replace('#', `?lang=${this.language()}#`) : url;
  });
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
    const text = t('stage.revokeText');
    const revoked = await this.dialogs.attemptIfSure(
      { heading: t('stage.revokeSure'), text, confirm: t('stage.revoke') },
      () => this.api.call('DELETE /stage-links/:id', { params: { id } }),
      t('stage.revokedDone'),
    );
    if (!revoked) return;
    this.made.update((link) => (link?.id === id ? undefined : link));
    await this.links.reload();
  }
}
