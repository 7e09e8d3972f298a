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
import { MINUTE, SECOND, SIGN_IN } from '@core/types/limits';
import * as z from 'zod';
import { Clock } from '../../lib/clock';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Dialogs } from '../../lib/ui/dialogs';
import { type Attempt, SignIn } from './sign-in.service';

/** Mail takes a moment, and an address gets only a few in a quarter of an hour. */
const RESEND_AFTER = 30 * SECOND;

@Component({
  selector: 'app-sign-in-code',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="verify.run()">
      <div class="stack tight">
        <h1 class="title">Check your mail</h1>
        <p class="muted">
          We sent a link and a code to <strong>{{ attempt().email }}</strong>. Open the link, or enter the
          code here.
        </p>
      </div>
      <app-field label="Code" [hint]="hint">
        <input #code class="mono" inputmode="numeric" autocomplete="one-time-code" formControlName="code" />
      </app-field>
      <app-submit [of]="verify">Sign in</app-submit>
      <div class="cluster">
        <button type="button" class="btn quiet small" [disabled]="wait() > 0" (click)="resend()">
          Send again{{ wait() > 0 ? ' in ' + wait() + ' s' : '' }}
        </button>
        <button type="button" class="btn quiet small" (click)="signIn.abandon()">Use another address</button>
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
    .btn:disabled {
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
  protected readonly hint = `${SIGN_IN.codeDigits} digits, good for ${SIGN_IN.validFor / MINUTE} minutes. No mail? Look in your spam folder.`;
  protected readonly wait = computed(() =>
    Math.floor((this.attempt().sentAt + RESEND_AFTER - this.clock.second()) / SECOND),
  );

  protected readonly form = inject(NonNullableFormBuilder).group({ code: '' });
  protected readonly verify = submission({
    form: this.form,
    schema: z.object({ code: signInCode }),
    send: ({ code }) => this.signIn.finish({ email: this.attempt().email, code }, this.next()),
  });

  constructor() {
    afterNextRender(() => this.code().nativeElement.focus());
  }

  protected async resend(): Promise<void> {
    await this.signIn.sendMail(this.attempt().email, this.next() ?? this.attempt().next).then(
      () => this.dialogs.toast('A new mail is on its way.'),
      (error: unknown) => this.dialogs.failure(error),
    );
  }
}
