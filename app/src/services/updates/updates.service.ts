import { computed, effect, inject, Injectable, signal } from '@angular/core';
import type { Announcement } from '@core/types/api/updates';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import { t } from '../../lib/i18n/wording';
import { Badges } from '../../lib/navigation/badges';
import { DeviceCache } from '../../lib/storage/device-cache';
import { ImageCache } from '../../lib/storage/image-cache';
import { Socket } from '../../lib/net/socket';
import { Sync } from '../../lib/data/sync';
import { Announcer } from '../../lib/ui/announcer';
import type { Lifecycle } from '../../types/feature';

const READ_KEY = 'updates-read-until';
/** Phones fetch a new image at a random time within this period, to spread the load. */
const IMAGE_SPREAD_MS = 3000;

@Injectable({ providedIn: 'root' })
export class Updates implements Lifecycle {
  private readonly cache = inject(DeviceCache);

  readonly source = inject(Sync).collection('announcements', { background: true });
  /** The saved announcements: pinned first, then newest. */
  readonly feed = computed<Announcement[]>(() =>
    [...this.source.rows()]
      .sort((a, b) => Number(b.pinned) - Number(a.pinned) || (a.publishedAt < b.publishedAt ? 1 : -1))
      .slice(0, CONTENT_LIMITS.savedAnnouncements),
  );
  /** The time of the newest one that was on this device's screen; unknown until it is restored. */
  readonly readUntil = signal<string | undefined>(undefined);
  private readonly unread = computed(() => {
    const readUntil = this.readUntil();
    return readUntil === undefined ? [] : this.feed().filter(({ publishedAt }) => publishedAt > readUntil);
  });

  constructor() {
    void this.cache.get<string>(READ_KEY).then((saved = '') => this.readUntil.set(saved));
  }

  start(): void {
    const announcer = inject(Announcer);
    const images = inject(ImageCache);
    inject(Badges).add('updates', () => this.unread().length);
    inject(Socket)
      .on('announcement:new')
      .subscribe(({ rev, ...announcement }) => {
        this.source.apply(rev, [announcement]);
        announcer.say(
          t('updates.arrived', { title: (this.source.byId().get(announcement.id) ?? announcement).title }),
        );
      });
    effect((onCleanup) => {
      if (this.source.state() !== 'ready') return;
      const paths = this.feed().map(({ imageUrl }) => imageUrl);
      const timer = setTimeout(
        () => void images.keep('announcements', paths),
        Math.random() * IMAGE_SPREAD_MS,
      );
      onCleanup(() => clearTimeout(timer));
    });
  }

  markAllRead(): void {
    const newest = this.unread()
      .map(({ publishedAt }) => publishedAt)
      .sort()
      .at(-1);
    if (!newest) return;
    this.readUntil.set(newest);
    void this.cache.set(READ_KEY, newest);
  }
}
