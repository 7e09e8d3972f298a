import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { preferences } from '../../lib/storage/preferences';
import { WriteQueue } from '../../lib/writes/write-queue';
import { Account } from './account.service';

const REPORTED = 'reported-locale';

/** Tells the server which language to use for this person's mail and push. */
@Injectable({ providedIn: 'root' })
export class AccountLanguage {
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly writes = inject(WriteQueue).register<string>('locale', {
    send: async (_subject, locale) => {
      await this.api.call('PATCH /me', { body: { locale } });
      await this.account.accept({ locale });
    },
    refresh: () => undefined,
  });

  /** Call it once, in an injection context. */
  follow(): void {
    const locale = computed(() => wording().locale);
    effect(() => {
      const shown = locale();
      untracked(() => void this.report(shown));
    });
  }

  /** A device reports each language once, so that two devices in different languages do not undo each other. */
  private async report(locale: string): Promise<void> {
    const { id, locale: stored } = this.account.me();
    const report = `${id} ${locale}`;
    if ((await preferences.get<string>(REPORTED)) === report) return;
    if (stored !== locale || this.writes.unsent().size > 0) await this.writes.add('me', locale);
    await preferences.set(REPORTED, report);
  }
}
