import { inject, Injectable, signal } from '@angular/core';
import { Api } from '../../lib/net/api';
import { loader } from '../../lib/data/resource';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import { Agenda } from '../programme/agenda.service';
import { t, wording } from '../../lib/i18n/wording';

/** The latest delays, by any organiser. */
@Injectable()
export class Delays {
  private readonly api = inject(Api);
  private readonly agenda = inject(Agenda);
  private readonly dialogs = inject(Dialogs);

  readonly latest = loader(() => this.api.call('GET /delays'), {
    reloadOn: [inject(Socket).on('session:changed')],
  });
  readonly undoing = signal(false);

  async reload(): Promise<void> {
    await Promise.all([this.agenda.reload(), this.latest.reload()]);
  }

  async undo(id: string): Promise<void> {
    this.undoing.set(true);
    const work = this.api.call('POST /delays/:id/undo', { params: { id } }).then(() => this.reload());
    if (await this.dialogs.attempt(work)) {
      const titles = this.latest.value()?.find((delay) => delay.id === id)?.leftAlone ?? [];
      const kept = wording().list(titles.map((title) => t('planner.quoted', { title })));
      this.dialogs.toast(kept ? t('planner.undoneBut', { titles: kept }) : t('planner.undone'));
    }
    this.undoing.set(false);
  }
}
