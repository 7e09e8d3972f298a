import { inject, Injectable } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { phrase } from '@core/types/messages/phrase';
import { randomId } from '../../lib/device/random-id';
import { Api } from '../../lib/net/api';
import { ApiError } from '../../lib/net/api-error';
import { Drafts } from '../../lib/storage/drafts';
import { WriteQueue } from '../../lib/writes/write-queue';
import { Inbox } from './inbox.service';

export interface UnsentMessage {
  clientId: string;
  text: string;
}

/**
 * Sends messages through the write queue. A write holds all of one conversation's unsent messages and sends
 * them one by one, so they arrive in order. Their `clientId` makes a repeat harmless.
 */
@Injectable({ providedIn: 'root' })
export class MessageQueue {
  private readonly api = inject(Api);
  private readonly drafts = inject(Drafts);
  private readonly inbox = inject(Inbox);
  private readonly queue = inject(WriteQueue);
  private readonly writes = this.queue.register<UnsentMessage[]>('direct-messages', {
    send: (toUserId, messages) => this.deliver(toUserId, messages),
    refresh: () => this.inbox.source.reload(),
  });

  unsent(personId: string): UnsentMessage[] {
    return this.notArrived(personId, this.writes.unsent().get(personId) ?? []);
  }

  delayed(personId: string): boolean {
    return this.writes.delayed(personId);
  }

  /** Resolves when the message is stored on the device. */
  async send({ id, displayName: name }: Pick<PersonCard, 'id' | 'displayName'>, text: string): Promise<void> {
    await this.queue.ready;
    const messages = [...this.unsent(id), { clientId: randomId(), text }];
    await this.writes.add(id, messages, phrase('messages.labelTo', { name }));
  }

  private notArrived(personId: string, messages: UnsentMessage[]): UnsentMessage[] {
    const arrived = new Set(this.inbox.messages(personId).map(({ clientId }) => clientId));
    return messages.filter(({ clientId }) => !arrived.has(clientId));
  }

  private async deliver(toUserId: string, messages: UnsentMessage[]): Promise<void> {
    const waiting = this.notArrived(toUserId, messages);
    for (const [index, message] of waiting.entries()) {
      try {
        this.inbox.add(await this.api.call('POST /direct-messages', { body: { toUserId, ...message } }));
      } catch (error) {
        const refused = error instanceof ApiError && !error.temporary && error.retryAfter === undefined;
        if (refused) await this.keepAsDrafts(waiting.slice(index));
        throw error;
      }
    }
  }

  /** The queue drops a refused write. Its text can then still be copied from Drafts. */
  private async keepAsDrafts(messages: UnsentMessage[]): Promise<void> {
    for (const { clientId, text } of messages)
      await this.drafts.set(`refused-message:${clientId}`, {
        label: phrase('messages.refusedLabel'),
        value: text,
        text,
      });
  }
}
