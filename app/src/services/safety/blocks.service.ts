import { computed, inject, Injectable } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { toIso } from '@core/utils/time/forum-time';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';

export type NamedPerson = Pick<PersonCard, 'id' | 'displayName'>;

/** The people whom the user has blocked. */
@Injectable({ providedIn: 'root' })
export class Blocks {
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);

  readonly list = savedResource('blocks', {
    reloadOn: [inject(Socket).on('blocks:changed')],
  });
  /** Screens hide what these people wrote. */
  readonly ids = computed<ReadonlySet<string>>(() => new Set(this.list.value()?.map(({ id }) => id)));

  async add({ id, displayName }: NamedPerson): Promise<void> {
    await this.api.call('PUT /blocks/:userId', { params: { userId: id } });
    const added = { id, displayName, createdAt: toIso(this.clock.now()) };
    this.list.update((all) => [added, ...all.filter((person) => person.id !== id)]);
  }

  async remove(id: string): Promise<void> {
    await this.api.call('DELETE /blocks/:userId', { params: { userId: id } });
    this.list.update((all) => all.filter((person) => person.id !== id));
  }
}
