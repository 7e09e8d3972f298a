import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { shieldCheckmarkOutline } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { Sync } from '../../lib/data/sync';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RichTextComponent } from '../../lib/ui/rich-text.component';
import { Account } from '../account/account.service';
import { TPipe } from '../../lib/i18n/t.pipe';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';

@Component({
  selector: 'app-conduct',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    EmptyComponent,
    LoadStateComponent,
    PageComponent,
    RichTextComponent,
    TextLangPipe,
  ],
  template: `
    <app-page [heading]="'conduct.title' | t">
      @if (forum()?.codeOfConduct; as conduct) {
        <div class="stack pad">
          <app-rich-text [text]="conduct" [attr.lang]="forum() | textLang: 'codeOfConduct'" />
          @if (forum()?.contactEmail; as address) {
            <p class="notice">
              {{ 'conduct.report' | t }} <a [href]="'mailto:' + address">{{ address }}</a>
            </p>
          }
          @if (account.me().conductAccepted) {
            <p class="cluster meta">
              <span class="badge go">{{ 'conduct.accepted' | t }}</span>{{ 'conduct.agreed' | t }}
            </p>
          } @else {
            <ion-button expand="block" (click)="accept()"> {{ 'conduct.accept' | t }} </ion-button>
          }
        </div>
      } @else if (forum()) {
        <app-empty [heading]="'conduct.none' | t" [text]="'conduct.noneText' | t" [icon]="icon" />
      } @else {
        <app-load-state prose [source]="source" />
      }
    </app-page>
  `,
})
export class ConductPage {
  private readonly dialogs = inject(Dialogs);
  protected readonly account = inject(Account);
  protected readonly forum = inject(CurrentForum).forum;
  protected readonly source = inject(Sync).collection('forum');
  protected readonly icon = shieldCheckmarkOutline;

  protected async accept(): Promise<void> {
    await this.account
      .update({ conductAccepted: true })
      .catch((error: unknown) => this.dialogs.failure(error));
  }
}
