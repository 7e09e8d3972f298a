import {
  ChangeDetectionStrategy,
  Component,
  inject,
  input,
  linkedSignal,
  output,
  signal,
} from '@angular/core';
import { messageOf } from '../../lib/net/api-error';
import { Credentials } from '../../lib/net/credentials';
import { Button } from '../../lib/ui/button.directive';
import { SignIn } from './sign-in.service';
import { TPipe } from '../../lib/i18n/t.pipe';

/** Mail scanners open links, so opening this spends nothing: the button does. */
@Component({
  selector: 'app-sign-in-link',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button],
  host: { class: 'stack' },
  template: `
    <div class="stack tight">
      <h1 class="title">{{ 'signIn.finish' | t }}</h1>
      <p class="muted">
        {{ 'signIn.linkOnce' | t }}
      </p>
    </div>
    @if (current) {
      <p class="notice cue">
        {{ 'signIn.takeOver' | t: { email: current.email } }}
      </p>
    }
    @if (error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
    <ion-button expand="block" [busy]="busy()" (click)="spend()"> {{ 'signIn.title' | t }} </ion-button>
    @if (current || error()) {
      <ion-button fill="outline" expand="block" (click)="giveUp.emit()">
        {{ current ? ('signIn.toAgenda' | t) : ('signIn.newLink' | t) }}
      </ion-button>
    }
  `,
})
export class SignInLinkComponent {
  readonly token = input.required<string>();
  readonly next = input<string>();
  readonly giveUp = output();

  private readonly signIn = inject(SignIn);
  protected readonly current = inject(Credentials).user();
  protected readonly busy = signal(false);
  protected readonly error = linkedSignal<string, string | undefined>({
    source: this.token,
    computation: () => undefined,
  });

  protected async spend(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    await this.signIn.finish({ token: this.token() }, this.next()).catch((error: unknown) => {
      this.error.set(messageOf(error));
      this.busy.set(false);
    });
  }
}
