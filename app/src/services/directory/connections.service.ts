import { computed, inject, Injectable, signal } from '@angular/core';
import type { Connection } from '@core/types/api/people';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { Announcer } from '../../lib/ui/announcer';
import { Dialogs } from '../../lib/ui/dialogs';

/** The user's connections and requests. Each action shows its own failure. */
@Injectable({ providedIn: 'root' })
export class Connections {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly announcer = inject(Announcer);
  private readonly working = signal<readonly string[]>([]);

  readonly list = savedResource('connections', {
    reloadOn: [inject(Socket).on('connections:changed')],
  });
  readonly byPerson = computed(() => new Map(this.list.value()?.map((one) => [one.person.id, one])));
  readonly accepted = this.those(({ state }) => state === 'accepted');
  readonly incoming = this.those((one) => one.state === 'pending' && one.fromUserId === one.person.id);
  readonly outgoing = this.those((one) => one.state === 'pending' && one.toUserId === one.person.id);

  isBusy(personId: string): boolean {
    return this.working().includes(personId);
  }

  request(toUserId: string): Promise<void> {
    return this.change(toUserId, t('people.requestSent'), () =>
      this.api.call('POST /connections', { body: { toUserId } }),
    );
  }

  accept({ id, person }: Connection): Promise<void> {
    return this.change(person.id, t('people.connectedWith', { name: person.displayName }), () =>
      this.api.call('POST /connections/:id/accept', { params: { id } }),
    );
  }

  decline({ id, person }: Connection): Promise<void> {
    return this.change(person.id, t('people.requestDeclined'), () =>
      this.api.call('POST /connections/:id/decline', { params: { id } }),
    );
  }

  /** Withdraws a request, or removes a connection after a question. */
  async remove({ id, person, state }: Connection): Promise<void> {
    const question = {
      heading: t('people.removeQuestion', { name: person.displayName }),
      text: t('people.removeText'),
      confirm: t('people.remove'),
      danger: true,
    };
    if (state === 'accepted' && !(await this.dialogs.confirm(question))) return;
    await this.change(
      person.id,
      state === 'accepted' ? t('people.connectionRemoved') : t('people.requestWithdrawn'),
      () => this.api.call('DELETE /connections/:id', { params: { id } }),
    );
  }

  private those(test: (connection: Connection) => boolean): () => Connection[] {
    return computed(() => this.list.value()?.filter(test) ?? []);
  }

  private async change(
    personId: string,
    done: string,
    send: () => Promise<Connection | void>,
  ): Promise<void> {
    if (this.isBusy(personId)) return;
    this.working.update((ids) => [...ids, personId]);
    try {
      const result = await send();
      this.list.update((all) => [
        ...(result ? [result] : []),
        ...all.filter(({ person }) => person.id !== personId),
      ]);
      this.announcer.say(done);
    } catch (error) {
      this.dialogs.failure(error);
      // A refusal mostly means that the other person acted first.
      void this.list.reload();
    } finally {
      this.working.update((ids) => ids.filter((id) => id !== personId));
    }
  }
}
