import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { savedResource } from '../../lib/data/personal-lists';
import { Dialogs } from '../../lib/ui/dialogs';
import { IdentityComponent } from '../../lib/ui/identity.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { QrComponent } from '../../lib/ui/qr.component';
import { Account } from '../account/account.service';
import { RoleBadgesComponent } from './role-badges.component';

@Component({
  selector: 'app-my-badge',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IdentityComponent, LoadStateComponent, QrComponent, RoleBadgesComponent, TPipe],
  template: `
    @if (badge.value(); as badge) {
      <div class="stack pad">
        <div class="pass console">
          <p class="label two-lines" dir="auto">{{ forum()?.name }}</p>
          <div class="code" dir="ltr"><app-qr [label]="'people.badgeCode' | t" [value]="badge.link" /></div>
          <app-identity [person]="card()"><app-role-badges [person]="card()" /></app-identity>
        </div>
        <p class="muted">
          {{ 'people.badgeHint' | t }}
          @if (!me().directoryVisible) {
            {{ 'people.badgeHidden' | t }}
          }
        </p>
        <ion-button fill="clear" size="small" [disabled]="!online()" (click)="renew()">
          {{ 'people.replaceCode' | t }}
        </ion-button>
      </div>
    } @else {
      <app-load-state [offlineText]="'people.badgeOffline' | t" [source]="badge" />
    }
  `,
  styles: `
    .stack {
      gap: var(--s3);
      max-width: 400px;
      margin-inline: auto;
    }
    .pass {
      overflow: hidden;
      border: 1px solid var(--rule);
      border-top: 6px solid var(--accent);
      border-radius: var(--radius);
    }
    .label {
      margin: var(--s3) var(--s4);
    }
    .code {
      padding: var(--s2);
      background: #fff;
    }
    app-qr {
      width: min(264px, 100%);
      margin-inline: auto;
    }
    .muted {
      text-align: center;
      text-wrap: balance;
    }
  `,
})
export class MyBadgeComponent {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly me = inject(Account).me;
  protected readonly forum = inject(CurrentForum).forum;
  protected readonly online = inject(Connectivity).online;
  protected readonly card = computed(() => ({ ...this.me(), speaker: this.me().role === 'speaker' }));
  protected readonly badge = savedResource('badge');

  protected async renew(): Promise<void> {
    const question = {
      heading: t('people.replaceQuestion'),
      text: t('people.replaceText'),
      confirm: t('people.replace'),
      danger: false,
    };
    const replace = async (): Promise<void> => this.badge.set(await this.api.call('POST /me/badge/renew'));
    await this.dialogs.attemptIfSure(question, replace, t('people.codeReplaced'));
  }
}
