import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { createOutline } from 'ionicons/icons';
import type { Text } from '@core/types/messages/phrase';
import { Attempts } from '../../lib/sends/attempts';
import { Drafts } from '../../lib/storage/drafts';
import { Button } from '../../lib/ui/button.directive';
import { Copier } from '../../lib/ui/copier';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { say, t } from '../../lib/i18n/wording';

/** Every draft on this device, also one whose session, page or person is gone. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, SayPipe, Button, EmptyComponent, PageComponent, RowDirective, SteadyPipe],
  template: `
    <app-page [heading]="'menu.drafts' | t">
      @if (list().length > 0) {
        <p class="pad muted">
          {{ 'drafts.intro' | t }}
        </p>
      }
      @for (draft of list() | steady; track draft.id) {
        <article class="stack tight pad" [appRow]="draft">
          <h2 class="row-title">{{ draft.label | say }}</h2>
          @if (inDoubt().has(draft.id)) {
            <p class="meta">{{ 'drafts.inDoubt' | t }}</p>
          }
          @if (draft.text) {
            <p class="typed" dir="auto">{{ draft.text }}</p>
          }
          <div class="cluster">
            @if (draft.text; as text) {
              <ion-button size="small" fill="outline" (click)="copier.copy(text)">{{
                'drafts.copy' | t
              }}</ion-button>
            }
            <ion-button size="small" fill="clear" class="danger" (click)="discard(draft.id, draft.label)">{{
              'common.discard' | t
            }}</ion-button>
          </div>
        </article>
      } @empty {
        <app-empty [heading]="'drafts.none' | t" [text]="'drafts.noneText' | t" [icon]="icon" />
      }
    </app-page>
  `,
  styles: `
    article {
      border-top: 1px solid var(--rule);
    }
    .typed {
      overflow-wrap: anywhere;
      white-space: pre-wrap;
      user-select: text;
    }
  `,
})
export class DraftsPage {
  private readonly attempts = inject(Attempts);
  private readonly dialogs = inject(Dialogs);
  private readonly drafts = inject(Drafts);

  protected readonly copier = inject(Copier);
  protected readonly icon = createOutline;
  protected readonly inDoubt = signal<ReadonlySet<string>>(new Set());
  protected readonly list = computed(() => [...this.drafts.all()].map(([id, draft]) => ({ ...draft, id })));

  ionViewWillEnter(): void {
    void this.attempts.dropDelivered().then((keys) => this.inDoubt.set(keys));
  }

  protected async discard(key: string, label: Text): Promise<void> {
    const question = { heading: t('drafts.discardAsk'), text: say(label), confirm: t('common.discard') };
    await this.dialogs.attemptIfSure(question, () => this.attempts.discard(key));
  }
}
