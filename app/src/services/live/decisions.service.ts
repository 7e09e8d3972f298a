import { inject, Injectable } from '@angular/core';
import type { ModeratedMessage } from '@core/types/api/chat';
import type { Question } from '@core/types/api/questions';
import { Api } from '../../lib/api';
import { Dialogs } from '../../lib/ui/dialogs';
import type { MessageDecision, QuestionDecision } from '../../types/live';

export type JudgedMessage = Pick<ModeratedMessage, 'id' | 'sessionId' | 'userId' | 'authorName'>;

/** Sends a moderator's decisions. Each shows its own failure, and resolves to whether it was taken. */
@Injectable({ providedIn: 'root' })
export class Decisions {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  async question(question: Question, decision: QuestionDecision): Promise<boolean> {
    const { id, sessionId } = question;
    if (decision === 'stage' || decision === 'unstage') {
      const body = { stageQuestionId: decision === 'stage' ? id : null };
      return this.dialogs.attempt(this.api.call('PATCH /live/:sessionId', { params: { sessionId }, body }));
    }
    const taken = await this.dialogs.attempt(
      this.api.call('PATCH /questions/:id', { params: { id }, body: { state: decision } }),
    );
    if (taken && decision === 'hidden')
      this.offerUndo('Question hidden.', () => this.question(question, question.state));
    return taken;
  }

  message({ id, sessionId, userId, authorName }: JudgedMessage, decision: MessageDecision): Promise<boolean> {
    if (decision === 'hide' || decision === 'restore')
      return this.dialogs.attempt(this.api.call(`POST /messages/:id/${decision}`, { params: { id } }));
    return userId
      ? this.mute(sessionId, { userId, displayName: authorName }, decision === 'mute')
      : Promise.resolve(false);
  }

  async mute(
    sessionId: string,
    person: { userId: string; displayName: string },
    muted: boolean,
  ): Promise<boolean> {
    const params = { sessionId, userId: person.userId };
    const taken = await this.dialogs.attempt(
      this.api.call(`${muted ? 'PUT' : 'DELETE'} /live/:sessionId/mutes/:userId`, { params }),
    );
    if (taken && muted)
      this.offerUndo(`${person.displayName} is muted in this session.`, () =>
        this.mute(sessionId, person, false),
      );
    return taken;
  }

  private offerUndo(text: string, run: () => unknown): void {
    this.dialogs.toast(text, { action: { label: 'Undo', run } });
  }
}
