import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { messageOf } from '../../lib/net/api-error';
import { Connectivity } from '../../lib/net/connectivity';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { PageComponent } from '../../lib/ui/page.component';
import { Account } from '../account/account.service';
import { MyData } from './my-data.service';

@Component({
  selector: 'app-delete-account-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, PageComponent, TPipe],
  templateUrl: './delete-account.page.html',
  styles: `
    .strip {
      position: static;
    }
    ul {
      padding-inline-start: calc(var(--s4) + 1em);
      border-bottom: 1px solid var(--rule);
    }
  `,
})
export class DeleteAccountPage {
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly email = this.account.me().email;
  protected readonly myData = inject(MyData);
  protected readonly navigation = inject(Navigation);
  protected readonly online = inject(Connectivity).online;
  protected readonly deleting = signal(false);
  protected readonly failure = signal('');

  protected async delete(): Promise<void> {
    const question = {
      heading: t('privacy.deleteQuestion'),
      text: t('privacy.noUndo'),
      confirm: t('common.delete'),
      danger: true,
    };
    if (this.deleting() || !(await this.dialogs.confirm(question))) return;
    this.deleting.set(true);
    this.failure.set('');
    try {
      await this.account.leaveAfter(() => this.api.call('DELETE /me'));
    } catch (error) {
      this.failure.set(messageOf(error));
      this.deleting.set(false);
    }
  }
}
