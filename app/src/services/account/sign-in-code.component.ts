import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  viewChild,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { signInCode } from '@core/types/api/account';
import type { SignInMailState } from '@core/types/api/sign-in';
import { MINUTE, SECOND, SIGN_IN } from '@core/types/limits/common';
import * as z from 'zod';
import { phrase, type Text } from '@core/types/messages/phrase';
import { Clock } from '../../lib/net/clock';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { followMail } from './mail-state';
import { type Attempt, SignIn } from './sign-in.service';
import { TPipe, SayPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';

/** Mail takes a moment, and an address gets only a few in a quarter of an hour. */
const RESEND_AFTER = 30 * SECOND;

const MAIL_NOTICES: Partial<Record<SignInMailState, Text>> = {
  queued: phrase('signIn.queued'),
  delayed: phrase('signIn.delayed'),
};

@Component({
  selector: 'app-sign-in-code',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [SayPipe, TPipe, Button, FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="verify.run()">
      @let to = attempt().email;
      <div class="stack tight">
        @if (attempt().hasCode) {
          <h1 class="title">{{ 'signIn.enterCode' | t }}</h1>
          <p class="muted">
            {{ 'signIn.typeCode' | t: { email: to } }}
          </p>
        } @else if (mail() === 'failed') {
          <h1 class="title">{{ 'signIn.noMail' | t }}</h1>
          <p class="notice danger" role="alert">
            {{ 'signIn.undelivered' | t: { email: to } }}
          </p>
        } @else {
          <h1 class="title">{{ 'signIn.checkMail' | t }}</h1>
          <p class="muted">
            @if (attempt().refusal) {
              {{ 'signIn.openNewest' | t: { email: to } }}
            } @else {
              {{ (mail() === 'sent' ? 'signIn.sent' : 'signIn.sending') | t: { email: to } }}
            }
          </p>
          @if (notice(); as notice) {
            <p class="notice cue" role="status">{{ notice | say }}</p>
          }
        }
      </div>
      <app-field [label]="'signIn.code' | t" [hint]="hint()">
        <input
          #code
          class="mono"
          dir="ltr"
          inputmode="numeric"
          autocomplete="one-time-code"
          formControlName="code"
          (paste)="usePastedLink($event)"
        />
      </app-field>
      <app-submit [of]="verify">{{ 'signIn.title' | t }}</app-submit>
      <div class="cluster">
        <ion-button fill="clear" size="small" [disabled]="wait() > 0" (click)="resend()">
          @if (wait() > 0) {
            {{ 'signIn.againIn' | t: { seconds: wait() } }}
          } @else {
            {{ (attempt().hasCode ? 'signIn.mailInstead' : 'signIn.again') | t }}
          }
        </ion-button>
        <ion-button fill="clear" size="small" (click)="signIn.abandon()">{{
          'signIn.otherAddress' | t
        }}</ion-button>
      </div>
    </form>
  `,
  styles: `
    input {
      font-size: var(--text-display);
      letter-spacing: 0.2em;
      text-align: center;
    }
    /* The countdown is there to be read. */
    ion-button[disabled] {
      color: var(--muted);
      opacity: 1;
    }
    strong {
      color: var(--ink);
    }
    .cluster {
      justify-content: space-between;
      margin-inline: calc(-1 * var(--s3));
    }
  `,
})
export class SignInCodeComponent {
  readonly attempt = input.required<Attempt>();
  readonly next = input<string>();

  private readonly clock = inject(Clock);
  private readonly dialogs = inject(Dialogs);
  private readonly code = viewChild.required<ElementRef<HTMLInputElement>>('code');
  protected readonly signIn = inject(SignIn);
  protected readonly mail = followMail(this.attempt);
  protected readonly notice = computed(() => this.attempt().refusal ?? MAIL_NOTICES[this.mail() ?? 'sent']);
  protected readonly hint = computed(() => {
    const { hasCode, refusal } = this.attempt();
    const digits = SIGN_IN.codeDigits;
    if (hasCode || this.mail() === 'failed') return t('signIn.digits', { digits });
    if (refusal) return t('signIn.digitsOrLink', { digits });
    return t('signIn.digitsLasting', { digits, minutes: SIGN_IN.validFor / MINUTE });
  });
  protected readonly wait = computed(() => {
    const { hasCode, sentAt } = this.attempt();
    return hasCode ? 0 : Math.floor((sentAt + RESEND_AFTER - this.clock.second()) / SECOND);
  });

  protected readonly form = inject(NonNullableFormBuilder).group({ code: '' });
  protected readonly verify = submission({
    form: this.form,
    schema: z.object({ code: signInCode }),
    send: ({ code }) => this.signIn.finish({ email: this.attempt().email, code }, this.next()),
  });

  constructor() {
    afterNextRender(() => this.code().nativeElement.focus());
  }

  /** On an iPhone a tapped link opens Safari, so this is how a link signs in the installed app. */
  protected async usePastedLink(event: ClipboardEvent): Promise<void> {
    const token = /#token=([\w-]+)/.exec(event.clipboardData?.getData('text') ?? '')?.[1];
    if (!token) return;
    event.preventDefault();
    await this.dialogs.attempt(this.signIn.finish({ token }, this.next()));
  }

  protected async resend(): Promise<void> {
    await this.signIn.sendMail(this.attempt().email, this.next() ?? this.attempt().next).then(
      (sent) => this.dialogs.toast(sent ? t('signIn.resent') : t('signIn.notResent')),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
