import { inject, Injectable } from '@angular/core';
import type { PollCounts } from '@core/types/api/polls';
import { Api } from '../../lib/api';
import { Intents } from '../../lib/intents';
import { Dialogs } from '../../lib/ui/dialogs';
import type { LiveRoom } from '../live/live-room';

@Injectable({ providedIn: 'root' })
export class Voting {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly intents = new Intents<string>();

  /** The option that the user chose, even if it is still on its way. */
  choice(room: LiveRoom, pollId: string): string | undefined {
    return this.intents.get(pollId) ?? this.counted(room, pollId);
  }

  /** The option that the server has. */
  counted(room: LiveRoom, pollId: string): string | undefined {
    return room.mine.value()?.votes[pollId];
  }

  vote(room: LiveRoom, pollId: string, optionId: string): void {
    this.intents
      .want(pollId, optionId, (wanted) => this.send(room, pollId, wanted))
      .catch((error: unknown) => {
        this.dialogs.failure(error);
        // The vote may have been stored although its answer was lost.
        room.mine.refresh();
      });
  }

  private async send(room: LiveRoom, pollId: string, optionId: string): Promise<void> {
    const shown = (): PollCounts | undefined => room.polls().find(({ id }) => id === pollId)?.counts;
    const before = shown();
    const { counts } = await this.api.call('PUT /polls/:id/vote', {
      params: { id: pollId },
      body: { optionId },
    });
    room.mine.confirm((mine) => ({ ...mine, votes: { ...mine.votes, [pollId]: optionId } }));
    // Counts that came by an event in the meantime may be newer than these.
    if (shown() === before) room.apply(['poll:update', { pollId, counts }]);
  }
}
