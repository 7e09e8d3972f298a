import { ChangeDetectionStrategy, Component, inject, input, type OnInit, signal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { constructOutline } from 'ionicons/icons';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { linkToken } from '../../lib/navigation/link-token';
import { Navigation } from '../../lib/navigation/navigation';
import { resumed } from '../../lib/device/resumed';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ownPath } from '../../utils/navigation/own-path';
import { DoorComponent } from './door.component';
import { LanguageSwitchComponent } from './language-switch.component';
import { SignInCodeComponent } from './sign-in-code.component';
import { SignInEmailComponent } from './sign-in-email.component';
import { SignInLinkComponent } from './sign-in-link.component';
import { SignIn } from './sign-in.service';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-sign-in',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    DoorComponent,
    EmptyComponent,
    LanguageSwitchComponent,
    SignInCodeComponent,
    SignInEmailComponent,
    SignInLinkComponent,
  ],
  template: `
    <app-door>
      @if (token(); as token) {
        <app-sign-in-link [token]="token" [next]="next()" (giveUp)="askAgain()" />
      } @else if (config()?.forum === null) {
        <app-empty [heading]="'signIn.notSetUp' | t" [text]="'signIn.openSetUp' | t" [icon]="setUpIcon" />
      } @else if (signIn.attempt(); as attempt) {
        <app-sign-in-code [attempt]="attempt" [next]="next()" />
      } @else if (restored()) {
        <app-sign-in-email [next]="next()" />
      }
      @if (!token() && config()?.mailGoesToTerminal && config()?.forum) {
        <p class="notice cue">
          {{ 'signIn.terminal' | t }}
        </p>
      }
      @if (config()?.forum?.contactEmail; as address) {
        <p class="meta">
          {{ 'signIn.help' | t }} <a [href]="'mailto:' + address">{{ address }}</a>
        </p>
      }
      <app-language-switch />
    </app-door>
  `,
})
export class SignInPage implements OnInit {
  /** The screen that was being opened. */
  readonly next = input<string>();

  private readonly credentials = inject(Credentials);
  private readonly navigation = inject(Navigation);
  protected readonly signIn = inject(SignIn);
  protected readonly config = inject(CurrentForum).config.value;
  protected readonly token = linkToken();
  protected readonly restored = signal(false);
  protected readonly setUpIcon = constructOutline;

  constructor() {
    resumed.pipe(takeUntilDestroyed()).subscribe(() => void this.followOtherTab());
  }

  ngOnInit(): void {
    void this.signIn.restore().then(() => {
      if (this.credentials.user() && !this.token())
        void this.navigation.restart(ownPath(this.next()), { replaceUrl: true });
      else this.restored.set(true);
    });
  }

  /** Mails a new link where the address is known. Otherwise the form asks for it. */
  protected async askAgain(): Promise<void> {
    const attempt = this.credentials.user() ? undefined : this.signIn.attempt();
    if (attempt) await this.signIn.sendMail(attempt.email, attempt.next).catch(() => this.signIn.abandon());
    await this.navigation.restart(this.credentials.user() ? '/agenda' : '/sign-in');
  }

  /** The mail's link was opened in another tab of this browser. */
  private async followOtherTab(): Promise<void> {
    if (await this.credentials.superseded()) location.reload();
  }
}
