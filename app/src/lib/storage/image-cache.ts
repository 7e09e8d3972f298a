import { inject, Injectable } from '@angular/core';
import { Api } from '../net/api';
import { DeviceCache } from './device-cache';
import { serverUrl } from '../net/server-address';
import { Staleness } from '../net/staleness';

/** Uploaded images kept for offline use. An image's address never gets other content. */
@Injectable({ providedIn: 'root' })
export class ImageCache {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly addresses = new Map<string, Promise<string>>();
  private readonly incomplete = new Map<string, string[]>();
  private work: Promise<void> = Promise.resolve();

  constructor() {
    inject(Staleness).suspected.subscribe(() => {
      for (const [group, paths] of this.incomplete) void this.keep(group, paths);
    });
  }

  /** The saved copy if there is one, and otherwise the server's. */
  addressOf(path: string): Promise<string> {
    const address =
      this.addresses.get(path) ??
      this.saved(path).then((blob) => (blob ? URL.createObjectURL(blob) : serverUrl(path)));
    this.addresses.set(path, address);
    return address;
  }

  /** Makes these the saved images of a group: fetches the missing ones in turn, and drops the rest. */
  keep(group: string, wanted: readonly (string | null | undefined)[]): Promise<void> {
    const paths = [...new Set(wanted)].filter((path) => typeof path === 'string');
    return (this.work = this.work.then(async () => {
      this.incomplete.delete(group);
      const before = (await this.cache.get<string[]>(`images:${group}`, 'large')) ?? [];
      const kept = new Set(paths);
      for (const path of before) if (!kept.has(path)) await this.cache.remove(`image:${path}`, 'large');
      await this.cache.set(`images:${group}`, paths, 'large');
      for (const path of paths) await this.fetch(path).catch(() => this.incomplete.set(group, paths));
    }));
  }

  private saved(path: string): Promise<Blob | undefined> {
    return this.cache.get<Blob>(`image:${path}`, 'large');
  }

  private async fetch(path: string): Promise<void> {
    const id = /^\/api\/images\/([^/?]+)$/.exec(path)?.[1];
    if (!id || (await this.saved(path))) return;
    const image = await this.api.download('GET /images/:id', { params: { id }, timeoutMs: 60_000 });
    await this.cache.set(`image:${path}`, image, 'large');
    this.addresses.delete(path);
  }
}
