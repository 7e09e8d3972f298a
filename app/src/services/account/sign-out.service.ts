import { inject, Injectable } from '@angular/core';
import { phrase } from '@core/types/messages/phrase';
import { Attempts } from '../../lib/sends/attempts';
import { Drafts } from '../../lib/storage/drafts';
import { Dialogs } from '../../lib/ui/dialogs';
import { WriteQueue } from '../../lib/writes/write-queue';
import { unsentList } from '../../utils/account/unsent-list';
import { Account } from './account.service';
import { say } from '../../lib/i18n/wording';

/** The questions around signing out. */
@Injectable({ providedIn: 'root' })
export class SignOut {
  private readonly account = inject(Account);
  private readonly attempts = inject(Attempts);
  private readonly dialogs = inject(Dialogs);
  private readonly drafts = inject(Drafts);
  private readonly queue = inject(WriteQueue);

  async here(): Promise<void> {
    const unsent = await this.unsentWarning();
    const sure = await this.dialogs.confirm({
      heading: 'Sign out?',
      text:
        unsent ??
        'The saved programme and your reminders are removed from this device. Your bookmarks and meetings stay in your account.',
      confirm: 'Sign out',
      danger: unsent !== undefined,
    });
    if (sure) await this.account.signOut();
  }

  async everywhere(): Promise<void> {
    const unsent = await this.unsentWarning();
    const effect =
      'Every phone and browser where you are signed in, this one too, will need a new link or code.';
    const sure = await this.dialogs.confirm({
      heading: 'Sign out everywhere?',
      text: unsent ? `${effect}\n\n${unsent}` : effect,
      confirm: 'Sign out everywhere',
      danger: true,
    });
    if (!sure) return;
    this.dialogs.toast('Signing out everywhere…');
    await this.dialogs.attempt(this.account.signOutEverywhere());
  }

  private async unsentWarning(): Promise<string | undefined> {
    const [inDoubt] = await Promise.all([this.attempts.dropDelivered(), this.queue.ready]);
    // They have another chance while the question is open.
    void this.queue.retry();
    const drafts = [...this.drafts.all()].map(([key, { label }]) =>
      inDoubt.has(key) ? phrase('drafts.maybeSent', { label }) : label,
    );
    const labels = [...drafts, ...this.queue.labels()].map(say);
    if (labels.length === 0) return undefined;
    return `Not sent yet:\n${unsentList(labels)}\n\nWhatever is still unsent when you sign out is lost.`;
  }
}
