import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
import { Api } from '../../lib/net/api';
import { Navigation } from '../../lib/navigation/navigation';
import { loader } from '../../lib/data/resource';
import { resumed } from '../../lib/device/resumed';
import { Sync } from '../../lib/data/sync';
import { Button } from '../../lib/ui/button.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { ownPath } from '../../utils/navigation/own-path';
import { Account } from './account.service';
import { DoorComponent } from './door.component';
import { ProfileFormComponent } from './profile-form.component';
import { SignOut } from './sign-out.service';
import { TPipe } from '../../lib/i18n/t.pipe';

/** Profile set-up, which returns until it is finished. */
@Component({
  selector: 'app-welcome',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, DoorComponent, LoadStateComponent, ProfileFormComponent],
  template: `
    <app-door>
      <div class="stack tight">
        <h1 class="title">{{ 'account.welcome' | t }}</h1>
        <p class="muted">
          {{ 'account.welcomeText' | t }}
        </p>
      </div>
      <!-- The forum says whether there is a code of conduct to accept. -->
      @if (forum.state() === 'ready') {
        <app-profile-form [first]="true" />
      } @else {
        <app-load-state [source]="forum" />
      }
      <ion-button fill="clear" size="small" (click)="signOut.here()">
        {{ 'account.notMe' | t: { email: me().email } }}
      </ion-button>
    </app-door>
  `,
})
export class WelcomePage {
  readonly next = input<string>();

  private readonly navigation = inject(Navigation);
  private readonly account = inject(Account);
  protected readonly me = this.account.me;
  protected readonly signOut = inject(SignOut);
  protected readonly forum = inject(Sync).collection('forum');

  constructor() {
    // Set-up may have been finished on another device.
    const api = inject(Api);
    loader(async () => this.account.accept(await untracked(() => api.call('GET /me'))), {
      reloadOn: [resumed],
    });
    const complete = computed(() => this.me().profileComplete);
    effect(() => {
      if (complete())
        untracked(() => void this.navigation.restart(ownPath(this.next()), { replaceUrl: true }));
    });
  }
}
