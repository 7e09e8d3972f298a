import { computed, inject, Injectable } from '@angular/core';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Bookmark } from '@core/types/api/agenda';
import { overlaps } from '@core/utils/time/intervals';
import { Api } from '../../lib/net/api';
import { DeviceCache } from '../../lib/storage/device-cache';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { WriteQueue } from '../../lib/writes/write-queue';
import type { BookmarkIntent, Session } from '../../types/agenda';
import { seenIntent, seenVersions } from '../../utils/programme/bookmark-intents';
import { Agenda } from './agenda.service';

/** Where version 1.0.0 stored its unsent stars, by session id. */
const OLD_QUEUE = 'bookmarks';

function labelOf({ kind }: BookmarkIntent, session: Session | undefined): Phrase | undefined {
  if (kind === 'see') return undefined;
  if (!session) return phrase(kind === 'add' ? 'programme.starOnUnknown' : 'programme.starOffUnknown');
  return phrase(kind === 'add' ? 'programme.starOn' : 'programme.starOff', { title: session.title });
}

/** The user's bookmarks. A tap shows at once and waits in the write queue until the server confirms it. */
@Injectable({ providedIn: 'root' })
export class Bookmarks {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly agenda = inject(Agenda);
  private readonly queue = inject(WriteQueue);

  /** For `<app-load-state [source]>`. */
  readonly source = savedResource('bookmarks');
  private readonly stars = this.queue.register<BookmarkIntent>('star', {
    send: async (sessionId, intent) => {
      this.confirm(sessionId, await this.send(sessionId, intent));
      if (!this.source.value()) await this.source.reload();
    },
    refresh: () => this.source.reload(),
    refusals: { not_found: phrase('programme.starredGone') },
  });
  private readonly seen = computed(() => seenVersions(this.source.value() ?? [], this.stars.unsent()));

  /** In the agenda's order, cancelled ones included. */
  readonly sessions = computed(() => {
    const seen = this.seen();
    return seen.size > 0 ? this.agenda.sessions().filter(({ id }) => seen.has(id)) : [];
  });

  constructor() {
    void this.adoptOldQueue();
    // Queued bookmarks are refused while the agenda is unpublished, so retry when that changes.
    inject(Socket)
      .on('view:changed')
      .subscribe(() => void this.queue.retry());
    inject(Socket)
      .on('bookmark:changed')
      .subscribe(({ sessionId, bookmark }) => this.confirm(sessionId, bookmark));
  }

  has(sessionId: string): boolean {
    return this.seen().has(sessionId);
  }

  /** The `updatedAt` that the user last saw of a bookmarked session. */
  seenVersion(sessionId: string): string | undefined {
    return this.seen().get(sessionId);
  }

  isChanged({ id, updatedAt }: Session): boolean {
    return updatedAt > (this.seenVersion(id) ?? updatedAt);
  }

  /** The other bookmarked sessions at the same time. Breaks clash with nothing. */
  clashesWith(session: Session): Session[] {
    const counts = ({ cancelled, type }: Session): boolean => !cancelled && type !== 'break';
    if (!counts(session)) return [];
    return this.sessions().filter(
      (other) => other.id !== session.id && counts(other) && overlaps(other, session),
    );
  }

  add({ id, updatedAt }: Session): void {
    void this.intend(id, { kind: 'add', seenVersion: updatedAt });
  }

  remove(sessionId: string): void {
    void this.intend(sessionId, { kind: 'remove' });
  }

  markSeen(session: Session): void {
    if (this.isChanged(session))
      void this.intend(session.id, seenIntent(this.stars.unsent().get(session.id), session.updatedAt));
  }

  private intend(sessionId: string, intent: BookmarkIntent): Promise<void> {
    return this.stars.add(sessionId, intent, labelOf(intent, this.agenda.session(sessionId)));
  }

  private async adoptOldQueue(): Promise<void> {
    const old = await this.cache.get<Record<string, BookmarkIntent>>(OLD_QUEUE, 'queue');
    if (!old) return;
    await this.queue.ready;
    const unreplaced = Object.entries(old).filter(([sessionId]) => !this.stars.unsent().has(sessionId));
    await Promise.all(unreplaced.map(([sessionId, intent]) => this.intend(sessionId, intent)));
    await this.cache.remove(OLD_QUEUE, 'queue');
  }

  private async send(sessionId: string, intent: BookmarkIntent): Promise<Bookmark | null> {
    const params = { sessionId };
    if (intent.kind === 'remove')
      return this.api.call('DELETE /bookmarks/:sessionId', { params }).then(() => null);
    const key = intent.kind === 'add' ? 'PUT /bookmarks/:sessionId' : 'PATCH /bookmarks/:sessionId';
    return this.api.call(key, { params, body: { seenVersion: intent.seenVersion } });
  }

  private confirm(sessionId: string, bookmark: Bookmark | null): void {
    this.source.update((all) => [
      ...all.filter((other) => other.sessionId !== sessionId),
      ...(bookmark ? [bookmark] : []),
    ]);
  }
}
