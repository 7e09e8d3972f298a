import { inject, Injectable } from '@angular/core';
import { Dialogs } from '../../lib/ui/dialogs';
import { Account } from './account.service';

/** The questions around signing out. */
@Injectable({ providedIn: 'root' })
export class SignOut {
  private readonly account = inject(Account);
  private readonly dialogs = inject(Dialogs);

  async here(): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: 'Sign out?',
      text: 'The saved programme and your reminders are removed from this device. Your bookmarks and meetings stay in your account.',
      confirm: 'Sign out',
    });
    if (sure) await this.account.signOut().catch(() => this.withoutServer());
  }

  async everywhere(): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: 'Sign out everywhere?',
      text: 'Every phone and browser where you are signed in, this one too, will need a new link or code.',
      confirm: 'Sign out everywhere',
      danger: true,
    });
    if (sure)
      await this.account.signOut({ everywhere: true }).catch((error: unknown) => this.dialogs.failure(error));
  }

  private async withoutServer(): Promise<void> {
    const anyway = await this.dialogs.confirm({
      heading: 'The server cannot be reached',
      text: 'You can still clear this device, but bookmarks made offline will be lost. To end this sign-in on the server too, use "Sign out everywhere" later.',
      confirm: 'Clear this device',
      danger: true,
    });
    if (anyway) await this.account.leaveAfter(() => Promise.resolve());
  }
}
