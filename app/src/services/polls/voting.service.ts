import { inject, Injectable } from '@angular/core';
import type { MyPoll, Poll, PollCounts } from '@core/types/api/polls';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { Clock } from '../../lib/net/clock';
import { WriteQueue } from '../../lib/writes/write-queue';
import { type LiveSession, withVote } from '../live-session/live-session';
import { LiveSessions } from '../live-session/live-sessions.service';

interface Vote {
  sessionId: string;
  optionId: string;
  /** By this device's clock. It keeps a vote that waited from replacing a later one made elsewhere. */
  madeAt?: number;
}

@Injectable({ providedIn: 'root' })
export class Voting {
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly liveSessions = inject(LiveSessions);
  private readonly votes = inject(WriteQueue).register<Vote>('vote', {
    send: (pollId, vote) => this.send(pollId, vote),
    refresh: ({ sessionId }) => this.liveSessions.get(sessionId).mine.refresh(),
  });

  /** The option that the user chose, until the server has confirmed or refused it. */
  unsent(pollId: string): string | undefined {
    return this.votes.unsent().get(pollId)?.optionId;
  }

  delayed(pollId: string): boolean {
    return this.votes.delayed(pollId);
  }

  /** The option that the server has. */
  counted(live: LiveSession, pollId: string): string | undefined {
    return live.mine.value()?.votes[pollId];
  }

  vote({ id, sessionId }: Poll, option: Poll['options'][number]): void {
    void this.votes.add(
      id,
      { sessionId, optionId: option.id, madeAt: Date.now() },
      phrase('polls.voteFor', { option: option.text }),
    );
  }

  private async send(pollId: string, { sessionId, optionId, madeAt }: Vote): Promise<void> {
    const live = this.liveSessions.get(sessionId);
    const shown = (): PollCounts | undefined => live.polls().find(({ id }) => id === pollId)?.counts;
    const [countsBefore, voteBefore] = [shown(), this.counted(live, pollId)];
    const answer = await this.cast(pollId, optionId, madeAt).catch((error: unknown) => {
      // The answer was lost, but the socket has confirmed the vote. A repeat could undo one made elsewhere since.
      if (voteBefore !== optionId && this.counted(live, pollId) === optionId) return undefined;
      throw error;
    });
    // Another device voted meanwhile, and only the server knows which came last.
    const contested = ![voteBefore, optionId].includes(this.counted(live, pollId));
    live.mine.confirm(withVote(pollId, answer?.myOptionId ?? optionId));
    if (contested) live.mine.refresh();
    // Counts that came by an event in the meantime may be newer than these.
    if (answer && shown() === countsBefore) live.apply(['poll:update', { pollId, counts: answer.counts }]);
  }

  private async cast(id: string, optionId: string, at: number | undefined): Promise<MyPoll> {
    const madeAt = at === undefined ? undefined : new Date(at + this.clock.offset()).toISOString();
    try {
      return await this.api.call('PUT /polls/:id/vote', { params: { id }, body: { optionId, madeAt } });
    } catch (error) {
      if (!hasCode(error, 'closed')) throw error;
      // An earlier try may have been counted although its answer was lost.
      const poll = await this.api.call('GET /polls/:id', { params: { id } });
      if (poll.myOptionId !== optionId) throw error;
      return poll;
    }
  }
}
