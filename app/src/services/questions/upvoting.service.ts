import { inject, Injectable } from '@angular/core';
import type { Question } from '@core/types/api/questions';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { WriteQueue } from '../../lib/writes/write-queue';
import { type LiveSession, withUpvote } from '../live-session/live-session';
import { LiveSessions } from '../live-session/live-sessions.service';

interface Upvote {
  sessionId: string;
  upvoted: boolean;
}

@Injectable({ providedIn: 'root' })
export class Upvoting {
  private readonly api = inject(Api);
  private readonly liveSessions = inject(LiveSessions);
  private readonly upvotes = inject(WriteQueue).register<Upvote>('upvote', {
    send: (questionId, upvote) => this.send(questionId, upvote),
    refresh: ({ sessionId }) => {
      const live = this.liveSessions.get(sessionId);
      live.content.refresh();
      live.mine.refresh();
    },
  });

  upvoted(live: LiveSession, id: string): boolean {
    return this.upvotes.unsent().get(id)?.upvoted ?? live.mine.value()?.upvotedIds.includes(id) ?? false;
  }

  toggleUpvote(live: LiveSession, { id, upvoteCount }: Question): void {
    const upvoted = !this.upvoted(live, id);
    showCount(live, id, Math.max(0, upvoteCount + (upvoted ? 1 : -1)));
    const label = upvoted ? phrase('questions.yourUpvote') : phrase('questions.upvoteRemoval');
    void this.upvotes.add(id, { sessionId: live.sessionId, upvoted }, label);
  }

  private async send(id: string, { sessionId, upvoted }: Upvote): Promise<void> {
    const live = this.liveSessions.get(sessionId);
    const shown = (): Question | undefined => live.questions().find((one) => one.id === id);
    const before = shown();
    try {
      const key = upvoted ? 'PUT /questions/:id/upvote' : 'DELETE /questions/:id/upvote';
      const { upvoteCount } = await this.api.call(key, { params: { id } });
      // A count that came by an event or a tap in the meantime may be newer than this one.
      if (shown() === before) showCount(live, id, upvoteCount);
    } catch (error) {
      if (!hasCode(error, 'closed')) throw error;
      // An earlier try may have been counted although its answer was lost.
      const { upvotedIds } = await this.api.call('GET /live/:sessionId/me', { params: { sessionId } });
      if (upvotedIds.includes(id) !== upvoted) throw error;
    }
    live.mine.confirm(withUpvote(id, upvoted));
  }
}

function showCount(live: LiveSession, id: string, upvoteCount: number): void {
  const { sessionId } = live;
  live.apply([
    'question:update',
    { sessionId, questions: [], removedIds: [], upvotes: [{ id, upvoteCount }] },
  ]);
}
