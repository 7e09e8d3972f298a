import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { Conversation, DirectMessage } from '@core/types/api/direct-messages';
import { DIRECT_MESSAGE_LIMITS } from '@core/types/limits/direct-messages';
import { savedResource } from '../../lib/data/personal-lists';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { Socket } from '../../lib/net/socket';
import { DeviceCache } from '../../lib/storage/device-cache';
import { WriteQueue } from '../../lib/writes/write-queue';
import type { Answer } from '../../types/api-call';
import { isCurrent, mergeMessages } from '../../utils/direct-messages/thread';
import { Blocks } from '../safety/blocks.service';

const SAVED = 'direct-messages';
/** How many of the latest conversations are fetched for offline reading without being opened. */
const FETCHED_AHEAD = 30;

type Threads = ReadonlyMap<string, readonly DirectMessage[]>;

/** The user's conversations and their messages, saved on the device. Both are keyed by the other person's id. */
@Injectable({ providedIn: 'root' })
export class Inbox {
  private readonly api = inject(Api);
  private readonly blocks = inject(Blocks);
  private readonly cache = inject(DeviceCache);
  private readonly socket = inject(Socket);
  private readonly user = inject(Credentials).user;
  private readonly threads = signal<Threads>(new Map());
  private readonly restored = signal(false);
  private readonly fetching = new Set<string>();

  readonly source = savedResource('conversations', { reloadOn: [this.socket.on('conversations:changed')] });
  private readonly marks = inject(WriteQueue).register<number>('messages-read', {
    send: async (withUserId, upTo) => {
      await this.api.call('POST /direct-messages/read', { body: { withUserId, upTo } });
      this.change(withUserId, (one) => (one.last.seq <= upTo ? { ...one, unread: 0 } : one));
    },
    refresh: () => this.source.reload(),
  });

  /** The latest first, without people whom the user has blocked. */
  readonly conversations = computed(() =>
    (this.source.value() ?? [])
      .filter(({ person }) => !this.blocks.ids().has(person.id))
      .map((one) =>
        (this.marks.unsent().get(one.person.id) ?? 0) >= one.last.seq ? { ...one, unread: 0 } : one,
      )
      .sort((one, other) => Date.parse(other.last.createdAt) - Date.parse(one.last.createdAt)),
  );
  readonly unread = computed(() => this.conversations().reduce((sum, { unread }) => sum + unread, 0));
  /** The person whose conversation is on screen. */
  readonly shownId = signal<string | undefined>(undefined);

  constructor() {
    void this.restore();
    this.socket.on('direct-message').subscribe((message) => this.add(message));
    effect(() => {
      const listed = this.source.value();
      if (listed && this.restored()) untracked(() => this.follow(listed));
    });
  }

  conversation(personId: string): Conversation | undefined {
    return this.source.value()?.find(({ person }) => person.id === personId);
  }

  /** Oldest first. */
  messages(personId: string): readonly DirectMessage[] {
    return this.threads().get(personId) ?? [];
  }

  /** Fetches the latest messages, or those before `cursor`. */
  async fetch(withUserId: string, cursor?: number): Promise<Answer<'GET /direct-messages'>> {
    const page = await this.api.call('GET /direct-messages', { query: { withUserId, cursor } });
    this.merge(withUserId, page.items);
    return page;
  }

  /** Takes a message from the server. The same one may come twice. */
  add(message: DirectMessage): void {
    const incoming = message.toUserId === this.user()?.id;
    const personId = incoming ? message.fromUserId : message.toUserId;
    this.merge(personId, [message]);
    const lastSeq = this.conversation(personId)?.last.seq;
    if (lastSeq === undefined || message.seq > lastSeq + 1) void this.source.reload();
    else if (message.seq > lastSeq)
      this.change(personId, (one) => ({ ...one, last: message, unread: one.unread + Number(incoming) }));
  }

  markRead(personId: string, upTo: number): void {
    if (upTo > (this.marks.unsent().get(personId) ?? 0)) void this.marks.add(personId, upTo);
  }

  private change(personId: string, change: (conversation: Conversation) => Conversation): void {
    this.source.update((all) => all.map((one) => (one.person.id === personId ? change(one) : one)));
  }

  private merge(personId: string, fresh: readonly DirectMessage[]): void {
    if (fresh.length === 0) return;
    this.threads.update((all) => new Map(all).set(personId, mergeMessages(all.get(personId) ?? [], fresh)));
    this.save();
  }

  /** Forgets conversations that have ended, and fetches what the saved ones lack. */
  private follow(listed: Conversation[]): void {
    const ids = new Set(listed.map(({ person }) => person.id));
    if (!this.source.busy() && [...this.threads().keys()].some((id) => !ids.has(id))) {
      this.threads.update((all) => new Map([...all].filter(([id]) => ids.has(id))));
      this.save();
    }
    for (const { person, last } of this.conversations().slice(0, FETCHED_AHEAD)) {
      if (isCurrent(this.messages(person.id), last.seq) || this.fetching.has(person.id)) continue;
      this.fetching.add(person.id);
      // After a failure, the next refresh or the conversation's own screen asks again.
      void this.fetch(person.id)
        .catch(() => undefined)
        .finally(() => this.fetching.delete(person.id));
    }
  }

  private async restore(): Promise<void> {
    const saved = await this.cache.get<[string, DirectMessage[]][]>(SAVED, 'large');
    for (const [personId, messages] of saved ?? []) this.merge(personId, messages);
    this.restored.set(true);
  }

  private save(): void {
    if (!untracked(this.restored)) return;
    const latest = [...untracked(this.threads)].map(([id, messages]) => [
      id,
      messages.slice(-DIRECT_MESSAGE_LIMITS.page),
    ]);
    void this.cache.set(SAVED, latest, 'large');
  }
}
