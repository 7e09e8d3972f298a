import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  output,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { ShownSignIn, ShownSignInState } from '@core/types/api/sign-in';
import { SECOND } from '@core/types/limits/common';
import { checkmarkCircle } from 'ionicons/icons';
import { exhaustMap, filter, interval } from 'rxjs';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { QrComponent } from '../../lib/ui/qr.component';
import { TPipe } from '../../lib/i18n/t.pipe';

const CHECK_EVERY = 1.5 * SECOND;

/** A one-time sign-in as a QR code and as digits, until it is used or ends. */
@Component({
  selector: 'app-shown-sign-in',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, IconComponent, QrComponent],
  host: { class: 'stack' },
  template: `
    @let pass = shown();
    @if (state() === 'used') {
      <p class="title arrived" role="status"><app-icon [icon]="tick" />{{ 'account.signedIn' | t }}</p>
    } @else if (open()) {
      <p>{{ scanHint() }}</p>
      <app-qr [label]="'account.qr' | t" [value]="pass.link" />
      @if (state() === 'out_of_tries') {
        <p class="notice cue" role="status">
          {{ 'account.outOfTries' | t }}
        </p>
        <ion-button fill="outline" expand="block" (click)="renew.emit()">{{
          'account.showNew' | t
        }}</ion-button>
      } @else {
        <div>
          <p class="meta">{{ typeHint() }}</p>
          <p class="mono code" dir="ltr">{{ pass.code.slice(0, 4) }} {{ pass.code.slice(4) }}</p>
          <p class="meta">
            <span role="timer">{{ 'account.worksOnce' | t: { time: timeLeft() } }}</span>&ngsp; <ng-content />
          </p>
        </div>
      }
    } @else {
      <p class="notice cue" role="status">{{ 'account.codeExpired' | t }}</p>
      <ion-button fill="outline" expand="block" (click)="renew.emit()">{{
        'account.showNew' | t
      }}</ion-button>
    }
  `,
  styles: `
    :host {
      align-items: center;
      text-align: center;
      overflow-wrap: anywhere;
    }
    app-qr {
      width: min(260px, 100%);
    }
    .code {
      font-size: var(--text-display);
      letter-spacing: 0.08em;
    }
    .arrived {
      display: grid;
      justify-items: center;
      gap: var(--s2);
      padding-block: var(--s6);
      color: var(--go);
    }
    .arrived app-icon {
      font-size: 4rem;
    }
  `,
})
export class ShownSignInComponent {
  readonly shown = input.required<ShownSignIn>();
  readonly scanHint = input.required<string>();
  readonly typeHint = input.required<string>();
  readonly used = output();
  readonly renew = output();

  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly secondsLeft = computed(() =>
    Math.floor((Date.parse(this.shown().expiresAt) - this.clock.second()) / SECOND),
  );

  protected readonly tick = checkmarkCircle;
  protected readonly state = linkedSignal<ShownSignIn, ShownSignInState>({
    source: this.shown,
    computation: () => 'waiting',
  });
  protected readonly open = computed(
    () => this.secondsLeft() > 0 && !['used', 'ended'].includes(this.state()),
  );
  protected readonly timeLeft = computed(
    () => `${Math.floor(this.secondsLeft() / 60)}:${String(this.secondsLeft() % 60).padStart(2, '0')}`,
  );

  constructor() {
    interval(CHECK_EVERY)
      .pipe(
        filter(() => this.open()),
        exhaustMap(() => this.check(this.shown().id)),
        takeUntilDestroyed(),
      )
      .subscribe((state) => {
        if (state) this.state.set(state);
        if (state === 'used') this.used.emit();
      });
  }

  /** Gives nothing if the request failed, or another sign-in is shown by now. */
  private async check(id: string): Promise<ShownSignInState | undefined> {
    const answer = await this.api.call('GET /auth/codes/:id', { params: { id } }).catch(() => undefined);
    return id === this.shown().id ? answer?.state : undefined;
  }
}
