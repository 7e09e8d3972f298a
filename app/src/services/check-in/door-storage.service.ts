import { effect, inject, Injectable } from '@angular/core';
import { Credentials } from '../../lib/net/credentials';
import { DeviceCache } from '../../lib/storage/device-cache';
import type { Lifecycle } from '../../types/feature';

const NAMES = 'door-names';

/** What the door keeps on this phone. All of it is deleted when the user no longer works at the door. */
@Injectable({ providedIn: 'root' })
export class DoorStorage implements Lifecycle {
  private readonly cache = inject(DeviceCache);
  private readonly worksDesk = inject(Credentials).worksDesk;
  private readonly names = this.cache.get<string[]>(NAMES).then((names) => new Set(names));

  start(): void {
    effect(() => {
      if (!this.worksDesk()) void this.clear();
    });
  }

  get<Value>(name: string): Promise<Value | undefined> {
    return this.cache.get<Value>(`door:${name}`, 'large');
  }

  async set(name: string, value: unknown): Promise<void> {
    const names = await this.names;
    if (!this.worksDesk()) return;
    if (!names.has(name)) await this.cache.set(NAMES, [...names.add(name)]);
    await this.cache.set(`door:${name}`, value, 'large');
  }

  private async clear(): Promise<void> {
    const names = await this.names;
    if (names.size === 0) return;
    await Promise.all([...names].map((name) => this.cache.remove(`door:${name}`, 'large')));
    names.clear();
    await this.cache.remove(NAMES);
  }
}
