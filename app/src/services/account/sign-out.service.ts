import { inject, Injectable } from '@angular/core';
import { phrase } from '@core/types/messages/phrase';
import { Attempts } from '../../lib/sends/attempts';
import { Drafts } from '../../lib/storage/drafts';
import { Dialogs } from '../../lib/ui/dialogs';
import { WriteQueue } from '../../lib/writes/write-queue';
import { unsentList } from '../../utils/account/unsent-list';
import { Account } from './account.service';
import { say, t } from '../../lib/i18n/wording';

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
      heading: t('account.signOutAsk'),
      text: unsent ?? t('account.signOutText'),
      confirm: t('account.signOut'),
      danger: unsent !== undefined,
    });
    if (sure) await this.account.signOut();
  }

  async everywhere(): Promise<void> {
    const unsent = await this.unsentWarning();
    const effect = t('account.everywhereText');
    const sure = await this.dialogs.confirm({
      heading: t('account.everywhereAsk'),
      text: unsent ? `${effect}\n\n${unsent}` : effect,
      confirm: t('account.everywhere'),
      danger: true,
    });
    if (!sure) return;
    this.dialogs.toast(t('account.leavingEverywhere'));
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
    return t('account.unsent', { list: unsentList(labels).map(say).join('\n') });
  }
}
