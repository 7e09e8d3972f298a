import { computed, inject, Injectable } from '@angular/core';
import type { AppConfig, Forum } from '@core/types/api/forum';
import { offsetLabel } from '@core/utils/time/forum-time';
import { Api } from '../net/api';
import { Credentials } from '../net/credentials';
import { preferences } from '../storage/preferences';
import { Resource } from './resource';
import { Sync } from './sync';
import { t } from '../i18n/wording';

const KEY = 'config';

/** The forum that this app belongs to. */
@Injectable({ providedIn: 'root' })
export class CurrentForum {
  private readonly api = inject(Api);
  private readonly sync = inject(Sync);
  private readonly token = inject(Credentials).token;

  /** What the server tells anyone, signed in or not. */
  readonly config = new Resource<AppConfig>(
    () => this.api.call('GET /config'),
    (config) => void preferences.set(KEY, config),
  );
  readonly forum = computed<Forum | undefined>(() =>
    this.token() ? this.sync.collection('forum').rows()[0] : undefined,
  );
  /** Name, dates, logo and accent; known before sign-in too. */
  readonly brand = computed(() => this.forum() ?? this.config.value()?.forum ?? undefined);
  readonly zone = computed(() => this.brand()?.timezone ?? 'UTC');

  /** Such as `Brussels time (UTC+2)`, with the offset of the forum's first day. */
  readonly zoneLabel = computed(() => {
    const zone = this.zone();
    const offset = offsetLabel(Date.parse(`${this.brand()?.startDate ?? '2000-01-01'}T12:00Z`), zone);
    const place = zone.includes('/') && !zone.startsWith('Etc/') && zone.split('/').at(-1);
    return place ? t('common.zone', { place: place.replaceAll('_', ' '), offset }) : offset;
  });

  async restore(): Promise<void> {
    this.config.start(await preferences.get<AppConfig>(KEY));
  }

  /** Call after a write to the forum. */
  async reload(): Promise<void> {
    await Promise.all([this.sync.refresh(['forum']), this.config.reload()]);
  }
}
