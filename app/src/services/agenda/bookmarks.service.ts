import { computed, inject, Injectable, signal } from '@angular/core';
import type { Bookmark } from '@core/types/api/agenda';
import { SECOND } from '@core/types/limits';
import { overlaps } from '@core/utils/intervals';
import { Api } from '../../lib/api';
import { ApiError } from '../../lib/api-error';
import { spread } from '../../lib/backoff';
import { changesOf } from '../../lib/changes-of';
import { CurrentForum } from '../../lib/current-forum';
import { DeviceCache } from '../../lib/device-cache';
import { savedResource } from '../../lib/resource';
import { Socket } from '../../lib/socket';
import { Staleness } from '../../lib/staleness';
import { Dialogs } from '../../lib/ui/dialogs';
import type { BookmarkIntent, BookmarkQueue, Session } from '../../types/agenda';
import { seenVersions, withIntent } from '../../utils/bookmark-queue';
import { Agenda } from './agenda.service';

const QUEUE = 'bookmarks';
const RETRY_AFTER = 10 * SECOND;

/** The user's bookmarks. A tap shows at once and waits in a saved queue until the server confirms it. */
@Injectable({ providedIn: 'root' })
export class Bookmarks {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly agenda = inject(Agenda);
  private readonly dialogs = inject(Dialogs);
  private readonly forum = inject(CurrentForum).forum;

  /** For `<app-load-state [source]>`. */
  readonly source = savedResource('bookmarks', () => this.api.call('GET /bookmarks'), {
    reloadOn: [changesOf(() => this.forum()?.agendaPublished)],
  });
  private readonly queue = signal<BookmarkQueue>({});
  private readonly seen = computed(() => seenVersions(this.source.value() ?? [], this.queue()));
  private readonly restored = this.cache
    .get<BookmarkQueue>(QUEUE, 'queue')
    .then((saved) => this.queue.update((queue) => ({ ...saved, ...queue })));
  private saving: Promise<void> = this.restored;
  private sending: Promise<void> = Promise.resolve();
  private retry?: ReturnType<typeof setTimeout>;

  /** In the agenda's order, cancelled ones included. */
  readonly sessions = computed(() => {
    const seen = this.seen();
    return seen.size > 0 ? this.agenda.sessions().filter(({ id }) => seen.has(id)) : [];
  });

  constructor() {
    void this.flush();
    inject(Staleness).suspected.subscribe(() => void this.flush());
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
    this.intend(id, { kind: 'add', seenVersion: updatedAt });
  }

  remove(sessionId: string): void {
    this.intend(sessionId, { kind: 'remove' });
  }

  markSeen(session: Session): void {
    if (this.isChanged(session)) this.intend(session.id, { kind: 'see', seenVersion: session.updatedAt });
  }

  /** Sends the queue, one request at a time so that none overtakes another. Never rejects. */
  flush(): Promise<void> {
    return (this.sending = this.sending.then(() => this.restored).then(() => this.drain()));
  }

  private intend(sessionId: string, intent: BookmarkIntent): void {
    this.queue.update((queue) => withIntent(queue, sessionId, intent));
    void this.saveIntent(sessionId);
    void this.flush();
  }

  /** Writes one session's entry and leaves the rest as saved, since another tab may have queued its own. */
  private saveIntent(sessionId: string): Promise<void> {
    return (this.saving = this.saving.then(async () => {
      const saved = await this.cache.get<BookmarkQueue>(QUEUE, 'queue');
      await this.cache.set(QUEUE, { ...saved, [sessionId]: this.queue()[sessionId] }, 'queue');
    }));
  }

  private async drain(): Promise<void> {
    clearTimeout(this.retry);
    for (const sessionId of Object.keys(this.queue())) {
      const intent = this.queue()[sessionId] as BookmarkIntent;
      try {
        this.confirm(sessionId, await this.send(sessionId, intent));
        if (!this.source.value()) await this.source.reload();
      } catch (error) {
        if (!(error instanceof ApiError) || error.temporary) {
          this.retry = setTimeout(() => void this.flush(), spread(RETRY_AFTER));
          return;
        }
        if (intent.kind === 'add')
          this.dialogs.toast('A session that you starred is no longer on the agenda.');
      }
      this.queue.update((queue) =>
        Object.fromEntries(Object.entries(queue).filter(([, other]) => other !== intent)),
      );
      await this.saveIntent(sessionId);
    }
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
