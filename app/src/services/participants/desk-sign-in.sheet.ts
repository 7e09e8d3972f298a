import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { DeskPerson } from '@core/types/api/help-desk';
import { SECOND } from '@core/types/limits';
import { checkmarkCircle } from 'ionicons/icons';
import { exhaustMap, filter, interval } from 'rxjs';
import { Api } from '../../lib/api';
import { Clock } from '../../lib/clock';
import { loader } from '../../lib/resource';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { QrComponent } from '../../lib/ui/qr.component';
import { Sheets } from '../../lib/ui/sheets';

const CHECK_EVERY = 1.5 * SECOND;

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LoadStateComponent, QrComponent],
  template: `
    @if (pass.value(); as shown) {
      <div class="stack pad">
        @if (arrived()) {
          <p class="title arrived" role="status"><app-icon [icon]="tick" />Signed in</p>
        } @else if (secondsLeft() > 0) {
          <p>Let them scan this with their phone’s camera.</p>
          <app-qr label="One-time sign-in QR code" [value]="shown.link" />
          <div>
            <p class="meta">Or they enter their address in the app, then this code:</p>
            <p class="mono code">{{ shown.code.slice(0, 4) }} {{ shown.code.slice(4) }}</p>
            <p class="meta">
              Works once, for <span class="mono" role="timer">{{ timeLeft() }}</span>. They are told by
              e-mail.
            </p>
          </div>
        } @else {
          <p class="notice cue" role="status">This sign-in has expired.</p>
          <button type="button" class="btn block" (click)="pass.reload()">Show a new one</button>
        }
        <button type="button" class="btn primary block" (click)="sheets.close(true)">Next person</button>
      </div>
    } @else {
      <app-load-state offlineText="A sign-in needs a connection." [source]="pass" />
    }
  `,
  styles: `
    .stack {
      align-items: center;
      text-align: center;
      overflow-wrap: anywhere;
    }
    app-qr {
      width: 260px;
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
export class DeskSignInSheet {
  readonly person = input.required<DeskPerson>();
  readonly changed = input.required<(person: DeskPerson) => void>();

  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly params = computed(() => ({ id: this.person().id }));

  protected readonly sheets = inject(Sheets);
  protected readonly tick = checkmarkCircle;
  protected readonly arrived = signal(false);
  protected readonly pass = loader(() =>
    this.api.call('POST /desk/people/:id/sign-in', { params: this.params() }),
  );
  protected readonly secondsLeft = computed(() =>
    Math.floor((Date.parse(this.pass.value()?.expiresAt ?? '') - this.clock.second()) / SECOND),
  );
  protected readonly timeLeft = computed(
    () => `${Math.floor(this.secondsLeft() / 60)}:${String(this.secondsLeft() % 60).padStart(2, '0')}`,
  );

  constructor() {
    interval(CHECK_EVERY)
      .pipe(
        filter(() => this.secondsLeft() > 0 && !this.arrived() && !this.person().signedIn),
        exhaustMap(() =>
          this.api.call('GET /desk/people/:id', { params: this.params() }).catch(() => undefined),
        ),
        takeUntilDestroyed(),
      )
      .subscribe((now) => {
        if (!now?.signedIn) return;
        this.arrived.set(true);
        this.changed()(now);
      });
  }
}
