import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { chevronForward, downloadOutline, trashOutline } from 'ionicons/icons';
import { Connectivity } from '../../lib/connectivity';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { REACH_CHOICES } from '../../utils/reach-choices';
import { Account } from '../account/account.service';
import { Blocks } from './blocks.service';
import { MyData } from './my-data.service';
import { Safety } from './safety.service';

@Component({
  selector: 'app-privacy-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
  ],
  templateUrl: './privacy.page.html',
  styles: `
    .strip {
      position: static;
    }
    .row > .error {
      color: var(--danger);
    }
  `,
})
export class PrivacyPage {
  private readonly account = inject(Account);
  private readonly dialogs = inject(Dialogs);

  protected readonly me = this.account.me;
  protected readonly blocked = inject(Blocks).list;
  protected readonly myData = inject(MyData);
  protected readonly safety = inject(Safety);
  protected readonly online = inject(Connectivity).online;
  protected readonly choices = REACH_CHOICES;
  protected readonly icons = { chevronForward, downloadOutline, trashOutline };

  protected async choose(
    key: (typeof REACH_CHOICES)[number]['key'],
    control: HTMLInputElement,
  ): Promise<void> {
    try {
      await this.account.update({ [key]: control.checked });
    } catch (error) {
      control.checked = this.me()[key];
      this.dialogs.failure(error);
    }
  }
}
