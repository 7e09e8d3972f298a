import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import type { ShownSignIn } from '@core/types/api/sign-in';
import { MINUTE, SIGN_IN } from '@core/types/limits/common';
import { Api } from '../../lib/net/api';
import { messageOf } from '../../lib/net/api-error';
import { Connectivity } from '../../lib/net/connectivity';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { PageComponent } from '../../lib/ui/page.component';
import { Account } from './account.service';
import { ShownSignInComponent } from './shown-sign-in.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, PageComponent, ShownSignInComponent],
  template: `
    <app-page [heading]="'menu.otherDevice' | t">
      <div class="stack pad">
        @if (shown(); as shown) {
          <app-shown-sign-in
            [scanHint]="'account.scanHint' | t"
            [typeHint]="'account.typeHint' | t: { email: email() }"
            [shown]="shown"
            (renew)="show()"
          >
            {{ 'account.neverGive' | t }}
          </app-shown-sign-in>
        } @else {
          <h2 class="title">{{ 'account.withoutMail' | t }}</h2>
          <p>
            {{ 'account.deviceIntro' | t }}
          </p>
          <ol class="stack tight">
            <li>
              {{ 'account.stepOpen' | t: { site: site() ?? '' } }}
            </li>
            <li>
              {{ 'account.stepEnter' | t: { email: email() } }}
            </li>
            <li>{{ 'account.stepType' | t }}</li>
          </ol>
          <p class="notice cue">
            {{ 'account.codeWarning' | t: { minutes } }}
          </p>
          <ion-button expand="block" [busy]="busy()" [disabled]="!online()" (click)="show()">
            {{ 'account.showCode' | t }}
          </ion-button>
        }
        @if (error(); as message) {
          <p class="notice danger" role="alert">{{ message }}</p>
        }
        @if (!online()) {
          <p class="meta">{{ 'account.codeOffline' | t }}</p>
        }
      </div>
    </app-page>
  `,
  styles: `
    ol {
      margin: 0;
      padding-inline-start: 1.5em;
      list-style: decimal;
      overflow-wrap: anywhere;
    }
  `,
})
export class OtherDevicePage {
  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly config = inject(CurrentForum).config.value;

  protected readonly online = inject(Connectivity).online;
  protected readonly minutes = SIGN_IN.validFor / MINUTE;
  protected readonly email = computed(() => this.account.me().email);
  protected readonly site = computed(() => this.config()?.publicUrl.replace(/^https?:\/\//, ''));
  protected readonly shown = signal<ShownSignIn | undefined>(undefined);
  protected readonly busy = signal(false);
  protected readonly error = signal<string | undefined>(undefined);

  /** Ionic keeps the page alive under other tabs, and a code must not wait there for the next person who looks. */
  ionViewDidLeave(): void {
    this.shown.set(undefined);
  }

  protected async show(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    this.error.set(undefined);
    await this.api.call('POST /auth/codes').then(
      (shown) => this.shown.set(shown),
      (error: unknown) => this.error.set(messageOf(error)),
    );
    this.busy.set(false);
  }
}
