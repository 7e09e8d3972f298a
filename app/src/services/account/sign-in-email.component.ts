import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { accountApi } from '@core/types/api/account';
import { hasCode } from '../../lib/net/api-error';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Account } from './account.service';
import { SignIn } from './sign-in.service';

@Component({
  selector: 'app-sign-in-email',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="send.run()">
      <div class="stack tight">
        <h1 class="title">Sign in</h1>
        <p class="muted">
          Use the address that you registered with. We'll send you a link and a code; there is no password.
        </p>
      </div>
      @if (expired()) {
        <p class="notice cue">You were signed out. Sign in again to carry on.</p>
      }
      <app-field label="E-mail address">
        <input
          type="email"
          autocomplete="email"
          autocapitalize="off"
          enterkeyhint="send"
          formControlName="email"
          (input)="unregistered.set(false)"
        />
      </app-field>
      @if (unregistered()) {
        <div class="notice danger" role="alert">
          <strong>Not registered for this forum</strong>
          <p class="meta">Check the spelling, or try the address that your ticket was sent to.</p>
        </div>
      }
      <app-submit [of]="send">Send sign-in link</app-submit>
      <ion-button fill="outline" expand="block" (click)="useCode.run()">I have a code</ion-button>
      <p class="meta">
        The help desk can give you a code, and so can a device on which you are signed in, under More › Other
        device.
      </p>
    </form>
  `,
})
export class SignInEmailComponent {
  readonly next = input<string>();

  private readonly signIn = inject(SignIn);
  protected readonly expired = signal(false);
  protected readonly unregistered = signal(false);
  protected readonly form = inject(NonNullableFormBuilder).group({ email: '' });
  protected readonly send = submission({
    form: this.form,
    schema: accountApi['POST /auth/link'].body,
    send: ({ email }) =>
      this.signIn.sendMail(email, this.next()).catch((error: unknown) => {
        if (!hasCode(error, 'not_registered')) throw error;
        this.unregistered.set(true);
      }),
  });
  protected readonly useCode = submission({
    form: this.form,
    schema: accountApi['POST /auth/link'].body,
    send: ({ email }) => this.signIn.useCode(email, this.next()),
  });

  constructor() {
    void inject(Account)
      .wasExpired()
      .then((expired) => this.expired.set(expired));
  }
}
