import { inject, Injectable } from '@angular/core';
import type { MessageState, ModeratedMessage, ReviewedMessage } from '@core/types/api/chat';
import type { Question, QuestionState } from '@core/types/api/questions';
import type { PlainKey } from '@core/types/messages/phrase';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import type { MessageDecision, QuestionDecision } from '../../types/live';

/** A message of the running discussion has no `state` or `needsReview`: it is visible. */
export type JudgedMessage = Pick<ModeratedMessage, 'id' | 'sessionId' | 'userId' | 'authorName'> &
  Partial<Pick<ModeratedMessage, 'state' | 'needsReview'>>;

const QUESTION_DONE: Record<QuestionState, PlainKey> = {
  pending: 'moderation.questionReturned',
  approved: 'moderation.questionApproved',
  answered: 'moderation.questionAnswered',
  hidden: 'moderation.questionHidden',
};

const RESTORED: Record<Exclude<MessageState, 'deleted'>, PlainKey> = {
  visible: 'moderation.messageKept',
  held: 'moderation.messageShown',
  hidden: 'moderation.messageRestored',
};

/**
 * Sends a moderator's decisions, each with what the screen showed, so that the server can refuse one that
 * is outdated. Each shows its failure or offers Undo, and resolves to whether it was taken.
 */
@Injectable({ providedIn: 'root' })
export class Decisions {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  question(question: Question, decision: QuestionDecision, onStage = false): Promise<boolean> {
    const { id, sessionId, state } = question;
    const setState = (from: QuestionState, to: QuestionState): Promise<unknown> =>
      this.api.call('PATCH /questions/:id', { params: { id }, body: { state: to, seenState: from } });
    const setStage = (from: string | null, to: string | null): Promise<unknown> =>
      this.api.call('PATCH /live/:sessionId', {
        params: { sessionId },
        body: { stageQuestionId: to, seenStageQuestionId: from, seenState: 'approved' },
      });

    if (decision === 'unstage')
      return this.dialogs.attemptWithUndo(setStage(id, null), t('moderation.questionUnstaged'), () =>
        setStage(null, id),
      );
    if (decision === 'stage') {
      const body = { stageQuestionId: id, seenState: state };
      const sent = this.api.call('PATCH /live/:sessionId', { params: { sessionId }, body });
      return this.dialogs.attemptWithUndo(
        sent,
        t('moderation.questionStaged'),
        async ({ replacedQuestionId }) => {
          if (state !== 'approved') await setState('approved', state);
          await setStage(state === 'approved' ? id : null, replacedQuestionId);
        },
      );
    }
    return this.dialogs.attemptWithUndo(setState(state, decision), t(QUESTION_DONE[decision]), async () => {
      await setState(decision, state);
      if (onStage) await setStage(null, id);
    });
  }

  /** `taking` runs when a decision that ends the message's review is sent. */
  async message(message: JudgedMessage, decision: MessageDecision, taking: () => void): Promise<boolean> {
    const { id, sessionId, userId, authorName, state = 'visible', needsReview } = message;
    if (decision === 'mute' || decision === 'unmute')
      return !!userId && this.mute(sessionId, { userId, displayName: authorName }, decision === 'mute');

    const send = (): Promise<ReviewedMessage> => {
      taking();
      const body = { seenState: state, seenNeedsReview: needsReview };
      return this.api.call(`POST /messages/:id/${decision}`, { params: { id }, body });
    };
    if (state === 'deleted') {
      const text = t('moderation.dismissText');
      return this.dialogs.attemptIfSure(
        { heading: t('moderation.dismissSure'), text, confirm: t('moderation.dismiss') },
        send,
      );
    }
    const done = decision === 'hide' ? t('moderation.messageHidden') : t(RESTORED[state]);
    return this.dialogs.attemptWithUndo(send(), done, ({ state: seenState, before }) =>
      this.api.call('POST /messages/:id/undo', { params: { id }, body: { seenState, before } }),
    );
  }

  mute(sessionId: string, person: { userId: string; displayName: string }, muted: boolean): Promise<boolean> {
    const params = { sessionId, userId: person.userId };
    const set = (on: boolean): Promise<unknown> =>
      this.api.call(`${on ? 'PUT' : 'DELETE'} /live/:sessionId/mutes/:userId`, { params });
    const done = t(muted ? 'moderation.personMuted' : 'moderation.personUnmuted', {
      name: person.displayName,
    });
    return this.dialogs.attemptWithUndo(set(muted), done, () => set(!muted));
  }
}
