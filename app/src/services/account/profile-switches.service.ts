import { computed, inject, Injectable } from '@angular/core';
import { phrase, type PlainKey } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { WriteQueue } from '../../lib/writes/write-queue';
import { Account } from './account.service';

type Switch = 'directoryVisible' | 'meetingsEnabled' | 'shareContact' | 'pushEnabled';

/** The profile's switches that save themselves, outside any form. */
@Injectable({ providedIn: 'root' })
export class ProfileSwitches {
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly writes = inject(WriteQueue).register<boolean>('profile-switch', {
    send: async (key, on) => {
      await this.api.call('PATCH /me', { body: { [key]: on } });
      // The answer may predate another switch's.
      await this.account.accept({ [key]: on });
    },
    refresh: () =>
      this.api.call('GET /me').then(
        (user) => this.account.accept(user),
        () => undefined,
      ),
  });

  /** A switch shows a choice that the server could not be given yet. */
  readonly delayed = computed(() => [...this.writes.unsent().keys()].some((key) => this.writes.delayed(key)));

  isOn(key: Switch): boolean {
    return this.writes.unsent().get(key) ?? this.account.me()[key];
  }

  set(key: Switch, on: boolean, label: PlainKey): void {
    void this.writes.add(key, on, phrase('account.switchChange', { name: { key: label } }));
  }
}
