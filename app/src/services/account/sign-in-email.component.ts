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
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-sign-in-email',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="send.run()">
      <div class="stack tight">
        <h1 class="title">{{ 'signIn.title' | t }}</h1>
        <p class="muted">
          {{ 'signIn.intro' | t }}
        </p>
      </div>
      @if (expired()) {
        <p class="notice cue">{{ 'signIn.expired' | t }}</p>
      }
      <app-field [label]="'signIn.email' | t">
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
          <strong>{{ 'signIn.unregistered' | t }}</strong>
          <p class="meta">{{ 'signIn.checkSpelling' | t }}</p>
        </div>
      }
      <app-submit [of]="send">{{ 'signIn.sendLink' | t }}</app-submit>
      <ion-button fill="outline" expand="block" (click)="useCode.run()">{{
        'signIn.haveCode' | t
      }}</ion-button>
      <p class="meta">
        {{ 'signIn.whereCode' | t }}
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
