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

@Component({
  selector: 'app-conduct',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EmptyComponent, LoadStateComponent, PageComponent, RichTextComponent],
  template: `
    <app-page heading="Code of conduct">
      @if (forum()?.codeOfConduct; as conduct) {
        <div class="stack pad">
          <app-rich-text [text]="conduct" />
          @if (forum()?.contactEmail; as address) {
            <p class="notice">
              To report a problem, write to <a [href]="'mailto:' + address">{{ address }}</a>.
            </p>
          }
          @if (account.me().conductAccepted) {
            <p class="cluster meta"><span class="badge go">Accepted</span>You have agreed to this code.</p>
          } @else {
            <ion-button expand="block" (click)="accept()"> I accept the code of conduct </ion-button>
          }
        </div>
      } @else if (forum()) {
        <app-empty
          heading="No code of conduct yet"
          text="It appears here once the organisers publish one."
          [icon]="icon"
        />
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
