import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { Partner } from '@core/types/api/partners';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { RowDirective } from '../../lib/ui/row.directive';
import { Account } from '../account/account.service';
import { MyPartners } from './my-partners.service';

/** Whether one partner has the user's details, with the buttons that change that. */
@Component({
  selector: 'app-consent',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, RowDirective, TPipe],
  template: `
    @let name = partner().name;
    @let state = consent()?.state;
    <div appRow class="stack tight">
      @if (state === 'shared') {
        <p class="notice go" role="status">{{ 'partners.hasDetails' | t: { name, moment: sharedAt() } }}</p>
        <ion-button
          fill="outline"
          expand="block"
          [busy]="busy()"
          [disabled]="!online()"
          (click)="withdraw()"
          >{{ 'partners.withdraw' | t }}</ion-button
        >
      } @else if (state === 'scanned') {
        <p class="notice cue" role="status">{{ 'partners.asks' | t: { name } }}</p>
        <p class="meta">{{ 'partners.whatIsShared' | t: { name, email: me().email } }}</p>
        <div class="pair">
          <ion-button [busy]="busy()" [disabled]="!online()" (click)="share()">{{
            'partners.share' | t
          }}</ion-button>
          <ion-button fill="outline" [disabled]="!online() || busy()" (click)="decline()">{{
            'partners.decline' | t
          }}</ion-button>
        </div>
      } @else {
        <ion-button expand="block" [busy]="busy()" [disabled]="!online()" (click)="shareIfSure()">{{
          'partners.share' | t
        }}</ion-button>
      }
      @if (!online()) {
        <p class="meta">{{ 'partners.consentOffline' | t }}</p>
      }
    </div>
  `,
})
export class ConsentComponent {
  readonly partner = input.required<Partner>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly mine = inject(MyPartners);

  protected readonly me = inject(Account).me;
  protected readonly online = inject(Connectivity).online;
  protected readonly busy = signal(false);
  protected readonly consent = computed(() =>
    this.mine.consents().find(({ partnerId }) => partnerId === this.partner().id),
  );
  protected readonly sharedAt = computed(() => ({ moment: Date.parse(this.consent()?.at ?? '') }));

  protected async shareIfSure(): Promise<void> {
    const { name } = this.partner();
    const sure = await this.dialogs.confirm({
      heading: t('partners.shareQuestion', { name }),
      text: t('partners.whatIsShared', { name, email: this.me().email }),
      confirm: t('partners.shareConfirm'),
    });
    if (sure) await this.share();
  }

  protected share(): Promise<void> {
    return this.change('PUT', t('partners.shared'));
  }

  protected decline(): Promise<void> {
    return this.change('DELETE', t('partners.declined'));
  }

  protected async withdraw(): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: t('partners.withdrawQuestion', { name: this.partner().name }),
      text: t('partners.withdrawText'),
      confirm: t('partners.withdrawConfirm'),
      danger: true,
    });
    if (sure) await this.change('DELETE', t('partners.withdrawn'));
  }

  /** The list is reloaded after a failure too, since only the answer may have been lost. */
  private async change(method: 'PUT' | 'DELETE', done: string): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    await this.dialogs.attempt(
      this.api.call(`${method} /partners/:id/consent`, { params: { id: this.partner().id } }),
      done,
    );
    await this.mine.source.reload();
    this.busy.set(false);
  }
}
