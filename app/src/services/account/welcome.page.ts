import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { Navigation } from '../../lib/navigation';
import { Sync } from '../../lib/sync';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { ownPath } from '../../utils/own-path';
import { Account } from './account.service';
import { DoorComponent } from './door.component';
import { ProfileFormComponent } from './profile-form.component';
import { SignOut } from './sign-out.service';

/** Profile set-up, which returns until it is finished. */
@Component({
  selector: 'app-welcome',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DoorComponent, LoadStateComponent, ProfileFormComponent],
  template: `
    <app-door>
      <div class="stack tight">
        <h1 class="title">Set up your profile</h1>
        <p class="muted">
          This is how other participants will know you. Only the name is needed, and you can change it all
          later.
        </p>
      </div>
      <!-- The forum says whether there is a code of conduct to accept. -->
      @if (forum.state() === 'ready') {
        <app-profile-form [first]="true" (saved)="enter()" />
      } @else {
        <app-load-state [source]="forum" />
      }
      <button type="button" class="btn quiet small" (click)="signOut.here()">
        Not {{ me().email }}? Sign out
      </button>
    </app-door>
  `,
})
export class WelcomePage {
  readonly next = input<string>();

  private readonly navigation = inject(Navigation);
  protected readonly me = inject(Account).me;
  protected readonly signOut = inject(SignOut);
  protected readonly forum = inject(Sync).collection('forum');

  protected async enter(): Promise<void> {
    await this.navigation.restart(ownPath(this.next()), { replaceUrl: true });
  }
}
