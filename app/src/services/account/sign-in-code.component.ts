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
import { Clock } from '../../lib/net/clock';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { followMail } from './mail-state';
import { type Attempt, SignIn } from './sign-in.service';

/** Mail takes a moment, and an address gets only a few in a quarter of an hour. */
const RESEND_AFTER = 30 * SECOND;

const MAIL_NOTICES: Partial<Record<SignInMailState, string>> = {
  queued: 'Your mail is waiting its turn. Its minutes start when it is sent.',
  delayed: 'The mail server has not taken your mail yet. We keep trying.',
};

@Component({
  selector: 'app-sign-in-code',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="verify.run()">
      @let to = attempt().email;
      <div class="stack tight">
        @if (attempt().hasCode) {
          <h1 class="title">Enter your code</h1>
          <p class="muted">
            Type the code for <strong>{{ to }}</strong> that the help desk or your other device shows.
          </p>
        } @else if (mail() === 'failed') {
          <h1 class="title">No mail was sent</h1>
          <p class="notice danger" role="alert">
            The mail to <strong>{{ to }}</strong> could not be delivered. The help desk can correct your
            address or give you a code.
          </p>
        } @else {
          <h1 class="title">Check your mail</h1>
          <p class="muted">
            @if (attempt().refusal) {
              Open the link in the newest mail to <strong>{{ to }}</strong>, or enter its code here.
            } @else {
              {{ mail() === 'sent' ? 'We sent' : 'We are sending' }} a link and a code to
              <strong>{{ to }}</strong>. Open the link, or enter the code here.
            }
          </p>
          @if (notice(); as notice) {
            <p class="notice cue" role="status">{{ notice }}</p>
          }
        }
      </div>
      <app-field label="Code" [hint]="hint()">
        <input
          #code
          class="mono"
          inputmode="numeric"
          autocomplete="one-time-code"
          formControlName="code"
          (paste)="usePastedLink($event)"
        />
      </app-field>
      <app-submit [of]="verify">Sign in</app-submit>
      <div class="cluster">
        <ion-button fill="clear" size="small" [disabled]="wait() > 0" (click)="resend()">
          {{ attempt().hasCode ? 'Send a mail instead' : 'Send again'
          }}{{ wait() > 0 ? ' in ' + wait() + ' s' : '' }}
        </ion-button>
        <ion-button fill="clear" size="small" (click)="signIn.abandon()">Use another address</ion-button>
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
    if (hasCode || this.mail() === 'failed') return `${SIGN_IN.codeDigits} digits.`;
    const lasts = refusal ? '' : `, good for ${SIGN_IN.validFor / MINUTE} minutes`;
    return `${SIGN_IN.codeDigits} digits${lasts}. You can also paste the link. No mail? Look in your spam folder.`;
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
      (sent) => this.dialogs.toast(sent ? 'A new mail is on its way.' : 'No new mail was sent.'),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
