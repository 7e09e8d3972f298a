import { inject, Injectable, signal } from '@angular/core';
import type { DoorPerson, ListedPerson, ListPart } from '@core/types/api/check-in';
import type { GroupBadge } from '@core/types/api/groups';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { MINUTE } from '@core/types/limits/common';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { digestOf } from '../../lib/device/digest';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { DoorIndex } from '../../utils/check-in/door-index';
import { DoorStorage } from './door-storage.service';

interface Head {
  groups: GroupBadge[];
  loadedAt: number;
}

/** The participant list as the door has it, saved on the phone. */
@Injectable({ providedIn: 'root' })
export class DoorList {
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly storage = inject(DoorStorage);
  private readonly index = new DoorIndex();
  private readonly loaded = signal<Head | undefined>(undefined);
  private readonly restored = this.restore();
  private loading?: Promise<void>;

  /** Undefined until the phone has had the whole list. */
  readonly head = this.loaded.asReadonly();

  async holderOf(code: string): Promise<{ person: ListedPerson; ended: boolean } | undefined> {
    const [digest] = await Promise.all([digestOf(code), this.restored]);
    return this.index.holderOf(digest.slice(0, DOOR_LIMITS.digestLength));
  }

  search(query: string): DoorPerson[] {
    return this.head() ? this.index.search(query, DESK_LIMITS.volunteerResults) : [];
  }

  groupsOf({ groupIds = [] }: DoorPerson): GroupBadge[] {
    return this.head()?.groups.filter(({ id }) => groupIds.includes(id)) ?? [];
  }

  /** A failure leaves the saved list in use. */
  reload(): Promise<void> {
    return (this.loading ??= this.fetchChanges()
      .catch(() => undefined)
      .finally(() => (this.loading = undefined)));
  }

  private async fetchChanges(): Promise<void> {
    await this.restored;
    const body = { tags: Array.from(this.index.tags, (tag) => tag ?? '') };
    const { groups, parts } = await this.api.call('POST /door/list', { body, timeoutMs: 2 * MINUTE });
    // One part at a time, so that scans are answered in between.
    for (const part of parts) {
      this.index.put(part);
      await this.storage.set(`part-${part.index}`, part);
    }
    const head = { groups, loadedAt: this.clock.now() };
    await this.storage.set('head', head);
    this.loaded.set(head);
  }

  private async restore(): Promise<void> {
    const head = await this.storage.get<Head>('head');
    if (!head) return;
    const indexes = Array.from({ length: DOOR_LIMITS.listParts }, (_, index) => index);
    await Promise.all(
      indexes.map(async (index) => {
        const part = await this.storage.get<ListPart>(`part-${index}`);
        if (part) this.index.put(part);
      }),
    );
    this.loaded.set(head);
  }
}
