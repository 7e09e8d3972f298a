import { inject, Injectable } from '@angular/core';
import type { ChatMessage } from '@core/types/api/chat';
import { CHAT_INTERVAL, SECOND } from '@core/types/limits/common';
import { withEarlierPage } from '@core/utils/live/live-state';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { ApiError, hasCode } from '../../lib/net/api-error';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { LiveSession } from '../live-session/live-session';

const EARLIER_PAGE = 200;

/** What a participant does in a discussion. */
@Injectable({ providedIn: 'root' })
export class Chat {
  private readonly api = inject(Api);
  private readonly socket = inject(Socket);
  private readonly dialogs = inject(Dialogs);
  /** By `performance.now()`. The limit is the person's, whatever the session. */
  private nextSendAt = 0;

  async send(live: LiveSession, text: string, clientId: string): Promise<void> {
    const wait = this.nextSendAt - performance.now();
    if (wait > 0)
      throw new ApiError(429, {
        error: 'rate_limited',
        message: t('chat.wait'),
        retryAfter: wait / SECOND,
      });
    this.nextSendAt = performance.now() + CHAT_INTERVAL;
    try {
      await this.socket.emit('chat:send', { sessionId: live.sessionId, text, clientId });
      this.nextSendAt = performance.now() + CHAT_INTERVAL;
    } catch (error) {
      const seconds = hasCode(error, 'rate_limited') ? (error.retryAfter ?? 0) : 0;
      this.nextSendAt = performance.now() + seconds * SECOND;
      throw error;
    }
  }

  async loadEarlier(live: LiveSession): Promise<void> {
    const oldest = live.messages()[0];
    // The page may have been read before one of its messages was hidden.
    const hiddenMeanwhile = new Set<string>();
    const watch = this.socket
      .on('chat:hidden')
      .subscribe(({ messageIds }) => messageIds.forEach((id) => hiddenMeanwhile.add(id)));
    try {
      const page = await this.api.call('GET /messages', {
        query: { sessionId: live.sessionId, limit: EARLIER_PAGE, ...(oldest && { before: oldest.seq }) },
      });
      // If the discussion started afresh meanwhile, this page no longer adjoins it.
      if (live.messages()[0]?.id !== oldest?.id) return;
      const messages = page.filter(({ id }) => !hiddenMeanwhile.has(id));
      live.content.update((state) =>
        withEarlierPage(state, { messages, hasEarlier: page.length === EARLIER_PAGE }),
      );
    } finally {
      watch.unsubscribe();
    }
  }

  async delete(live: LiveSession, { id, text }: ChatMessage): Promise<void> {
    const question = { heading: t('chat.deleteSure'), text, confirm: t('common.delete') };
    await this.dialogs.attemptIfSure(question, async () => {
      await this.api.call('DELETE /messages/:id', { params: { id } });
      live.apply(['chat:hidden', { sessionId: live.sessionId, messageIds: [id] }]);
      live.mine.confirm((mine) => ({
        ...mine,
        heldMessages: mine.heldMessages.filter((one) => one.id !== id),
        hiddenMessages: mine.hiddenMessages.filter((one) => one.id !== id),
      }));
    });
  }

  async report(live: LiveSession, { id }: ChatMessage): Promise<void> {
    const sent = this.api.call('POST /messages/:id/report', { params: { id } });
    if (await this.dialogs.attempt(sent, t('chat.reported')))
      live.mine.confirm((mine) => ({ ...mine, reportedIds: [...mine.reportedIds, id] }));
  }
}
