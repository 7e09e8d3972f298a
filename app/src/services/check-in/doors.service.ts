import { computed, inject, Injectable, signal } from '@angular/core';
import { OPEN_DOOR } from '@core/guards/admission';
import type { DoorRule } from '@core/types/admission';
import type { Door, SentRule } from '@core/types/api/check-in';
import { readRule } from '@core/utils/check-in/read-rule';
import { Api } from '../../lib/net/api';
import { DoorStorage } from './door-storage.service';
import { Presence } from './presence.service';

interface Saved {
  doors: Door[];
  chosen: Door | null;
}

const quietly = (work: Promise<unknown>): Promise<unknown> => work.catch(() => undefined);

/** The doors on offer, the one that this phone keeps, and who may pass it. Loads that fail leave what was saved. */
@Injectable({ providedIn: 'root' })
export class Doors {
  private readonly api = inject(Api);
  private readonly presence = inject(Presence);
  private readonly storage = inject(DoorStorage);
  private readonly saved = signal<Saved>({ doors: [], chosen: null });
  private readonly rules = signal<Record<string, SentRule | undefined>>({});

  /** Resolves once the phone is back at the door that it kept before. */
  readonly restored = this.restore();
  /** `null` is the forum's entrance. */
  readonly chosen = computed(() => this.saved().chosen);
  readonly sessionId = computed(() => this.chosen()?.sessionId ?? null);
  /** The chosen one stays after its session, so that the phone never changes doors by itself. */
  readonly offered = computed(() => {
    const { doors, chosen } = this.saved();
    return chosen && !doors.some(({ sessionId }) => sessionId === chosen.sessionId)
      ? [chosen, ...doors]
      : doors;
  });
  private readonly sentRule = computed(() => this.rules()[this.sessionId() ?? '']);
  readonly capacity = computed(() => this.sentRule()?.seats?.capacity);
  /** Undefined for a door with an audience or seats that this phone has never loaded. */
  readonly rule = computed<DoorRule | undefined>(() => {
    const sent = this.sentRule();
    if (this.chosen()?.restricted && !sent?.audience && !sent?.seats) return undefined;
    return sent ? readRule(sent) : OPEN_DOOR;
  });

  async choose(sessionId: string): Promise<void> {
    const chosen = this.offered().find((door) => door.sessionId === sessionId) ?? null;
    await this.keep({ ...this.saved(), chosen });
    await this.openChosen();
    await Promise.all([this.reloadRule(), this.reloadPresence()]);
  }

  async reload(): Promise<void> {
    await this.restored;
    await Promise.all([quietly(this.reloadDoors()), this.reloadRule(), this.reloadPresence()]);
  }

  async reloadPresence(): Promise<void> {
    await quietly(this.presence.reload(this.sessionId()));
  }

  private async reloadDoors(): Promise<void> {
    const doors = await this.api.call('GET /door/sessions');
    await this.keep({
      doors,
      chosen: doors.find(({ sessionId }) => sessionId === this.sessionId()) ?? this.chosen(),
    });
  }

  private async reloadRule(): Promise<void> {
    const id = this.sessionId();
    if (!id) return;
    const rule = await this.api.call('GET /door/sessions/:id', { params: { id } }).catch(() => undefined);
    if (!rule) return;
    this.rules.update((rules) => ({ ...rules, [id]: rule }));
    await this.storage.set(`rule-${id}`, rule);
  }

  private async openChosen(): Promise<void> {
    const id = this.sessionId();
    const [rule] = await Promise.all([this.storage.get<SentRule>(`rule-${id}`), this.presence.open(id)]);
    if (id && rule) this.rules.update((rules) => ({ [id]: rule, ...rules }));
  }

  private keep(saved: Saved): Promise<void> {
    this.saved.set(saved);
    return this.storage.set('doors', saved);
  }

  private async restore(): Promise<void> {
    const saved = await this.storage.get<Saved>('doors');
    if (saved) this.saved.set(saved);
    await this.openChosen();
  }
}
