import { inject, Injectable } from '@angular/core';
import type { Question } from '@core/types/api/questions';
import { Api } from '../../lib/api';
import { Intents } from '../../lib/intents';
import { Dialogs } from '../../lib/ui/dialogs';
import type { LiveRoom } from '../live/live-room';

@Injectable({ providedIn: 'root' })
export class Upvoting {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly upvotes = new Intents<boolean>();

  upvoted(room: LiveRoom, id: string): boolean {
    return this.upvotes.get(id) ?? room.mine.value()?.upvotedIds.includes(id) ?? false;
  }

  toggleUpvote(room: LiveRoom, { id, upvoteCount }: Question): void {
    const wanted = !this.upvoted(room, id);
    showCount(room, id, Math.max(0, upvoteCount + (wanted ? 1 : -1)));
    this.upvotes
      .want(id, wanted, (upvoted) => this.sendUpvote(room, id, upvoted))
      .catch((error: unknown) => {
        this.dialogs.failure(error);
        room.content.refresh();
        room.mine.refresh();
      });
  }

  private async sendUpvote(room: LiveRoom, id: string, upvoted: boolean): Promise<void> {
    const shown = (): Question | undefined => room.questions().find((one) => one.id === id);
    const before = shown();
    const { upvoteCount } = await this.api.call(
      upvoted ? 'PUT /questions/:id/upvote' : 'DELETE /questions/:id/upvote',
      { params: { id } },
    );
    room.mine.confirm((mine) => {
      const others = mine.upvotedIds.filter((other) => other !== id);
      return { ...mine, upvotedIds: upvoted ? [...others, id] : others };
    });
    // A count that came by an event or a tap in the meantime may be newer than this one.
    if (shown() === before) showCount(room, id, upvoteCount);
  }
}

function showCount(room: LiveRoom, id: string, upvoteCount: number): void {
  const { sessionId } = room;
  room.apply([
    'question:update',
    { sessionId, questions: [], removedIds: [], upvotes: [{ id, upvoteCount }] },
  ]);
}
