import { inject, Injectable } from '@angular/core';
import type { ModeratedMessage } from '@core/types/api/chat';
import type { ModerationQueue } from '@core/types/api/moderation';
import type { Question } from '@core/types/api/questions';
import { SECOND } from '@core/types/limits/common';
import { interval, merge } from 'rxjs';
import { Api } from '../../lib/net/api';
import { Feed } from '../../lib/data/feed';
import { Socket } from '../../lib/net/socket';
import type { MessageDecision, QuestionDecision } from '../../types/live';
import { Decisions } from '../live-session/decisions.service';

/** Sessions enter and leave the queue by the clock, which sends no event. */
const RECHECK = 30 * SECOND;

/** What awaits review in all sessions. */
@Injectable({ providedIn: 'root' })
export class Queue {
  private readonly api = inject(Api);
  private readonly socket = inject(Socket);
  private readonly decisions = inject(Decisions);

  readonly feed = new Feed<ModerationQueue>({
    join: () => this.socket.emit('queue:watch', {}),
    leave: () => this.socket.emit('queue:unwatch', {}),
    fetch: () => this.api.call('GET /moderation/queue').then((queue) => () => queue),
    stale: merge(this.socket.on('queue:changed'), interval(RECHECK)),
  });

  async decideQuestion(question: Question, decision: QuestionDecision): Promise<void> {
    this.drop(question.id);
    await this.decisions.question(question, decision);
    this.feed.refresh();
  }

  async decideMessage(message: ModeratedMessage, decision: MessageDecision): Promise<void> {
    await this.decisions.message(message, decision, () => this.drop(message.id));
    this.feed.refresh();
  }

  private drop(decided: string): void {
    this.feed.confirm((queue) => ({
      ...queue,
      questions: queue.questions.filter(({ id }) => id !== decided),
      messages: queue.messages.filter(({ id }) => id !== decided),
    }));
  }
}
